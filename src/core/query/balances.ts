import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';

export type Balance = Schemas['Balance'];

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
