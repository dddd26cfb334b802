import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas, useIdempotentMutation } from '@/core/api';
import { cursorPaging, flattenPages } from './paging';
import { useRefetch } from './useRefetch';

export type Plan = Schemas['RecurringBuy'];
export type PlanRun = Schemas['RecurringRun'];
export type Frequency = Schemas['Frequency'];

const RUN_PAGE_SIZE = 20;

const plansQuery = queryOptions({
  queryKey: ['recurring', 'plans'],
  queryFn: async ({ signal }) => (await api.get('/recurring', { signal })).items,
});

/** The user's recurring buys, newest first. */
export function usePlans() {
  return useQuery(plansQuery);
}

export function usePlanRuns(id: string) {
  return useInfiniteQuery({
    queryKey: ['recurring', 'runs', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/recurring/{id}/runs', {
        path: { id },
        query: { cursor, limit: RUN_PAGE_SIZE },
        signal,
      }),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useCreatePlan() {
  return useIdempotentMutation({
    mutationKey: ['createPlan'],
    mutationFn: (body: Schemas['NewPlan'], idempotencyKey) =>
      api.post('/recurring', { body, idempotencyKey }),
    onSuccess: useRefetch(plansQuery.queryKey),
  });
}

export function useUpdatePlan() {
  return useMutation({
    mutationFn: ({ id, ...body }: Schemas['PlanUpdate'] & { id: string }) =>
      api.patch('/recurring/{id}', { path: { id }, body }),
    onSuccess: useRefetch(plansQuery.queryKey),
  });
}

export function useDeletePlan(onDeleted: () => void) {
  const refetchPlans = useRefetch(plansQuery.queryKey);
  return useMutation({
    mutationFn: (id: string) => api.delete('/recurring/{id}', { path: { id } }),
    onSuccess: () => {
      onDeleted();
      return refetchPlans();
    },
  });
}
