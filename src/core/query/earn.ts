import { useQuery, useQueryClient } from '@tanstack/react-query';
import { api, hasErrorCode, type Schemas, useIdempotentMutation } from '@/core/api';
import { invalidateHoldings } from './balances';

export type EarnProduct = Schemas['EarnProduct'];
export type EarnPosition = Schemas['EarnPosition'];
export type EarnInterestTotal = Schemas['EarnInterestTotal'];

/** The server's limit on open positions, so they fit one page. */
const MAX_OPEN_POSITION_COUNT = 100;

export function useEarnProducts() {
  return useQuery({
    queryKey: ['earn', 'products'],
    queryFn: async ({ signal }) => (await api.get('/earn/products', { signal })).items,
  });
}

/** The positions that still hold principal or are owed interest, newest first. */
export function useOpenPositions() {
  const query = { open: true, limit: MAX_OPEN_POSITION_COUNT };
  return useQuery({
    queryKey: ['earn', 'positions'],
    queryFn: async ({ signal }) => (await api.get('/earn/positions', { query, signal })).items,
  });
}

export function useInterestTotals() {
  return useQuery({
    queryKey: ['earn', 'interest'],
    queryFn: async ({ signal }) => (await api.get('/earn/interest', { signal })).items,
  });
}

export function useRefreshEarn(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    invalidateHoldings(queryClient);
    return queryClient.invalidateQueries({ queryKey: ['earn'] });
  };
}

export function useSubscribe() {
  const refreshEarn = useRefreshEarn();
  return useIdempotentMutation({
    mutationKey: ['subscribe'],
    mutationFn: (body: Schemas['SubscribeRequest'], idempotencyKey) =>
      api.post('/earn/subscribe', { body, idempotencyKey }),
    getIntent: ({ productId, amount }) => ({ productId, amount }),
    onSuccess: refreshEarn,
    onError: (error) => hasErrorCode(error, 'apr_changed') && refreshEarn(),
  });
}

/** `onRedeemed` also runs when the position has left the list, and its component with it. */
export function useRedeem(id: string, onRedeemed: (amount: string) => void) {
  const refreshEarn = useRefreshEarn();
  return useIdempotentMutation({
    mutationKey: ['redeem', id],
    mutationFn: (amount: string, idempotencyKey) =>
      api.post('/earn/positions/{id}/redeem', { path: { id }, body: { amount }, idempotencyKey }),
    onSuccess: (_position, amount) => {
      onRedeemed(amount);
      return refreshEarn();
    },
  });
}
