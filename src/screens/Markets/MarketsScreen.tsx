import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, QueryState, Screen, SearchField, SkeletonRows, Tabs } from '@/components';
import { useAssets } from '@/core/query/assets';
import type { TabParamList } from '@/navigation/types';
import { MarketList } from './components/MarketList';
import { MARKET_LISTS, type MarketListName } from './marketLists';

export function MarketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Markets'>>();
  const rootNavigation = useNavigation();
  const list = useRoute<RouteProp<TabParamList, 'Markets'>>().params?.list ?? 'all';
  const assetsQuery = useAssets();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const selectList = (name: MarketListName) => navigation.setParams({ list: name });

  return (
    <Screen
      showsPrices
      title={t('markets.title')}
      headerRight={
        <IconButton
          icon={Bell}
          label={t('alerts.title')}
          onPress={() => rootNavigation.navigate('Alerts')}
        />
      }
      scroll={false}
      padded={false}
    >
      <View className="gap-1 px-gutter pt-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('components.searchCoins')}
        />
        <Tabs
          options={MARKET_LISTS.map((value) => ({ value, label: t(`markets.lists.${value}`) }))}
          value={list}
          onChange={selectList}
        />
      </View>
      <QueryState
        query={assetsQuery}
        skeleton={<SkeletonRows count={9} className="px-gutter pt-1.5" />}
        errorMessage={t('markets.error')}
      >
        {(assets) => (
          <MarketList
            key={list}
            assets={assets}
            list={list}
            query={query}
            onRefresh={assetsQuery.refetch}
            onShowAll={() => selectList('all')}
            onClearSearch={() => setSearchText('')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
