import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { api, type Schemas } from '@/core/api';

export type Balance = Schemas['Balance'];

/** The symbol of the balance in which trades settle. */
export const CASH_SYMBOL = 'USD';
export const CENT_DECIMALS = 2;

export const balancesQuery = queryOptions({
  queryKey: ['balances'],
  queryFn: async ({ signal }) => (await api.get('/balances', { signal })).items,
});

/** Every asset that the user holds or has held. Cash has the symbol `USD`. */
export function useBalances() {
  return useQuery(balancesQuery);
}

/** Undefined while loading, and for an asset that the user has never held. */
export function useBalance(symbol: string): Balance | undefined {
  return useQuery({
    ...balancesQuery,
    select: (balances) => balances.find((balance) => balance.symbol === symbol),
  }).data;
}

export function getAvailableAmount(balances: readonly Balance[] | undefined, symbol: string): Big {
  return Big(balances?.find((balance) => balance.symbol === symbol)?.available ?? 0);
}

export function useAvailableAmount(symbol: string): Big {
  return Big(useBalance(symbol)?.available ?? 0);
}

/** The available cash in whole cents. Trades leave fractions of a cent, which cannot be typed. */
export function useSpendableCash(): Big {
  return useAvailableAmount(CASH_SYMBOL).round(CENT_DECIMALS, Big.roundDown);
}

export function getTotalAmount({ available, locked, earning }: Balance): Big {
  return Big(available).plus(locked).plus(earning);
}

function selectNonZero(balances: Balance[]): Balance[] {
  return balances.filter((balance) => getTotalAmount(balance).gt(0));
}

/** The balances that are not zero, cash included. */
export function useHeldBalances() {
  return useQuery({ ...balancesQuery, select: selectNonZero });
}

/** Refetches the balances and their history, in case the WebSocket missed the change. */
export function invalidateHoldings(queryClient: QueryClient): void {
  queryClient.invalidateQueries(balancesQuery);
  queryClient.invalidateQueries({ queryKey: ['portfolio'] });
}

function mergeBalances(balances: Balance[], changes: Balance[]): Balance[] {
  return [
    ...new Map([...balances, ...changes].map((balance) => [balance.symbol, balance])).values(),
  ];
}

export async function applyBalanceChanges(
  queryClient: QueryClient,
  changes: Balance[],
): Promise<void> {
  const { queryKey } = balancesQuery;
  queryClient.setQueryData(queryKey, (balances) => balances && mergeBalances(balances, changes));
  // A response that is in flight may be older than `changes`.
  if (queryClient.isFetching({ queryKey }) > 0) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }
}
