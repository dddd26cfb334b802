import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button, ConfirmSheet, SegmentedControl, Text } from '@/components';
import { useMoneyActions } from '@/core/money';
import type { MarketRules } from '@/core/query/trading';
import { hasUnusualPrice, needsCash, type OrderDraft } from '@/core/trading/orderRules';
import { useFormatter } from '@/utils';
import type { OrderFormModel } from '../hooks/useOrderForm';
import { useOrderSubmission } from '../hooks/useOrderSubmission';
import { FractionButtons } from './FractionButtons';
import { OrderAmountFields } from './OrderAmountFields';
import { OrderTypeSelect, TimeInForceSelect } from './OrderSelects';
import { OrderSummary } from './OrderSummary';

const SIDES = ['buy', 'sell'] as const;

export function OrderForm({ rules, model }: { rules: MarketRules; model: OrderFormModel }) {
  const { symbol } = rules;
  const { form, getContext } = model;
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const { isEnabled } = useMoneyActions();
  const values = useWatch({ control: form.control, compute: (current) => current });
  const { side, type } = values;
  const draft = model.parseDraft(values);
  const tone = side === 'buy' ? 'up' : 'down';
  const [isConfirming, setIsConfirming] = useState(false);
  const { submitOrder, isSubmitting, errorMessage } = useOrderSubmission(symbol, () =>
    form.reset({ ...form.getValues(), qty: '' }),
  );

  const placeOrder = (validDraft: OrderDraft) => {
    Keyboard.dismiss();
    setIsConfirming(false);
    submitOrder(validDraft, getContext(side).referencePrice);
  };
  const reviewOrder = (validDraft: OrderDraft) =>
    hasUnusualPrice(validDraft, getContext(side).referencePrice)
      ? setIsConfirming(true)
      : placeOrder(validDraft);

  return (
    <View className="gap-1.5">
      <SegmentedControl
        tone={tone}
        label={t('trade.side')}
        options={SIDES.map((value) => ({ value, label: t(`components.actions.${value}`) }))}
        value={side}
        onChange={(value) => form.setValue('side', value)}
      />
      <OrderTypeSelect
        rules={rules}
        value={type}
        onChange={(value) => form.setValue('type', value)}
      />
      <OrderAmountFields rules={rules} form={form} values={values} />
      <FractionButtons onSelect={model.fillQuantity} />
      <View className="gap-1 py-px">
        <TimeInForceSelect
          type={type}
          value={values.timeInForce}
          onChange={(value) => form.setValue('timeInForce', value)}
        />
        <OrderSummary symbol={symbol} draft={draft} getContext={getContext} />
      </View>
      <Button
        size="medium"
        variant={tone}
        label={t(`trade.submit.${side}`, { symbol })}
        disabled={!isEnabled}
        loading={isSubmitting}
        onPress={form.handleSubmit(reviewOrder)}
      />
      {errorMessage ? (
        <Text role="alert" variant="label" tone="down">
          {errorMessage}
        </Text>
      ) : null}
      {isEnabled && needsCash(draft, getContext(side)) && (
        <Button
          size="medium"
          variant="secondary"
          icon={Plus}
          label={t('cash.deposit.title')}
          onPress={() => navigation.navigate('Cash', { direction: 'deposit' })}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t(`trade.unusualPrice.${side}`)}
        message={t('trade.unusualPrice.message', {
          limit: format.price(draft.limitPrice),
          price: format.price(getContext(side).referencePrice),
        })}
        confirmLabel={t('trade.unusualPrice.confirm')}
        onConfirm={form.handleSubmit(placeOrder)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
