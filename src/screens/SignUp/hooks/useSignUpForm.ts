import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError, getErrorMessage, hasErrorCode } from '@/core/api';
import { createEmailSchema, createNewPasswordSchema } from '@/core/credentialSchemas';
import { useSignUp } from '@/core/query/auth';

function createSignUpSchema(t: TFunction) {
  return z.object({
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
    country: z.string().min(1, t('auth.signUpForm.countryRequired')),
    usDeclared: z.boolean(t('auth.signUpForm.usRequired')),
  });
}

type SignUpValues = z.infer<ReturnType<typeof createSignUpSchema>>;

const FIELDS_BY_ERROR_CODE: Record<string, keyof SignUpValues> = {
  email_taken: 'email',
  invalid_email: 'email',
  invalid_password_length: 'password',
  unknown_country: 'country',
  country_not_allowed: 'country',
};

export function useSignUpForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signUp = useSignUp();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<SignUpValues>({
    resolver: zodResolver(createSignUpSchema(t)),
    defaultValues: { email: '', password: '', country: '' },
  });

  function showError(error: unknown) {
    if (hasErrorCode(error, 'us_not_allowed')) {
      navigation.navigate('RegionBlocked', { cause: 'signUp' });
      return;
    }
    const field = error instanceof ApiError ? FIELDS_BY_ERROR_CODE[error.code ?? ''] : undefined;
    setError(field ?? 'root', { message: getErrorMessage(error) });
  }

  return {
    control,
    setFocus,
    submit: handleSubmit((values) => signUp.mutateAsync(values).catch(showError)),
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
  };
}
