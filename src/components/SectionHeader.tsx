import { Pressable, View } from 'react-native';
import { joinClasses } from '@/utils';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function SectionHeader({ title, action, className }: SectionHeaderProps) {
  return (
    <View className={joinClasses('min-h-touch flex-row items-center gap-3', className)}>
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-touch min-w-touch items-end justify-center active:opacity-60"
        >
          <Text variant="label" weight="semibold" tone="brand">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
