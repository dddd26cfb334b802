import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components';
import { useDeviceServices } from '@/core/device';
import { useTheme } from '@/theme';
import { joinClasses, useFormatter } from '@/utils';
import {
  type Candle,
  clamp,
  type Frame,
  getCandleX,
  getPriceY,
  type PlotSize,
  type Viewport,
} from '../candleGeometry';
import { NO_SELECTION } from '../hooks/useChartGestures';
import type { MarketFormat } from '../hooks/useMarketFormat';

const MARKER_HEIGHT = 18;
const PRICE_FIELDS = ['open', 'high', 'low', 'close'] as const;

interface PriceMarkerProps {
  frame: DerivedValue<Frame>;
  size: PlotSize;
  price: number;
  text: string;
  tone: 'up' | 'down' | 'text';
}

/** A dashed line at `price` with a tag on the axis. Out of range, only the tag stays, at the edge. */
export function PriceMarker({ frame, size, price, text, tone }: PriceMarkerProps) {
  const color = useTheme().colors[tone];
  const positionStyle = useAnimatedStyle(() => {
    const y = clamp(getPriceY(price, frame.value.range, size), size.priceTop, size.priceBottom);
    return { transform: [{ translateY: y - MARKER_HEIGHT / 2 }] };
  });
  const lineStyle = useAnimatedStyle(() => ({
    opacity: price >= frame.value.range.low && price <= frame.value.range.high ? 1 : 0,
  }));

  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <Animated.View style={lineStyle}>
        <Svg width={size.width + 2} height={2}>
          <Path d={`M0 1H${size.width + 2}`} stroke={color} strokeDasharray="3 3" />
        </Svg>
      </Animated.View>
      <View
        className="flex-1 items-center justify-center self-stretch rounded"
        style={{ backgroundColor: color }}
      >
        <Text variant="caption" weight="semibold" tone="background" maxFontSizeMultiplier={1}>
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}

interface CrosshairProps {
  frame: DerivedValue<Frame>;
  viewport: DerivedValue<Viewport>;
  selectedIndex: DerivedValue<number>;
  size: PlotSize;
  liveCandle: Candle;
  history: Candle[];
  marketFormat: MarketFormat;
}

export function Crosshair(props: CrosshairProps) {
  const { frame, viewport, selectedIndex, size, liveCandle, history, marketFormat } = props;
  const { colors } = useTheme();
  const { haptics } = useDeviceServices();
  const [selection, setSelection] = useState({ index: NO_SELECTION, isOnLeft: false });

  function reportSelection(index: number, isOnLeft: boolean) {
    if (index !== NO_SELECTION) haptics.trigger('selection');
    setSelection({ index, isOnLeft });
  }

  useAnimatedReaction(
    () => selectedIndex.value,
    (index, previousIndex) => {
      if (index === (previousIndex ?? NO_SELECTION)) return;
      scheduleOnRN(reportSelection, index, getCandleX(index, viewport.value, 1) < 0.6);
    },
  );
  const lineStyle = useAnimatedStyle(() => ({
    opacity: selectedIndex.value === NO_SELECTION ? 0 : 1,
    transform: [{ translateX: getCandleX(selectedIndex.value, viewport.value, size.width) }],
  }));

  const candle = selection.index === 0 ? liveCandle : history[selection.index - 1];
  return (
    <>
      <Animated.View
        style={[
          styles.line,
          { height: size.volumeBottom, backgroundColor: colors.muted },
          lineStyle,
        ]}
      />
      {candle && (
        <>
          <PriceMarker
            frame={frame}
            size={size}
            price={candle.close}
            text={marketFormat.axisPrice(candle.close, liveCandle.close)}
            tone="text"
          />
          <CandleDetails
            candle={candle}
            marketFormat={marketFormat}
            className={selection.isOnLeft ? 'right-0' : 'left-0'}
          />
        </>
      )}
    </>
  );
}

interface CandleDetailsProps {
  candle: Candle;
  marketFormat: MarketFormat;
  className: string;
}

function CandleDetails({ candle, marketFormat, className }: CandleDetailsProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const rows = [
    ...PRICE_FIELDS.map((name) => ({ name, text: marketFormat.price(candle[name]) })),
    { name: 'change', text: format.change(candle.close / candle.open - 1) },
    { name: 'volume', text: marketFormat.quantity(candle.volume) },
  ] as const;

  return (
    <View
      className={joinClasses(
        'absolute top-0 rounded-lg border border-border bg-surface px-2 py-1.5',
        className,
      )}
    >
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1}>
        {format.shortDateTime(candle.openTimeMs)}
      </Text>
      {rows.map(({ name, text }) => (
        <View key={name} className="flex-row justify-between gap-2">
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
            {t(`trade.chart.${name}`)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: MARKER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { position: 'absolute', top: 0, left: -0.5, width: 1 },
});
