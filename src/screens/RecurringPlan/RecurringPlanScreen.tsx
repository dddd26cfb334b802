import { useTranslation } from 'react-i18next';
import { Screen, VerificationLock } from '@/components';
import { usePlans } from '@/core/query/recurring';
import type { RootScreenProps } from '@/navigation/types';
import { MissingPlan } from '@/screens/Recurring/components/MissingPlan';
import { DeletePlanButton } from './components/DeletePlanButton';
import { PlanActions } from './components/PlanActions';
import { PlanOverview } from './components/PlanOverview';
import { PlanRuns } from './components/PlanRuns';

export function RecurringPlanScreen({ route }: RootScreenProps<'RecurringPlan'>) {
  const { t } = useTranslation();
  const plansQuery = usePlans();
  const plan = plansQuery.data?.find(({ id }) => id === route.params.planId);
  if (!plan) return <MissingPlan query={plansQuery} />;

  return (
    <Screen
      title={t('recurring.planTitle')}
      headerRight={<DeletePlanButton planId={plan.id} />}
      footer={<PlanActions plan={plan} />}
      onRefresh={plansQuery.refetch}
    >
      <VerificationLock compact className="mb-3" />
      <PlanOverview plan={plan} />
      <PlanRuns plan={plan} />
    </Screen>
  );
}
