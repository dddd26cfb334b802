import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, Divider } from '@/components';
import type { CashDirection } from '@/core/query/cash';
import { useFormatter } from '@/utils';

interface CashBreakdownProps {
  direction: CashDirection;
  /** The USD amount that the fee is taken from. */
  amount: Big.BigSource;
  fee: Big.BigSource;
  cardLabel: string;
}

export function CashBreakdown({ direction, amount, fee, cardLabel }: CashBreakdownProps) {
  const { t } = useTranslation();
  const format = useFormatter();

  return (
    <View>
      <DetailRow label={t(`cash.${direction}.card`)} value={cardLabel} />
      <DetailRow label={t('cash.amount')} value={format.fiat(amount)} />
      <DetailRow label={t('cash.fee')} value={format.fiat(fee)} />
      <Divider className="my-1.5" />
      <DetailRow label={t('cash.youGet')} value={format.fiat(Big(amount).minus(fee))} />
    </View>
  );
}
