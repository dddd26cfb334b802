import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MoneyActionTiles, QueryState, Screen, VerificationLock } from '@/components';
import { useMoneyActions } from '@/core/money';
import { CASH_SYMBOL, useHeldBalances } from '@/core/query/balances';
import { FirstPurchaseCard } from './components/FirstPurchaseCard';
import { Holdings } from './components/Holdings';
import { HomeHeader } from './components/HomeHeader';
import { HomeSkeleton } from './components/HomeSkeleton';
import { PopularCoins } from './components/PopularCoins';
import { Portfolio } from './components/Portfolio';
import { Shortcuts } from './components/Shortcuts';
import { TopMovers } from './components/TopMovers';

export function HomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const balancesQuery = useHeldBalances();
  const { isLocked } = useMoneyActions();

  return (
    <Screen
      header={<HomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryState query={balancesQuery} skeleton={<HomeSkeleton />} errorMessage={t('home.error')}>
        {(balances) => (
          <>
            <Portfolio balances={balances} />
            <MoneyActionTiles className="mt-4" />
            <VerificationLock compact className="mt-4" />
            {!isLocked && balances.every(({ symbol }) => symbol === CASH_SYMBOL) && (
              <FirstPurchaseCard />
            )}
            <Shortcuts />
            <TopMovers />
            {balances.length > 0 ? <Holdings balances={balances} /> : <PopularCoins />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
