import { useEffect, useEffectEvent, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { CandleInterval } from '@/core/query/trading';
import { type PriceState, usePriceStore } from '@/stores/prices';
import type { Candle } from '../candleGeometry';
import { useNewTrades } from './useRecentTrades';

const INTERVAL_MINUTES: Record<CandleInterval, number> = {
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

/** `fetchedCandle`, extended by the current price and by later trades. An update renders nothing. */
export function useLiveCandle(options: LiveCandleOptions): SharedValue<Candle> {
  const { symbol, interval, fetchedCandle, onIntervalEnd } = options;
  const sharedCandle = useSharedValue(fetchedCandle);
  // Reading `sharedCandle` on the JavaScript thread would wait for the UI thread.
  const candle = useRef(fetchedCandle);

  function setCandle(value: Candle) {
    candle.current = value;
    sharedCandle.set(value);
  }

  const applyPrice = useEffectEvent(({ prices, timesMs }: PriceState) => {
    const [price, timeMs] = [Number(prices[symbol]?.price), timesMs[symbol]];
    const { openTimeMs, high, low, close } = candle.current;
    if (timeMs === undefined || timeMs < openTimeMs) return;
    if (timeMs >= openTimeMs + INTERVAL_MINUTES[interval] * 60_000) {
      onIntervalEnd();
    } else if (price !== close) {
      setCandle({
        ...candle.current,
        close: price,
        high: Math.max(high, price),
        low: Math.min(low, price),
      });
    }
  });

  const restartCandle = useEffectEvent(setCandle);
  useEffect(() => {
    restartCandle(fetchedCandle);
    applyPrice(usePriceStore.getState());
    return usePriceStore.subscribe((state, previous) => {
      if (state.timesMs[symbol] !== previous.timesMs[symbol]) applyPrice(state);
    });
  }, [symbol, fetchedCandle]);

  useNewTrades(symbol, (trades) => {
    const volume = trades.reduce((sum, trade) => sum + Number(trade.qty), candle.current.volume);
    setCandle({ ...candle.current, volume });
  });

  return sharedCandle;
}
