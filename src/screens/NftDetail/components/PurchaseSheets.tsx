import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  ConfirmSheet,
  DetailRow,
  NftImage,
  NftRow,
  Sheet,
  Text,
} from '@/components';
import { useDisplayFiat, useMoneyActions, useUsdValue } from '@/core/money';
import { useAvailableAmount, useBalances } from '@/core/query/balances';
import type { NftItem, NftListing } from '@/core/query/nft';
import { useFormatter } from '@/utils';
import type { Purchase } from '../hooks/usePurchase';

interface PurchaseSheetsProps {
  item: NftItem;
  purchase: Purchase;
}

export function PurchaseSheets({ item, purchase }: PurchaseSheetsProps) {
  const { t } = useTranslation();
  if (!purchase.offer) return null;

  return (
    <>
      <ConfirmationSheet item={item} purchase={purchase} offer={purchase.offer} />
      <Sheet visible={purchase.step === 'bought'} onClose={purchase.close}>
        <View aria-live="polite" className="items-center gap-2 pb-6 pt-2">
          <NftImage item={item} className="mb-3 w-40 rounded-card" />
          <Text role="heading" variant="title" className="text-center">
            {t('nft.bought.title')}
          </Text>
          <Text tone="muted" className="text-center">
            {t('nft.bought.message', { title: item.title })}
          </Text>
        </View>
        <Button label={t('nft.bought.done')} onPress={purchase.close} />
      </Sheet>
    </>
  );
}

function ConfirmationSheet({ item, purchase, offer }: PurchaseSheetsProps & { offer: NftListing }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const { formatFiat } = useDisplayFiat();
  const { isEnabled } = useMoneyActions();
  const { listPrice, priceSymbol: symbol } = offer;
  const usdValue = useUsdValue(symbol, listPrice);
  const available = useAvailableAmount(symbol);
  const hasBalances = useBalances().data !== undefined;
  // Once a request is sent, the balance may already show its payment.
  const isSent =
    purchase.isPending || purchase.step === 'bought' || purchase.errorMessage !== undefined;
  const lacksFunds = hasBalances && !isSent && available.lt(listPrice);

  function buyCoin() {
    purchase.close();
    navigation.navigate('LiteOrder', { side: 'buy', symbol });
  }

  return (
    <ConfirmSheet
      visible={purchase.step === 'confirming'}
      onClose={purchase.close}
      title={t('nft.buy.title')}
      confirmLabel={
        lacksFunds
          ? t('nft.buy.getCoin', { symbol })
          : t('nft.buy.confirm', { price: format.coin(listPrice, symbol) })
      }
      onConfirm={lacksFunds ? buyCoin : purchase.confirm}
      loading={purchase.isPending}
      disabled={!isEnabled}
      error={purchase.errorMessage}
    >
      <NftRow item={item} />
      <View>
        <DetailRow label={t('nft.price')} value={format.coin(listPrice, symbol)} />
        <DetailRow label={t('nft.buy.value')} value={formatFiat(usdValue)} />
        <DetailRow label={t('nft.buy.available')} value={format.coin(available, symbol)} />
      </View>
      {lacksFunds ? (
        <Banner
          message={t('nft.buy.shortfall', {
            amount: format.coin(Big(listPrice).minus(available), symbol),
          })}
        />
      ) : (
        <Text variant="label" tone="muted" className="text-center">
          {t('nft.buy.note')}
        </Text>
      )}
    </ConfirmSheet>
  );
}
