import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { LiveFigure, useIsPriceGreyed } from '@/components';
import { type CandleInterval, formatPair, type MarketRules } from '@/core/query/trading';
import { sizes } from '@/theme';
import { joinClasses } from '@/utils';
import { buildFrame, type Candle } from '../candleGeometry';
import { useChartGestures } from '../hooks/useChartGestures';
import { useLiveCandle } from '../hooks/useLiveCandle';
import { useMarketFormat } from '../hooks/useMarketFormat';
import { CandlePlot } from './CandlePlot';
import { ChartAxes } from './ChartAxes';
import { Crosshair } from './Crosshair';
import { PriceMarker } from './PriceMarker';

const AXIS_CHARACTER_WIDTH = 7.6;
const AXIS_PADDING = 12;
const TIME_AXIS_HEIGHT = 20;
const VOLUME_HEIGHT = 24;
const PLOT_MARGIN = 9;

interface CandleChartProps {
  rules: MarketRules;
  interval: CandleInterval;
  height: number;
  fetchedCandle: Candle;
  /** The candles before `fetchedCandle`, newest first. */
  history: Candle[];
  onIntervalEnd: () => void;
  /** Called when the oldest candle is about to come into view. */
  onHistoryEnd: () => void;
}

export function CandleChart(props: CandleChartProps) {
  const { rules, interval, height, fetchedCandle, history, onIntervalEnd, onHistoryEnd } = props;
  const { symbol } = rules;
  const { t } = useTranslation();
  const marketFormat = useMarketFormat(rules);
  const isGreyed = useIsPriceGreyed(symbol);
  const liveCandle = useLiveCandle({ symbol, interval, fetchedCandle, onIntervalEnd });
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * sizes.gutter);

  const formatAxisPrice = (price: string | number | undefined) =>
    marketFormat.axisPrice(price, fetchedCandle.close);
  const axisWidth = formatAxisPrice(fetchedCandle.high).length * AXIS_CHARACTER_WIDTH;
  const plotWidth = width - axisWidth - AXIS_PADDING;
  const size = useMemo(() => {
    const volumeBottom = height - TIME_AXIS_HEIGHT;
    const priceBottom = volumeBottom - VOLUME_HEIGHT - PLOT_MARGIN;
    return {
      width: plotWidth,
      priceTop: PLOT_MARGIN,
      priceBottom,
      volumeBottom,
      volumeHeight: VOLUME_HEIGHT,
    };
  }, [plotWidth, height]);

  const { gesture, viewport, selectedIndex } = useChartGestures(history.length + 1, plotWidth);
  const sharedHistory = useDerivedValue(() => history);
  const frame = useDerivedValue(() =>
    buildFrame(liveCandle.value, sharedHistory.value, viewport.value, size),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('trade.chart.label', { pair: formatPair(symbol) })}
        collapsable={false}
        className={joinClasses('flex-1 select-none', isGreyed ? 'opacity-50' : 'opacity-100')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <CandlePlot frame={frame} size={size} />
        <ChartAxes
          frame={frame}
          viewport={viewport}
          size={size}
          interval={interval}
          fetchedCandle={fetchedCandle}
          history={history}
          marketFormat={marketFormat}
          onHistoryEnd={onHistoryEnd}
        />
        <PriceMarker frame={frame} size={size} candle={liveCandle}>
          <LiveFigure symbol={symbol} field="price" formatValue={formatAxisPrice} />
        </PriceMarker>
        <Crosshair
          frame={frame}
          viewport={viewport}
          selectedIndex={selectedIndex}
          size={size}
          liveCandle={liveCandle}
          history={sharedHistory}
          marketFormat={marketFormat}
          formatAxisPrice={formatAxisPrice}
        />
      </View>
    </GestureDetector>
  );
}
