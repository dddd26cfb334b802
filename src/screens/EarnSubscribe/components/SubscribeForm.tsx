import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountEntry, type ButtonProps, CoinLogo, Divider, ListRow } from '@/components';
import { useMoneyActions } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { useAvailableAmount } from '@/core/query/balances';
import type { EarnPosition, EarnProduct } from '@/core/query/earn';
import { describeTerm } from '@/screens/Earn/describeTerm';
import { toKeypadAmount, useFormatter } from '@/utils';
import { InterestPreview } from './InterestPreview';
import { SubscribeSheet } from './SubscribeSheet';

const PRESET_FRACTIONS = ['0.25', '0.5'];

interface SubscribeFormProps {
  product: EarnProduct;
  asset: Asset;
  onSubscribed: (position: EarnPosition) => void;
}

export function SubscribeForm({ product, asset, onSubscribed }: SubscribeFormProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const { isEnabled } = useMoneyActions();
  const { symbol, minAmount } = product;
  const { decimals } = asset;
  const available = useAvailableAmount(symbol);
  const [text, setText] = useState('');
  const [isReviewing, setIsReviewing] = useState(false);

  const amount = toKeypadAmount(text);
  const availableText = format.coin(available, symbol);
  const error = isReviewing ? undefined : getAmountError();

  function getAmountError(): string | undefined {
    if (amount.gt(available)) return t('earn.subscribe.notEnough', { amount: availableText });
    if (amount.eq(0) || amount.gte(minAmount)) return undefined;
    return t('earn.subscribe.minimum', { amount: format.coin(minAmount, symbol) });
  }

  const presets = [
    { label: t('earn.subscribe.min'), value: Big(minAmount) },
    ...PRESET_FRACTIONS.map((fraction) => ({
      label: format.rate(fraction),
      value: available.times(fraction).round(decimals, Big.roundDown),
    })),
    { label: t('components.max'), value: available },
  ];
  const buyAction: ButtonProps = {
    label: t('earn.subscribe.buy', { symbol }),
    disabled: !isEnabled || !asset.tradable,
    onPress: () => navigation.navigate('LiteOrder', { side: 'buy', symbol }),
  };
  const reviewAction: ButtonProps = {
    label: t('earn.subscribe.review'),
    disabled: !isEnabled || amount.eq(0) || error !== undefined,
    onPress: () => setIsReviewing(true),
  };

  return (
    <>
      <AmountEntry
        title={t('earn.subscribe.title', { symbol })}
        amountText={`${format.typedAmount(text)} ${symbol}`}
        caption={t('earn.subscribe.available', { amount: availableText })}
        error={error}
        presets={presets.map(({ label, value }) => ({
          label,
          onPress: () => setText(value.toFixed()),
        }))}
        keypad={{ value: text, onChange: setText, decimals }}
        action={available.lt(minAmount) && !isReviewing ? buyAction : reviewAction}
      >
        <ListRow
          leading={<CoinLogo symbol={symbol} size={32} />}
          title={asset.name}
          subtitle={describeTerm(t, product)}
          value={format.percent(product.apr)}
          valueTone="up"
          subvalue={t('earn.apr')}
        />
        <Divider />
        <View className="py-1.5">
          <InterestPreview product={product} amount={amount} decimals={decimals} />
        </View>
      </AmountEntry>
      <SubscribeSheet
        visible={isReviewing}
        onClose={() => setIsReviewing(false)}
        product={product}
        amount={amount}
        decimals={decimals}
        onSubscribed={onSubscribed}
      />
    </>
  );
}
