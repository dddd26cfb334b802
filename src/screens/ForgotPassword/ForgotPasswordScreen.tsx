import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { FormEmailField, FormFooter, PageIntro, Screen } from '@/components';
import { createEmailSchema } from '@/core/credentialSchemas';
import { useServerForm } from '@/core/useServerForm';
import type { RootScreenProps } from '@/navigation/types';
import { NewPasswordStep } from './components/NewPasswordStep';

export function ForgotPasswordScreen({ route, navigation }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const form = useServerForm({
    schema: z.object({ email: createEmailSchema(t) }),
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => setSubmittedEmail(email),
  });

  if (submittedEmail) {
    return (
      <NewPasswordStep
        email={submittedEmail}
        onBack={() => setSubmittedEmail(null)}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <Screen className="gap-4" footer={<FormFooter label={t('auth.reset.send')} form={form} />}>
      <PageIntro title={t('auth.reset.title')} message={t('auth.reset.message')} />
      <FormEmailField control={form.control} name="email" onSubmitEditing={form.submit} />
    </Screen>
  );
}
