import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinLogo, EmptyState, QueryState, Screen, Text } from '@/components';
import { useAssets } from '@/core/query/assets';
import type { RootScreenProps } from '@/navigation/types';
import { AssetFooter } from './components/AssetFooter';
import { AssetHeaderActions } from './components/AssetHeaderActions';
import { HoldingCard } from './components/HoldingCard';
import { MarketFacts } from './components/MarketFacts';
import { PriceChart } from './components/PriceChart';
import { TradeLink } from './components/TradeLink';
import { TransferActions } from './components/TransferActions';

export function AssetDetailScreen({ route, navigation }: RootScreenProps<'AssetDetail'>) {
  const { t } = useTranslation();
  const assetsQuery = useAssets();
  const asset = assetsQuery.data?.find(({ symbol }) => symbol === route.params.symbol);

  if (!asset) {
    return (
      <Screen>
        <QueryState query={assetsQuery}>
          {() => (
            <EmptyState
              icon={SearchX}
              title={t('asset.notListed')}
              action={{
                label: t('markets.showAll'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Markets' }),
              }}
              className="grow"
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  return (
    <Screen
      title={
        <View className="max-w-full flex-row items-center gap-1.5">
          <CoinLogo symbol={asset.symbol} size={24} />
          <Text role="heading" variant="heading" className="shrink">
            {asset.name}
          </Text>
        </View>
      }
      headerRight={<AssetHeaderActions asset={asset} />}
      footer={<AssetFooter asset={asset} />}
    >
      <PriceChart asset={asset} />
      <HoldingCard symbol={asset.symbol} />
      <TransferActions asset={asset} />
      <TradeLink asset={asset} />
      <MarketFacts asset={asset} />
    </Screen>
  );
}
