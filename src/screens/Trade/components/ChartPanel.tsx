import { useIsFocused, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Chips, IconButton, Skeleton, SkeletonGroup, Text } from '@/components';
import type { Schemas } from '@/core/api';
import {
  CANDLE_INTERVALS,
  type CandleInterval,
  type MarketRules,
  useCandlePages,
} from '@/core/query/trading';
import { setPreferences, usePreferences } from '@/stores';
import { type Candle, clamp } from '../candleGeometry';
import { CandleChart } from './CandleChart';

const CHART_HEIGHT = { windowFraction: 0.23, min: 168, max: 240 };

function toCandle({ openTime, open, high, low, close, volume }: Schemas['Candle']): Candle {
  return {
    openTimeMs: Date.parse(openTime),
    open: Number(open),
    high: Number(high),
    low: Number(low),
    close: Number(close),
    volume: Number(volume),
  };
}

export function ChartPanel({ rules }: { rules: MarketRules }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interval = usePreferences((preferences) => preferences.candleInterval);
  const isFocused = useIsFocused();
  const { windowFraction, min, max } = CHART_HEIGHT;
  const height = Math.round(clamp(useWindowDimensions().height * windowFraction, min, max));

  return (
    <View>
      <View className="-mt-1 flex-row items-center">
        <View className="flex-1 pr-gutter">
          <Chips
            options={CANDLE_INTERVALS.map((value) => ({
              value,
              label: t(`trade.intervals.${value}`),
            }))}
            value={interval}
            onChange={(candleInterval) => setPreferences({ candleInterval })}
          />
        </View>
        <IconButton
          icon={Info}
          iconSize={18}
          tone="muted"
          label={t('trade.aboutCoin', { symbol: rules.symbol })}
          onPress={() => navigation.navigate('AssetDetail', { symbol: rules.symbol })}
          className="-mr-3"
        />
      </View>
      <View style={{ height }}>
        {isFocused && (
          <ChartContent key={interval} rules={rules} interval={interval} height={height} />
        )}
      </View>
    </View>
  );
}

interface ChartContentProps {
  rules: MarketRules;
  interval: CandleInterval;
  height: number;
}

function ChartContent({ rules, interval, height }: ChartContentProps) {
  const { t } = useTranslation();
  const query = useCandlePages(rules.symbol, interval);
  const pages = query.data?.pages;
  // Memoized apart from the history, so that loading an older page keeps the live candle.
  const newestItem = pages?.[0]?.items.at(-1);
  const fetchedCandle = useMemo(() => newestItem && toCandle(newestItem), [newestItem]);
  const history = useMemo(
    () => (pages ?? []).flatMap((page) => page.items.map(toCandle).reverse()).slice(1),
    [pages],
  );

  if (fetchedCandle) {
    return (
      <CandleChart
        rules={rules}
        interval={interval}
        height={height}
        fetchedCandle={fetchedCandle}
        history={history}
        onIntervalEnd={() => query.refetch({ cancelRefetch: false })}
        onHistoryEnd={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }
  if (query.isPending) {
    return (
      <SkeletonGroup className="justify-center">
        <View style={{ height }}>
          <Skeleton className="my-1 flex-1 rounded-card" />
        </View>
      </SkeletonGroup>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-3">
      <Text tone="muted" className="text-center">
        {t(query.isError ? 'trade.chart.error' : 'trade.chart.empty')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('components.error.retry')}
        loading={query.isFetching}
        onPress={query.refetch}
      />
    </View>
  );
}
