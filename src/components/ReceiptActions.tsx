import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface ReceiptActionsProps {
  onDone: () => void;
  /** Pass it after a failure, to make "Try again" the main action. */
  onRetry?: () => void;
}

/** The footer of a receipt. */
export function ReceiptActions({ onDone, onRetry }: ReceiptActionsProps) {
  const { t } = useTranslation();

  return (
    <>
      {onRetry && <Button label={t('components.error.retry')} onPress={onRetry} />}
      <Button
        label={t('receipt.done')}
        variant={onRetry ? 'secondary' : 'primary'}
        onPress={onDone}
      />
    </>
  );
}
