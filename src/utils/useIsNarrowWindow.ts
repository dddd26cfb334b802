import { useWindowDimensions } from 'react-native';

/** In points at the default font size. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on a small phone or with a large font, where decoration must leave its space to text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}
