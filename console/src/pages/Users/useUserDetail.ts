import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';

/** Staff get no events about a user's orders and transfers. */
const REFETCH_INTERVAL_MS = 15_000;

export function useUserDetail(id: string) {
  return useQuery({
    queryKey: ['users', 'detail', id],
    queryFn: () => api.get('/agent/users/{id}', { path: { id } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
