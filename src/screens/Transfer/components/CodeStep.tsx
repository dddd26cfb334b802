import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountHeadline, Button, Card, CodeInput, Screen, SendSummary, Text } from '@/components';
import { getErrorMessage, isRefusal } from '@/core/api';
import { CODE_LENGTH } from '@/core/credentialSchemas';
import { useDeviceServices } from '@/core/device';
import { type Transfer, useConfirmTransfer } from '@/core/query/transfers';
import { useIsOffline } from '@/stores';
import { useFormatter, useIsShortWindow } from '@/utils';
import { CancelSendButton } from './CancelSendButton';
import { ResendCode } from './ResendCode';

export function CodeStep({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { haptics } = useDeviceServices();
  const isOffline = useIsOffline();
  const isShort = useIsShortWindow();
  const confirmation = useConfirmTransfer(transfer.id);
  const [code, setCode] = useState('');

  function confirmSend() {
    confirmation.mutate(code, {
      onError(error) {
        haptics.trigger('error');
        // After a timeout the code stays, so that a retry reuses its idempotency key.
        if (isRefusal(error)) setCode('');
      },
    });
  }

  function changeCode(text: string) {
    setCode(text);
    if (confirmation.isError) confirmation.reset();
  }

  // In a short window the code comes first, so that it is typed without scrolling.
  const summary = (
    <Card padding="details">
      <SendSummary {...transfer} />
    </Card>
  );

  return (
    <Screen
      title={t('transfer.code.title')}
      className="gap-5"
      footer={
        <Button
          label={t('transfer.code.confirm')}
          loading={confirmation.isPending}
          disabled={isOffline || code.length < CODE_LENGTH}
          onPress={confirmSend}
        />
      }
    >
      <AmountHeadline
        amount={format.coin(transfer.amount, transfer.symbol)}
        usdValue={transfer.valueUsd}
      />
      {!isShort && summary}
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('transfer.code.heading')}
        </Text>
        <Text variant="label" tone="muted" className="mb-2">
          {t(`transfer.code.${transfer.codeKind ?? 'email'}`, {
            time: transfer.codeExpiresAt && format.time(transfer.codeExpiresAt),
          })}
        </Text>
        <CodeInput
          label={t('transfer.code.label')}
          value={code}
          length={CODE_LENGTH}
          onChangeText={changeCode}
          error={confirmation.error ? getErrorMessage(confirmation.error) : undefined}
        />
        <View className="mt-1 min-h-touch flex-row flex-wrap items-center justify-between gap-x-3">
          {transfer.codeResendAt && (
            <ResendCode transferId={transfer.id} resendAt={transfer.codeResendAt} />
          )}
          <CancelSendButton transfer={transfer} variant="ghost" size="small" className="-mx-3" />
        </View>
      </View>
      {isShort && summary}
    </Screen>
  );
}
