import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '@/core/credentialSchemas';
import { FormTextField } from './FormTextField';

interface FormPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
  /** States the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
  onSubmitEditing?: () => void;
}

export function FormPasswordField<Values extends FieldValues>({
  label,
  isNew = false,
  ...props
}: FormPasswordFieldProps<Values>) {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={label ?? t('auth.password.label')}
      hint={isNew ? t('auth.password.hint', { minimum: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
