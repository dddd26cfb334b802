import { useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas, useStreamMessage } from '@/core/api';
import { endSession } from '@/stores';
import { useRefetch } from './useRefetch';

const deletionKeys = { all: ['deletion'] as const };

export function useDeletionBlockers() {
  const query = useQuery({
    queryKey: deletionKeys.all,
    queryFn: ({ signal }) => api.get('/me/deletion', { signal }),
    meta: { persist: false },
    gcTime: 0,
  });
  // Whatever is sold, sent, cancelled or redeemed changes a balance or Activity.
  useStreamMessage('balances', () => query.refetch());
  useStreamMessage('changed', ({ resource }) => resource === 'activity' && query.refetch());
  return query;
}

export function useDonateToFund() {
  return useMutation({
    mutationFn: (body: Schemas['DonationRequest']) => api.post('/me/deletion/donations', { body }),
    onSettled: useRefetch(deletionKeys.all),
  });
}

/** Signs out on success, which unmounts the caller, so `onDeleted` cannot be a `mutate` option. */
export function useDeleteAccount(onDeleted: () => void) {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => {
      onDeleted();
      return endSession();
    },
    onError: useRefetch(deletionKeys.all),
  });
}
