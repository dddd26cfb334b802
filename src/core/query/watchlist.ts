import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '@/core/api';

const watchlistQuery = queryOptions({
  queryKey: ['watchlist'],
  queryFn: async ({ signal }) => (await api.get('/watchlist', { signal })).symbols,
  staleTime: 60_000,
});

export function useWatchlist() {
  return useQuery(watchlistQuery);
}

export function useIsWatched(symbol: string): boolean {
  const select = (symbols: string[]) => symbols.includes(symbol);
  return useQuery({ ...watchlistQuery, select, retryOnMount: false }).data ?? false;
}

interface WatchChange {
  symbol: string;
  isWatched: boolean;
}

/** Changes the cached watchlist at once, and reverts the change if the request fails. */
export function useSetWatched() {
  const queryClient = useQueryClient();

  function applyChange({ symbol, isWatched }: WatchChange) {
    queryClient.setQueryData(watchlistQuery.queryKey, (symbols = []) => {
      const otherSymbols = symbols.filter((other) => other !== symbol);
      return isWatched ? [...otherSymbols, symbol] : otherSymbols;
    });
  }

  return useMutation({
    // One scope sends quick successive taps in order.
    scope: { id: 'watchlist' },
    mutationFn: ({ symbol, isWatched }: WatchChange) =>
      isWatched
        ? api.put('/watchlist/{symbol}', { path: { symbol } })
        : api.delete('/watchlist/{symbol}', { path: { symbol } }),
    onMutate: async (change) => {
      await queryClient.cancelQueries(watchlistQuery);
      applyChange(change);
    },
    onError: (_error, change) => applyChange({ ...change, isWatched: !change.isWatched }),
  });
}
