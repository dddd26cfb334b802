import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, VerificationLock } from '@/components';
import { useMoneyActions } from '@/core/money';
import { useAssets } from '@/core/query/assets';
import { useBalances } from '@/core/query/balances';
import { type EarnPosition, useEarnProducts } from '@/core/query/earn';
import type { RootScreenProps } from '@/navigation/types';
import { SubscribeForm } from './components/SubscribeForm';
import { SubscriptionReceipt } from './components/SubscriptionReceipt';

export function EarnSubscribeScreen({ route, navigation }: RootScreenProps<'EarnSubscribe'>) {
  const { t } = useTranslation();
  const { isLocked } = useMoneyActions();
  const productsQuery = useEarnProducts();
  const assetsQuery = useAssets();
  const balancesQuery = useBalances();
  const [position, setPosition] = useState<EarnPosition>();

  const product = productsQuery.data?.find(({ id }) => id === route.params.productId);
  const asset = assetsQuery.data?.find(({ symbol }) => symbol === product?.symbol);
  const unloadedQuery = [productsQuery, assetsQuery, balancesQuery].find(({ data }) => !data);

  if (position) return <SubscriptionReceipt position={position} onDone={navigation.goBack} />;
  if (product && asset && !unloadedQuery && !isLocked) {
    return <SubscribeForm product={product} asset={asset} onSubscribed={setPosition} />;
  }
  return (
    <Screen title={t('earn.title')}>
      {isLocked ? (
        <VerificationLock />
      ) : (
        <QueryState<unknown> query={unloadedQuery ?? productsQuery}>
          {() => (
            <EmptyState
              icon={Sprout}
              title={t('earn.subscribe.closedTitle')}
              action={{ label: t('earn.subscribe.closedAction'), onPress: navigation.goBack }}
              className="grow"
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
