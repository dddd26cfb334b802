import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry, type ButtonProps, ConfirmSheet, FundingRow } from '@/components';
import { describeMoneyError, useFundingSource, useMoneyActions } from '@/core/money';
import { CENT_DECIMALS, useSpendableCash } from '@/core/query/balances';
import { type CashDirection, useMoveCash } from '@/core/query/cash';
import { useConfig } from '@/core/query/config';
import { useUser } from '@/core/query/user';
import { useAddCardAction } from '@/screens/LiteOrder/hooks/useAddCardAction';
import { toKeypadAmount, useFormatter } from '@/utils';
import { CashBreakdown } from './CashBreakdown';

const PRESET_AMOUNTS = ['50', '100', '250', '500'];

interface CashFormProps {
  direction: CashDirection;
  onSent: (movementId: string) => void;
}

export function CashForm({ direction, onSent }: CashFormProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { isEnabled } = useMoneyActions();
  const source = useFundingSource();
  const addCardAction = useAddCardAction();
  const moveCash = useMoveCash(direction);
  const cash = useSpendableCash();
  const cardRate = useUser().data?.feeSchedule?.cardRate;
  const config = useConfig().data;
  const [text, setText] = useState('');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isWithdrawal = direction === 'withdrawal';
  const minimum = (isWithdrawal ? config?.minSaleUsd : config?.minPurchaseUsd) ?? '0';
  const amount = toKeypadAmount(text);
  const feeRate = isWithdrawal ? '0' : cardRate;
  const fee = amount.times(feeRate ?? 0).round(CENT_DECIMALS);
  const error = findError();
  const { card } = source;

  function findError(): string | undefined {
    if (isWithdrawal && amount.gt(cash)) return t('cash.notEnough', { amount: format.fiat(cash) });
    if (amount.eq(0) || amount.gte(minimum)) return undefined;
    return t('liteOrder.minimum', { amount: format.fiat(minimum, 'USD', { trim: true }) });
  }

  const presets = PRESET_AMOUNTS.map((preset) => ({
    label: format.fiat(preset, 'USD', { trim: true }),
    onPress: () => setText(preset),
  }));
  const maxPreset = { label: t('components.max'), onPress: () => setText(cash.toFixed()) };

  const reviewAction: ButtonProps = {
    label: t('cash.review'),
    disabled: !isEnabled || !card || !feeRate || amount.eq(0) || error !== undefined,
    onPress: () => {
      moveCash.reset();
      setIsSheetVisible(true);
    },
  };

  return (
    <>
      <AmountEntry
        title={t(`cash.${direction}.title`)}
        amountText={format.typedAmount(text, 'USD')}
        caption={t('cash.balance', { amount: format.fiat(cash) })}
        error={error}
        presets={isWithdrawal ? [...presets.slice(0, -1), maxPreset] : presets}
        keypad={{ value: text, onChange: setText, decimals: CENT_DECIMALS }}
        action={source.card || source.isLoading ? reviewAction : addCardAction}
      >
        <FundingRow
          source={source}
          title={t(isWithdrawal ? 'liteOrder.sell.source' : 'liteOrder.buy.source')}
          cardDescription={
            isWithdrawal ? t('cash.noFee') : t('liteOrder.feeRate', { rate: format.rate(feeRate) })
          }
        />
      </AmountEntry>
      {card && (
        <ConfirmSheet
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          title={t(`cash.${direction}.title`)}
          confirmLabel={t('liteOrder.confirm')}
          loading={moveCash.isPending}
          disabled={!isEnabled}
          error={moveCash.error ? describeMoneyError(moveCash.error) : undefined}
          onConfirm={() =>
            moveCash.mutate(
              { amount: amount.toFixed(CENT_DECIMALS), paymentMethodId: card.id },
              { onSuccess: ({ id }) => onSent(id) },
            )
          }
        >
          <CashBreakdown direction={direction} amount={amount} fee={fee} cardLabel={card.label} />
        </ConfirmSheet>
      )}
    </>
  );
}
