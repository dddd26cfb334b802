import { useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';

const REFETCH_INTERVAL_MS = 15_000;

export function useNetworks() {
  return useQuery({
    queryKey: ['networks'],
    queryFn: async () => (await api.get('/admin/networks')).items,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function describeProblem({
  nodeError,
  underfundedSymbols,
}: Schemas['NetworkReport']): string | null {
  if (underfundedSymbols.length === 0) return nodeError;
  return nodeError ?? `The hot wallet needs more ${underfundedSymbols.join(', ')}.`;
}
