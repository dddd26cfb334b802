import Big from 'big.js';
import { useMemo } from 'react';
import { useUser } from '@/core/query/user';
import { usePriceStore } from '@/stores';
import { useFormatter } from '@/utils';

type UsdAmount = Big.BigSource | null | undefined;

/** Converts between USD and the user's display fiat. It stays in USD until the FX rate is known. */
export function useDisplayFiat() {
  const format = useFormatter();
  const preferredCurrency = useUser().data?.fiat ?? 'USD';
  const fxRate = usePriceStore((state) => state.fxRates[preferredCurrency]);

  return useMemo(() => {
    const currency = fxRate ? preferredCurrency : 'USD';
    const rate = Big(fxRate ?? 1);
    const fromUsd = (usd: Big.BigSource) => (currency === 'USD' ? Big(usd) : rate.times(usd));
    const convert = (usd: UsdAmount) => (usd === null || usd === undefined ? null : fromUsd(usd));

    return {
      currency,
      decimals: format.getCurrencyDecimals(currency),
      fromUsd,
      toUsd: (amount: Big.BigSource) => Big(amount).div(rate),
      formatFiat: (usd: UsdAmount, options?: { signed?: boolean; trim?: boolean }) =>
        format.fiat(convert(usd), currency, options),
      formatBalance: (usd: UsdAmount) => format.balance(convert(usd), currency),
      formatPrice: (usd: UsdAmount, options?: { signed?: boolean }) =>
        format.price(convert(usd), currency, options),
    };
  }, [format, preferredCurrency, fxRate]);
}
