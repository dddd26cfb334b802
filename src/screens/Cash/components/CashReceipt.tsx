import { useTranslation } from 'react-i18next';
import { Card, Outcome, QueryState, ReceiptActions, Screen } from '@/components';
import { type CashMovement, useCashMovement } from '@/core/query/cash';
import { useFormatter } from '@/utils';
import { CashBreakdown } from './CashBreakdown';

interface CashReceiptProps {
  id: string;
  onDone: () => void;
  onRetry: () => void;
}

export function CashReceipt({ id, onDone, onRetry }: CashReceiptProps) {
  const movementQuery = useCashMovement(id);
  const hasFailed = movementQuery.data?.status === 'failed';

  return (
    <Screen
      header={null}
      footer={<ReceiptActions onDone={onDone} onRetry={hasFailed ? onRetry : undefined} />}
    >
      <QueryState query={movementQuery}>
        {(movement) => (
          <>
            <CashOutcome movement={movement} />
            {!hasFailed && (
              <Card padding="details">
                <CashBreakdown {...movement} />
              </Card>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function CashOutcome({ movement }: { movement: CashMovement }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { direction, status } = movement;

  if (status === 'succeeded') {
    const amount = format.fiat(movement.netAmount);
    return (
      <Outcome
        status="success"
        title={t(`cash.${direction}.doneTitle`)}
        message={t(`cash.${direction}.doneMessage`, { amount })}
      />
    );
  }
  if (status === 'pending') {
    return (
      <Outcome
        status="pending"
        title={t('receipt.pending.title')}
        message={t('receipt.pending.message')}
      />
    );
  }
  const reason = (direction === 'deposit' && movement.failureReason) || 'unknown';
  return (
    <Outcome
      status="failure"
      title={t(`receipt.failures.${reason}.title`)}
      message={t(`receipt.failures.${reason}.message`)}
    />
  );
}
