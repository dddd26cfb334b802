import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStreamChannel, useStreamMessage } from '@/core/api';
import { priceSnapshotQuery } from '@/core/query/prices';
import { getServerNow, recordServerTime } from '@/core/serverClock';
import { useIsForeground } from '@/core/useAppState';
import { savePriceCache } from '@/stores/priceCache';
import { applyPriceUpdates, markStalePrices } from '@/stores/prices';

const STALE_CHECK_INTERVAL_MS = 1_000;
const SAVE_INTERVAL_MS = 30_000;
/** Ticks carry neither FX rates nor 24-hour ranges. */
const SNAPSHOT_INTERVAL_MS = 60_000;

/** Fills the price store from snapshots and ticks, marks old prices, and saves it for offline use. */
export function usePriceSync(): void {
  const isForeground = useIsForeground();

  useQuery({
    ...priceSnapshotQuery,
    refetchInterval: SNAPSHOT_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  useStreamChannel('prices');
  useStreamMessage('prices', ({ ts, items }) => {
    const timeMs = Date.parse(ts);
    recordServerTime(timeMs);
    applyPriceUpdates(
      items.map(([symbol, price, change24h]) => ({ symbol, price, change24h, timeMs })),
      timeMs,
    );
  });

  useEffect(() => {
    if (!isForeground) {
      savePriceCache();
      return;
    }
    const checkStaleness = () => markStalePrices(getServerNow());
    checkStaleness();
    const staleTimer = setInterval(checkStaleness, STALE_CHECK_INTERVAL_MS);
    const saveTimer = setInterval(savePriceCache, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(staleTimer);
      clearInterval(saveTimer);
    };
  }, [isForeground]);
}
