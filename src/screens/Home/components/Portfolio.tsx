import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChangeLine,
  LineChart,
  Skeleton,
  SkeletonGroup,
  Text,
  TotalBalance,
  useOfflineTime,
} from '@/components';
import { useDisplayFiat } from '@/core/money';
import type { Balance } from '@/core/query/balances';
import { type HistoryPoint, usePortfolioHistory } from '@/core/query/markets';
import { useFormatter } from '@/utils';

const CHART_HEIGHT = 80;

/** Drops the time before the first funds arrived, whose jump from zero would flatten the rest. */
function selectFundedPoints(points: HistoryPoint[]): HistoryPoint[] {
  const firstIndex = points.findIndex(({ value }) => Number(value) > 0);
  return points.slice(Math.max(firstIndex, 0));
}

/** The total balance, today's change, and the day's chart, which moves the total when scrubbed. */
export function Portfolio({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatFiat } = useDisplayFiat();
  const offlineTime = useOfflineTime();
  const { data: history, isPending } = usePortfolioHistory('1D');
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const points = useMemo(() => selectFundedPoints(history?.points ?? []), [history]);
  const values = useMemo(() => points.map(({ value }) => Number(value)), [points]);
  const scrubbedPoint = scrubIndex === null ? undefined : points[scrubIndex];
  const showsHistory = balances.length > 0 && !offlineTime;
  const hasMoved = values.some((value) => value !== values[0]);
  const timeCaption = offlineTime
    ? t('home.asOf', { time: offlineTime })
    : scrubbedPoint && format.shortDateTime(scrubbedPoint.ts);

  return (
    <View>
      <TotalBalance centered balances={balances} pastValue={scrubbedPoint?.value} />
      {timeCaption ? (
        <Text variant="label" weight="medium" tone="muted" className="text-center">
          {timeCaption}
        </Text>
      ) : null}
      {showsHistory && history && !timeCaption && (
        <ChangeLine
          variant="label"
          isBalance
          amount={formatFiat(history.change, { signed: true })}
          rate={history.changeRate}
          period={t('home.today')}
          className="text-center"
        />
      )}
      {showsHistory && hasMoved && (
        <View className="-mx-gutter mt-4">
          <LineChart
            values={values}
            height={CHART_HEIGHT}
            label={t('home.chart')}
            onScrub={setScrubIndex}
          />
        </View>
      )}
      {showsHistory && isPending && (
        <SkeletonGroup className="items-center gap-4 pt-1.5">
          <Skeleton className="h-3 w-36 rounded-full" />
          <Skeleton className="h-20 w-full rounded-card" />
        </SkeletonGroup>
      )}
    </View>
  );
}
