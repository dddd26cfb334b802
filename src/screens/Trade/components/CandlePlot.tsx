import { memo } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import type { Frame, PlotSize } from '../candleGeometry';

/** The heights of the grid lines, as fractions of the price range from its top. */
export const GRID_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

export const AnimatedPath = Animated.createAnimatedComponent(Path);

export function getGridY(fraction: number, size: PlotSize): number {
  'worklet';
  return size.priceTop + fraction * (size.priceBottom - size.priceTop);
}

interface BarsProps {
  frame: DerivedValue<Frame>;
  direction: 'up' | 'down';
  series: 'price' | 'volume';
}

function Bars({ frame, direction, series }: BarsProps) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({ d: frame.value.paths[direction][series] }));
  const opacity = series === 'volume' ? 0.32 : 1;
  return <AnimatedPath animatedProps={animatedProps} fill={colors[direction]} opacity={opacity} />;
}

interface CandlePlotProps {
  frame: DerivedValue<Frame>;
  size: PlotSize;
}

/** Every candle is part of one of four paths, which the UI thread updates without a render. */
export const CandlePlot = memo(function CandlePlot({ frame, size }: CandlePlotProps) {
  const { colors } = useTheme();
  const gridPath = GRID_FRACTIONS.map((fraction) => `M0 ${getGridY(fraction, size)}H${size.width}`);

  return (
    <Svg width={size.width} height={size.volumeBottom}>
      <Path d={gridPath.join('')} stroke={colors.border} strokeWidth={1} />
      <Bars frame={frame} direction="up" series="volume" />
      <Bars frame={frame} direction="down" series="volume" />
      <Bars frame={frame} direction="up" series="price" />
      <Bars frame={frame} direction="down" series="price" />
    </Svg>
  );
});
