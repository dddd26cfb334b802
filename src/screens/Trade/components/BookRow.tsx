import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { fontFamilies, typeScale, useTheme } from '@/theme';
import { joinClasses } from '@/utils';
import { type BookSideName, SIDE_TONES } from '../bookDepth';
import type { BookRowLayout } from '../bookLayout';
import type { MarketFormat } from '../hooks/useMarketFormat';
import type { BookStore } from '../hooks/useOrderBook';

interface LevelProps {
  book: BookStore;
  side: BookSideName;
  /** 0 is the best level. */
  index: number;
  layout: BookRowLayout;
  marketFormat: MarketFormat;
}

interface BookRowProps extends LevelProps {
  onSelectPrice: (price: string) => void;
}

/** A fixed slot of the book. An update renders only the figures inside it. */
export function BookRow({ onSelectPrice, ...levelProps }: BookRowProps) {
  const { book, side, index, layout } = levelProps;
  const { t } = useTranslation();

  function selectPrice() {
    const level = book.getState()[side][index];
    if (level) onSelectPrice(level[0]);
  }

  return (
    <Pressable
      role="button"
      onPress={selectPrice}
      className={joinClasses(
        'active:opacity-60',
        layout.isStacked ? 'justify-center' : 'flex-row items-center justify-between gap-1',
      )}
      style={{ height: layout.height }}
    >
      <LevelFigures sideLabel={t(`trade.book.${side}.level`)} {...levelProps} />
    </Pressable>
  );
}

/** One update can move every price, and NativeWind would double its cost: hence plain styles. */
function LevelFigures({ sideLabel, ...levelProps }: LevelProps & { sideLabel: string }) {
  const { book, side, index, layout, marketFormat } = levelProps;
  const { colors } = useTheme();
  const price = useStore(book, (view) => view[side][index]?.[0]);
  if (price === undefined) return null;

  const priceText = marketFormat.price(price);
  const textStyle = typeScale[layout.textVariant];
  return (
    <>
      <Text
        cssInterop={false}
        maxFontSizeMultiplier={layout.maxFontScale}
        aria-label={`${sideLabel} ${priceText}`}
        style={[textStyle, styles.figure, { color: colors[SIDE_TONES[side]] }]}
      >
        {priceText}
      </Text>
      <Text
        cssInterop={false}
        maxFontSizeMultiplier={layout.maxFontScale}
        numberOfLines={1}
        style={[textStyle, styles.figure, styles.quantity, { color: colors.text }]}
      >
        <QuantityCharacters {...levelProps} />
      </Text>
    </>
  );
}

/** Most updates change a quantity and leave its price, and then only these characters render. */
function QuantityCharacters({ book, side, index, marketFormat }: LevelProps) {
  const quantity = useStore(book, (view) => view[side][index]?.[1]);
  return quantity === undefined ? null : marketFormat.quantity(quantity);
}

const styles = StyleSheet.create({
  figure: {
    letterSpacing: -0.4,
    fontFamily: fontFamilies.regular,
    fontVariant: ['tabular-nums'],
  },
  quantity: { flexShrink: 1, textAlign: 'right' },
});
