import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components';
import type { Order } from '@/core/query/trading';
import { useFormatter } from '@/utils';
import { isOpenOrder, isWaitingForStop } from '../orderStatus';
import { CancelOrderButton } from './CancelButtons';
import { OrderStatusTag } from './OrderStatusTag';

export function OrderRow({ order, onPress }: { order: Order; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const isOpen = isOpenOrder(order);
  const amount = format.coin(order.qty, order.symbol);
  const price = isOpen ? order.limitPrice : (order.avgPrice ?? order.limitPrice);

  function describeProgress(): string {
    if (!isOpen) return format.shortDateTime(order.createdAt);
    if (isWaitingForStop(order)) {
      return t('trade.orders.waitingForStop', { price: format.price(order.stopPrice) });
    }
    const fraction = Big(order.filledQty).div(order.qty).round(2, Big.roundDown);
    return t('trade.orders.filledShare', { percent: format.rate(fraction) });
  }

  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-14 flex-1 justify-center gap-0.5 py-2 active:opacity-60"
      >
        <Text weight="semibold">
          <Text weight="semibold" tone={order.side === 'buy' ? 'up' : 'down'}>
            {t(`components.actions.${order.side}`)}
          </Text>{' '}
          {price ? t('trade.orders.amountAtPrice', { amount, price: format.price(price) }) : amount}
        </Text>
        <Text variant="label" tone="muted">
          {`${t(`trade.types.${order.type}.name`)} · ${describeProgress()}`}
        </Text>
      </Pressable>
      {isOpen ? (
        <CancelOrderButton
          orderId={order.id}
          label={t('trade.cancel.action')}
          variant="secondary"
          size="small"
        />
      ) : (
        <OrderStatusTag order={order} />
      )}
    </View>
  );
}
