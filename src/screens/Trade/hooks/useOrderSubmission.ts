import { useTranslation } from 'react-i18next';
import { useToast } from '@/components';
import { getErrorMessage, isRefusal } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { type Order, type OrderRequest, usePlaceOrder } from '@/core/query/trading';
import type { OrderDraft } from '@/core/trading/orderRules';
import { useFormatter } from '@/utils';
import { getEndReason } from '../orderStatus';

function buildRequest(symbol: string, draft: OrderDraft, expectedPrice?: string): OrderRequest {
  const { side, type, qty = '0', limitPrice, stopPrice, timeInForce } = draft;
  return type === 'market'
    ? { symbol, side, type, qty, expectedPrice }
    : { symbol, side, type, qty, limitPrice, stopPrice, timeInForce };
}

/** Places orders and reports their outcome. `onAccepted` follows one that rests or has a fill. */
export function useOrderSubmission(symbol: string, onAccepted: () => void) {
  const { t } = useTranslation();
  const format = useFormatter();
  const toast = useToast();
  const { haptics } = useDeviceServices();
  const mutation = usePlaceOrder();
  const isOutcomeUnknown = mutation.isError && !isRefusal(mutation.error);

  function reportOutcome(order: Order) {
    const hasFill = Number(order.filledQty) > 0;
    const endReason = getEndReason(order);
    if (endReason && !hasFill) {
      haptics.trigger('error');
      toast.showError(t(`trade.endReasons.${endReason}`));
      return;
    }
    const extent = order.status === 'filled' ? 'filled' : 'partial';
    haptics.trigger('success');
    toast.showSuccess(
      hasFill
        ? t(`trade.outcome.${order.side}.${extent}`, {
            filled: format.coin(order.filledQty, symbol),
            amount: format.coin(order.qty, symbol),
            price: format.price(order.avgPrice),
          })
        : t('trade.outcome.placed'),
    );
    onAccepted();
  }

  function submitOrder(draft: OrderDraft, referencePrice: string | undefined) {
    if (mutation.isPending) return;
    mutation.mutate(buildRequest(symbol, draft, referencePrice), { onSuccess: reportOutcome });
  }

  const refusalMessage = mutation.error ? getErrorMessage(mutation.error) : undefined;
  return {
    submitOrder,
    isSubmitting: mutation.isPending,
    errorMessage: isOutcomeUnknown ? t('trade.outcome.unknown') : refusalMessage,
  };
}
