import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountEntry,
  type ButtonProps,
  CoinLogo,
  Divider,
  FundingRow,
  ListRow,
} from '@/components';
import { useFundingSource, useMoneyActions } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { useConfig } from '@/core/query/config';
import type { Frequency, Plan } from '@/core/query/recurring';
import { useUser } from '@/core/query/user';
import { AssetRow } from '@/screens/LiteOrder/components/AssetRow';
import { usePrice } from '@/stores';
import { toKeypadAmount, useFormatter } from '@/utils';
import { FrequencyRow } from './FrequencyRow';
import { PlanReviewSheet } from './PlanReviewSheet';

const CENT_DECIMALS = 2;
const PRESET_AMOUNTS = ['10', '25', '50', '100'];

interface PlanFormProps {
  /** The plan that is edited. Its coin cannot change. */
  plan: Plan | undefined;
  asset: Asset;
  choices: Asset[];
  initialAmount: string;
  initialBuyNow: boolean;
  onSelectAsset: (symbol: string) => void;
  onSaved: (plan: Plan) => void;
}

export function PlanForm({ plan, asset, choices, initialAmount, ...props }: PlanFormProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const { isEnabled } = useMoneyActions();
  const source = useFundingSource(plan?.paymentMethodId);
  const feeRate = useUser().data?.feeSchedule.cardRate ?? '0';
  const config = useConfig().data;
  const price = usePrice(asset.symbol)?.price;
  const [text, setText] = useState(initialAmount);
  const [frequency, setFrequency] = useState<Frequency>(plan?.frequency ?? 'weekly');
  const [isReviewing, setIsReviewing] = useState(false);

  const amount = toKeypadAmount(text);
  const fee = amount.times(feeRate).round(CENT_DECIMALS);
  const coins = price && amount.minus(fee).div(price).round(asset.decimals, Big.roundDown);
  const minimum = config?.minPurchaseUsd ?? '0';
  const isTooSmall = amount.gt(0) && amount.lt(minimum);

  const addCardAction: ButtonProps = {
    label: t('liteOrder.addCardToContinue'),
    disabled: !isEnabled || config?.features.cardPayments === false,
    onPress: () => navigation.navigate('AddCard'),
  };
  const reviewAction: ButtonProps = {
    label: t('recurring.form.review'),
    disabled: !isEnabled || !source.card || amount.eq(0) || isTooSmall,
    onPress: () => setIsReviewing(true),
  };

  return (
    <>
      <AmountEntry
        title={t(plan ? 'recurring.form.editTitle' : 'recurring.add')}
        amountText={format.typedAmount(text, 'USD')}
        caption={t('recurring.form.estimate', { amount: format.coin(coins, asset.symbol) })}
        error={
          isTooSmall
            ? t('liteOrder.minimum', { amount: format.fiat(minimum, 'USD', { trim: true }) })
            : undefined
        }
        presets={PRESET_AMOUNTS.map((preset) => ({
          label: format.fiat(preset, 'USD', { trim: true }),
          onPress: () => setText(preset),
        }))}
        keypad={{ value: text, onChange: setText, decimals: CENT_DECIMALS }}
        action={source.card || source.isLoading ? reviewAction : addCardAction}
      >
        {plan ? (
          <ListRow leading={<CoinLogo symbol={asset.symbol} size={32} />} title={asset.name} />
        ) : (
          <AssetRow side="buy" asset={asset} choices={choices} onSelect={props.onSelectAsset} />
        )}
        <Divider />
        <FrequencyRow value={frequency} onChange={setFrequency} />
        <Divider />
        <FundingRow
          source={source}
          title={t('liteOrder.buy.source')}
          cardDescription={t('liteOrder.feeRate', { rate: format.rate(feeRate) })}
        />
      </AmountEntry>
      {source.card && (
        <PlanReviewSheet
          visible={isReviewing}
          onClose={() => setIsReviewing(false)}
          plan={plan}
          draft={{
            symbol: asset.symbol,
            fiatAmount: amount.toFixed(),
            frequency,
            card: source.card,
            fee,
            feeRate,
          }}
          initialBuyNow={props.initialBuyNow}
          onSaved={props.onSaved}
        />
      )}
    </>
  );
}
