import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeText, CoinLogo, ListRow, PriceText, SectionHeader } from '@/components';
import { useAssets } from '@/core/query/assets';

const COIN_COUNT = 5;

/** The coins of the highest market rank, for a user who holds none. */
export function PopularCoins() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assets = useAssets().data;
  if (!assets) return null;

  return (
    <View className="mt-1.5">
      <SectionHeader title={t('home.popularCoins')} className="-mb-1" />
      {assets.slice(0, COIN_COUNT).map(({ symbol, name }) => (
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
