import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, type IconComponent, ListRow, type ListRowProps, Text } from '@/components';
import { useIsNarrowWindow } from '@/utils';

export function ProfileSection({ title, children }: { title: string; children: ReactNode }) {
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

interface ProfileRowProps extends Pick<ListRowProps, 'aria-label' | 'trailing'> {
  icon: IconComponent;
  title: string;
  /** The current state of the setting. */
  value?: string;
  /** Without it the row only displays `value`. */
  onPress?: () => void;
}

export function ProfileRow({ icon, value, ...props }: ProfileRowProps) {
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
