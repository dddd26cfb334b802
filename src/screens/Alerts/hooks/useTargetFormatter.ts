import type Big from 'big.js';
import { useDisplayFiat } from '@/core/money';
import { MISSING_VALUE, useFormatter } from '@/utils';
import { MAX_TARGET_DECIMALS } from '../targets';

/** Formats a USD target in the display fiat, without the decimals of a whole amount. */
export function useTargetFormatter(): (usdTarget: Big.BigSource | undefined) => string {
  const format = useFormatter();
  const { currency, fromUsd } = useDisplayFiat();

  return (usdTarget) => {
    if (usdTarget === undefined) return MISSING_VALUE;
    const target = fromUsd(usdTarget).round(MAX_TARGET_DECIMALS);
    return target.mod(1).eq(0)
      ? format.fiat(target, currency, { trim: true })
      : format.price(target, currency);
  };
}
