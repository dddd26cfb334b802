import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  Button,
  CopyableText,
  FormCodeField,
  FormFooter,
  QrCode,
  StepScreen,
  useToast,
} from '@/components';
import type { Schemas } from '@/core/api';
import { createNumericCodeSchema, mapSecondFactorErrors } from '@/core/credentialSchemas';
import { useDeviceServices } from '@/core/device';
import { useEnableTwoFactor } from '@/core/query/security';
import { useServerForm } from '@/core/useServerForm';

interface ScanStepProps {
  setup: Schemas['TotpSetup'];
  onBack: () => void;
  onDone: (recoveryCodes: string[]) => void;
}

export function ScanStep({ setup, onBack, onDone }: ScanStepProps) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const toast = useToast();
  const enableTwoFactor = useEnableTwoFactor();
  const form = useServerForm({
    schema: z.object({ code: createNumericCodeSchema(t) }),
    defaultValues: { code: '' },
    fieldsByErrorCode: mapSecondFactorErrors('code'),
    onSubmit: async (values) => onDone((await enableTwoFactor.mutateAsync(values)).recoveryCodes),
  });

  function openAuthenticator() {
    system.openUrl(setup.uri).catch(() => toast.showInfo(t('twoFactor.scan.noApp')));
  }

  return (
    <StepScreen
      stepNumber={2}
      stepCount={2}
      title={t('twoFactor.scan.title')}
      message={t('twoFactor.scan.message')}
      onBack={onBack}
      footer={<FormFooter label={t('twoFactor.scan.submit')} form={form} />}
    >
      <QrCode value={setup.uri} label={t('twoFactor.scan.qrLabel')} size={152} />
      <Button
        label={t('twoFactor.scan.open')}
        icon={ExternalLink}
        variant="ghost"
        size="medium"
        className="-my-2"
        onPress={openAuthenticator}
      />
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
    </StepScreen>
  );
}
