import { useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useDeviceServices } from '@/core/device';
import { type ColorName, useTheme } from '@/theme';
import { buildLinePath, scalePoints } from '@/utils';

const DOT_SIZE = 12;
const NOT_SCRUBBING = -1;

interface LineChartProps {
  values: readonly number[];
  height: number;
  /** What the chart shows, for a screen reader. */
  label: string;
  tone?: ColorName;
  /** Receives the index of the value under the finger, and `null` when the finger lifts. */
  onScrub?: (index: number | null) => void;
}

export function LineChart({ values, height, label, tone = 'brand', onScrub }: LineChartProps) {
  const { colors } = useTheme();
  const { haptics } = useDeviceServices();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const points = useMemo(
    () => scalePoints(values, width, height, DOT_SIZE / 2),
    [values, width, height],
  );
  const linePath = useMemo(() => buildLinePath(points), [points]);
  const activeIndex = useSharedValue(NOT_SCRUBBING);
  const lastIndex = values.length - 1;

  const gesture = useMemo(() => {
    const reportIndex = (index: number) => {
      if (index !== NOT_SCRUBBING) haptics.trigger('selection');
      onScrub?.(index === NOT_SCRUBBING ? null : index);
    };
    const selectIndex = (index: number) => {
      'worklet';
      if (index === activeIndex.value) return;
      activeIndex.value = index;
      scheduleOnRN(reportIndex, index);
    };
    const selectNearest = ({ x }: { x: number }) => {
      'worklet';
      selectIndex(Math.round(Math.min(Math.max(x / width, 0), 1) * lastIndex));
    };
    return Gesture.Pan()
      .enabled(onScrub !== undefined && lastIndex > 0)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onStart(selectNearest)
      .onUpdate(selectNearest)
      .onFinalize(() => selectIndex(NOT_SCRUBBING));
  }, [activeIndex, haptics, lastIndex, onScrub, width]);

  const cursorStyle = useAnimatedStyle(() => ({
    opacity: activeIndex.value === NOT_SCRUBBING ? 0 : 1,
    transform: [{ translateX: points[activeIndex.value]?.x ?? 0 }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: points[activeIndex.value]?.y ?? 0 }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 && lastIndex > 0 && (
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors[tone]} stopOpacity={0.26} />
                <Stop offset="1" stopColor={colors[tone]} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              stroke={colors[tone]}
              strokeWidth={2}
              strokeLinejoin="round"
              fill="none"
            />
          </Svg>
        )}
        <Animated.View style={[styles.cursor, { backgroundColor: colors.muted }, cursorStyle]}>
          <Animated.View
            style={[
              styles.dot,
              { backgroundColor: colors[tone], borderColor: colors.background },
              dotStyle,
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 1, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
