import { useTranslation } from 'react-i18next';
import { Card, DetailRow, OrderBreakdown, Outcome } from '@/components';
import type { Schemas } from '@/core/api';
import { useAsset } from '@/core/query/assets';
import { useFormatter } from '@/utils';
import { RecurringBuyOffer } from './RecurringBuyOffer';

export function OrderReceipt({ order }: { order: Schemas['Order'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { side, symbol, cardLabel } = order;
  const name = useAsset(symbol)?.name ?? symbol;

  if (order.status === 'filled') {
    const destination = cardLabel ? 'soldToCard' : 'soldToCash';
    return (
      <>
        <Outcome
          status="success"
          title={t(`receipt.${side}.filled`, { name })}
          message={t(side === 'buy' ? 'receipt.inWallet' : `receipt.${destination}`, {
            amount: format.coin(order.filledQty, symbol),
            total: format.fiat(order.total),
          })}
        />
        <Card padding="details">
          <OrderBreakdown {...order} price={order.avgPrice} />
        </Card>
        <RecurringBuyOffer order={order} />
      </>
    );
  }

  return (
    <>
      {order.status === 'open' ? (
        <Outcome
          status="pending"
          title={t('receipt.pending.title')}
          message={t('receipt.pending.message')}
        />
      ) : (
        <Outcome
          status="failure"
          title={t(`receipt.failures.${order.failureReason ?? 'unknown'}.title`)}
          message={t(`receipt.failures.${order.failureReason ?? 'unknown'}.message`)}
        />
      )}
      <Card padding="details">
        <DetailRow label={t(`components.actions.${side}`)} value={format.coin(order.qty, symbol)} />
        <DetailRow
          label={t(`liteOrder.${side}.source`)}
          value={cardLabel ?? t('components.funding.cash')}
        />
        <DetailRow label={t('receipt.fiatAmount')} value={format.fiat(order.fiatAmount)} />
      </Card>
    </>
  );
}
