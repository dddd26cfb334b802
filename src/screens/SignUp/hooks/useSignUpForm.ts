import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { hasErrorCode } from '@/core/api';
import { createEmailSchema, createNewPasswordSchema } from '@/core/credentialSchemas';
import { useSignUp } from '@/core/query/auth';
import { useServerForm } from '@/core/useServerForm';

export function useSignUpForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signUp = useSignUp();

  return useServerForm({
    schema: z.object({
      email: createEmailSchema(t),
      password: createNewPasswordSchema(t),
      country: z.string().min(1, t('auth.signUpForm.countryRequired')),
      usDeclared: z.boolean({ message: t('auth.signUpForm.usRequired') }),
    }),
    defaultValues: { email: '', password: '', country: '', usDeclared: undefined },
    fieldsByErrorCode: {
      email_taken: 'email',
      invalid_email: 'email',
      invalid_password_length: 'password',
      unknown_country: 'country',
      country_not_allowed: 'country',
    },
    onSubmit: async (account) => {
      try {
        await signUp.mutateAsync(account);
      } catch (error) {
        if (!hasErrorCode(error, 'us_not_allowed')) throw error;
        navigation.navigate('RegionBlocked', { cause: 'signUp' });
      }
    },
  });
}
