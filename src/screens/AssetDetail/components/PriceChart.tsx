import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Chips,
  EmptyState,
  LineChart,
  QueryState,
  Skeleton,
  SkeletonGroup,
  useIsPriceGreyed,
} from '@/components';
import type { Asset } from '@/core/query/assets';
import { HISTORY_RANGES, type HistoryRange, usePriceHistory } from '@/core/query/markets';
import { usePriceStore } from '@/stores';
import { typeScale } from '@/theme';
import { ExtremeLabel } from './ExtremeLabel';
import { PriceHeadline } from './PriceHeadline';

const CHART_SHARE_OF_WINDOW = 0.22;
const LABELS_HEIGHT = 2 * typeScale.caption.lineHeight;

export function PriceChart({ asset: { symbol, name } }: { asset: Asset }) {
  const { t } = useTranslation();
  const height = Math.round(useWindowDimensions().height * CHART_SHARE_OF_WINDOW);
  const [range, setRange] = useState<HistoryRange>('1D');
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const historyQuery = usePriceHistory(symbol, range);
  const history = historyQuery.data;
  const values = useMemo(() => history?.points.map(({ value }) => Number(value)) ?? [], [history]);
  const shownRange = history?.range ?? range;
  const isGreyed = useIsPriceGreyed(symbol) || historyQuery.isPlaceholderData;
  const isFalling = usePriceStore(({ prices }) =>
    shownRange === '1D'
      ? Number(prices[symbol]?.change24h) < 0
      : Number(prices[symbol]?.price) < (values[0] ?? 0),
  );
  const trendTone = isFalling ? 'down' : 'up';

  return (
    <View>
      <PriceHeadline
        symbol={symbol}
        range={shownRange}
        openingPrice={history?.points[0]?.value}
        scrubbedPoint={scrubIndex === null ? undefined : history?.points[scrubIndex]}
      />
      <View
        className="-mx-gutter mt-2 justify-center"
        style={{ minHeight: height + LABELS_HEIGHT }}
      >
        <QueryState
          query={historyQuery}
          errorMessage={t('asset.chartError')}
          isEmpty={({ points }) => points.length < 2}
          empty={<EmptyState icon={ChartLine} tone="muted" title={t('asset.noHistory')} />}
          skeleton={
            <SkeletonGroup className="px-gutter">
              <View style={{ height }}>
                <Skeleton className="flex-1 rounded-card" />
              </View>
            </SkeletonGroup>
          }
        >
          {() => (
            <>
              <ExtremeLabel values={values} value={Math.max(...values)} />
              <LineChart
                values={values}
                height={height}
                tone={isGreyed ? 'muted' : trendTone}
                label={t('asset.chart', { name })}
                onScrub={setScrubIndex}
              />
              <ExtremeLabel values={values} value={Math.min(...values)} />
            </>
          )}
        </QueryState>
      </View>
      <Chips
        fill
        options={HISTORY_RANGES.map((value) => ({ value, label: t(`asset.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
        className="mt-1"
      />
    </View>
  );
}
