import { useEffect } from 'react';
import { type FieldErrors, type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CASH_SYMBOL, useAvailableAmount } from '@/core/query/balances';
import type { MarketRules } from '@/core/query/trading';
import {
  AMOUNTS_BY_TYPE,
  type AmountName,
  calculateQuantity,
  checkOrder,
  countDecimals,
  floorToStep,
  type OrderContext,
  type OrderDraft,
  type OrderTerms,
  type RuleViolation,
} from '@/core/trading/orderRules';
import { usePriceStore } from '@/stores';
import { type AmountResult, useAmountParser, useFormatter } from '@/utils';

/** The amounts are text, as the user typed it. */
export type OrderFormValues = OrderTerms & Record<AmountName, string>;
export type OrderFormModel = ReturnType<typeof useOrderForm>;

export function useOrderForm(rules: MarketRules, fees: OrderContext['fees']) {
  const { t, i18n } = useTranslation();
  const format = useFormatter();
  const parseAmount = useAmountParser();
  const availableCash = useAvailableAmount(CASH_SYMBOL);
  const availableCoins = useAvailableAmount(rules.symbol);

  /** The price is read on demand, so that a tick does not render the form. */
  function getContext(side: OrderTerms['side']): OrderContext {
    const price = usePriceStore.getState().prices[rules.symbol]?.price;
    return {
      rules,
      fees,
      referencePrice: price && floorToStep(price, rules.tickSize).toFixed(),
      available: side === 'buy' ? availableCash : availableCoins,
    };
  }

  function parseField(values: OrderFormValues, name: AmountName): AmountResult {
    if (name !== 'qty' && values[name].trim() === '') return { error: t('trade.rules.noPrice') };
    return parseAmount(
      values[name],
      countDecimals(name === 'qty' ? rules.lotSize : rules.tickSize),
    );
  }

  function parseDraft(values: OrderFormValues): OrderDraft {
    const { side, type, timeInForce } = values;
    const draft: OrderDraft = { side, type, timeInForce };
    for (const name of AMOUNTS_BY_TYPE[type]) draft[name] = parseField(values, name).value;
    return draft;
  }

  function describeViolation({ rule, limits }: RuleViolation, side: OrderTerms['side']): string {
    const texts = Object.entries(limits).map(([name, limit]) => [name, format.number(limit)]);
    const replace = {
      ...Object.fromEntries(texts),
      symbol: side === 'buy' ? CASH_SYMBOL : rules.symbol,
    };
    return t(`trade.rules.${rule}`, { replace });
  }

  const resolver: Resolver<OrderFormValues, unknown, OrderDraft> = (values) => {
    const draft = parseDraft(values);
    const violations = checkOrder(draft, getContext(values.side));
    const errors: FieldErrors<OrderFormValues> = {};
    for (const name of AMOUNTS_BY_TYPE[values.type]) {
      const violation = violations[name];
      const message = violation
        ? describeViolation(violation, values.side)
        : parseField(values, name).error;
      if (message) errors[name] = { type: 'validate', message };
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: draft, errors: {} };
  };

  const initialPrice = getContext('buy').referencePrice;
  const form = useForm<OrderFormValues, unknown, OrderDraft>({
    resolver,
    defaultValues: {
      side: 'buy',
      type: 'limit',
      timeInForce: 'gtc',
      stopPrice: '',
      limitPrice: initialPrice ? format.input(initialPrice) : '',
      qty: '',
    },
  });

  // An error can be corrected in another field, as when a lower price makes the funds suffice.
  // Its text is also rewritten after a change of language, which this tab outlives.
  useEffect(() => {
    function revalidateErrors() {
      const invalidNames = AMOUNTS_BY_TYPE.stop_limit.filter(
        (name) => form.getFieldState(name).invalid,
      );
      if (invalidNames.length > 0) form.trigger(invalidNames);
    }
    revalidateErrors();
    return form.watch(revalidateErrors).unsubscribe;
  }, [form, i18n.language]);

  function fillPrice(price: string) {
    if (form.getValues('type') === 'market') form.setValue('type', 'limit');
    form.setValue('limitPrice', format.input(price));
  }

  function fillQuantity(fraction: string) {
    const draft = parseDraft(form.getValues());
    const quantity = calculateQuantity(draft, getContext(draft.side), fraction);
    if (quantity === undefined) {
      form.trigger('limitPrice');
      return;
    }
    // Without funds for one lot, a single lot makes the field name that cause.
    const text = format.input(quantity.gt(0) ? quantity : rules.lotSize);
    form.setValue('qty', text, { shouldValidate: true });
  }

  return { form, getContext, parseDraft, fillPrice, fillQuantity };
}
