import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { clamp, getCandleIndex } from '../candleGeometry';

export const NO_SELECTION = -1;
const VISIBLE_CANDLES = { min: 12, initial: 44, max: 140 };
const LONG_PRESS_MS = 220;

/** Drag pans, pinch zooms, and a long press moves the crosshair. All run on the UI thread. */
export function useChartGestures(candleCount: number, plotWidth: number) {
  const offset = useSharedValue(0);
  const visibleCount = useSharedValue(VISIBLE_CANDLES.initial);
  const selectedIndex = useSharedValue(NO_SELECTION);
  const viewport = useDerivedValue(() => ({
    offset: offset.value,
    visibleCount: visibleCount.value,
  }));

  const gesture = useMemo(() => {
    const getMaxOffset = () => {
      'worklet';
      return Math.max(0, candleCount - visibleCount.value);
    };
    const toCandleCount = (distance: number) => {
      'worklet';
      return (distance * visibleCount.value) / plotWidth;
    };
    const selectCandle = ({ x }: { x: number }) => {
      'worklet';
      const index = getCandleIndex(clamp(x, 1, plotWidth - 1), viewport.value, plotWidth);
      selectedIndex.value = clamp(index, 0, candleCount - 1);
    };

    const crosshair = Gesture.Pan()
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(selectCandle)
      .onUpdate(selectCandle)
      .onFinalize(() => {
        selectedIndex.value = NO_SELECTION;
      });

    const pan = Gesture.Pan()
      .activeOffsetX([-8, 8])
      .failOffsetY([-14, 14])
      .onBegin(() => cancelAnimation(offset))
      .onChange(({ changeX }) => {
        offset.value = clamp(offset.value + toCandleCount(changeX), 0, getMaxOffset());
      })
      .onEnd(({ velocityX }) => {
        offset.value = withDecay({
          velocity: toCandleCount(velocityX),
          clamp: [0, getMaxOffset()],
        });
      });

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX }) => {
      const { min, max } = VISIBLE_CANDLES;
      const count = clamp(visibleCount.value / scaleChange, min, max);
      // The candle under the fingers stays in position, unless the chart is following the price.
      const focalShift =
        offset.value === 0 ? 0 : (visibleCount.value - count) * (1 - focalX / plotWidth);
      visibleCount.value = count;
      offset.value = clamp(offset.value + focalShift, 0, getMaxOffset());
    });

    return Gesture.Race(crosshair, Gesture.Simultaneous(pan, pinch));
  }, [candleCount, plotWidth, offset, visibleCount, selectedIndex, viewport]);

  return { gesture, viewport, selectedIndex };
}
