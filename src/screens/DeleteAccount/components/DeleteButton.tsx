import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useDeleteAccount } from '@/core/query/deletion';
import { useIsOffline } from '@/stores';

export function DeleteButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const deleteAccount = useDeleteAccount(() => toast.showSuccess(t('deletion.done')));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('deletion.title')}
        variant="danger"
        disabled={disabled || isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('deletion.confirm.title')}
        message={t('deletion.confirm.message')}
        confirmLabel={t('deletion.confirm.action')}
        cancelLabel={t('deletion.confirm.keep')}
        destructive
        loading={deleteAccount.isPending}
        error={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}
        onConfirm={deleteAccount.mutate}
        onClose={() => {
          deleteAccount.reset();
          setIsConfirming(false);
        }}
      />
    </>
  );
}
