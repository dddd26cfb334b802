import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { fontFamilies, typeScale, useTheme } from '@/theme';
import { type BookSideName, SIDE_TONES } from '../bookDepth';
import type { MarketFormat } from '../hooks/useMarketFormat';
import type { BookStore } from '../hooks/useOrderBook';

interface LevelProps {
  book: BookStore;
  side: BookSideName;
  /** 0 is the best level. */
  index: number;
  textVariant: 'caption' | 'label';
  marketFormat: MarketFormat;
}

interface BookRowProps extends LevelProps {
  height: number;
  onSelectPrice: (price: string) => void;
}

/** A fixed slot of the book. An update renders only the figures inside it. */
export function BookRow({ height, onSelectPrice, ...levelProps }: BookRowProps) {
  const { book, side, index } = levelProps;
  const { t } = useTranslation();

  function selectPrice() {
    const level = book.getState()[side][index];
    if (level) onSelectPrice(level[0]);
  }

  return (
    <Pressable
      role="button"
      onPress={selectPrice}
      className="flex-row items-center justify-between gap-1 active:opacity-60"
      style={{ height }}
    >
      <LevelFigures sideLabel={t(`trade.book.${side}.level`)} {...levelProps} />
    </Pressable>
  );
}

/** One update can change every level, and NativeWind would double its cost: hence plain styles. */
function LevelFigures(props: LevelProps & { sideLabel: string }) {
  const { book, side, index, textVariant, marketFormat, sideLabel } = props;
  const { colors } = useTheme();
  const level = useStore(book, (view) => view[side][index]);
  if (!level) return null;

  const price = marketFormat.price(level[0]);
  return (
    <>
      <Text
        cssInterop={false}
        allowFontScaling={false}
        aria-label={`${sideLabel} ${price}`}
        style={[typeScale[textVariant], styles.figure, { color: colors[SIDE_TONES[side]] }]}
      >
        {price}
      </Text>
      <Text
        cssInterop={false}
        allowFontScaling={false}
        numberOfLines={1}
        style={[typeScale[textVariant], styles.figure, styles.quantity, { color: colors.text }]}
      >
        {marketFormat.quantity(level[1])}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figure: {
    letterSpacing: -0.4,
    fontFamily: fontFamilies.regular,
    fontVariant: ['tabular-nums'],
  },
  quantity: { flexShrink: 1 },
});
