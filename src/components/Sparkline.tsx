import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from '@/theme';
import { buildLinePath, scalePoints } from '@/utils';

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

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={buildLinePath(scalePoints(values.map(Number), width, height, 2))}
        stroke={colors[tone]}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
});
