import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { joinClasses } from '@/utils';
import { Button, type ButtonProps } from './Button';
import { tintClasses } from './IconBadge';
import type { SelectionProps } from './Tabs';
import { Text } from './Text';

/** A pill that runs an action: a shortcut or a preset amount. */
export function Chip(props: Omit<ButtonProps, 'variant' | 'size'>) {
  return <Button variant="secondary" size="small" {...props} />;
}

/** A row of chips that scrolls sideways, through the screen's gutter. */
export function ChipRow({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <View className={joinClasses('-mx-gutter', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-1.5 px-gutter py-1.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface ChipsProps<Value extends string> extends SelectionProps<Value> {
  /** Shares the row's width among the chips. */
  fill?: boolean;
}

/** A single choice among filters or chart ranges. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  fill = false,
  className,
}: ChipsProps<Value>) {
  return (
    <ChipRow className={className}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={6}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              'min-h-8 items-center justify-center rounded-full px-3 active:opacity-60',
              isSelected ? tintClasses.brand : 'bg-background/0',
              fill && 'grow',
            )}
          >
            <Text variant="label" weight="semibold" tone={isSelected ? 'brand' : 'muted'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </ChipRow>
  );
}
