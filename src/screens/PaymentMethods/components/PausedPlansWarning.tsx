import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { usePlans } from '@/core/query/recurring';

/** Names the active recurring buys that removing the card would pause. */
export function PausedPlansWarning({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const plans = (usePlans().data ?? []).filter(
    (plan) => plan.paymentMethodId === cardId && plan.status === 'active',
  );
  if (plans.length === 0) return null;

  const symbols = [...new Set(plans.map((plan) => plan.symbol))].join(', ');
  return <Banner message={t('recurring.cardWarning', { count: plans.length, symbols })} />;
}
