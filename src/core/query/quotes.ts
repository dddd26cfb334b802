import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type Schemas, useIdempotentMutation, useStreamMessage } from '@/core/api';
import { invalidateHoldings } from './balances';

export type QuoteRequest = Schemas['QuoteRequest'];

/** `deadlineMs` is on the monotonic clock of `performance.now()`. */
export type TimedQuote = Schemas['Quote'] & { request: QuoteRequest; deadlineMs: number };

const PENDING_POLL_INTERVAL_MS = 5_000;

export function useCreateQuote() {
  return useMutation({
    mutationFn: async (body: QuoteRequest): Promise<TimedQuote> => {
      // Counting from before the request means that latency can only shorten the countdown.
      const requestedAtMs = performance.now();
      const quote = await api.post('/quotes', { body });
      return { ...quote, request: body, deadlineMs: requestedAtMs + quote.validForMs };
    },
  });
}

function getOrderQuery(id: string) {
  return queryOptions({
    queryKey: ['order', id],
    queryFn: ({ signal }) => api.get('/orders/{id}', { path: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.status === 'open' && PENDING_POLL_INTERVAL_MS,
  });
}

export function useConfirmQuote() {
  const queryClient = useQueryClient();

  return useIdempotentMutation({
    mutationKey: ['confirmQuote'],
    mutationFn: (quote: TimedQuote, idempotencyKey) =>
      api.post('/orders', { body: { quoteId: quote.id }, idempotencyKey }),
    getIntent: (quote) => quote.request,
    onSuccess: (order) => {
      queryClient.setQueryData(getOrderQuery(order.id).queryKey, order);
      invalidateHoldings(queryClient);
    },
  });
}

/** One order, kept current while its card charge is pending. */
export function useOrder(id: string) {
  const queryClient = useQueryClient();
  const query = getOrderQuery(id);

  useStreamMessage('order', ({ order }) => {
    if (order.id === id) queryClient.setQueryData(query.queryKey, order);
  });
  return useQuery(query);
}
