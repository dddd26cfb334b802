import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { FieldFrame, TextField } from '@/components';
import type { DateParts } from '../dateOfBirth';

const PARTS = [
  { name: 'day', digitCount: 2, autoComplete: 'birthdate-day' },
  { name: 'month', digitCount: 2, autoComplete: 'birthdate-month' },
  { name: 'year', digitCount: 4, autoComplete: 'birthdate-year' },
] as const;

interface DateOfBirthFieldProps {
  value: DateParts;
  error?: string;
  onChange: (value: DateParts) => void;
}

/** Three named fields, because the order of day and month differs between regions. */
export function DateOfBirthField({ value, error, onChange }: DateOfBirthFieldProps) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);

  return (
    <FieldFrame label={t('verification.details.dateOfBirth')} error={error}>
      <View className="flex-row gap-3">
        {PARTS.map(({ name, digitCount, autoComplete }, index) => (
          <TextField
            key={name}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            label={t(`verification.details.${name}`)}
            hint={t(`verification.details.${name}`)}
            hideLabel
            invalid={Boolean(error)}
            value={value[name]}
            inputMode="numeric"
            autoComplete={autoComplete}
            maxLength={digitCount}
            className="flex-1"
            onChangeText={(text) => {
              const digits = text.replace(/\D/g, '');
              onChange({ ...value, [name]: digits });
              if (digits.length === digitCount) {
                inputs.current[index + 1]?.focus();
              }
            }}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
