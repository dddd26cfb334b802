import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, type IconComponent, ListRow, Text } from '@/components';
import { useIsNarrowWindow } from '@/utils';

export function ProfileSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" weight="medium" tone="muted">
        {title}
      </Text>
      <Card padding="rows">{children}</Card>
    </View>
  );
}

interface ProfileRowProps {
  icon: IconComponent;
  title: string;
  /** The current state of the setting. */
  value?: string;
  /** Without it the row only displays `value`. */
  onPress?: () => void;
}

export function ProfileRow({ icon, title, value, onPress }: ProfileRowProps) {
  const isNarrow = useIsNarrowWindow();

  return (
    <ListRow
      leading={<Icon icon={icon} tone="muted" />}
      title={title}
      subtitle={isNarrow ? value : undefined}
      subvalue={isNarrow ? undefined : value}
      chevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
