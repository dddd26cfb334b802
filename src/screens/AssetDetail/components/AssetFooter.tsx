import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, IconButton } from '@/components';
import type { Asset } from '@/core/query/assets';
import { useAvailableAmount } from '@/core/query/balances';
import { useIsOffline } from '@/stores';

export function AssetFooter({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { symbol } = asset;
  const canSell = useAvailableAmount(symbol).gt(0);

  if (!asset.tradable) return <Banner message={t('asset.notTradable', { name: asset.name })} />;

  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="square"
        icon={Repeat}
        label={t('recurring.addForAsset', { name: asset.name })}
        disabled={isOffline}
        onPress={() => navigation.navigate('RecurringEdit', { symbol })}
      />
      <Button
        variant="secondary"
        label={t('components.actions.sell')}
        disabled={isOffline || !canSell}
        onPress={() => navigation.navigate('LiteOrder', { side: 'sell', symbol })}
        className="flex-1"
      />
      <Button
        label={t('components.actions.buy')}
        disabled={isOffline}
        onPress={() => navigation.navigate('LiteOrder', { side: 'buy', symbol })}
        className="flex-1"
      />
    </View>
  );
}
