import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { version } from '../../../package.json';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps secret or short-lived data out of unencrypted storage. */
    queryMeta: { persist?: boolean };
  }
}

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export function createQueryClient(gcTime = CACHE_LIFETIME_MS): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once instead of pausing: a paused query would show a skeleton
      // indefinitely, and a paused mutation would move money long after the tap.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

export const queryClient = createQueryClient();

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries' });

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  maxAge: CACHE_LIFETIME_MS,
  buster: version,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // The default would drop the data of a query whose refetch failed, which offline mode needs.
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && query.meta?.persist !== false,
  },
};

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
