import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountEntry,
  type ButtonProps,
  CoinLogo,
  Divider,
  FundingRow,
  IconBadge,
  ListRow,
} from '@/components';
import { useFundingSource, useMoneyActions } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { CENT_DECIMALS } from '@/core/query/balances';
import { useConfig } from '@/core/query/config';
import type { Frequency, Plan } from '@/core/query/recurring';
import { useUser } from '@/core/query/user';
import { AssetRow } from '@/screens/LiteOrder/components/AssetRow';
import { useAddCardAction } from '@/screens/LiteOrder/hooks/useAddCardAction';
import { computeFee, estimateOrder } from '@/screens/LiteOrder/orderAmounts';
import { usePrice } from '@/stores';
import { toKeypadAmount, useFormatter, useIsShortWindow } from '@/utils';
import { FrequencySheet } from './FrequencySheet';
import { PlanReviewSheet } from './PlanReviewSheet';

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
  const isShort = useIsShortWindow();
  const addCardAction = useAddCardAction();
  const { isEnabled } = useMoneyActions();
  const source = useFundingSource(plan?.paymentMethodId);
  const feeRate = useUser().data?.feeSchedule.cardRate ?? '0';
  const minimum = useConfig().data?.minPurchaseUsd ?? '0';
  const price = usePrice(asset.symbol)?.price;
  const [text, setText] = useState(initialAmount);
  const [frequency, setFrequency] = useState<Frequency>(plan?.frequency ?? 'weekly');
  const [openSheet, setOpenSheet] = useState<'frequency' | 'review'>();
  const closeSheet = () => setOpenSheet(undefined);

  const amount = toKeypadAmount(text);
  const coinAmount =
    price &&
    estimateOrder(amount, 'fiat', { side: 'buy', price, feeRate, coinDecimals: asset.decimals })
      .coin;
  const estimate = t('recurring.form.estimate', { amount: format.coin(coinAmount, asset.symbol) });
  const isTooSmall = amount.gt(0) && amount.lt(minimum);

  const frequencyAction = {
    icon: Repeat,
    label: t(`recurring.frequency.${frequency}`),
    onPress: () => setOpenSheet('frequency'),
  };
  const reviewAction: ButtonProps = {
    label: t('recurring.form.review'),
    disabled: !isEnabled || !source.card || amount.eq(0) || isTooSmall,
    onPress: () => setOpenSheet('review'),
  };

  return (
    <>
      <AmountEntry
        showsPrices
        title={t(plan ? 'recurring.form.editTitle' : 'recurring.add')}
        amountText={format.typedAmount(text, 'USD')}
        // A short window has no room for the frequency's row, so the caption takes its place.
        caption={isShort ? frequencyAction.label : estimate}
        captionAction={isShort ? frequencyAction : undefined}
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
        {!isShort && (
          <>
            <ListRow
              chevron
              leading={<IconBadge icon={Repeat} size={32} />}
              title={frequencyAction.label}
              onPress={frequencyAction.onPress}
            />
            <Divider />
          </>
        )}
        <FundingRow
          source={source}
          title={t('liteOrder.buy.source')}
          cardDescription={t('liteOrder.feeRate', { rate: format.rate(feeRate) })}
        />
      </AmountEntry>
      <FrequencySheet
        visible={openSheet === 'frequency'}
        onClose={closeSheet}
        value={frequency}
        onSelect={setFrequency}
      />
      {source.card && (
        <PlanReviewSheet
          visible={openSheet === 'review'}
          onClose={closeSheet}
          plan={plan}
          draft={{
            symbol: asset.symbol,
            fiatAmount: amount.toFixed(),
            frequency,
            card: source.card,
            fee: computeFee(amount, feeRate),
            feeRate,
          }}
          initialBuyNow={props.initialBuyNow}
          onSaved={props.onSaved}
        />
      )}
    </>
  );
}
