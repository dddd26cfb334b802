import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  MoneyActionTiles,
  QueryState,
  ReservesLink,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  Tabs,
  TotalBalance,
  VerificationLock,
} from '@/components';
import { CASH_SYMBOL, useHeldBalances } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { AllocationBar } from './components/AllocationBar';
import { BalanceSummary } from './components/BalanceSummary';
import { CashSection } from './components/CashSection';
import { CoinList } from './components/CoinList';

const SECTIONS = ['coins', 'cash'] as const;

export function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const balancesQuery = useHeldBalances();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('coins');

  return (
    <Screen
      showsPrices
      title={t('common.tabs.Wallet')}
      onRefresh={balancesQuery.refetch}
      headerRight={
        <>
          <IconButton
            icon={ScanLine}
            label={t('send.scan.title')}
            disabled={isOffline}
            onPress={() => navigation.navigate('ScanAddress', { returnTo: 'Send' })}
          />
          <IconButton
            icon={History}
            label={t('activity.title')}
            onPress={() => navigation.navigate('Activity')}
          />
        </>
      }
    >
      <QueryState
        query={balancesQuery}
        skeleton={<WalletSkeleton />}
        errorMessage={t('home.error')}
      >
        {(balances) => (
          <>
            <TotalBalance balances={balances} />
            {balances.length > 0 && (
              <>
                <AllocationBar balances={balances} />
                <BalanceSummary balances={balances} />
              </>
            )}
            <MoneyActionTiles className="mt-4" />
            <VerificationLock compact className="mt-4" />
            <Tabs
              options={SECTIONS.map((value) => ({ value, label: t(`wallet.${value}`) }))}
              value={section}
              onChange={setSection}
              className="mb-1.5 mt-2"
            />
            {section === 'coins' ? (
              <CoinList balances={balances.filter(({ symbol }) => symbol !== CASH_SYMBOL)} />
            ) : (
              <CashSection />
            )}
            <ReservesLink />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function WalletSkeleton() {
  return (
    <>
      <SkeletonGroup className="mb-6 gap-4">
        <Skeleton className="h-3 w-24 rounded-full" />
        <Skeleton className="h-10 w-52 rounded-control" />
        <Skeleton className="h-2 rounded-full" />
        <Skeleton className="h-[72px] rounded-card" />
        <Skeleton className="h-[72px] rounded-control" />
      </SkeletonGroup>
      <SkeletonRows count={3} />
    </>
  );
}
