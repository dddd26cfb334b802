import type { TFunction } from 'i18next';
import type { EarnProduct } from '@/core/query/earn';

/** "Flexible", or "Locked for 30 days". */
export function describeTerm(t: TFunction, { termDays }: EarnProduct): string {
  return termDays === null
    ? t('earn.product.flexible')
    : t('earn.product.locked', { count: termDays });
}
