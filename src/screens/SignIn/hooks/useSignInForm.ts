import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorMessage, hasErrorCode } from '@/core/api';
import { createEmailSchema } from '@/core/credentialSchemas';
import { useSignIn } from '@/core/query/auth';

function createSignInSchema(t: TFunction) {
  return z.object({
    email: createEmailSchema(t),
    password: z.string().min(1, t('auth.password.required')),
  });
}

export function useSignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = useSignIn();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });

  function showError(error: unknown) {
    if (hasErrorCode(error, 'us_not_allowed')) {
      navigation.navigate('RegionBlocked', { cause: 'location' });
    } else {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return {
    control,
    setFocus,
    submit: handleSubmit((values) => signIn.mutateAsync(values).catch(showError)),
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
  };
}
