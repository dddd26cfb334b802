import { useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { useRefetch } from './useRefetch';

const apiKeyKeys = { all: ['apiKeys'] as const };

export function useApiKeys() {
  return useQuery({
    queryKey: apiKeyKeys.all,
    queryFn: async ({ signal }) => (await api.get('/api-keys', { signal })).items,
  });
}

export function useCreateApiKey() {
  return useMutation({
    mutationFn: (body: Schemas['ApiKeyRequest']) => api.post('/api-keys', { body }),
    onSettled: useRefetch(apiKeyKeys.all),
  });
}

export function useRevokeApiKey() {
  return useMutation({
    mutationFn: (id: string) => api.delete('/api-keys/{id}', { path: { id } }),
    onSettled: useRefetch(apiKeyKeys.all),
  });
}
