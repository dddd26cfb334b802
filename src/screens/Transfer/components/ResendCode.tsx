import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useResendTransferCode } from '@/core/query/transfers';
import { getServerNow } from '@/core/serverClock';
import { useFormatter } from '@/utils';
import { useCountdown } from '@/utils/useCountdown';

export function ResendCode({ transferId, resendAt }: { transferId: string; resendAt: string }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const toast = useToast();
  const resend = useResendTransferCode(transferId);
  const deadlineMs = useMemo(
    () => performance.now() + Date.parse(resendAt) - getServerNow(),
    [resendAt],
  );
  const remainingSeconds = Math.ceil(useCountdown(deadlineMs) / 1000);

  if (remainingSeconds > 0) {
    return (
      <Text variant="label" tone="muted">
        {t('transfer.code.resendIn', { time: format.countdown(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <Button
      variant="ghost"
      size="small"
      label={t('transfer.code.resend')}
      loading={resend.isPending}
      onPress={() =>
        resend.mutate(undefined, {
          onSuccess: () => toast.showSuccess(t('transfer.code.resent')),
          onError: (error) => toast.showError(getErrorMessage(error)),
        })
      }
      className="-mx-3"
    />
  );
}
