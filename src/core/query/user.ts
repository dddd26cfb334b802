import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';
import { useIsSignedIn } from '@/stores';

export const userKeys = { all: ['user'] as const };

export function useUser() {
  return useQuery({
    queryKey: userKeys.all,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    enabled: useIsSignedIn(),
    // The WebSocket keeps it current, so a newly mounted observer needs no request.
    refetchOnMount: false,
  });
}
