import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeText, CoinLogo, ListRow, PriceText, SectionHeader } from '@/components';
import { useAssets } from '@/core/query/assets';
import { useWatchlist } from '@/core/query/watchlist';

const MAX_COIN_COUNT = 5;

/** The first coins of one list in Markets. It renders nothing while that list is empty. */
export function CoinSection({ title, list }: { title: string; list: 'all' | 'watchlist' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watchlist = useWatchlist().data;
  const assets = useAssets().data?.filter(
    ({ symbol }) => list === 'all' || watchlist?.includes(symbol),
  );
  if (!assets?.length) return null;

  return (
    <View testID={`coins-${list}`} className="mt-1.5">
      <SectionHeader
        title={title}
        action={{
          label: t('home.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Markets', params: { list } }),
        }}
        className="-mb-1"
      />
      {assets.slice(0, MAX_COIN_COUNT).map(({ symbol, name }) => (
        <ListRow
          key={symbol}
          leading={<CoinLogo symbol={symbol} />}
          title={name}
          subtitle={symbol}
          value={<PriceText symbol={symbol} />}
          subvalue={<ChangeText symbol={symbol} />}
          onPress={() => navigation.navigate('AssetDetail', { symbol })}
        />
      ))}
    </View>
  );
}
