import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CopyableText, FormCodeField, FormFooter, PageIntro, QrCode, Screen } from '@/components';
import type { Schemas } from '@/core/api';
import { createNumericCodeSchema, mapSecondFactorErrors } from '@/core/credentialSchemas';
import { useEnableTwoFactor } from '@/core/query/security';
import { useServerForm } from '@/core/useServerForm';

interface ScanStepProps {
  setup: Schemas['TotpSetup'];
  onBack: () => void;
  onDone: (recoveryCodes: string[]) => void;
}

export function ScanStep({ setup, onBack, onDone }: ScanStepProps) {
  const { t } = useTranslation();
  const enableTwoFactor = useEnableTwoFactor();
  const form = useServerForm({
    schema: z.object({ code: createNumericCodeSchema(t) }),
    defaultValues: { code: '' },
    fieldsByErrorCode: mapSecondFactorErrors('code'),
    onSubmit: async (values) => onDone((await enableTwoFactor.mutateAsync(values)).recoveryCodes),
  });

  return (
    <Screen
      title={t('twoFactor.step', { current: 2, total: 2 })}
      className="gap-4"
      onBack={onBack}
      footer={<FormFooter label={t('twoFactor.scan.submit')} form={form} />}
    >
      <PageIntro title={t('twoFactor.scan.title')} message={t('twoFactor.scan.message')} />
      <QrCode value={setup.uri} label={t('twoFactor.scan.qrLabel')} />
      <CopyableText
        label={t('twoFactor.scan.key')}
        value={setup.secret}
        displayText={setup.secret.match(/.{1,4}/g)?.join(' ')}
      />
      <FormCodeField
        control={form.control}
        name="code"
        label={t('auth.secondFactor.label')}
        onComplete={form.submit}
      />
    </Screen>
  );
}
