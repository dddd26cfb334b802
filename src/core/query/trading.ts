import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, type Schemas, useIdempotentMutation } from '@/core/api';
import { CASH_SYMBOL, invalidateHoldings } from './balances';
import { cursorPaging, flattenPages } from './paging';

export const CANDLE_INTERVALS = ['1m', '15m', '1h', '4h', '1d'] as const;
export type CandleInterval = (typeof CANDLE_INTERVALS)[number];
export type MarketRules = Schemas['MarketRules'];
export type Order = Schemas['Order'];
export type OrderRequest = Schemas['ProOrderRequest'];
export type Trade = Schemas['Trade'];

export const RECENT_TRADE_COUNT = 20;
const CANDLE_PAGE_SIZE = 200;
const ORDER_PAGE_SIZE = 20;

export const tradingKeys = {
  // Under `assets`, so that halting or editing an asset refetches its rules.
  rules: (symbol: string) => ['assets', 'rules', symbol] as const,
  candles: (symbol: string, interval: CandleInterval) => ['candles', symbol, interval] as const,
  trades: (symbol: string) => ['trades', symbol] as const,
  orders: ['proOrders'] as const,
};

export function formatPair(symbol: string): string {
  return `${symbol}/${CASH_SYMBOL}`;
}

export function useMarketRules(symbol: string) {
  return useQuery({
    queryKey: tradingKeys.rules(symbol),
    queryFn: ({ signal }) => api.get('/markets/{symbol}', { path: { symbol }, signal }),
  });
}

/** Each page is older than the one before it, and lists its candles oldest first. */
export function useCandlePages(symbol: string, interval: CandleInterval) {
  return useInfiniteQuery({
    queryKey: tradingKeys.candles(symbol, interval),
    queryFn: ({ pageParam, signal }) =>
      api.get('/markets/{symbol}/candles', {
        path: { symbol },
        query: { interval, cursor: pageParam, limit: CANDLE_PAGE_SIZE },
        signal,
      }),
    ...cursorPaging,
    meta: { persist: false },
  });
}

/** Newest first. */
export function useTradeSnapshot(symbol: string) {
  return useQuery({
    queryKey: tradingKeys.trades(symbol),
    queryFn: async ({ signal }) => {
      const options = { path: { symbol }, query: { limit: RECENT_TRADE_COUNT }, signal };
      return (await api.get('/markets/{symbol}/trades', options)).items;
    },
    meta: { persist: false },
  });
}

/** Newest first. Without `symbol`, the orders of every market. */
export function useProOrders(status: 'open' | 'closed', symbol: string | undefined) {
  return useInfiniteQuery({
    queryKey: [...tradingKeys.orders, status, symbol],
    queryFn: ({ pageParam, signal }) =>
      api.get('/orders', {
        query: { status, symbol, source: 'pro', cursor: pageParam, limit: ORDER_PAGE_SIZE },
        signal,
      }),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useOrderFills(id: string) {
  return useInfiniteQuery({
    queryKey: [...tradingKeys.orders, 'fills', id],
    queryFn: ({ pageParam, signal }) =>
      api.get('/orders/{id}/fills', { path: { id }, query: { cursor: pageParam }, signal }),
    ...cursorPaging,
    select: flattenPages,
    meta: { persist: false },
  });
}

/** A request that failed may still have been committed, so this follows every outcome. */
function refreshAccount(queryClient: QueryClient): void {
  invalidateHoldings(queryClient);
  queryClient.invalidateQueries({ queryKey: tradingKeys.orders });
}

export function usePlaceOrder() {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    mutationKey: ['placeOrder'],
    mutationFn: (body: OrderRequest, idempotencyKey) =>
      api.post('/orders', { body, idempotencyKey }),
    getIntent: (body) => ({ ...body, expectedPrice: undefined }),
    onSettled: () => refreshAccount(queryClient),
  });
}

export function useCancelOrder() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete('/orders/{id}', { path: { id } }),
    onSettled: () => refreshAccount(queryClient),
  });
}

/** Without a symbol, cancels the orders of every market. */
export function useCancelAllOrders() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (symbol: string | undefined) => api.delete('/orders', { query: { symbol } }),
    onSettled: () => refreshAccount(queryClient),
  });
}
