import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, QueryState, SkeletonRows, useRefreshControl } from '@/components';
import { usePriceSnapshot } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { useSparklines } from '@/core/query/markets';
import { useWatchlist } from '@/core/query/watchlist';
import { searchItems } from '@/utils';
import { type MarketListName, selectMarketList } from '../marketLists';
import { MarketRow } from './MarketRow';

interface EmptyListProps {
  list: MarketListName;
  query: string;
  onShowAll: () => void;
  onClearSearch: () => void;
}

interface MarketListProps extends EmptyListProps {
  assets: Asset[];
  onRefresh: () => Promise<unknown>;
}

export function MarketList({ assets, onRefresh, ...emptyListProps }: MarketListProps) {
  const { list, query } = emptyListProps;
  const watchlist = useWatchlist().data;
  const sparklines = useSparklines().data;
  const prices = usePriceSnapshot();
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
      renderItem={({ item }) => (
        <MarketRow
          asset={item}
          sparkline={sparklines?.[item.symbol]}
          showListingDate={list === 'new'}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ListEmptyComponent={<EmptyList {...emptyListProps} />}
    />
  );
}

function EmptyList({ list, query, onShowAll, onClearSearch }: EmptyListProps) {
  const { t } = useTranslation();
  const watchlistQuery = useWatchlist();
  const showAll = { label: t('markets.showAll'), onPress: onShowAll };

  if (query.trim() !== '') {
    const clearSearch = { label: t('markets.noResults.action'), onPress: onClearSearch };
    return (
      <EmptyState
        icon={SearchX}
        title={t('markets.noResults.title')}
        message={t('components.noMatches', { query: query.trim() })}
        action={list === 'all' ? clearSearch : showAll}
        className="mt-8"
      />
    );
  }
  if (list === 'watchlist') {
    return (
      <QueryState query={watchlistQuery} skeleton={<SkeletonRows className="px-gutter" />}>
        {() => (
          <EmptyState
            icon={Star}
            title={t('markets.emptyWatchlist.title')}
            message={t('markets.emptyWatchlist.message')}
            action={showAll}
            className="mt-8"
          />
        )}
      </QueryState>
    );
  }
  return (
    <EmptyState
      icon={TrendingDown}
      title={t('markets.noGainers')}
      action={showAll}
      className="mt-8"
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 6 } });
