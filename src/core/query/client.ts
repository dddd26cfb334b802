import { QueryClient } from '@tanstack/react-query';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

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
