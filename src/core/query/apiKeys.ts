import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';

export const apiKeyKeys = { all: ['apiKeys'] as const };

export function useApiKeys() {
  return useQuery({
    queryKey: apiKeyKeys.all,
    queryFn: async ({ signal }) => (await api.get('/api-keys', { signal })).items,
  });
}

function useRefetchApiKeys() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: apiKeyKeys.all });
}

export function useCreateApiKey() {
  return useMutation({
    mutationFn: (body: Schemas['ApiKeyRequest']) => api.post('/api-keys', { body }),
    onSettled: useRefetchApiKeys(),
  });
}

export function useRevokeApiKey() {
  return useMutation({
    mutationFn: (id: string) => api.delete('/api-keys/{id}', { path: { id } }),
    onSettled: useRefetchApiKeys(),
  });
}
