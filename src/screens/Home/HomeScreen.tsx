import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MoneyActionTiles, QueryState, Screen, VerificationLock } from '@/components';
import { useMoneyActions } from '@/core/money';
import { type Balance, CASH_SYMBOL, useHeldBalances } from '@/core/query/balances';
import { CoinSection } from './components/CoinSection';
import { FirstPurchaseCard } from './components/FirstPurchaseCard';
import { Holdings } from './components/Holdings';
import { HomeHeader } from './components/HomeHeader';
import { HomeSkeleton } from './components/HomeSkeleton';
import { Portfolio } from './components/Portfolio';
import { Shortcuts } from './components/Shortcuts';
import { TopMovers } from './components/TopMovers';

function hasCoins(balances: Balance[]): boolean {
  return balances.some(({ symbol }) => symbol !== CASH_SYMBOL);
}

export function HomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const balancesQuery = useHeldBalances();
  const { isLocked } = useMoneyActions();

  return (
    <Screen
      showsPrices
      header={<HomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryState query={balancesQuery} skeleton={<HomeSkeleton />} errorMessage={t('home.error')}>
        {(balances) => (
          <>
            <Portfolio balances={balances} />
            <MoneyActionTiles className="mt-4" />
            <VerificationLock compact className="mt-4" />
            {!isLocked && !hasCoins(balances) && <FirstPurchaseCard />}
            <Shortcuts />
            <TopMovers />
            {balances.length > 0 && <Holdings balances={balances} />}
            <CoinSection list="watchlist" title={t('markets.lists.watchlist')} />
            {!hasCoins(balances) && <CoinSection list="all" title={t('home.popularCoins')} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
