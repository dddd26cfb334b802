import { queryOptions } from '@tanstack/react-query';
import { api } from '@/core/api';
import { recordServerTime } from '@/core/serverClock';
import { savePriceCache } from '@/stores/priceCache';
import { applyPriceUpdates, usePriceStore } from '@/stores/prices';

async function loadPriceSnapshot(): Promise<number> {
  const { items, fxRates, serverTime } = await api.get('/prices');
  const serverTimeMs = Date.parse(serverTime);
  recordServerTime(serverTimeMs);
  usePriceStore.setState({ fxRates });
  applyPriceUpdates(
    items.map((item) => ({ ...item, timeMs: Date.parse(item.ts) })),
    serverTimeMs,
  );
  await savePriceCache();
  return serverTimeMs;
}

/** Loads every price into the price store. The query itself holds only the snapshot's time. */
export const priceSnapshotQuery = queryOptions({
  queryKey: ['prices'],
  queryFn: loadPriceSnapshot,
  meta: { persist: false },
});
