import { CASH_SYMBOL } from '@/core/query/balances';
import { useFormatter } from '@/utils';

/** Returns a formatter for an amount of a coin or of cash. */
export function useAmountFormatter() {
  const format = useFormatter();
  return (amount: string, symbol: string, options?: { signed: boolean }) =>
    symbol === CASH_SYMBOL
      ? format.fiat(amount, CASH_SYMBOL, options)
      : format.coin(amount, symbol, options);
}
