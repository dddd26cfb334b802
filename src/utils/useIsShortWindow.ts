import { useWindowDimensions } from 'react-native';

/** In points at the default font size. */
const MIN_REGULAR_WINDOW_HEIGHT = 660;

/** True on a small phone or with a large font, where a full screen must give up a row to fit. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
}
