import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import {
  ChangeText,
  CoinLogo,
  PriceText,
  Sparkline,
  Text,
  useChangeTone,
  WatchButton,
} from '@/components';
import type { Asset } from '@/core/query/assets';
import { joinClasses, useFormatter, useIsNarrowWindow } from '@/utils';

/** The most characters of a price that fit its column at the regular size, and at the small one. */
const MAX_PRICE_LENGTH = { body: 10, label: 13 };
/** The width that a long name and a price need side by side, at the default font size. */
const MIN_ROW_WIDTH = 290;

function useMaxFontScale(): number {
  return Math.max(1, useWindowDimensions().width / MIN_ROW_WIDTH);
}

interface MarketRowProps {
  asset: Asset;
  /** The number of characters in the formatted price. */
  priceLength: number;
  sparkline: string[] | undefined;
  showListingDate: boolean;
}

export const MarketRow = memo(function MarketRow(props: MarketRowProps) {
  const { asset, priceLength, sparkline, showListingDate } = props;
  const { symbol } = asset;
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const maxFontScale = useMaxFontScale();
  const isPriceOversized = priceLength > MAX_PRICE_LENGTH.label;
  const hasSparkline = !showListingDate && !isNarrow && !isPriceOversized;
  const priceVariant = isNarrow || priceLength > MAX_PRICE_LENGTH.body ? 'label' : 'body';

  return (
    <View testID={`market-${symbol}`} className="flex-row items-center pl-gutter pr-1.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('AssetDetail', { symbol })}
        className={joinClasses(
          'min-h-row flex-1 flex-row items-center py-2 active:opacity-60',
          isNarrow ? 'gap-2' : 'gap-3',
        )}
      >
        <CoinSummary
          asset={asset}
          sparkline={hasSparkline ? sparkline : undefined}
          showListingDate={showListingDate}
        />
        <View className={joinClasses('items-end gap-0.5', hasSparkline && '-ml-2 min-w-[104px]')}>
          <PriceText
            symbol={symbol}
            variant={priceVariant}
            maxFontSizeMultiplier={isPriceOversized ? 1 : maxFontScale}
          />
          <ChangeText symbol={symbol} maxFontSizeMultiplier={maxFontScale} />
        </View>
      </Pressable>
      <WatchButton asset={asset} iconSize={18} tone="muted" />
    </View>
  );
});

/** One component, because React visits each sibling of the prices on every tick. */
function CoinSummary({ asset, sparkline, showListingDate }: Omit<MarketRowProps, 'priceLength'>) {
  const { symbol, name, listedAt } = asset;
  const format = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const maxFontScale = useMaxFontScale();
  const formatListing = () =>
    isNarrow ? format.numericDate(listedAt) : `${symbol} · ${format.date(listedAt)}`;

  return (
    <>
      <CoinLogo symbol={symbol} size={isNarrow ? 32 : 40} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2} maxFontSizeMultiplier={maxFontScale}>
          {name}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={maxFontScale} tone="muted">
          {showListingDate ? formatListing() : symbol}
        </Text>
      </View>
      {sparkline && <DaySparkline symbol={symbol} prices={sparkline} />}
    </>
  );
}

function DaySparkline({ symbol, prices }: { symbol: string; prices: string[] }) {
  return <Sparkline values={prices} tone={useChangeTone(symbol)} />;
}
