import type { Order } from '@/core/query/trading';

export function isOpenOrder({ status }: Order): boolean {
  return status === 'open' || status === 'partially_filled';
}

export function isWaitingForStop(order: Order): boolean {
  return isOpenOrder(order) && order.type === 'stop_limit' && order.triggeredAt === null;
}

/** Why an order ended before it was filled completely. */
export function getEndReason({ status, cancelReason, failureReason }: Order) {
  if (status === 'failed')
    return failureReason === 'price_changed' ? failureReason : 'no_liquidity';
  return cancelReason ?? undefined;
}
