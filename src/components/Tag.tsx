import { View } from 'react-native';
import { joinClasses } from '@/utils';
import { type TintTone, tintClasses } from './IconBadge';
import { Text } from './Text';

/** A small status label, such as "Default" or "Pending". */
export function Tag({ label, tone = 'muted' }: { label: string; tone?: TintTone }) {
  return (
    <View className={joinClasses('rounded-md px-2 py-0.5', tintClasses[tone])}>
      <Text variant="caption" weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
