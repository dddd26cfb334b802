import { useTranslation } from 'react-i18next';
import { useAsset } from '@/core/query/assets';
import type { Plan } from '@/core/query/recurring';
import { useFormatter } from '@/utils';

/** Such as "$50 of Bitcoin". It is in USD, the currency that is charged. */
export function usePlanSummary({ symbol, fiatAmount }: Pick<Plan, 'symbol' | 'fiatAmount'>) {
  const { t } = useTranslation();
  const amount = useFormatter().fiat(fiatAmount, 'USD', { trim: true });
  return t('recurring.summary', { amount, name: useAsset(symbol)?.name ?? symbol });
}
