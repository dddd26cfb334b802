import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { api, stream } from '@/core/api';
import { OrderBookReplica } from '@/core/trading/OrderBookReplica';
import { RENDER_INTERVAL_MS } from './useStreamBatches';

/** Levels beyond the snapshot are unknown until they change, so it is the deepest on offer. */
const SNAPSHOT_DEPTH = 1000;
export const MAX_BOOK_ROWS = 8;

type BookView = Pick<OrderBookReplica, 'bids' | 'asks' | 'status'>;

/** The best levels of a market, kept current while the screen is focused. */
export function useOrderBook(symbol: string): BookView {
  const isFocused = useIsFocused();
  const [view, setView] = useState<BookView>({ bids: [], asks: [], status: 'loading' });

  useEffect(() => {
    if (!isFocused) return;
    const channel = `book:${symbol}`;
    let renderTimer: ReturnType<typeof setTimeout> | undefined;

    const replica = new OrderBookReplica({
      fetchSnapshot: (signal) =>
        api.get('/markets/{symbol}/book', {
          path: { symbol },
          query: { depth: SNAPSHOT_DEPTH },
          signal,
        }),
      onChange() {
        renderTimer ??= setTimeout(renderBook, RENDER_INTERVAL_MS);
      },
    });

    function renderBook() {
      renderTimer = undefined;
      const { status } = replica;
      const bids = replica.bids.slice(0, MAX_BOOK_ROWS);
      const asks = replica.asks.slice(0, MAX_BOOK_ROWS);
      setView((previous) => (status === 'live' ? { bids, asks, status } : { ...previous, status }));
    }

    const subscriptions = [
      stream.onMessage('book', (diff) => diff.symbol === symbol && replica.applyDiff(diff)),
      stream.onMessage('subscribed', (message) => {
        if (message.channel === channel) replica.resynchronize();
      }),
      stream.onStatus(() => replica.suspend()),
      stream.subscribe(channel),
    ];
    replica.resynchronize();

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      replica.suspend();
      clearTimeout(renderTimer);
      setView((previous) =>
        previous.status === 'live' ? { ...previous, status: 'stale' } : previous,
      );
    };
  }, [symbol, isFocused]);

  return view;
}
