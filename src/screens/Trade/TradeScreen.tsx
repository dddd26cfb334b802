import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { QueryState, Screen, Skeleton, SkeletonGroup, VerificationLock } from '@/components';
import { useStreamChannel } from '@/core/api';
import { useMarketRules } from '@/core/query/trading';
import { usePreferences } from '@/stores';
import { ChartPanel } from './components/ChartPanel';
import { OrderEntry } from './components/OrderEntry';
import { OrdersPanel } from './components/OrdersPanel';
import { TradeHeader } from './components/TradeHeader';

export function TradeScreen() {
  const symbol = usePreferences((preferences) => preferences.tradeSymbol);
  const rulesQuery = useMarketRules(symbol);
  useStreamChannel(useIsFocused() ? `trades:${symbol}` : null);

  return (
    <Screen
      showsPrices
      header={<TradeHeader symbol={symbol} tickSize={rulesQuery.data?.tickSize} />}
    >
      <QueryState query={rulesQuery} skeleton={<TradeSkeleton />}>
        {(rules) => (
          <View key={symbol} className="-mt-1 gap-2">
            <ChartPanel rules={rules} />
            <VerificationLock compact />
            <OrderEntry rules={rules} />
            <OrdersPanel rules={rules} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

function TradeSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-8 w-56 rounded-full" />
      <Skeleton className="h-44 rounded-card" />
      <View className="flex-row gap-3">
        <Skeleton className="h-80 flex-[4] rounded-card" />
        <Skeleton className="h-80 flex-[3] rounded-card" />
      </View>
    </SkeletonGroup>
  );
}
