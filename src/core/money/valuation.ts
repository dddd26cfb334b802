import Big from 'big.js';
import { useMemo, useState } from 'react';
import { type Balance, CASH_SYMBOL, getTotalAmount } from '@/core/query/balances';
import { type Price, usePriceStore } from '@/stores';
import { useVisiblePrices } from './useVisiblePrices';

const SNAPSHOT_INTERVAL_MS = 15_000;

export type Prices = Record<string, Price>;

/** Returns the USD value of `amount` of `symbol`, or undefined when it has no price. */
export function getUsdValue(
  prices: Prices,
  symbol: string,
  amount: Big.BigSource,
): Big | undefined {
  const price = symbol === CASH_SYMBOL ? 1 : prices[symbol]?.price;
  return price === undefined ? undefined : Big(amount).times(price);
}

/** The live USD value of `amount` of `symbol`. Only that symbol's ticks render the caller. */
export function useUsdValue(symbol: string, amount: Big.BigSource): string | undefined {
  return useVisiblePrices(({ prices }) => getUsdValue(prices, symbol, amount)?.toFixed());
}

/** The live USD value of `holdings`, or undefined until prices have loaded. */
export function useTotalUsdValue<Holding extends { symbol: string }>(
  holdings: readonly Holding[],
  getAmount: (holding: Holding) => Big.BigSource,
): string | undefined {
  return useVisiblePrices(({ prices, asOf }) => {
    if (asOf === null && holdings.some(({ symbol }) => symbol !== CASH_SYMBOL)) return undefined;
    const values = holdings.map((holding) =>
      getUsdValue(prices, holding.symbol, getAmount(holding)),
    );
    return values.reduce<Big>((sum, value) => sum.plus(value ?? 0), Big(0)).toFixed();
  });
}

/** All prices, renewed every few seconds. A list sorted by them does not reorder on each tick. */
export function usePriceSnapshot(): Prices {
  const [snapshot, setSnapshot] = useState(usePriceStore.getState);
  const isOutdated = useVisiblePrices(
    ({ asOf, prices }) =>
      (asOf ?? 0) - (snapshot.asOf ?? 0) > SNAPSHOT_INTERVAL_MS ||
      Object.keys(prices).length !== Object.keys(snapshot.prices).length,
  );
  if (isOutdated) setSnapshot(usePriceStore.getState());
  return snapshot.prices;
}

/** Returns `balances` from the most valuable to the least. */
export function useBalancesByValue(balances: readonly Balance[]): Balance[] {
  const prices = usePriceSnapshot();

  return useMemo(() => {
    const getValue = (balance: Balance) =>
      getUsdValue(prices, balance.symbol, getTotalAmount(balance)) ?? Big(0);
    return [...balances].sort((first, second) => getValue(second).cmp(getValue(first)));
  }, [balances, prices]);
}
