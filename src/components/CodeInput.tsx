import { type Ref, useState } from 'react';
import { TextInput, View } from 'react-native';
import { joinClasses } from '@/utils';
import { FieldFrame, getFieldBorderClass } from './FieldFrame';
import { Text } from './Text';

interface CodeInputProps {
  /** The field's name for a screen reader. */
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  length?: number;
  error?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** Digit boxes under one transparent input, so that paste and one-time-code autofill work. */
export function CodeInput({
  label,
  value,
  onChangeText,
  length = 6,
  error,
  autoFocus,
  ref,
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const positions = Array.from({ length }, (_, index) => index);
  const activePosition = Math.min(value.length, length - 1);

  return (
    <FieldFrame label={label} hideLabel error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {positions.map((position) => (
            <View
              key={position}
              className={joinClasses(
                'h-14 flex-1 items-center justify-center rounded-control border-2 bg-raised',
                getFieldBorderClass(Boolean(error), isFocused && position === activePosition),
              )}
            >
              <Text variant="title">{value[position]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          // iOS does not deliver touches to a view whose opacity is 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
    </FieldFrame>
  );
}
