import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeadlineSkeleton, QueryState, Screen } from '@/components';
import { useReserves } from '@/core/query/reserves';
import { ReserveList } from './components/ReserveList';
import { VerifyBalance } from './components/VerifyBalance';

export function ReservesScreen() {
  const { t } = useTranslation();
  const reservesQuery = useReserves();

  return (
    <Screen
      title={t('reserves.title')}
      scroll={false}
      footer={reservesQuery.data?.snapshot && <VerifyBalance />}
    >
      <QueryState
        query={reservesQuery}
        skeleton={<HeadlineSkeleton />}
        errorMessage={t('reserves.loadError')}
      >
        {({ snapshot }) =>
          snapshot ? (
            <ReserveList snapshot={snapshot} onRefresh={reservesQuery.refetch} />
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title={t('reserves.empty.title')}
              message={t('reserves.empty.message')}
              className="grow"
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
