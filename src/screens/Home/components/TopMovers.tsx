import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Card, ChangeText, CoinLogo, PriceText, SectionHeader, Text } from '@/components';
import { usePriceSnapshot } from '@/core/money';
import { useAssets } from '@/core/query/assets';

const MOVER_COUNT = 8;

/** The coins whose price moved most in 24 hours, in either direction. */
export function TopMovers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assets = useAssets().data;
  const prices = usePriceSnapshot();

  const movers = useMemo(() => {
    const getMove = (symbol: string) => Math.abs(Number(prices[symbol]?.change24h));
    return (assets ?? [])
      .filter((asset) => asset.tradable && asset.symbol in prices)
      .sort((first, second) => getMove(second.symbol) - getMove(first.symbol))
      .slice(0, MOVER_COUNT);
  }, [assets, prices]);

  const [topMover] = movers;
  if (!topMover) return null;

  const list = Number(prices[topMover.symbol]?.change24h) < 0 ? 'losers' : 'gainers';

  return (
    <View>
      <SectionHeader
        title={t('home.topMovers')}
        action={{
          label: t('home.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Markets', params: { list } }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-2 px-gutter"
      >
        {movers.map(({ symbol }) => (
          <Pressable
            key={symbol}
            role="button"
            onPress={() => navigation.navigate('AssetDetail', { symbol })}
            className="active:opacity-70"
          >
            <Card padding="none" className="min-w-32 gap-0.5 p-3">
              <View className="mb-1 flex-row items-center gap-1.5">
                <CoinLogo symbol={symbol} size={22} />
                <Text weight="semibold">{symbol}</Text>
              </View>
              <PriceText symbol={symbol} variant="label" weight="regular" tone="muted" />
              <ChangeText symbol={symbol} variant="body" weight="semibold" />
            </Card>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
