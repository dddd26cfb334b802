import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField } from '@/components';
import type { DetailsForm } from '../hooks/useDetailsForm';
import { DateOfBirthField } from './DateOfBirthField';
import { VerificationStep } from './VerificationStep';

export function DetailsStep({ form, onContinue }: { form: DetailsForm; onContinue: () => void }) {
  const { t } = useTranslation();

  return (
    <VerificationStep
      step="details"
      footer={<Button label={t('verification.continue')} onPress={form.handleSubmit(onContinue)} />}
    >
      <FormTextField
        control={form.control}
        name="legalName"
        label={t('verification.details.legalName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="dateOfBirth"
        render={({ field, fieldState: { error } }) => (
          <DateOfBirthField value={field.value} error={error?.message} onChange={field.onChange} />
        )}
      />
    </VerificationStep>
  );
}
