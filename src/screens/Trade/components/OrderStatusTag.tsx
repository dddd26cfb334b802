import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components';
import type { Order } from '@/core/query/trading';

const STATUS_TONES = {
  open: 'brand',
  partially_filled: 'brand',
  filled: 'up',
  cancelled: 'muted',
  failed: 'down',
} as const;

export function OrderStatusTag({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isPartial = order.status === 'cancelled' && Big(order.filledQty).gt(0);
  const label = t(`trade.statuses.${isPartial ? 'partially_filled' : order.status}`);
  return <Tag label={label} tone={STATUS_TONES[order.status]} />;
}
