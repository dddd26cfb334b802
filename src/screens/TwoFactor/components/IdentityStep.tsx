import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { FormEmailCodeField, FormFooter, FormPasswordField, StepScreen } from '@/components';
import type { Schemas } from '@/core/api';
import {
  createNumericCodeSchema,
  createPasswordSchema,
  mapEmailCodeErrors,
} from '@/core/credentialSchemas';
import { useSetUpTwoFactor } from '@/core/query/security';
import { useServerForm } from '@/core/useServerForm';

interface IdentityStepProps {
  email: string;
  onBack: () => void;
  onDone: (setup: Schemas['TotpSetup']) => void;
}

export function IdentityStep({ email, onBack, onDone }: IdentityStepProps) {
  const { t } = useTranslation();
  const setUpTwoFactor = useSetUpTwoFactor();
  const form = useServerForm({
    schema: z.object({ password: createPasswordSchema(t), emailCode: createNumericCodeSchema(t) }),
    defaultValues: { password: '', emailCode: '' },
    fieldsByErrorCode: { wrong_password: 'password', ...mapEmailCodeErrors('emailCode') },
    onSubmit: async (values) => onDone(await setUpTwoFactor.mutateAsync(values)),
  });

  return (
    <StepScreen
      stepNumber={1}
      stepCount={2}
      title={t('twoFactor.identity.title')}
      message={t('auth.code.sent', { email })}
      onBack={onBack}
      footer={<FormFooter label={t('twoFactor.identity.submit')} form={form} />}
    >
      <FormEmailCodeField
        control={form.control}
        name="emailCode"
        purpose="setUpTwoFactor"
        email={email}
        autoFocus
        onComplete={() => form.setFocus('password')}
      />
      <FormPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </StepScreen>
  );
}
