import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Outcome, ReceiptActions, Screen } from '@/components';
import type { EarnPosition } from '@/core/query/earn';
import { useFormatter } from '@/utils';

interface SubscriptionReceiptProps {
  position: EarnPosition;
  onDone: () => void;
}

export function SubscriptionReceipt({ position, onDone }: SubscriptionReceiptProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { nextInterestAt, maturesAt } = position;

  return (
    <Screen header={null} footer={<ReceiptActions onDone={onDone} />}>
      <Outcome
        status="success"
        title={t('earn.subscribe.doneTitle')}
        message={t('earn.subscribe.doneMessage', {
          time: nextInterestAt && format.shortDateTime(nextInterestAt),
        })}
      />
      <Card padding="details">
        <DetailRow
          label={t('earn.subscribe.amount')}
          value={format.coin(position.amount, position.symbol)}
        />
        <DetailRow label={t('earn.apr')} value={format.percent(position.apr)} />
        {maturesAt && (
          <DetailRow label={t('earn.subscribe.unlocks')} value={format.dateTime(maturesAt)} />
        )}
      </Card>
    </Screen>
  );
}
