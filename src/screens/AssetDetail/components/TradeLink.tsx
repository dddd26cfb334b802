import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { Card, IconBadge, ListRow } from '@/components';
import type { Asset } from '@/core/query/assets';
import { formatPair } from '@/core/query/trading';
import { useUser } from '@/core/query/user';
import { setPreferences } from '@/stores';

/** Opens the asset's market on the Trade tab, which exists only in Pro mode. */
export function TradeLink({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uiMode = useUser().data?.uiMode;
  if (uiMode !== 'pro' || !asset.tradable) return null;

  return (
    <Card padding="rows" className="mt-3">
      <ListRow
        leading={<IconBadge icon={ChartCandlestick} />}
        title={t('trade.link.title', { pair: formatPair(asset.symbol) })}
        subtitle={t('trade.link.subtitle')}
        chevron
        onPress={() => {
          setPreferences({ tradeSymbol: asset.symbol });
          navigation.navigate('Tabs', { screen: 'Trade' }, { pop: true });
        }}
      />
    </Card>
  );
}
