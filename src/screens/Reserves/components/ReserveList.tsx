import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useRefreshControl } from '@/components';
import type { Schemas } from '@/core/api';
import { getUsdValue, usePriceSnapshot } from '@/core/money';
import { ReserveRow } from './ReserveRow';
import { SnapshotSummary } from './SnapshotSummary';

interface ReserveListProps {
  snapshot: Schemas['ReserveSnapshot'];
  onRefresh: () => Promise<unknown>;
}

/** Lists shortfalls first, and then the assets by the value that is owed. */
export function ReserveList({ snapshot, onRefresh }: ReserveListProps) {
  const prices = usePriceSnapshot();
  const refreshControl = useRefreshControl(onRefresh);
  const sortedAssets = useMemo(() => {
    const rows = snapshot.assets.map((asset) => ({
      asset,
      isShortfall: asset.status === 'shortfall',
      usdValue: getUsdValue(prices, asset.symbol, asset.liabilities)?.toNumber() ?? 0,
    }));
    rows.sort(
      (first, second) =>
        Number(second.isShortfall) - Number(first.isShortfall) || second.usdValue - first.usdValue,
    );
    return rows.map(({ asset }) => asset);
  }, [snapshot, prices]);

  return (
    <FlashList
      data={sortedAssets}
      keyExtractor={({ symbol }) => symbol}
      renderItem={({ item }) => <ReserveRow asset={item} />}
      ListHeaderComponent={<SnapshotSummary snapshot={snapshot} />}
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
    />
  );
}
