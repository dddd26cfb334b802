import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type Schemas, useIdempotentMutation } from '@/core/api';
import { invalidateHoldings } from './balances';

export type CashMovement = Schemas['CashMovement'];
export type CashDirection = Schemas['CashDirection'];

const PENDING_POLL_INTERVAL_MS = 3_000;

function getCashMovementQuery(id: string) {
  return queryOptions({
    queryKey: ['cash', id],
    queryFn: ({ signal }) => api.get('/cash/{id}', { path: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

export function useCashMovement(id: string) {
  return useQuery(getCashMovementQuery(id));
}

export function useMoveCash(direction: CashDirection) {
  const queryClient = useQueryClient();

  return useIdempotentMutation({
    mutationKey: ['moveCash', direction],
    mutationFn: (body: Schemas['CashRequest'], idempotencyKey) =>
      api.post(`/cash/${direction}s`, { body, idempotencyKey }),
    onSuccess: (movement) => {
      queryClient.setQueryData(getCashMovementQuery(movement.id).queryKey, movement);
      invalidateHoldings(queryClient);
    },
  });
}
