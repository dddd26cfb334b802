import { useTranslation } from 'react-i18next';
import { useAmountFormatter, useBalanceMask, useDisplayFiat } from '@/core/money';
import type { ActivityItem } from '@/core/query/activity';
import { useAsset } from '@/core/query/assets';
import { CASH_SYMBOL } from '@/core/query/balances';
import { getActivityTitle, isUnsuccessful } from '../activityText';

/** The texts that a row and its detail view share. `amount` has a sign only if money moves. */
export function useActivityHeadline(item: ActivityItem) {
  const { t } = useTranslation();
  const { formatFiat, formatPrice } = useDisplayFiat();
  const formatAmount = useAmountFormatter();
  const mask = useBalanceMask();
  const { symbol, amount, valueUsd } = item;
  const name = useAsset(symbol)?.name ?? symbol;
  const signed = !isUnsuccessful(item);

  return {
    title: getActivityTitle(t, item, { name, price: formatPrice(item.details.price) }),
    amount: amount
      ? mask(formatAmount(signed ? amount : amount.replace('-', ''), symbol, { signed }))
      : undefined,
    value: valueUsd && !(amount && symbol === CASH_SYMBOL) ? mask(formatFiat(valueUsd)) : undefined,
  };
}
