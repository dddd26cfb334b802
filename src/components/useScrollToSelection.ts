import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the selected option of a horizontal `ScrollView` near the middle of the window. */
export function useScrollToSelection<Value extends string>(value: Value | undefined) {
  const scrollView = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const animated = !useReducedMotion();
  const [centers, setCenters] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = value === undefined ? undefined : centers[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollView.current?.scrollTo({ x: Math.max(selectedCenter - windowWidth / 2, 0), animated });
  }, [selectedCenter, windowWidth, animated]);

  function recordLayout(option: Value, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setCenters((known) => ({ ...known, [option]: layout.x + layout.width / 2 }));
  }

  return { scrollView, recordLayout };
}
