import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';

export const HISTORY_RANGES = ['1D', '1W', '1M', '1Y'] as const;

export type HistoryRange = (typeof HISTORY_RANGES)[number];
export type HistoryPoint = Schemas['HistoryPoint'];

const CHART_REFRESH_INTERVAL_MS = 60_000;
const SPARKLINE_REFRESH_INTERVAL_MS = 5 * 60_000;

export function usePriceHistory(symbol: string, range: HistoryRange) {
  return useQuery({
    queryKey: ['priceHistory', symbol, range],
    queryFn: async ({ signal }) => {
      const options = { path: { symbol }, query: { range }, signal };
      return { range, points: (await api.get('/markets/{symbol}/history', options)).points };
    },
    placeholderData: keepPreviousData,
    refetchInterval: CHART_REFRESH_INTERVAL_MS,
  });
}

/** The last 24 hours of prices, by symbol. */
export function useSparklines() {
  return useQuery({
    queryKey: ['sparklines'],
    queryFn: async ({ signal }) => {
      const { items } = await api.get('/sparklines', { signal });
      return Object.fromEntries(items.map(({ symbol, prices }) => [symbol, prices]));
    },
    staleTime: SPARKLINE_REFRESH_INTERVAL_MS,
    refetchInterval: SPARKLINE_REFRESH_INTERVAL_MS,
  });
}

export function usePortfolioHistory(range: HistoryRange) {
  return useQuery({
    queryKey: ['portfolio', range],
    queryFn: ({ signal }) => api.get('/portfolio/history', { query: { range }, signal }),
    refetchInterval: CHART_REFRESH_INTERVAL_MS,
  });
}
