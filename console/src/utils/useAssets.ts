import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';

export function useAssets() {
  return useQuery({
    queryKey: ['assets', 'catalog'],
    queryFn: async () => (await api.get('/assets')).items,
    // A `changed` message invalidates it.
    staleTime: Number.POSITIVE_INFINITY,
  });
}
