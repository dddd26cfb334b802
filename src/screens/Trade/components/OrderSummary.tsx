import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useBalanceMask, useVisiblePrices } from '@/core/money';
import { estimateOrder, type OrderDraft } from '@/core/trading/orderRules';
import type { PriceState } from '@/stores/prices';
import { useFormatter, useIsNarrowWindow } from '@/utils';
import type { OrderFormModel } from '../hooks/useOrderForm';
import { SummaryRow } from './SummaryRow';

interface OrderSummaryProps extends Pick<OrderFormModel, 'getContext'> {
  symbol: string;
  draft: OrderDraft;
}

export function OrderSummary({ symbol, draft, getContext }: OrderSummaryProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const maskBalance = useBalanceMask();
  const isNarrow = useIsNarrowWindow();
  const context = getContext(draft.side);
  // A tick renders the summary only when it changes the estimate.
  const { fee, feeRate, total } = useVisiblePrices(
    useShallow(({ prices }: PriceState) => {
      const estimate = estimateOrder(draft, { ...context, referencePrice: prices[symbol]?.price });
      return { ...estimate, fee: estimate.fee.toFixed(), total: estimate.total.toFixed() };
    }),
  );
  const available =
    draft.side === 'buy'
      ? format.balance(context.available)
      : format.coin(context.available, symbol);
  const isApproximate = draft.type === 'market' && draft.qty !== undefined;

  return (
    <>
      <SummaryRow
        testID="available-funds"
        label={t('trade.available')}
        value={maskBalance(available)}
      />
      <SummaryRow
        label={
          isNarrow
            ? t('trade.details.fee')
            : t('components.order.fee', { rate: format.rate(feeRate) })
        }
        value={format.fiat(fee)}
      />
      <SummaryRow
        testID="order-total"
        label={t(`components.order.${draft.side}.total`)}
        value={isApproximate ? `≈ ${format.fiat(total)}` : format.fiat(total)}
      />
    </>
  );
}
