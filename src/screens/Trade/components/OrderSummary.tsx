import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent, Text } from '@/components';
import { useBalanceMask } from '@/core/money';
import type { MarketRules } from '@/core/query/trading';
import { estimateOrder, type OrderDraft } from '@/core/trading/orderRules';
import { usePrice } from '@/stores';
import { useFormatter } from '@/utils';
import { useMarketFormat } from '../hooks/useMarketFormat';
import type { OrderFormModel } from '../hooks/useOrderForm';

interface SummaryRowProps {
  label: string;
  value: string;
  icon?: IconComponent;
  testID?: string;
}

export const SummaryRow = memo(function SummaryRow({
  label,
  value,
  icon,
  testID,
}: SummaryRowProps) {
  return (
    <View testID={testID} className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
      <View className="shrink grow flex-row items-center justify-end gap-0.5">
        <Text
          variant="caption"
          weight="semibold"
          tone={icon ? 'brand' : 'text'}
          className="shrink text-right"
        >
          {value}
        </Text>
        {icon && <Icon icon={icon} size={13} tone="brand" />}
      </View>
    </View>
  );
});

interface OrderSummaryProps extends Pick<OrderFormModel, 'getContext'> {
  symbol: string;
  draft: OrderDraft;
}

export function OrderSummary({ symbol, draft, getContext }: OrderSummaryProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const maskBalance = useBalanceMask();
  const referencePrice = usePrice(symbol)?.price;
  const context = { ...getContext(draft.side), referencePrice };
  const { fee, feeRate, total } = estimateOrder(draft, context);
  const available =
    draft.side === 'buy'
      ? format.balance(context.available)
      : format.coin(context.available, symbol);

  return (
    <>
      <SummaryRow
        testID="available-funds"
        label={t('trade.available')}
        value={maskBalance(available)}
      />
      <SummaryRow
        label={t('components.order.fee', { rate: format.rate(feeRate) })}
        value={format.fiat(fee)}
      />
      <SummaryRow
        testID="order-total"
        label={t(`components.order.${draft.side}.total`)}
        value={
          draft.type === 'market' && total.gt(0) ? `≈ ${format.fiat(total)}` : format.fiat(total)
        }
      />
    </>
  );
}

/** Replaces the price field of a market order with the price that is sent as `expectedPrice`. */
export function MarketPriceField({ rules }: { rules: MarketRules }) {
  const { t } = useTranslation();
  const marketFormat = useMarketFormat(rules);
  const price = usePrice(rules.symbol)?.price;

  return (
    <View
      accessible
      className="min-h-touch flex-row flex-wrap content-center items-center justify-between rounded-control border border-border px-3.5"
    >
      <Text variant="label" tone="muted">
        {t('trade.price')}
      </Text>
      <Text variant="label" weight="semibold" tone="muted">
        {`≈ ${marketFormat.price(price)}`}
      </Text>
    </View>
  );
}
