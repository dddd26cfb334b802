import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CoinLogo,
  EmptyState,
  ListRow,
  NextPageFooter,
  QueryState,
  SectionHeader,
} from '@/components';
import { useAmountFormatter } from '@/core/money';
import { useFundHistory } from '@/core/query/reserves';
import { useFormatter } from '@/utils';

export function FundHistory() {
  const { t } = useTranslation();
  const format = useFormatter();
  const formatAmount = useAmountFormatter();
  const historyQuery = useFundHistory();

  return (
    <View>
      <SectionHeader title={t('reserves.fund.history')} />
      <QueryState
        query={historyQuery}
        empty={
          <EmptyState
            icon={Clock}
            title={t('reserves.fund.historyEmpty.title')}
            message={t('reserves.fund.historyEmpty.message')}
          />
        }
      >
        {(entries) =>
          entries.map(({ id, source, symbol, amount, createdAt }) => (
            <ListRow
              key={id}
              accessible
              leading={<CoinLogo symbol={symbol} />}
              title={t(`reserves.fund.source.${source}`)}
              subtitle={format.date(createdAt)}
              value={formatAmount(amount, symbol, { signed: true })}
            />
          ))
        }
      </QueryState>
      <NextPageFooter pagination={historyQuery} />
    </View>
  );
}
