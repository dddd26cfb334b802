import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  /** The symbol or currency code shown after the amount. */
  unit?: string;
  /** Shows a Max button. */
  onMax?: () => void;
  /** The order form's layout: the label inside the field, and the amount at its right edge. */
  inline?: boolean;
}

/** Keeps the text as the user typed it; `useAmountParser` reads it. */
export function AmountField({ unit, onMax, inline = false, ...props }: AmountFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      autoCorrect={false}
      maxLength={32}
      compact={inline}
      hideLabel={inline}
      inputClassName={inline ? 'text-right font-semibold' : 'font-semibold'}
      leading={
        inline && (
          <Text variant="label" tone="muted">
            {props.label}
          </Text>
        )
      }
      trailing={
        <>
          {unit ? <Text tone="muted">{unit}</Text> : null}
          {onMax && (
            <Button
              variant="ghost"
              size="small"
              label={t('components.max')}
              onPress={onMax}
              className="-mx-2"
            />
          )}
        </>
      }
      {...props}
    />
  );
}
