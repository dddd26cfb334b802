import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components';
import { useDeviceServices } from '@/core/device';
import { useTheme } from '@/theme';
import { joinClasses, useFormatter } from '@/utils';
import {
  type Candle,
  type Frame,
  getCandleX,
  type PlotSize,
  type Viewport,
} from '../candleGeometry';
import { NO_SELECTION } from '../hooks/useChartGestures';
import type { MarketFormat } from '../hooks/useMarketFormat';
import { PriceMarker } from './PriceMarker';

const PRICE_FIELDS = ['open', 'high', 'low', 'close'] as const;
/** Left of this fraction of the plot's width, the details would cover the selected candle. */
const DETAILS_WIDTH_FRACTION = 0.6;

interface CrosshairProps {
  frame: DerivedValue<Frame>;
  viewport: DerivedValue<Viewport>;
  selectedIndex: DerivedValue<number>;
  size: PlotSize;
  liveCandle: DerivedValue<Candle>;
  history: DerivedValue<Candle[]>;
  marketFormat: MarketFormat;
  formatAxisPrice: (price: number) => string;
}

interface Selection {
  candle: Candle | undefined;
  isOnLeft: boolean;
}

export function Crosshair(props: CrosshairProps) {
  const { frame, viewport, selectedIndex, size, liveCandle, history, marketFormat } = props;
  const { colors } = useTheme();
  const { haptics } = useDeviceServices();
  const [{ candle, isOnLeft }, setSelection] = useState<Selection>({
    candle: undefined,
    isOnLeft: false,
  });
  const selectedCandle = useDerivedValue<Candle | undefined>(() =>
    selectedIndex.value === 0 ? liveCandle.value : history.value[selectedIndex.value - 1],
  );

  function reportSelection(selection: Selection, hasMoved: boolean) {
    if (selection.candle && hasMoved) haptics.trigger('selection');
    setSelection(selection);
  }

  useAnimatedReaction(
    () => selectedCandle.value,
    (current, previous) => {
      if (current === (previous ?? undefined)) return;
      const xFraction = getCandleX(selectedIndex.value, viewport.value, 1);
      const selection = { candle: current, isOnLeft: xFraction < DETAILS_WIDTH_FRACTION };
      scheduleOnRN(reportSelection, selection, current?.openTimeMs !== previous?.openTimeMs);
    },
  );
  const lineStyle = useAnimatedStyle(() => ({
    opacity: selectedIndex.value === NO_SELECTION ? 0 : 1,
    transform: [{ translateX: getCandleX(selectedIndex.value, viewport.value, size.width) }],
  }));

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
          <PriceMarker frame={frame} size={size} candle={selectedCandle} color={colors.text}>
            {props.formatAxisPrice(candle.close)}
          </PriceMarker>
          <CandleDetails
            candle={candle}
            marketFormat={marketFormat}
            className={isOnLeft ? 'right-0' : 'left-0'}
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

const styles = StyleSheet.create({ line: { position: 'absolute', top: 0, left: -0.5, width: 1 } });
