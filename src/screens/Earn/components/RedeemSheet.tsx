import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, ConfirmSheet, type SheetControlProps, useToast } from '@/components';
import { describeMoneyError, useMoneyActions } from '@/core/money';
import { useAsset } from '@/core/query/assets';
import { type EarnPosition, useRedeem } from '@/core/query/earn';
import { useAmountParser, useFormatter } from '@/utils';

const MAX_COIN_DECIMALS = 8;

interface RedeemSheetProps extends SheetControlProps {
  position: EarnPosition;
}

/** Asks for an amount of a flexible position. A locked position is redeemed in full. */
export function RedeemSheet({ position, visible, onClose }: RedeemSheetProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const toast = useToast();
  const parseAmount = useAmountParser();
  const { isEnabled } = useMoneyActions();
  const { symbol, type } = position;
  const decimals = useAsset(symbol)?.decimals ?? MAX_COIN_DECIMALS;
  const principal = format.coin(position.amount, symbol);
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const redeem = useRedeem(position.id, (amount) => {
    toast.showSuccess(t(`earn.redeem.${type}Done`, { amount: format.coin(amount, symbol) }));
    closeSheet();
  });

  function changeText(newText: string) {
    setText(newText);
    setFieldError(undefined);
  }

  function closeSheet() {
    changeText('');
    redeem.reset();
    onClose();
  }

  function submitAmount() {
    if (type === 'locked') return redeem.mutate(position.amount);
    const { value, error } = parseAmount(text, decimals);
    if (value === undefined) return setFieldError(error);
    // A retry after a lost response may exceed what is left; its idempotency key settles it.
    const isRetry = redeem.isError && redeem.variables === value;
    if (Big(value).gt(position.amount) && !isRetry) {
      return setFieldError(t('earn.redeem.tooMuch', { amount: principal }));
    }
    redeem.mutate(value);
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={closeSheet}
      title={t('earn.redeem.title', { symbol })}
      message={t(`earn.redeem.${type}Message`, { amount: principal })}
      confirmLabel={t('earn.redeem.confirm')}
      loading={redeem.isPending}
      disabled={!isEnabled}
      error={redeem.error ? describeMoneyError(redeem.error) : undefined}
      onConfirm={submitAmount}
    >
      {type === 'flexible' && (
        <AmountField
          label={t('earn.redeem.amount')}
          unit={symbol}
          hint={t('earn.redeem.principal', { amount: principal })}
          error={fieldError}
          value={text}
          onChangeText={changeText}
          onMax={() => changeText(format.input(position.amount))}
          className="mb-1"
        />
      )}
    </ConfirmSheet>
  );
}
