import { useTranslation } from 'react-i18next';
import { HeadlineSkeleton, QueryState, ReceiptActions, Screen } from '@/components';
import { useOrder } from '@/core/query/quotes';
import type { RootScreenProps } from '@/navigation/types';
import { OrderReceipt } from './components/OrderReceipt';

export function ReceiptScreen({ route, navigation }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);
  const order = orderQuery.data;
  const retry =
    order?.status === 'failed'
      ? () =>
          navigation.replace('LiteOrder', {
            side: order.side,
            symbol: order.symbol,
            initialUsd: order.fiatAmount ?? undefined,
          })
      : undefined;

  return (
    <Screen header={null} footer={<ReceiptActions onDone={navigation.goBack} onRetry={retry} />}>
      <QueryState
        query={orderQuery}
        skeleton={<HeadlineSkeleton />}
        errorMessage={t('receipt.error')}
      >
        {(loadedOrder) => <OrderReceipt order={loadedOrder} />}
      </QueryState>
    </Screen>
  );
}
