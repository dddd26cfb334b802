import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NextPageFooter, QueryState, SkeletonRows } from '@/components';
import { type Order, useProOrders } from '@/core/query/trading';
import { OrderRow } from './OrderRow';
import { OrderSheet } from './OrderSheet';

interface OrderListProps {
  status: 'open' | 'closed';
  /** Undefined lists the orders of every market. */
  symbol: string | undefined;
}

export function OrderList({ status, symbol }: OrderListProps) {
  const { t } = useTranslation();
  const query = useProOrders(status, symbol);
  const [selectedOrder, setSelectedOrder] = useState<Order>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openOrder(order: Order) {
    setSelectedOrder(order);
    setIsSheetOpen(true);
  }

  return (
    <>
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            icon={ListOrdered}
            tone="muted"
            title={t(`trade.orders.${status}.emptyTitle`)}
            message={t(`trade.orders.${status}.emptyMessage`)}
          />
        }
      >
        {(orders) =>
          orders.map((order) => (
            <OrderRow key={order.id} order={order} onPress={() => openOrder(order)} />
          ))
        }
      </QueryState>
      <NextPageFooter pagination={query} />
      {selectedOrder && (
        <OrderSheet
          visible={isSheetOpen}
          listedOrder={selectedOrder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
