import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, type Schemas, useIdempotentMutation } from '@/core/api';
import { activityKeys } from './activity';
import { invalidateHoldings } from './balances';

export type Transfer = Schemas['Transfer'];
export type TransferNetwork = Schemas['TransferNetwork'];
export type SendPreview = Schemas['SendPreview'];
export type SendRequest = Schemas['SendRequest'];

const OPEN_TRANSFER_POLL_INTERVAL_MS = 10_000;
const NETWORK_POLL_INTERVAL_MS = 30_000;
const RECENT_DEPOSIT_COUNT = 3;
/** The result depends on a draft, so it is neither stored nor reused. */
const DRAFT_QUERY_OPTIONS = { gcTime: 0, meta: { persist: false } };

export function isTransferOpen({ status }: Transfer): boolean {
  return status !== 'confirmed' && status !== 'failed';
}

export function useTransferNetworks(symbol: string) {
  return useQuery({
    queryKey: ['networks', symbol],
    queryFn: async ({ signal }) =>
      (await api.get('/assets/{symbol}/networks', { path: { symbol }, signal })).items,
    refetchInterval: NETWORK_POLL_INTERVAL_MS,
  });
}

export function useDepositAddress(body: Schemas['DepositAddressRequest'] | undefined) {
  return useQuery({
    queryKey: ['depositAddress', body],
    queryFn: body ? ({ signal }) => api.post('/deposit-addresses', { body, signal }) : skipToken,
  });
}

export function useRecentDeposits(symbol: string) {
  const query = { kind: 'deposit', symbol, limit: RECENT_DEPOSIT_COUNT } as const;
  return useQuery({
    queryKey: ['transfers', 'list', query],
    queryFn: async ({ signal }) => (await api.get('/transfers', { query, signal })).items,
  });
}

export function useParsedAddress(body: Schemas['ParseAddressRequest'] | undefined) {
  return useQuery({
    queryKey: ['parsedAddress', body],
    queryFn: body ? ({ signal }) => api.post('/addresses/parse', { body, signal }) : skipToken,
    ...DRAFT_QUERY_OPTIONS,
  });
}

/** The fee and the warnings for a recipient, before the amount is known. */
export function useRecipientPreview(body: Schemas['SendPreviewRequest'] | undefined) {
  return useQuery({
    queryKey: ['transfers', 'preview', body],
    queryFn: body ? ({ signal }) => api.post('/transfers/preview', { body, signal }) : skipToken,
    ...DRAFT_QUERY_OPTIONS,
  });
}

export function usePreviewSend() {
  return useMutation({
    mutationFn: (body: SendRequest) => api.post('/transfers/preview', { body }),
  });
}

function getTransferQuery(id: string) {
  return queryOptions({
    queryKey: ['transfers', 'detail', id],
    queryFn: ({ signal }) => api.get('/transfers/{id}', { path: { id }, signal }),
    refetchInterval: ({ state }) =>
      state.data !== undefined && isTransferOpen(state.data) && OPEN_TRANSFER_POLL_INTERVAL_MS,
  });
}

export function useTransfer(id: string) {
  return useQuery(getTransferQuery(id));
}

/** Mutation callbacks. A failed request can change a transfer too, as the last wrong code does. */
function useTransferCacheUpdates() {
  const queryClient = useQueryClient();
  return {
    onSuccess(transfer: Transfer) {
      queryClient.setQueryData(getTransferQuery(transfer.id).queryKey, transfer);
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['transfers', 'detail'] });
      queryClient.invalidateQueries({ queryKey: activityKeys.all });
      invalidateHoldings(queryClient);
    },
  };
}

export function useCreateTransfer() {
  return useIdempotentMutation({
    mutationKey: ['createTransfer'],
    mutationFn: (body: SendRequest, idempotencyKey) =>
      api.post('/transfers', { body, idempotencyKey }),
    ...useTransferCacheUpdates(),
  });
}

export function useConfirmTransfer(id: string) {
  return useIdempotentMutation({
    mutationKey: ['confirmTransfer', id],
    mutationFn: (code: string, idempotencyKey) =>
      api.post('/transfers/{id}/confirm', { path: { id }, body: { code }, idempotencyKey }),
    ...useTransferCacheUpdates(),
  });
}

export function useResendTransferCode(id: string) {
  return useMutation({
    mutationFn: () => api.post('/transfers/{id}/resend-code', { path: { id } }),
    ...useTransferCacheUpdates(),
  });
}

export function useCancelTransfer(id: string) {
  return useMutation({
    mutationFn: () => api.post('/transfers/{id}/cancel', { path: { id } }),
    ...useTransferCacheUpdates(),
  });
}
