import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { Button, ConfirmSheet, FormAmountField, SegmentedControl, Text } from '@/components';
import { useMoneyActions } from '@/core/money';
import type { MarketRules } from '@/core/query/trading';
import { type AmountName, hasUnusualPrice, type OrderDraft } from '@/core/trading/orderRules';
import { useFormatter } from '@/utils';
import type { OrderFormModel } from '../hooks/useOrderForm';
import { useOrderSubmission } from '../hooks/useOrderSubmission';
import { OrderTypeSelect, TimeInForceSelect } from './OrderSelects';
import { MarketPriceField, OrderSummary } from './OrderSummary';

const SIDES = ['buy', 'sell'] as const;
const FRACTIONS = ['0.25', '0.5', '0.75', '1'];
/** The width that a field's padding and inline label take, and that of one digit. */
const FIELD_CHROME_WIDTH = 72;
const DIGIT_WIDTH = 9;

export function OrderForm({ rules, model }: { rules: MarketRules; model: OrderFormModel }) {
  const { symbol } = rules;
  const { form, getContext } = model;
  const { t } = useTranslation();
  const format = useFormatter();
  const { isEnabled } = useMoneyActions();
  const values = useWatch({ control: form.control, compute: (current) => current });
  const { side, type } = values;
  const tone = side === 'buy' ? 'up' : 'down';
  const [isConfirming, setIsConfirming] = useState(false);
  const [width, setWidth] = useState(Number.POSITIVE_INFINITY);
  const inlineTextLength =
    (width / useWindowDimensions().fontScale - FIELD_CHROME_WIDTH) / DIGIT_WIDTH;
  const { submitOrder, isSubmitting, errorMessage } = useOrderSubmission(symbol, () =>
    form.reset({ ...form.getValues(), qty: '' }),
  );

  const placeOrder = (draft: OrderDraft) => {
    Keyboard.dismiss();
    setIsConfirming(false);
    submitOrder(draft, getContext(side).referencePrice);
  };
  const reviewOrder = (draft: OrderDraft) =>
    hasUnusualPrice(draft, getContext(side).referencePrice)
      ? setIsConfirming(true)
      : placeOrder(draft);

  const renderField = (name: AmountName, label: string) => (
    <FormAmountField
      compact
      // The label moves above an amount that would not fit beside it.
      inline={values[name].length <= inlineTextLength}
      control={form.control}
      name={name}
      label={label}
      aria-label={t(`trade.fields.${name}`, { symbol })}
      selectTextOnFocus
      onBlur={() => values[name] !== '' && form.trigger(name)}
    />
  );

  return (
    <View
      className="gap-1.5"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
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
      {type === 'stop_limit' && renderField('stopPrice', t('trade.stop'))}
      {type === 'market' ? (
        <MarketPriceField rules={rules} />
      ) : (
        renderField('limitPrice', t('trade.price'))
      )}
      {renderField('qty', symbol)}
      <View className="flex-row gap-1">
        {FRACTIONS.map((fraction) => (
          <Pressable
            key={fraction}
            role="button"
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => model.fillQuantity(fraction)}
            className="min-h-7 grow items-center justify-center rounded-lg bg-raised active:opacity-60"
          >
            <Text variant="caption" weight="semibold" tone="muted" maxFontSizeMultiplier={1.1}>
              {fraction === '1' ? t('components.max') : format.rate(fraction).replace(/\s/, '')}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="gap-0.5">
        <TimeInForceSelect
          type={type}
          value={values.timeInForce}
          onChange={(value) => form.setValue('timeInForce', value)}
        />
        <OrderSummary symbol={symbol} draft={model.parseDraft(values)} getContext={getContext} />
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
      <ConfirmSheet
        visible={isConfirming}
        title={t(`trade.unusualPrice.${side}`)}
        message={t('trade.unusualPrice.message', {
          limit: format.price(model.parseDraft(values).limitPrice),
          price: format.price(getContext(side).referencePrice),
        })}
        confirmLabel={t('trade.unusualPrice.confirm')}
        onConfirm={form.handleSubmit(placeOrder)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
