import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  HeadlineSkeleton,
  IconBadge,
  ListRow,
  QueryState,
  ReservesLink,
  Screen,
  SectionHeader,
} from '@/components';
import { useProtectionFund } from '@/core/query/reserves';
import { FundAssets } from './components/FundAssets';
import { FundBalance } from './components/FundBalance';
import { FundHistory } from './components/FundHistory';

export function ProtectionFundScreen() {
  const { t } = useTranslation();
  const fundQuery = useProtectionFund();

  return (
    <Screen
      showsPrices
      title={t('reserves.fund.title')}
      className="gap-4"
      onRefresh={fundQuery.refetch}
    >
      <QueryState
        query={fundQuery}
        skeleton={<HeadlineSkeleton />}
        errorMessage={t('reserves.fund.loadError')}
      >
        {(fund) => (
          <>
            <FundBalance fund={fund} />
            <ReservesLink />
            <View>
              <SectionHeader title={t('reserves.fund.coverage')} />
              <Card padding="details">
                <ListRow
                  leading={<IconBadge icon={Check} tone="up" />}
                  title={t('reserves.fund.covered.title')}
                  subtitle={t('reserves.fund.covered.message')}
                />
                <ListRow
                  leading={<IconBadge icon={X} tone="muted" />}
                  title={t('reserves.fund.excluded.title')}
                  subtitle={t('reserves.fund.excluded.message')}
                />
              </Card>
            </View>
            <FundAssets balances={fund.balances} />
            <FundHistory />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
