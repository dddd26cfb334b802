import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, SkeletonRows } from '@/components';
import { useWatchlist } from '@/core/query/watchlist';
import type { MarketListName } from '../marketLists';

export interface EmptyListProps {
  list: MarketListName;
  query: string;
  onShowAll: () => void;
  onClearSearch: () => void;
}

export function EmptyList({ list, query, onShowAll, onClearSearch }: EmptyListProps) {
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
      icon={list === 'losers' ? TrendingUp : TrendingDown}
      title={t(list === 'losers' ? 'markets.noLosers' : 'markets.noGainers')}
      action={showAll}
      className="mt-8"
    />
  );
}
