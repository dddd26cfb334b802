import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  DetailRow,
  Divider,
  ListRow,
  NextPageFooter,
  QueryState,
  Sheet,
  type SheetControlProps,
  SkeletonRows,
  Text,
} from '@/components';
import { useOrder } from '@/core/query/quotes';
import { type Order, useOrderFills } from '@/core/query/trading';
import { useFormatter } from '@/utils';
import { getEndReason, isOpenOrder } from '../orderStatus';
import { CancelOrderButton } from './CancelButtons';
import { OrderStatusTag } from './OrderStatusTag';

export function OrderSheet({
  listedOrder,
  ...sheetProps
}: SheetControlProps & { listedOrder: Order }) {
  const { t } = useTranslation();
  const format = useFormatter();

  return (
    <Sheet
      title={t(`trade.submit.${listedOrder.side}`, { symbol: listedOrder.symbol })}
      subtitle={format.dateTime(listedOrder.createdAt)}
      {...sheetProps}
    >
      <OrderDetails listedOrder={listedOrder} />
    </Sheet>
  );
}

function OrderDetails({ listedOrder }: { listedOrder: Order }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const order = useOrder(listedOrder.id).data ?? listedOrder;
  const { symbol, stopPrice, limitPrice, avgPrice, timeInForce } = order;
  const endReason = getEndReason(order);

  return (
    <View>
      {endReason && endReason !== 'requested' && (
        <Banner tone="muted" message={t(`trade.endReasons.${endReason}`)} className="mb-2" />
      )}
      <DetailRow label={t('trade.details.status')} value={<OrderStatusTag order={order} />} />
      <DetailRow label={t('trade.types.title')} value={t(`trade.types.${order.type}.name`)} />
      {timeInForce && (
        <DetailRow
          label={t('trade.timeInForce.title')}
          value={t(`trade.timeInForce.${timeInForce}.name`)}
        />
      )}
      {stopPrice && (
        <DetailRow label={t('trade.fields.stopPrice')} value={format.price(stopPrice)} />
      )}
      {limitPrice && (
        <DetailRow label={t('trade.fields.limitPrice')} value={format.price(limitPrice)} />
      )}
      <DetailRow label={t('trade.amount')} value={format.coin(order.qty, symbol)} />
      <DetailRow label={t('trade.statuses.filled')} value={format.coin(order.filledQty, symbol)} />
      {avgPrice && (
        <>
          <DetailRow label={t('trade.details.averagePrice')} value={format.price(avgPrice)} />
          <DetailRow label={t('trade.details.fee')} value={format.price(order.fee)} />
          <DetailRow
            label={t(`components.order.${order.side}.total`)}
            value={format.fiat(order.total)}
          />
          <View className="py-3">
            <Divider />
          </View>
          <Text role="heading" variant="heading">
            {t('trade.details.fills')}
          </Text>
          <FillList order={order} />
        </>
      )}
      {isOpenOrder(order) && (
        <CancelOrderButton
          orderId={order.id}
          label={t('trade.cancel.label')}
          variant="danger"
          className="mt-3"
        />
      )}
    </View>
  );
}

function FillList({ order }: { order: Order }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = useOrderFills(order.id);

  return (
    <>
      <QueryState query={query} skeleton={<SkeletonRows count={1} />}>
        {(fills) =>
          fills.map((fill) => (
            <ListRow
              key={fill.id}
              title={format.coin(fill.qty, order.symbol)}
              subtitle={format.shortDateTime(fill.ts)}
              value={format.price(fill.price)}
              subvalue={t(fill.isMaker ? 'trade.details.makerFee' : 'trade.details.takerFee', {
                fee: format.price(fill.fee),
              })}
            />
          ))
        }
      </QueryState>
      <NextPageFooter pagination={query} />
    </>
  );
}
