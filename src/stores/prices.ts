import { create } from 'zustand';

const MAX_PRICE_AGE_MS = 30_000;

/** Decimal strings. Prices are in USD and `change24h` is a fraction. */
export interface Price {
  price: string;
  change24h: string;
  /** The range as of the latest snapshot; ticks do not update it. */
  high24h: string;
  low24h: string;
  isStale: boolean;
}

export interface PriceUpdate extends Pick<Price, 'price' | 'change24h'> {
  symbol: string;
  /** The server's time of the price, in milliseconds since the epoch. */
  timeMs: number;
  high24h?: string;
  low24h?: string;
}

export interface PriceState {
  prices: Record<string, Price>;
  /** Units of each fiat currency for 1 USD. */
  fxRates: Record<string, string>;
  /** The server's time of the newest price, in milliseconds since the epoch. */
  asOf: number | null;
  /** The server's time of each price. It is separate so that a repeated price renders nothing. */
  timesMs: Record<string, number>;
}

export const usePriceStore = create<PriceState>(() => ({
  prices: {},
  fxRates: {},
  asOf: null,
  timesMs: {},
}));

/** Renders the caller only when the price of `symbol` changes. */
export function usePrice(symbol: string): Price | undefined {
  return usePriceStore((state) => state.prices[symbol]);
}

function isExpired(timeMs: number, serverNowMs: number): boolean {
  return serverNowMs - timeMs > MAX_PRICE_AGE_MS;
}

/** A generic shallow comparison would allocate for each of a tick's prices. */
function isSamePrice(first: Price, second: Price): boolean {
  return (
    first.price === second.price &&
    first.change24h === second.change24h &&
    first.high24h === second.high24h &&
    first.low24h === second.low24h &&
    first.isStale === second.isStale
  );
}

/** Applies `updates`, except those older than the stored price. Unchanged entries keep identity. */
export function applyPriceUpdates(updates: PriceUpdate[], serverNowMs: number): void {
  const state = usePriceStore.getState();
  const prices = { ...state.prices };
  const timesMs = { ...state.timesMs };
  let hasChanges = false;
  for (const update of updates) {
    const previous = prices[update.symbol];
    const previousTimeMs = timesMs[update.symbol] ?? 0;
    const latest = previous && previousTimeMs > update.timeMs ? previous : update;
    const timeMs = Math.max(previousTimeMs, update.timeMs);
    const next: Price = {
      price: latest.price,
      change24h: latest.change24h,
      high24h: update.high24h ?? previous?.high24h ?? update.price,
      low24h: update.low24h ?? previous?.low24h ?? update.price,
      isStale: isExpired(timeMs, serverNowMs),
    };
    if (!previous || !isSamePrice(previous, next)) {
      prices[update.symbol] = next;
      hasChanges = true;
    }
    timesMs[update.symbol] = timeMs;
  }
  usePriceStore.setState({
    prices: hasChanges ? prices : state.prices,
    timesMs,
    asOf: updates.length > 0 ? Math.max(...Object.values(timesMs)) : state.asOf,
  });
}

export function markStalePrices(serverNowMs: number): void {
  const { prices, timesMs } = usePriceStore.getState();
  const newlyStaleEntries = Object.entries(prices)
    .filter(([symbol, price]) => !price.isStale && isExpired(timesMs[symbol] ?? 0, serverNowMs))
    .map(([symbol, price]) => [symbol, { ...price, isStale: true }]);
  if (newlyStaleEntries.length > 0) {
    usePriceStore.setState({ prices: { ...prices, ...Object.fromEntries(newlyStaleEntries) } });
  }
}
