import { memo, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components';
import type { CandleInterval } from '@/core/query/trading';
import { typeScale } from '@/theme';
import { useFormatter } from '@/utils';
import {
  type Candle,
  type Frame,
  getCandleIndex,
  type PlotSize,
  type Viewport,
} from '../candleGeometry';
import type { MarketFormat } from '../hooks/useMarketFormat';
import { GRID_FRACTIONS, getGridY } from './CandlePlot';

/** The centres of the time labels, as fractions of the plot's width. */
const TIME_FRACTIONS = [1 / 6, 1 / 2, 5 / 6];
const PREFETCH_CANDLE_COUNT = 50;
const LABEL_HEIGHT = typeScale.caption.lineHeight;
const DAY_MS = 86_400_000;

interface AxisValues {
  low: number;
  high: number;
  /** The candle above each time label. */
  indexes: number[];
  /** The grid lines whose labels the live price's tag does not cover. */
  labelledFractions: number[];
}

interface ChartAxesProps {
  frame: DerivedValue<Frame>;
  viewport: DerivedValue<Viewport>;
  size: PlotSize;
  interval: CandleInterval;
  fetchedCandle: Candle;
  history: Candle[];
  marketFormat: MarketFormat;
  onHistoryEnd: () => void;
}

/** Labels at fixed positions. They render only when the values at those positions change. */
export const ChartAxes = memo(function ChartAxes(props: ChartAxesProps) {
  const { frame, viewport, size, interval, fetchedCandle, history, marketFormat } = props;
  const format = useFormatter();
  const [values, setValues] = useState<AxisValues>();

  useAnimatedReaction(
    () => ({
      ...frame.value.range,
      labelledFractions: GRID_FRACTIONS.filter(
        (fraction) => Math.abs(getGridY(fraction, size) - frame.value.livePriceY) >= LABEL_HEIGHT,
      ),
      indexes: TIME_FRACTIONS.map((fraction) => getCandleIndex(fraction, viewport.value, 1)),
    }),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) scheduleOnRN(setValues, current);
    },
  );

  const oldestIndex = values?.indexes[0] ?? 0;
  const reportHistoryEnd = useEffectEvent(props.onHistoryEnd);
  useEffect(() => {
    if (history.length - oldestIndex < PREFETCH_CANDLE_COUNT) reportHistoryEnd();
  }, [history.length, oldestIndex]);

  function getOpenTimeMs(position: number): number | undefined {
    const index = values?.indexes[position];
    if (index === undefined) return undefined;
    return (index === 0 ? fetchedCandle : history[index - 1])?.openTimeMs;
  }

  /** An old candle shows its date, unless the label before it is of the same day. */
  function formatTimeLabel(position: number): string {
    const timeMs = getOpenTimeMs(position);
    if (timeMs === undefined) return '';
    const date = format.shortDate(timeMs);
    if (interval === '1d') return date;
    const previousTimeMs = getOpenTimeMs(position - 1);
    const repeatsDate = previousTimeMs !== undefined && format.shortDate(previousTimeMs) === date;
    const isRecent = fetchedCandle.openTimeMs - timeMs < DAY_MS;
    return interval === '1m' || isRecent || repeatsDate ? format.time(timeMs) : date;
  }

  if (!values) return null;
  return (
    <>
      {values.labelledFractions.map((fraction) => (
        <Text
          key={fraction}
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1}
          className="absolute right-1"
          style={{ top: getGridY(fraction, size) - LABEL_HEIGHT / 2 }}
        >
          {marketFormat.axisPrice(
            values.high - fraction * (values.high - values.low),
            fetchedCandle.close,
          )}
        </Text>
      ))}
      <View className="absolute bottom-0 flex-row" style={{ width: size.width }}>
        {TIME_FRACTIONS.map((fraction, position) => (
          <Text
            key={fraction}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1}
            className="flex-1 text-center"
          >
            {formatTimeLabel(position)}
          </Text>
        ))}
      </View>
    </>
  );
});
