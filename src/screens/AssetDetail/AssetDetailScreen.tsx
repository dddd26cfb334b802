import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, QueryState, Screen, WatchButton } from '@/components';
import { useAssets } from '@/core/query/assets';
import type { RootScreenProps } from '@/navigation/types';
import { AlertBell } from '@/screens/Alerts/components/AlertBell';
import { AssetFooter } from './components/AssetFooter';
import { AssetTitle } from './components/AssetTitle';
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
                onPress: () =>
                  navigation.popTo('Tabs', { screen: 'Markets', params: { list: 'all' } }),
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
      showsPrices
      title={<AssetTitle asset={asset} />}
      headerRight={
        <View className="flex-row">
          <WatchButton asset={asset} />
          <AlertBell asset={asset} />
        </View>
      }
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
