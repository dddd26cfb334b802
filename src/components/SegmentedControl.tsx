import { Pressable, View } from 'react-native';
import { joinClasses } from '@/utils';
import type { SelectionProps } from './Tabs';
import { Text } from './Text';

const selectedStyles = {
  text: { className: 'bg-text', tone: 'background' },
  brand: { className: 'bg-brand', tone: 'on-brand' },
  up: { className: 'bg-up', tone: 'on-brand' },
  down: { className: 'bg-down', tone: 'on-brand' },
} as const;

interface SegmentedControlProps<Value extends string> extends SelectionProps<Value> {
  /** The colour of the selected segment. */
  tone?: keyof typeof selectedStyles;
  /** The name of the group, for a screen reader. */
  label?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  tone = 'text',
  label,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClasses('flex-row rounded-full bg-raised p-[3px]', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              'min-h-7 shrink grow items-center justify-center rounded-full px-3.5 active:opacity-70',
              isSelected ? selectedStyles[tone].className : 'bg-raised',
            )}
          >
            <Text
              variant="label"
              weight="semibold"
              tone={isSelected ? selectedStyles[tone].tone : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
