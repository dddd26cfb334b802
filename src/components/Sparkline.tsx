import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from '@/theme';
import { buildLinePath, scalePoints } from '@/utils';

/** The least range drawn, as a fraction of the price, so that a stablecoin's line stays flat. */
const MIN_RANGE_RATIO = 0.01;

interface SparklineProps {
  values: readonly (number | string)[];
  tone: ColorName;
  width?: number;
  height?: number;
}

export const Sparkline = memo(function Sparkline({
  values,
  tone,
  width = 52,
  height = 24,
}: SparklineProps) {
  const { colors } = useTheme();
  const minRange = Number(values[0]) * MIN_RANGE_RATIO;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={buildLinePath(scalePoints(values.map(Number), width, height, 2, minRange))}
        stroke={colors[tone]}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
});
