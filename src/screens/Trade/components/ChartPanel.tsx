import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Chips, Skeleton, SkeletonGroup, Text } from '@/components';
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
  const interval = usePreferences((preferences) => preferences.candleInterval);
  const isFocused = useIsFocused();
  const height = Math.round(clamp(useWindowDimensions().height * 0.24, 168, 240));

  return (
    <View>
      <Chips
        options={CANDLE_INTERVALS.map((value) => ({ value, label: t(`trade.intervals.${value}`) }))}
        value={interval}
        onChange={(candleInterval) => setPreferences({ candleInterval })}
        className="-mt-1"
      />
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
  const { fetchedCandle, history } = useMemo(() => {
    const candles = (pages ?? []).flatMap((page) => page.items.map(toCandle).reverse());
    return { fetchedCandle: candles[0], history: candles.slice(1) };
  }, [pages]);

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
