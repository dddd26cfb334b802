import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  Banner,
  FormEmailCodeField,
  FormFooter,
  FormPasswordField,
  PageIntro,
  Screen,
  useToast,
} from '@/components';
import {
  createNewPasswordSchema,
  createNumericCodeSchema,
  mapEmailCodeErrors,
} from '@/core/credentialSchemas';
import { useResetPassword } from '@/core/query/security';
import { useServerForm } from '@/core/useServerForm';

interface NewPasswordStepProps {
  email: string;
  onBack: () => void;
  onDone: () => void;
}

export function NewPasswordStep({ email, onBack, onDone }: NewPasswordStepProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const resetPassword = useResetPassword();
  const form = useServerForm({
    schema: z.object({ code: createNumericCodeSchema(t), newPassword: createNewPasswordSchema(t) }),
    defaultValues: { code: '', newPassword: '' },
    fieldsByErrorCode: { ...mapEmailCodeErrors('code'), invalid_password_length: 'newPassword' },
    onSubmit: async (values) => {
      await resetPassword.mutateAsync({ email, ...values });
      toast.showSuccess(t('auth.reset.done'));
      onDone();
    },
  });

  return (
    <Screen
      className="gap-4"
      onBack={onBack}
      footer={<FormFooter label={t('auth.reset.submit')} form={form} />}
    >
      <PageIntro title={t('auth.reset.codeTitle')} message={t('auth.reset.codeSent', { email })} />
      <FormEmailCodeField
        control={form.control}
        name="code"
        purpose="resetPassword"
        email={email}
        autoFocus
        onComplete={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.password.new')}
        isNew
        onSubmitEditing={form.submit}
      />
      <Banner tone="muted" message={t('security.password.consequences')} className="mt-auto" />
    </Screen>
  );
}
