import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, Tabs } from '@/components';
import { formatPair, type MarketRules, tradingKeys, useProOrders } from '@/core/query/trading';
import { useStreamBatches } from '../hooks/useStreamBatches';
import { CancelAllButton } from './CancelButtons';
import { OrderList } from './OrderList';
import { RecentTrades } from './RecentTrades';

export function OrdersPanel({ rules }: { rules: MarketRules }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [tab, setTab] = useState<'open' | 'closed' | 'trades'>('open');
  const [isFiltered, setIsFiltered] = useState(false);
  const symbol = isFiltered ? rules.symbol : undefined;
  const openOrders = useProOrders('open', symbol);
  const openCount = openOrders.data?.length ?? 0;
  useStreamBatches('order', () => queryClient.invalidateQueries({ queryKey: tradingKeys.orders }));

  const total = openOrders.hasNextPage ? `${openCount}+` : `${openCount}`;
  return (
    <View className="min-h-80">
      <Tabs
        options={[
          {
            value: 'open',
            label: openCount > 0 ? t('trade.tabs.openCount', { total }) : t('trade.tabs.open'),
          },
          { value: 'closed', label: t('trade.tabs.closed') },
          { value: 'trades', label: t('trade.tabs.trades') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'trades' ? (
        <RecentTrades rules={rules} />
      ) : (
        <>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Checkbox
                label={t('trade.orders.onlyPair', { pair: formatPair(rules.symbol) })}
                value={isFiltered}
                onValueChange={setIsFiltered}
              />
            </View>
            {tab === 'open' && <CancelAllButton symbol={symbol} hasOrders={openCount > 0} />}
          </View>
          <OrderList key={tab} status={tab} symbol={symbol} />
        </>
      )}
    </View>
  );
}
