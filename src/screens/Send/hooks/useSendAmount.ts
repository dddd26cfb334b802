import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountParser, useFormatter } from '@/utils';

/** `0` and `0.0` are usually the start of a longer amount, so they get no error. */
const INCOMPLETE_AMOUNT = /^[0.,\s]*$/;

interface SendAmountTerms {
  symbol: string;
  decimals: number;
  available: Big;
  fee: string;
}

/** The amount field. `value` is undefined unless the amount is valid and covered, with the fee. */
export function useSendAmount({ symbol, decimals, available, fee }: SendAmountTerms) {
  const { t } = useTranslation();
  const format = useFormatter();
  const parseAmount = useAmountParser();
  const [text, setText] = useState('');
  const maxAmount = available.gt(fee) ? available.minus(fee) : Big(0);
  const parsed = parseAmount(text, decimals);
  const isCovered = parsed.value !== undefined && maxAmount.gte(parsed.value);

  function getError(): string | undefined {
    if (text === '' || isCovered) return undefined;
    if (maxAmount.eq(0) && Big(fee).gt(0)) {
      return t('send.feeNotCovered', { fee: format.coin(fee, symbol) });
    }
    if (INCOMPLETE_AMOUNT.test(text)) return undefined;
    const key = Big(fee).gt(0) ? 'send.aboveMaxWithFee' : 'send.aboveMax';
    return parsed.error ?? t(key, { max: format.coin(maxAmount, symbol) });
  }

  return {
    text,
    setText,
    value: isCovered ? parsed.value : undefined,
    error: getError(),
    fillMax: () => setText(format.input(maxAmount)),
  };
}
