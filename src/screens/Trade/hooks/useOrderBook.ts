import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { api, stream } from '@/core/api';
import { OrderBookReplica } from '@/core/trading/OrderBookReplica';
import { useIsOffline } from '@/stores';
import { RENDER_INTERVAL_MS } from './useStreamBatches';

/** Levels beyond the snapshot are unknown until they change, so it is the deepest on offer. */
const SNAPSHOT_DEPTH = 1000;
export const MAX_BOOK_ROWS = 10;

type BookView = Pick<OrderBookReplica, 'bids' | 'asks' | 'status'>;
export type BookStore = StoreApi<BookView>;

const EMPTY_BOOK: BookView = { bids: [], asks: [], status: 'loading' };

export function useBookStatus(book: BookStore): BookView['status'] {
  const status = useStore(book, (view) => view.status);
  return useIsOffline() ? 'stale' : status;
}

/** A store of a market's best levels, kept current while the screen is focused. */
export function useOrderBook(symbol: string): BookStore {
  const isFocused = useIsFocused();
  const [book] = useState(() => createStore(() => EMPTY_BOOK));

  useEffect(() => {
    if (!isFocused) return;
    const channel = `book:${symbol}`;
    let publishTimer: ReturnType<typeof setTimeout> | undefined;

    const replica = new OrderBookReplica({
      fetchSnapshot: (signal) =>
        api.get('/markets/{symbol}/book', {
          path: { symbol },
          query: { depth: SNAPSHOT_DEPTH },
          signal,
        }),
      onChange() {
        publishTimer ??= setTimeout(publishLevels, RENDER_INTERVAL_MS);
      },
    });

    function publishLevels() {
      publishTimer = undefined;
      const { status } = replica;
      const bids = replica.bids.slice(0, MAX_BOOK_ROWS);
      const asks = replica.asks.slice(0, MAX_BOOK_ROWS);
      book.setState(status === 'live' ? { bids, asks, status } : { status });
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
      clearTimeout(publishTimer);
      if (book.getState().status === 'live') book.setState({ status: 'stale' });
    };
  }, [book, symbol, isFocused]);

  return book;
}
