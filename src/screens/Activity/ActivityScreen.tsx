import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, Sheet, SkeletonRows } from '@/components';
import { type ActivityItem, useActivity } from '@/core/query/activity';
import type { RootScreenProps } from '@/navigation/types';
import { isTransfer } from './activityText';
import { ActivityDetail } from './components/ActivityDetail';
import { ActivityFilters, type Filters } from './components/ActivityFilters';
import { ActivityList } from './components/ActivityList';
import { StatementButton } from './components/StatementButton';
import { toTimeRange } from './period';

export function ActivityScreen({ route, navigation }: RootScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Filters>({
    category: route.params?.category,
    symbol: route.params?.symbol,
  });
  const [selectedId, setSelectedId] = useState<string>();
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const { category, symbol, period } = filters;
  const activityQuery = useActivity({ category, symbol, ...toTimeRange(period) });
  const selectedItem = activityQuery.data?.find(({ id }) => id === selectedId);

  const openItem = useCallback(
    (item: ActivityItem) => {
      if (isTransfer(item)) {
        navigation.navigate('Transfer', { id: item.referenceId });
      } else {
        setSelectedId(item.id);
        setIsDetailOpen(true);
      }
    },
    [navigation],
  );

  const empty =
    category || symbol || period ? (
      <EmptyState
        icon={SearchX}
        title={t('activity.noMatches.title')}
        message={t('activity.noMatches.message')}
        action={{ label: t('activity.noMatches.action'), onPress: () => setFilters({}) }}
        className="grow"
      />
    ) : (
      <EmptyState
        icon={History}
        title={t('activity.empty.title')}
        message={t('activity.empty.message')}
        action={{
          label: t('home.empty.action'),
          onPress: () => navigation.navigate('LiteOrder', { side: 'buy' }),
        }}
        className="grow"
      />
    );

  return (
    <Screen
      title={t('activity.title')}
      headerRight={<StatementButton initialPeriod={period} />}
      scroll={false}
      padded={false}
    >
      <ActivityFilters
        filters={filters}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
      <QueryState
        query={activityQuery}
        skeleton={<SkeletonRows count={8} className="mt-3 px-gutter" />}
        empty={empty}
        errorMessage={t('activity.error')}
      >
        {(items) => (
          <ActivityList
            // Other filters start at the top of their results.
            key={JSON.stringify(filters)}
            items={items}
            query={activityQuery}
            onPressItem={openItem}
          />
        )}
      </QueryState>
      <Sheet visible={isDetailOpen} onClose={() => setIsDetailOpen(false)}>
        {selectedItem && <ActivityDetail item={selectedItem} />}
      </Sheet>
    </Screen>
  );
}
