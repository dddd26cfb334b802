import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './FormTextField';

interface FormEmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function FormEmailField<Values extends FieldValues>(props: FormEmailFieldProps<Values>) {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('auth.email.label')}
      placeholder={t('auth.email.placeholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
