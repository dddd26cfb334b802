import Big from 'big.js';
import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, VerificationLock } from '@/components';
import { useBalancesByValue, useMoneyActions } from '@/core/money';
import { useAssets } from '@/core/query/assets';
import { useBalances } from '@/core/query/balances';
import type { RootScreenProps } from '@/navigation/types';
import { OrderForm } from './components/OrderForm';

export function LiteOrderScreen({ route, navigation }: RootScreenProps<'LiteOrder'>) {
  const { t } = useTranslation();
  const { side, symbol, initialUsd } = route.params;
  const { isLocked } = useMoneyActions();
  const assetsQuery = useAssets();
  const balancesQuery = useBalances();
  const balances = useBalancesByValue(balancesQuery.data ?? []);
  const title = t(`components.actions.${side}`);

  const tradableAssets = (assetsQuery.data ?? []).filter(({ tradable }) => tradable);
  const sellableAssets = balances
    .filter(({ available }) => Big(available).gt(0))
    .flatMap((balance) => tradableAssets.filter((asset) => asset.symbol === balance.symbol));
  const choices = side === 'buy' ? tradableAssets : sellableAssets;

  // The default is kept once chosen: selling all of a coin must not swap the form under its sheet.
  const [defaultSymbol, setDefaultSymbol] = useState<string>();
  if (defaultSymbol === undefined && choices[0]) setDefaultSymbol(choices[0].symbol);
  const asset = assetsQuery.data?.find((item) => item.symbol === (symbol ?? defaultSymbol));

  if (isLocked) {
    return (
      <Screen title={title}>
        <VerificationLock />
      </Screen>
    );
  }
  if (asset) {
    return (
      <OrderForm
        side={side}
        asset={asset}
        choices={choices}
        initialUsd={initialUsd}
        onSelectAsset={(selectedSymbol) => navigation.setParams({ symbol: selectedSymbol })}
        onPlaced={(orderId) => navigation.replace('Receipt', { orderId })}
      />
    );
  }
  return (
    <Screen title={title}>
      <QueryState<unknown> query={assetsQuery.data ? balancesQuery : assetsQuery}>
        {() => (
          <EmptyState
            icon={Coins}
            title={t(`liteOrder.${side}.empty`)}
            action={{
              label: t('liteOrder.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Markets' }),
            }}
            className="grow"
          />
        )}
      </QueryState>
    </Screen>
  );
}
