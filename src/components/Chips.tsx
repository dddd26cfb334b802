import type { ReactNode, Ref } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { joinClasses } from '@/utils';
import { Button, type ButtonProps } from './Button';
import { tintClasses } from './IconBadge';
import type { SelectionProps } from './Tabs';
import { Text } from './Text';
import { useScrollToSelection } from './useScrollToSelection';

/** A pill that runs an action: a shortcut or a preset amount. */
export function Chip(props: Omit<ButtonProps, 'variant' | 'size'>) {
  return <Button variant="secondary" size="small" {...props} />;
}

interface ChipRowProps {
  ref?: Ref<ScrollView>;
  className?: string;
  children: ReactNode;
}

/** A row of chips that scrolls sideways, through the screen's gutter. */
export function ChipRow({ ref, className, children }: ChipRowProps) {
  return (
    <View className={joinClasses('-mx-gutter', className)}>
      <ScrollView
        ref={ref}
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

/** A single choice among filters or chart ranges. The row scrolls to show the selected chip. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  fill = false,
  className,
}: ChipsProps<Value>) {
  const { scrollView, recordLayout } = useScrollToSelection(value);

  return (
    <ChipRow ref={scrollView} className={className}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={6}
            onLayout={(event) => recordLayout(option.value, event)}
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
