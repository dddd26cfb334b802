import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, SkeletonRows, Text, useRefreshControl } from '@/components';
import type { ActivityItem, useActivity } from '@/core/query/activity';
import { getServerNow } from '@/core/serverClock';
import { countCalendarDaysAgo, useFormatter } from '@/utils';
import { getDayStart } from '../period';
import { ActivityRow } from './ActivityRow';

/** A number is a day header: that day's local midnight, in milliseconds. */
type ListEntry = ActivityItem | number;

function insertDayHeaders(items: ActivityItem[]): ListEntry[] {
  const days = items.map(({ createdAt }) => getDayStart(Date.parse(createdAt)));
  return items.flatMap((item, index) => {
    const day = days[index];
    return day === undefined || day === days[index - 1] ? [item] : [day, item];
  });
}

interface ActivityListProps {
  items: ActivityItem[];
  query: ReturnType<typeof useActivity>;
  onPressItem: (item: ActivityItem) => void;
}

export function ActivityList({ items, query, onPressItem }: ActivityListProps) {
  const { t } = useTranslation();
  const entries = useMemo(() => insertDayHeaders(items), [items]);
  const refreshControl = useRefreshControl(query.refetch);
  const fetchNextPage = () => query.fetchNextPage({ cancelRefetch: false });

  // A request made during a refetch joins that refetch, so the next page needs a second one.
  async function loadMore() {
    if (query.isRefetching) await fetchNextPage();
    await fetchNextPage();
  }

  const footer =
    query.isFetchNextPageError && !query.isFetching ? (
      <Banner
        tone="down"
        message={t('activity.moreError')}
        action={{ label: t('components.error.retry'), onPress: loadMore }}
        className="mx-gutter mt-2"
      />
    ) : (
      <SkeletonRows count={2} className="px-gutter" />
    );

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => (typeof entry === 'number' ? `day-${entry}` : entry.id)}
      getItemType={(entry) => typeof entry}
      renderItem={({ item }) =>
        typeof item === 'number' ? (
          <DayHeader day={item} />
        ) : (
          <ActivityRow item={item} onPress={onPressItem} />
        )
      }
      onEndReached={query.hasNextPage ? loadMore : undefined}
      onEndReachedThreshold={1}
      ListFooterComponent={query.hasNextPage ? footer : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
    />
  );
}

function DayHeader({ day }: { day: number }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const recentLabels = [t('activity.today'), t('activity.yesterday')];

  return (
    <Text role="heading" variant="label" weight="semibold" tone="muted" className="px-gutter pt-3">
      {recentLabels[countCalendarDaysAgo(day, getServerNow())] ?? format.date(day)}
    </Text>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 16 } });
