import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api, type Schemas } from '@/core/api';

export type Asset = Schemas['Asset'];

const CATALOG_STALE_TIME_MS = 5 * 60_000;

export const assetsQuery = queryOptions({
  queryKey: ['assets'],
  queryFn: async ({ signal }) => (await api.get('/assets', { signal })).items,
  staleTime: CATALOG_STALE_TIME_MS,
});

/** Every listed coin, in order of market rank. */
export function useAssets() {
  return useQuery(assetsQuery);
}

/** Returns undefined until the catalogue has loaded, and for a symbol that is not in it. */
export function useAsset(symbol: string): Asset | undefined {
  const select = useCallback(
    (assets: Asset[]) => assets.find((asset) => asset.symbol === symbol),
    [symbol],
  );
  // Every row calls this hook, so mounting it must not repeat a request that failed.
  return useQuery({ ...assetsQuery, select, retryOnMount: false, refetchOnMount: false }).data;
}
