import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowWindow } from '@/utils';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

/** A titled card of rows. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" weight="medium" tone="muted">
        {title}
      </Text>
      <Card padding="rows">
        {/* Clips the top border of the first row. */}
        <View className="overflow-hidden">
          <View className="-mt-px">{children}</View>
        </View>
      </Card>
    </View>
  );
}

interface SettingsRowProps extends Pick<ListRowProps, 'aria-label' | 'role' | 'trailing'> {
  icon: IconComponent;
  title: string;
  /** The current state of the setting. */
  value?: string;
  /** Without it the row only displays `value`. */
  onPress?: () => void;
}

export function SettingsRow({ icon, value, ...props }: SettingsRowProps) {
  const isNarrow = useIsNarrowWindow();

  return (
    <ListRow
      leading={<Icon icon={icon} tone="muted" />}
      subtitle={isNarrow ? value : undefined}
      subvalue={isNarrow ? undefined : value}
      chevron={props.onPress !== undefined}
      className="border-t border-border py-3"
      {...props}
    />
  );
}
