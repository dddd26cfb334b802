import { FlashList } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, QueryState, Screen, SkeletonRows } from '@/components';
import type { Schemas } from '@/core/api';
import { getUsdValue, usePriceSnapshot } from '@/core/money';
import { useReserves } from '@/core/query/reserves';
import { ReserveRow } from './components/ReserveRow';
import { SnapshotSummary } from './components/SnapshotSummary';
import { VerifyBalance } from './components/VerifyBalance';

export function ReservesScreen() {
  const { t } = useTranslation();
  const reservesQuery = useReserves();

  return (
    <Screen
      title={t('reserves.title')}
      scroll={false}
      footer={reservesQuery.data?.snapshot && <VerifyBalance />}
    >
      <QueryState
        query={reservesQuery}
        skeleton={<SkeletonRows count={6} />}
        errorMessage={t('reserves.loadError')}
      >
        {({ snapshot }) =>
          snapshot ? (
            <ReserveList snapshot={snapshot} />
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title={t('reserves.empty.title')}
              message={t('reserves.empty.message')}
              className="grow"
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function ReserveList({ snapshot }: { snapshot: Schemas['ReserveSnapshot'] }) {
  const prices = usePriceSnapshot();
  const sortedAssets = useMemo(() => {
    const rows = snapshot.assets.map((asset) => ({
      asset,
      isShortfall: asset.status === 'shortfall',
      usdValue: getUsdValue(prices, asset.symbol, asset.liabilities)?.toNumber() ?? 0,
    }));
    rows.sort((a, b) => Number(b.isShortfall) - Number(a.isShortfall) || b.usdValue - a.usdValue);
    return rows.map(({ asset }) => asset);
  }, [snapshot, prices]);

  return (
    <View className="flex-1">
      <FlashList
        data={sortedAssets}
        keyExtractor={({ symbol }) => symbol}
        renderItem={({ item }) => <ReserveRow asset={item} />}
        ListHeaderComponent={<SnapshotSummary snapshot={snapshot} />}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
