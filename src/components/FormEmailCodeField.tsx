import { useCallback, useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '@/core/api';
import { type EmailCodePurpose, useRequestEmailCode } from '@/core/query/security';
import { useFormatter } from '@/utils';
import { useCountdown } from '@/utils/useCountdown';
import { Banner } from './Banner';
import { Button } from './Button';
import { type CodeFieldProps, FormCodeField } from './FormCodeField';
import { Text } from './Text';

const RESEND_INTERVAL_MS = 60_000;

interface CodeRecipient {
  purpose: EmailCodePurpose;
  email: string;
}

/** The field for a mailed code. It requests the code when it mounts. */
export function FormEmailCodeField<Values extends FieldValues>({
  purpose,
  email,
  ...props
}: CodeFieldProps<Values> & CodeRecipient) {
  const { t } = useTranslation();

  return (
    <View className="gap-1">
      <FormCodeField label={t('auth.code.label')} {...props} />
      <CodeRequest purpose={purpose} email={email} />
    </View>
  );
}

/** The server refuses a second code within a minute, and the first one is then still valid. */
function isDeliveryFailure(error: unknown): boolean {
  return error !== null && !hasErrorCode(error, 'code_recently_sent');
}

function CodeRequest({ purpose, email }: CodeRecipient) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { mutate, isPending, error } = useRequestEmailCode(purpose);
  const [resendAtMs, setResendAtMs] = useState(0);
  const secondsLeft = Math.ceil(useCountdown(resendAtMs) / 1000);

  const requestCode = useCallback(() => {
    mutate(email, {
      onSettled: (_, requestError) => {
        if (!isDeliveryFailure(requestError)) setResendAtMs(performance.now() + RESEND_INTERVAL_MS);
      },
    });
  }, [mutate, email]);

  useEffect(requestCode, [requestCode]);

  return (
    <>
      {isDeliveryFailure(error) && (
        <Banner
          tone="down"
          title={t('auth.code.notSent')}
          message={getErrorMessage(error)}
          className="mt-2"
        />
      )}
      {secondsLeft > 0 ? (
        <Text tone="muted" className="py-3 text-center">
          {t('auth.code.resendIn', { time: format.countdown(secondsLeft) })}
        </Text>
      ) : (
        <Button
          label={t('auth.code.resend')}
          variant="ghost"
          size="medium"
          loading={isPending}
          onPress={requestCode}
        />
      )}
    </>
  );
}
