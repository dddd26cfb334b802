import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components';
import { useMoneyActions } from '@/core/money';
import type { NftItem } from '@/core/query/nft';
import { useFormatter } from '@/utils';
import type { Purchase } from '../hooks/usePurchase';

export function BuyerActions({ item, purchase }: { item: NftItem; purchase: Purchase }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { isEnabled } = useMoneyActions();
  const { listPrice, priceSymbol } = item;

  return (
    <>
      {purchase.listingChange ? <Banner message={purchase.listingChange} /> : null}
      <Button
        label={
          listPrice
            ? t('nft.buy.open', { price: format.coin(listPrice, priceSymbol) })
            : t('nft.detail.notForSale')
        }
        variant={listPrice ? 'primary' : 'secondary'}
        disabled={!isEnabled || !listPrice}
        onPress={() => listPrice && purchase.start({ listPrice, priceSymbol })}
      />
    </>
  );
}
