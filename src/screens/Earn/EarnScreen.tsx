import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryState, Screen, VerificationLock } from '@/components';
import {
  useEarnProducts,
  useInterestTotals,
  useOpenPositions,
  useRefreshEarn,
} from '@/core/query/earn';
import { EarnSkeleton } from './components/EarnSkeleton';
import { EarnSummary } from './components/EarnSummary';
import { Positions } from './components/Positions';
import { Products } from './components/Products';

export function EarnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productsQuery = useEarnProducts();
  const positionsQuery = useOpenPositions();
  const totalsQuery = useInterestTotals();
  const refreshEarn = useRefreshEarn();

  const queries = [productsQuery, positionsQuery, totalsQuery];
  const [products, positions, totals] = [productsQuery.data, positionsQuery.data, totalsQuery.data];
  const combinedQuery = {
    data: products && positions && totals && { products, positions, totals },
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: refreshEarn,
  };

  return (
    <Screen
      showsPrices
      title={t('earn.title')}
      headerRight={
        <IconButton
          icon={History}
          label={t('earn.history')}
          onPress={() => navigation.navigate('Activity', { category: 'earn' })}
        />
      }
      onRefresh={refreshEarn}
      className="gap-3"
    >
      <QueryState
        query={combinedQuery}
        skeleton={<EarnSkeleton />}
        errorMessage={t('earn.loadError')}
      >
        {(data) => (
          <>
            <EarnSummary {...data} />
            <VerificationLock compact />
            <Positions positions={data.positions} />
            <Products products={data.products} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
