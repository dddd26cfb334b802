import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  AssetPicker,
  Banner,
  Button,
  Card,
  CoinLogo,
  DetailRow,
  DiscardGuard,
  Divider,
  NftRow,
  Screen,
  SelectField,
  Text,
  useToast,
} from '@/components';
import { getErrorMessage } from '@/core/api';
import { useDisplayFiat, useMoneyActions, useUsdValue } from '@/core/money';
import { useAsset } from '@/core/query/assets';
import { type NftItem, useListNft } from '@/core/query/nft';
import { useAmountParser, useFormatter } from '@/utils';
import { splitSalePrice } from '../splitSalePrice';

export function ListingForm({ item, feeRate }: { item: NftItem; feeRate: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const format = useFormatter();
  const navigation = useNavigation();
  const parseAmount = useAmountParser();
  const { formatFiat } = useDisplayFiat();
  const { isEnabled } = useMoneyActions();
  const listNft = useListNft(item.id);
  const [isPriceChange] = useState(item.status === 'listed');
  const [initialPriceText] = useState(item.listPrice ? format.input(item.listPrice) : '');
  const [priceText, setPriceText] = useState(initialPriceText);
  const [symbol, setSymbol] = useState(item.priceSymbol);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const asset = useAsset(symbol);
  const decimals = asset?.decimals ?? 0;
  const price = parseAmount(priceText, decimals);
  const { fee, proceeds } = splitSalePrice(price.value ?? '0', feeRate, decimals);
  const usdValue = useUsdValue(symbol, price.value ?? 0);

  function submit() {
    setIsSubmitted(true);
    if (price.value === undefined) return;
    const message = t('nft.listing.done', {
      title: item.title,
      price: format.coin(price.value, symbol),
    });
    listNft.mutate(
      { listPrice: price.value, priceSymbol: symbol },
      {
        onSuccess() {
          toast.showSuccess(message);
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      showsPrices
      title={t(isPriceChange ? 'nft.listing.changeTitle' : 'nft.listing.title')}
      className="gap-4"
      footer={
        <>
          {listNft.error && <Banner tone="down" message={getErrorMessage(listNft.error)} />}
          <Button
            label={t(isPriceChange ? 'nft.listing.changeSubmit' : 'nft.listing.submit')}
            loading={listNft.isPending}
            disabled={!isEnabled}
            onPress={submit}
          />
        </>
      }
    >
      <NftRow item={item} />
      <SelectField
        label={t('nft.listing.coin')}
        value={asset?.name}
        leading={<CoinLogo symbol={symbol} size={24} />}
        onPress={() => setIsPickerVisible(true)}
      />
      <AmountField
        label={t('nft.price')}
        unit={symbol}
        value={priceText}
        onChangeText={setPriceText}
        hint={t('nft.approximately', { amount: formatFiat(usdValue) })}
        error={isSubmitted ? price.error : undefined}
      />
      <Card padding="details">
        <DetailRow
          testID="listing-fee"
          label={t('nft.listing.fee', { rate: format.rate(feeRate) })}
          value={format.coin(fee, symbol)}
        />
        <Divider className="my-1" />
        <DetailRow
          testID="listing-proceeds"
          label={t('nft.listing.proceeds')}
          value={format.coin(proceeds, symbol)}
          tone="brand"
        />
      </Card>
      <Text variant="label" tone="muted">
        {t('nft.listing.note')}
      </Text>
      <DiscardGuard
        hasUnsavedInput={priceText !== initialPriceText && !listNft.isPending && !listNft.isSuccess}
      />
      <AssetPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        value={symbol}
        onSelect={setSymbol}
      />
    </Screen>
  );
}
