import { useState } from 'react';
import { useStreamMessage } from '@/core/api';
import { RECENT_TRADE_COUNT, type Trade, useTradeSnapshot } from '@/core/query/trading';
import { useStreamBatches } from './useStreamBatches';

/** Passes the new trades of `symbol`, oldest first. `TradeScreen` subscribes to their channel. */
export function useNewTrades(symbol: string, listener: (trades: Trade[]) => void): void {
  useStreamBatches('trades', (messages) =>
    listener(messages.flatMap((message) => (message.symbol === symbol ? message.items : []))),
  );
}

/** The latest trades, newest first. Live ones bypass the query cache, which is saved on change. */
export function useRecentTrades(symbol: string) {
  const { data: snapshot, error, isFetching, refetch } = useTradeSnapshot(symbol);
  const [liveTrades, setLiveTrades] = useState<Trade[]>([]);

  useNewTrades(symbol, (trades) => {
    const newestTrades = trades.slice(-RECENT_TRADE_COUNT).reverse();
    setLiveTrades((previous) => [...newestTrades, ...previous].slice(0, RECENT_TRADE_COUNT));
  });
  useStreamMessage('subscribed', ({ channel }) => {
    if (channel !== `trades:${symbol}`) return;
    setLiveTrades([]);
    refetch({ cancelRefetch: false });
  });

  const overlapIndex = liveTrades.findIndex(({ id }) => id === snapshot?.[0]?.id);
  const isSnapshotNewer = snapshot?.some(({ id }) => id === liveTrades[0]?.id);
  const newerTrades = overlapIndex === -1 ? liveTrades : liveTrades.slice(0, overlapIndex);
  const data =
    !snapshot || isSnapshotNewer
      ? snapshot
      : [...newerTrades, ...snapshot].slice(0, RECENT_TRADE_COUNT);
  return { data, error, isFetching, refetch };
}
