import { useTranslation } from 'react-i18next';
import { QueryState, Screen, VerificationLock } from '@/components';
import { useMoneyActions } from '@/core/money';
import { useAssets } from '@/core/query/assets';
import { usePlans } from '@/core/query/recurring';
import type { RootScreenProps } from '@/navigation/types';
import { MissingPlan } from '@/screens/Recurring/components/MissingPlan';
import { PlanForm } from './components/PlanForm';

/** Edits the plan with `planId`, or creates one from the other parameters. */
export function RecurringEditScreen({ route, navigation }: RootScreenProps<'RecurringEdit'>) {
  const { t } = useTranslation();
  const { planId, symbol, fiatAmount = '', buyNow = true } = route.params;
  const { isLocked } = useMoneyActions();
  const assetsQuery = useAssets();
  const plansQuery = usePlans();
  const plan = plansQuery.data?.find(({ id }) => id === planId);
  if (planId && !plan) return <MissingPlan query={plansQuery} />;

  const choices = (assetsQuery.data ?? []).filter(({ tradable }) => tradable);
  const selectedSymbol = plan?.symbol ?? symbol ?? choices[0]?.symbol;
  const asset = assetsQuery.data?.find((item) => item.symbol === selectedSymbol);
  if (isLocked || !asset) {
    return (
      <Screen title={t('recurring.planTitle')}>
        {isLocked ? (
          <VerificationLock />
        ) : (
          <QueryState query={assetsQuery}>{() => null}</QueryState>
        )}
      </Screen>
    );
  }

  return (
    <PlanForm
      plan={plan}
      asset={asset}
      choices={choices}
      initialAmount={plan?.fiatAmount ?? fiatAmount}
      initialBuyNow={buyNow}
      onSelectAsset={(newSymbol) => navigation.setParams({ symbol: newSymbol })}
      onSaved={({ id }) =>
        plan ? navigation.goBack() : navigation.replace('RecurringPlan', { planId: id })
      }
    />
  );
}
