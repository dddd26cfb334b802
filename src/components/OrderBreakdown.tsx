import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/core/api';
import { useDisplayFiat } from '@/core/money';
import { type Numeric, useFormatter } from '@/utils';
import { Divider } from './Card';
import { DetailRow } from './DetailRow';

interface OrderBreakdownProps {
  side: Schemas['Side'];
  price: Numeric;
  fee: string;
  feeRate: Numeric;
  /** The USD paid for a buy, or received for a sell. */
  total: string;
  /** Absent for the cash balance. */
  cardLabel: string | null | undefined;
}

/** The figures of a quote or a receipt. They are in USD, the currency that is charged. */
export function OrderBreakdown({
  side,
  price,
  fee,
  feeRate,
  total,
  cardLabel,
}: OrderBreakdownProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { currency, formatFiat } = useDisplayFiat();

  return (
    <>
      <DetailRow label={t('components.order.price')} value={format.price(price)} />
      <DetailRow
        label={t(`components.order.${side}.source`)}
        value={cardLabel ?? t('components.funding.cash')}
      />
      <DetailRow
        testID="order-fee"
        label={t('components.order.fee', { rate: format.rate(feeRate) })}
        value={format.fiat(fee)}
      />
      <Divider className="my-1.5" />
      <DetailRow
        testID="order-total"
        label={t(`components.order.${side}.total`)}
        value={format.fiat(total)}
      />
      {currency !== 'USD' && (
        <DetailRow
          label={t('components.order.inCurrency', { currency })}
          value={`≈ ${formatFiat(total)}`}
          tone="muted"
        />
      )}
    </>
  );
}
