import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useRefreshControl } from '@/components';
import { useDisplayFiat, usePriceSnapshot } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { useSparklines } from '@/core/query/markets';
import { useWatchlist } from '@/core/query/watchlist';
import { searchItems } from '@/utils';
import { useListViewport } from '../hooks/useListViewport';
import { selectMarketList } from '../marketLists';
import { EmptyList, type EmptyListProps } from './EmptyList';
import { MarketRow } from './MarketRow';
import { ViewportItem } from './ViewportItem';

interface MarketListProps extends EmptyListProps {
  assets: Asset[];
  onRefresh: () => Promise<unknown>;
}

export function MarketList({ assets, onRefresh, ...emptyListProps }: MarketListProps) {
  const { list, query } = emptyListProps;
  const watchlist = useWatchlist().data;
  const sparklines = useSparklines().data;
  const prices = usePriceSnapshot();
  const { formatPrice } = useDisplayFiat();
  const viewport = useListViewport();
  const refreshControl = useRefreshControl(onRefresh);

  const visibleAssets = useMemo(() => {
    const listedAssets = selectMarketList(list, { assets, watchlist: watchlist ?? [], prices });
    return searchItems(listedAssets, query, ({ symbol, name }) => [symbol, name]);
  }, [list, assets, watchlist, prices, query]);

  return (
    <FlashList
      // A new query starts at the top of its results.
      key={query}
      data={visibleAssets}
      keyExtractor={({ symbol }) => symbol}
      renderItem={({ item, index }) => (
        <ViewportItem store={viewport.store} index={index}>
          <MarketRow
            asset={item}
            priceLength={formatPrice(prices[item.symbol]?.price).length}
            sparkline={sparklines?.[item.symbol]}
            showListingDate={list === 'new'}
          />
        </ViewportItem>
      )}
      {...viewport.listProps}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ListEmptyComponent={<EmptyList {...emptyListProps} />}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 6 } });
