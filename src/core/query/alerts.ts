import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { useRefetch } from './useRefetch';

export type PriceAlert = Schemas['PriceAlert'];

const alertsQuery = queryOptions({
  queryKey: ['alerts'],
  queryFn: async ({ signal }) => (await api.get('/alerts', { signal })).items,
});

/** All of the user's alerts, newest first. */
export function useAlerts() {
  return useQuery(alertsQuery);
}

function useAlertMutation<Variables, Data>(mutationFn: (variables: Variables) => Promise<Data>) {
  return useMutation({ mutationFn, onSuccess: useRefetch(alertsQuery.queryKey) });
}

export function useCreateAlert() {
  return useAlertMutation((body: Schemas['NewAlert']) => api.post('/alerts', { body }));
}

export function useSwitchAlert(id: string) {
  return useAlertMutation((active: boolean) =>
    api.patch('/alerts/{id}', { path: { id }, body: { active } }),
  );
}

export function useDeleteAlert() {
  return useAlertMutation((id: string) => api.delete('/alerts/{id}', { path: { id } }));
}
