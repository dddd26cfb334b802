import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { useTheme } from '@/theme';
import type { MarketFormat } from '../hooks/useMarketFormat';

export const ROW_HEIGHT = 20;
const CONDENSED = { letterSpacing: -0.4 };
const TONES = { asks: 'down', bids: 'up' } as const;

interface LevelProps {
  side: keyof typeof TONES;
  price: string;
  quantity: string;
  marketFormat: MarketFormat;
  onSelectPrice: (price: string) => void;
}

/** One change moves every depth bar, so the figures are memoized apart from the bar. */
export function BookRow({ depthPercent, ...level }: LevelProps & { depthPercent: number }) {
  const backgroundColor = useTheme().colors[TONES[level.side]];
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { width: `${depthPercent}%`, backgroundColor }]} />
      <LevelFigures {...level} />
    </View>
  );
}

const LevelFigures = memo(function LevelFigures(props: LevelProps) {
  const { side, price, quantity, marketFormat, onSelectPrice } = props;
  const { t } = useTranslation();
  const texts = { price: marketFormat.price(price), amount: marketFormat.quantity(quantity) };

  return (
    <Pressable
      role="button"
      aria-label={t(`trade.book.${side}.level`, texts)}
      onPress={() => onSelectPrice(price)}
      className="flex-1 flex-row items-center justify-between gap-1 active:opacity-60"
    >
      <Text variant="caption" tone={TONES[side]} maxFontSizeMultiplier={1} style={CONDENSED}>
        {texts.price}
      </Text>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="shrink"
        style={CONDENSED}
      >
        {texts.amount}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT },
  bar: { position: 'absolute', top: 0, right: 0, bottom: 0, opacity: 0.13 },
});
