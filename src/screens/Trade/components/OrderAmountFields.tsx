import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FormAmountField } from '@/components';
import type { MarketRules } from '@/core/query/trading';
import { AMOUNTS_BY_TYPE } from '@/core/trading/orderRules';
import type { OrderFormModel, OrderFormValues } from '../hooks/useOrderForm';
import { MarketPriceField } from './MarketPriceField';

/** In points at the default font size. */
const FIELD_PADDING = 30;
const INLINE_LABEL_WIDTH = 42;
const DIGIT_WIDTH = 9;

interface OrderAmountFieldsProps extends Pick<OrderFormModel, 'form'> {
  rules: MarketRules;
  values: OrderFormValues;
}

/** The price and quantity fields of the selected order type. */
export function OrderAmountFields({ rules, form, values }: OrderAmountFieldsProps) {
  const { symbol } = rules;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Number.POSITIVE_INFINITY);
  const names = AMOUNTS_BY_TYPE[values.type];
  const labels = { stopPrice: t('trade.stop'), limitPrice: t('trade.price'), qty: symbol };

  // When the longest amount does not fit, its font first returns to the default size, and then
  // the labels move above the fields.
  const textWidth = Math.max(...names.map((name) => values[name].length), 1) * DIGIT_WIDTH;
  const inlineWidth = width - FIELD_PADDING - INLINE_LABEL_WIDTH * fontScale;
  const isInline = textWidth <= inlineWidth;
  const availableWidth = isInline ? inlineWidth : width - FIELD_PADDING;
  const maxFontScale = (textWidth + DIGIT_WIDTH) * fontScale <= availableWidth ? undefined : 1;

  return (
    <View
      className="gap-1.5"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {values.type === 'market' && <MarketPriceField rules={rules} />}
      {names.map((name) => (
        <FormAmountField
          key={name}
          compact
          inline={isInline}
          control={form.control}
          name={name}
          label={labels[name]}
          aria-label={t(`trade.fields.${name}`, { symbol })}
          maxFontSizeMultiplier={maxFontScale}
          selectTextOnFocus
          onBlur={() => values[name] !== '' && form.trigger(name)}
        />
      ))}
    </View>
  );
}
