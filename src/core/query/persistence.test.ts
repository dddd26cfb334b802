import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { CACHE_LIFETIME_MS, createQueryClient } from './client';
import { MAX_CACHE_LENGTH, persistOptions } from './persistence';

let queryClient: QueryClient;

function cacheText(name: string, { length = 1, ageMs = 0 } = {}) {
  queryClient.setQueryData([name], 'x'.repeat(length), { updatedAt: Date.now() - ageMs });
}

/** Returns the first key segment of each saved query. */
async function saveCache(): Promise<string[]> {
  await persistQueryClientSave({ ...persistOptions, queryClient });
  const { clientState } = JSON.parse(`${await AsyncStorage.getItem('queries')}`);
  return clientState.queries.map(({ queryKey }: { queryKey: string[] }) => queryKey[0]);
}

beforeEach(() => {
  queryClient = createQueryClient(Number.POSITIVE_INFINITY);
});

it('drops the oldest query that exceeds the size limit', async () => {
  const length = MAX_CACHE_LENGTH * 0.6;
  cacheText('oldChart', { length, ageMs: 1000 });
  cacheText('newChart', { length });
  cacheText('user', { ageMs: 2000 });

  expect(await saveCache()).toEqual(['newChart', 'user']);
});

it('drops a query that was last updated 7 days ago', async () => {
  cacheText('chart', { ageMs: CACHE_LIFETIME_MS });

  expect(await saveCache()).toEqual([]);
});

it('leaves out a query that opts out', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['sessions'],
    queryFn: () => [],
    meta: { persist: false },
  });

  expect(await saveCache()).toEqual([]);
});

it('keeps the data of a query whose refetch failed', async () => {
  cacheText('user');
  await queryClient.prefetchQuery({ queryKey: ['user'], queryFn: () => Promise.reject('offline') });

  expect(await saveCache()).toEqual(['user']);
});
