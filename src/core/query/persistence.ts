import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { version } from '../../../package.json';
import { CACHE_LIFETIME_MS, queryClient } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps secret or short-lived data out of unencrypted storage. */
    queryMeta: { persist?: boolean };
  }
}

/** The cache is one AsyncStorage entry, and Android cannot read an entry of more than 2 MB. */
export const MAX_CACHE_LENGTH = 1_000_000;

/** Keeps the most recently updated queries whose JSON fits in `MAX_CACHE_LENGTH` characters. */
function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = newestFirst.filter((query) => {
    const { length } = JSON.stringify(query);
    const isWithinLimit = length <= remainingLength;
    if (isWithinLimit) remainingLength -= length;
    return isWithinLimit;
  });
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queries',
  serialize: serializeCache,
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  maxAge: CACHE_LIFETIME_MS,
  buster: version,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // The default would drop the data of a query whose refetch failed, which offline mode needs.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined &&
      meta?.persist !== false &&
      // `gcTime` starts again at each launch, so it never removes a restored query.
      Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS,
  },
};

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
