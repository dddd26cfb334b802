import { Pressable, ScrollView, View } from 'react-native';
import { joinClasses } from '@/utils';
import { Text } from './Text';
import { useScrollToSelection } from './useScrollToSelection';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  className?: string;
}

/** Underlined tabs, which scroll sideways when their labels do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SelectionProps<Value>) {
  const { scrollView, recordLayout } = useScrollToSelection(value);

  return (
    <View role="tablist" className={joinClasses('border-b border-border', className)}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              hitSlop={{ left: 8, right: 8 }}
              onLayout={(event) => recordLayout(option.value, event)}
              onPress={() => onChange(option.value)}
              className={joinClasses(
                'min-h-touch justify-center border-b-2 active:opacity-60',
                isSelected ? 'border-text' : 'border-transparent',
              )}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'text' : 'muted'}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
