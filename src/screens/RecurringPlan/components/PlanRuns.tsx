import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  NextPageFooter,
  QueryState,
  SectionHeader,
  SkeletonRows,
  Text,
} from '@/components';
import { type Plan, type PlanRun, usePlanRuns } from '@/core/query/recurring';
import { useFormatter, useIsNarrowWindow } from '@/utils';

const marks = {
  pending: { icon: Clock, tone: 'warning' },
  succeeded: { icon: Check, tone: 'up' },
  failed: { icon: X, tone: 'down' },
} as const;

export function PlanRuns({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const runsQuery = usePlanRuns(plan.id);

  return (
    <>
      <SectionHeader title={t('recurring.runs.title')} className="mt-3" />
      <QueryState
        query={runsQuery}
        skeleton={<SkeletonRows count={3} />}
        empty={<Text tone="muted">{t('recurring.runs.empty')}</Text>}
      >
        {(runs) => runs.map((run) => <RunRow key={run.id} run={run} symbol={plan.symbol} />)}
      </QueryState>
      <NextPageFooter pagination={runsQuery} />
    </>
  );
}

function RunRow({ run, symbol }: { run: PlanRun; symbol: string }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { orderId, status, failureReason } = run;
  const isBought = status === 'succeeded' && orderId !== null;

  return (
    <ListRow
      leading={!isNarrow && <IconBadge {...marks[status]} />}
      title={format.date(run.createdAt)}
      subtitle={t(
        failureReason ? `recurring.runs.failure.${failureReason}` : `recurring.runs.${status}`,
      )}
      value={isBought ? format.coin(run.coinAmount, symbol, { signed: true }) : undefined}
      subvalue={format.fiat(run.fiatAmount)}
      onPress={isBought ? () => navigation.navigate('Receipt', { orderId }) : undefined}
    />
  );
}
