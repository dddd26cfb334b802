import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Card, CoinLogo, IconBadge, ListRow, Tag } from '@/components';
import { useDisplayFiat, useUsdValue } from '@/core/money';
import type { NftItem } from '@/core/query/nft';
import { useFormatter } from '@/utils';

export function PriceCard({ item, isOwn }: { item: NftItem; isOwn: boolean }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatFiat } = useDisplayFiat();
  const { listPrice, priceSymbol } = item;
  const usdValue = useUsdValue(priceSymbol, listPrice ?? 0);
  const otherOwner = item.ownerId ? 'collector' : 'house';

  return (
    <Card padding="rows" testID="nft-price">
      {listPrice ? (
        <ListRow
          leading={<CoinLogo symbol={priceSymbol} />}
          title={format.coin(listPrice, priceSymbol)}
          subtitle={t('nft.approximately', { amount: formatFiat(usdValue) })}
          trailing={
            <Tag label={t(isOwn ? 'nft.yourListing' : 'nft.detail.forSale')} tone="brand" />
          }
        />
      ) : (
        <ListRow
          leading={<IconBadge icon={ImageIcon} tone={isOwn ? 'brand' : 'muted'} />}
          title={t(`nft.detail.owner.${isOwn ? 'you' : otherOwner}`)}
          subtitle={t('nft.notListed')}
        />
      )}
    </Card>
  );
}
