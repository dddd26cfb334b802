import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';

const configKeys = { all: ['config'] as const };

/** The features that the server has providers for, and its limits. */
export function useConfig() {
  return useQuery({
    queryKey: configKeys.all,
    queryFn: ({ signal }) => api.get('/config', { signal }),
    staleTime: 60_000,
  });
}
