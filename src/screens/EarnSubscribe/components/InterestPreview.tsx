import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components';
import type { EarnProduct } from '@/core/query/earn';
import { useFormatter } from '@/utils';
import { computeInterest } from '../interest';

const FLEXIBLE_PREVIEW_DAY_COUNT = 30;

interface InterestPreviewProps {
  product: EarnProduct;
  amount: Big;
  decimals: number;
}

/** The interest of one day, and of the term or of 30 flexible days. */
export function InterestPreview({ product, amount, decimals }: InterestPreviewProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const count = product.termDays ?? FLEXIBLE_PREVIEW_DAY_COUNT;

  function formatInterest(dayCount: number): string {
    const interest = computeInterest(amount, { apr: product.apr, dayCount, decimals });
    return format.coin(interest, product.symbol, { signed: true });
  }

  return (
    <>
      <DetailRow label={t('earn.subscribe.perDay')} value={formatInterest(1)} />
      <DetailRow
        label={t('earn.subscribe.perPeriod', { count })}
        value={formatInterest(count)}
        tone={amount.gt(0) ? 'up' : 'text'}
      />
    </>
  );
}
