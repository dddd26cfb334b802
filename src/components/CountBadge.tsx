import { View } from 'react-native';
import { joinClasses } from '@/utils';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A number of unread items. It renders nothing for 0. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      className={joinClasses(
        'pointer-events-none min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-brand px-1',
        className,
      )}
    >
      <Text variant="caption" weight="semibold" tone="on-brand">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : `${count}`}
      </Text>
    </View>
  );
}
