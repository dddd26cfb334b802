import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconBadge,
  ListRow,
  NextPageFooter,
  QueryState,
  SectionHeader,
  SkeletonRows,
  Text,
} from '@/components';
import { type NftSale, useNftSales } from '@/core/query/nft';
import { useFormatter } from '@/utils';

function getSaleKind({ buyer, seller }: NftSale) {
  if (buyer === 'caller') return 'youBought';
  if (seller === 'caller') return 'youSold';
  return seller === 'house' ? 'houseSale' : 'resale';
}

export function SaleHistory({ nftId }: { nftId: string }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const sales = useNftSales(nftId);

  return (
    <View>
      <SectionHeader title={t('nft.history.title')} />
      <QueryState
        query={sales}
        skeleton={<SkeletonRows count={2} />}
        errorMessage={t('nft.history.error')}
        empty={
          <Text tone="muted" className="pb-3">
            {t('nft.history.empty')}
          </Text>
        }
      >
        {(items) =>
          items.map((sale) => (
            <ListRow
              key={sale.id}
              accessible
              leading={<IconBadge icon={sale.seller === 'house' ? Sparkles : ArrowLeftRight} />}
              title={t(`nft.history.${getSaleKind(sale)}`)}
              subtitle={format.date(sale.ts)}
              value={format.coin(sale.price, sale.priceSymbol)}
            />
          ))
        }
      </QueryState>
      <NextPageFooter pagination={sales} />
    </View>
  );
}
