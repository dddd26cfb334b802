import { useEffect, useEffectEvent, useState } from 'react';
import type { CandleInterval } from '@/core/query/trading';
import { usePriceStore } from '@/stores';
import type { Candle } from '../candleGeometry';
import { useNewTrades } from './useRecentTrades';

const MINUTES: Record<CandleInterval, number> = {
  '1m': 1,
  '15m': 15,
  '1h': 60,
  '4h': 240,
  '1d': 1440,
};

interface LiveCandleOptions {
  symbol: string;
  interval: CandleInterval;
  /** The newest candle that the server returned. */
  fetchedCandle: Candle;
  /** Called on each price that belongs to a later candle. */
  onIntervalEnd: () => void;
}

/** Returns `fetchedCandle`, extended by the prices and trades that have arrived since. */
export function useLiveCandle({
  symbol,
  interval,
  fetchedCandle,
  onIntervalEnd,
}: LiveCandleOptions) {
  const [state, setState] = useState({ base: fetchedCandle, candle: fetchedCandle });
  if (state.base !== fetchedCandle) setState({ base: fetchedCandle, candle: fetchedCandle });

  const updateCandle = (getChanges: (candle: Candle) => Partial<Candle>) =>
    setState(({ base, candle }) => ({ base, candle: { ...candle, ...getChanges(candle) } }));

  const applyPrice = useEffectEvent((price: number, timeMs: number) => {
    if (timeMs >= fetchedCandle.openTimeMs + MINUTES[interval] * 60_000) {
      onIntervalEnd();
    } else if (price !== state.candle.close) {
      updateCandle(({ high, low }) => ({
        close: price,
        high: Math.max(high, price),
        low: Math.min(low, price),
      }));
    }
  });

  useEffect(
    () =>
      usePriceStore.subscribe(({ prices, timesMs }, previous) => {
        const [price, timeMs] = [prices[symbol], timesMs[symbol]];
        if (price && timeMs && timeMs !== previous.timesMs[symbol]) {
          applyPrice(Number(price.price), timeMs);
        }
      }),
    [symbol],
  );

  useNewTrades(symbol, (trades) =>
    updateCandle(({ volume }) => ({
      volume: trades.reduce((sum, trade) => sum + Number(trade.qty), volume),
    })),
  );

  return state.candle;
}
