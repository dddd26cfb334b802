import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { Button, FormFooter, FormSecondFactorField, PageIntro, Screen } from '@/components';
import { createSecondFactorSchema, mapSecondFactorErrors } from '@/core/credentialSchemas';
import { useServerForm } from '@/core/useServerForm';
import { LostAccessSheet } from './LostAccessSheet';

interface SecondFactorStepProps {
  onSubmit: (code: string) => Promise<void>;
  onBack: () => void;
}

export function SecondFactorStep({ onSubmit, onBack }: SecondFactorStepProps) {
  const { t } = useTranslation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const form = useServerForm({
    schema: z.object({ code: createSecondFactorSchema(t) }),
    defaultValues: { code: '' },
    fieldsByErrorCode: mapSecondFactorErrors('code'),
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <Screen
      className="gap-4"
      onBack={onBack}
      footer={<FormFooter label={t('auth.signIn')} form={form} />}
    >
      <PageIntro title={t('auth.secondFactor.title')} message={t('auth.secondFactor.message')} />
      <FormSecondFactorField
        control={form.control}
        name="code"
        autoFocus
        onComplete={form.submit}
      />
      <Button
        label={t('auth.lostAccess.link')}
        variant="ghost"
        size="medium"
        className="-mt-4"
        onPress={() => setIsHelpVisible(true)}
      />
      <LostAccessSheet visible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </Screen>
  );
}
