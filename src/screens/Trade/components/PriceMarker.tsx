import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Text } from '@/components';
import { useTheme } from '@/theme';
import { type Candle, clamp, type Frame, getPriceY, type PlotSize } from '../candleGeometry';
import { AnimatedPath } from './CandlePlot';

const MARKER_HEIGHT = 18;

interface PriceMarkerProps {
  frame: DerivedValue<Frame>;
  size: PlotSize;
  candle: DerivedValue<Candle> | DerivedValue<Candle | undefined>;
  /** Defaults to the colour of the candle's direction. */
  color?: string;
  /** The text of the tag. */
  children: ReactNode;
}

/** A dashed line at the candle's close, with a tag on the axis. Out of range, only the tag stays. */
export function PriceMarker({ frame, size, candle, color, children }: PriceMarkerProps) {
  const { up, down } = useTheme().colors;
  const lineWidth = size.width + 2;

  const markerColor = useDerivedValue(
    () => color ?? (candle.value && candle.value.close < candle.value.open ? down : up),
  );
  const isInRange = useDerivedValue(() => {
    const { low, high } = frame.value.range;
    return candle.value !== undefined && candle.value.close >= low && candle.value.close <= high;
  });
  const positionStyle = useAnimatedStyle(() => {
    const y = getPriceY(candle.value?.close ?? 0, frame.value.range, size);
    const translateY = clamp(y, size.priceTop, size.priceBottom) - MARKER_HEIGHT / 2;
    return { opacity: candle.value ? 1 : 0, transform: [{ translateY }] };
  });
  const lineProps = useAnimatedProps(() => ({
    stroke: markerColor.value,
    strokeOpacity: isInRange.value ? 1 : 0,
  }));
  const tagStyle = useAnimatedStyle(() => ({ backgroundColor: markerColor.value }));

  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <Svg width={lineWidth} height={2}>
        <AnimatedPath d={`M0 1H${lineWidth}`} strokeDasharray="3 3" animatedProps={lineProps} />
      </Svg>
      <Animated.View style={[styles.tag, tagStyle]}>
        <Text variant="caption" weight="semibold" tone="background" maxFontSizeMultiplier={1}>
          {children}
        </Text>
      </Animated.View>
    </Animated.View>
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
  tag: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
  },
});
