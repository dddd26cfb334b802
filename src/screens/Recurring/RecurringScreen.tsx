import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FeatureHero,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  VerificationLock,
} from '@/components';
import { useMoneyActions } from '@/core/money';
import { usePlans } from '@/core/query/recurring';
import type { RootScreenProps } from '@/navigation/types';
import { PlanCard } from './components/PlanCard';

export function RecurringScreen({ navigation }: RootScreenProps<'Recurring'>) {
  const { t } = useTranslation();
  const plansQuery = usePlans();
  const { isEnabled } = useMoneyActions();

  return (
    <Screen
      title={t('recurring.title')}
      onRefresh={plansQuery.refetch}
      className="gap-3"
      footer={
        <Button
          icon={Plus}
          label={t('recurring.add')}
          disabled={!isEnabled}
          onPress={() => navigation.navigate('RecurringEdit', {})}
        />
      }
    >
      <VerificationLock compact />
      <QueryState
        query={plansQuery}
        skeleton={
          <SkeletonGroup className="gap-3">
            <Skeleton className="h-[150px] rounded-card" />
            <Skeleton className="h-[150px] rounded-card" />
          </SkeletonGroup>
        }
        errorMessage={t('recurring.loadError')}
        empty={
          <FeatureHero
            icon={Repeat}
            satelliteIcons={[CalendarDays, CreditCard, Coins]}
            title={t('recurring.empty.title')}
            message={t('recurring.empty.message')}
          />
        }
      >
        {(plans) =>
          plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              onPress={() => navigation.navigate('RecurringPlan', { planId: plan.id })}
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
