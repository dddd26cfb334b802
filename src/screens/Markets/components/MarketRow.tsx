import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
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

interface MarketRowProps {
  asset: Asset;
  sparkline: string[] | undefined;
  showListingDate: boolean;
}

export const MarketRow = memo(function MarketRow({
  asset,
  sparkline,
  showListingDate,
}: MarketRowProps) {
  const navigation = useNavigation();
  const format = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const { symbol } = asset;
  const hasSparkline = !showListingDate && !isNarrow;
  const formatDate = isNarrow ? format.numericDate : format.date;

  return (
    <View testID={`market-${symbol}`} className="flex-row items-center pl-gutter pr-1.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('AssetDetail', { symbol })}
        className="min-h-row flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <CoinLogo symbol={symbol} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2}>
            {asset.name}
          </Text>
          <Text variant="label" tone="muted">
            {showListingDate ? `${symbol} · ${formatDate(asset.listedAt)}` : symbol}
          </Text>
        </View>
        {hasSparkline && sparkline && <DaySparkline symbol={symbol} prices={sparkline} />}
        <View className={joinClasses('items-end gap-0.5', hasSparkline && 'min-w-[92px]')}>
          <PriceText symbol={symbol} variant={isNarrow ? 'label' : 'body'} />
          <ChangeText symbol={symbol} />
        </View>
      </Pressable>
      <WatchButton asset={asset} iconSize={18} tone="muted" />
    </View>
  );
});

function DaySparkline({ symbol, prices }: { symbol: string; prices: string[] }) {
  return <Sparkline values={prices} tone={useChangeTone(symbol)} />;
}
