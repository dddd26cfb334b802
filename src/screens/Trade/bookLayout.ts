import type { ScaledSize } from 'react-native';
import { sizes, typeScale } from '@/theme';

export interface BookRowLayout {
  height: number;
  textVariant: 'caption' | 'label';
  maxFontScale: number;
  /** Puts the quantity under the price instead of beside it. */
  isStacked: boolean;
}

type WindowSize = Pick<ScaledSize, 'width' | 'fontScale'>;

/** WCAG's smallest target. The sheet has the same levels in rows of the full touch size. */
const INLINE_ROW_HEIGHT = 24;
/** The window width at which the longest price and quantity fit side by side at the default font size. */
const MIN_WINDOW_WIDTH = 320;
const MAX_SHEET_FONT_SCALE = 2;
const SHEET_ROW_PADDING = 8;

/** The rows beside the order form, whose figures grow only until they fill the row. */
export function getInlineRowLayout({ width }: WindowSize): BookRowLayout {
  const widthLimit = Math.max(1, width / MIN_WINDOW_WIDTH);
  const heightLimit = INLINE_ROW_HEIGHT / typeScale.caption.lineHeight;
  return {
    height: INLINE_ROW_HEIGHT,
    textVariant: 'caption',
    maxFontScale: Math.min(widthLimit, heightLimit),
    isStacked: false,
  };
}

/** The rows of the full book, which take two lines when large figures do not fit on one. */
export function getSheetRowLayout(
  { width, fontScale }: WindowSize,
  isNarrow: boolean,
): BookRowLayout {
  const textVariant = isNarrow ? 'caption' : 'label';
  const isStacked = width / fontScale < MIN_WINDOW_WIDTH;
  const lineHeight = typeScale[textVariant].lineHeight * Math.min(fontScale, MAX_SHEET_FONT_SCALE);
  const textHeight = Math.ceil(lineHeight * (isStacked ? 2 : 1));
  return {
    height: Math.max(sizes.touch, textHeight + SHEET_ROW_PADDING),
    textVariant,
    maxFontScale: MAX_SHEET_FONT_SCALE,
    isStacked,
  };
}
