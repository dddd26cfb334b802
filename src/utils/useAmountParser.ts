import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAmount } from './parseAmount';
import { useFormatter } from './useFormatter';

export type AmountResult =
  { value: string; error?: undefined } | { value?: undefined; error: string };

/** Returns `parseAmount` bound to the user's locale, with `error` as a message for the field. */
export function useAmountParser(): (text: string, decimals: number) => AmountResult {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();

  return useCallback(
    (text, decimals) => {
      const { value, error } = parseAmount(text, { decimals, decimalSeparator });
      if (error === undefined) return { value };
      if (error !== 'tooPrecise') return { error: t(`components.amount.${error}`) };
      if (decimals === 0) return { error: t('components.amount.notWhole') };
      return { error: t('components.amount.tooPrecise', { count: decimals }) };
    },
    [t, decimalSeparator],
  );
}
