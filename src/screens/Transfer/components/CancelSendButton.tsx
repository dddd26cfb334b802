import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps, ConfirmSheet, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type Transfer, useCancelTransfer } from '@/core/query/transfers';
import { useIsOffline } from '@/stores';

interface CancelSendButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  transfer: Transfer;
}

export function CancelSendButton({ transfer, ...buttonProps }: CancelSendButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const cancellation = useCancelTransfer(transfer.id);
  const [isConfirming, setIsConfirming] = useState(false);

  // A toast outlives this component, which unmounts when the transfer stops being cancellable.
  const cancelSend = () =>
    cancellation.mutateAsync().catch((error) => toast.showError(getErrorMessage(error)));

  return (
    <>
      <Button
        label={t('transfer.cancel.action')}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('transfer.cancel.title')}
        message={t('transfer.cancel.message')}
        confirmLabel={t('transfer.cancel.confirm')}
        cancelLabel={t('transfer.cancel.keep')}
        destructive
        loading={cancellation.isPending}
        onConfirm={cancelSend}
      />
    </>
  );
}
