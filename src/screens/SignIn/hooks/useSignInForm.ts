import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { hasErrorCode } from '@/core/api';
import { createEmailSchema, createPasswordSchema } from '@/core/credentialSchemas';
import { useSignIn } from '@/core/query/auth';
import { useServerForm } from '@/core/useServerForm';

interface Credentials {
  email: string;
  password: string;
}

export function useSignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = useSignIn();
  const [acceptedCredentials, setAcceptedCredentials] = useState<Credentials | null>(null);

  async function submitCredentials(credentials: Credentials & { totpCode?: string }) {
    try {
      await signIn.mutateAsync(credentials);
    } catch (error) {
      if (hasErrorCode(error, 'totp_required')) {
        setAcceptedCredentials(credentials);
      } else if (hasErrorCode(error, 'us_not_allowed')) {
        navigation.navigate('RegionBlocked', { cause: 'location' });
      } else {
        throw error;
      }
    }
  }

  const form = useServerForm({
    schema: z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) }),
    defaultValues: { email: '', password: '' },
    onSubmit: submitCredentials,
  });

  return {
    form,
    /** Null until the server has accepted the password and asked for a code. */
    secondFactorStep: acceptedCredentials && {
      onSubmit: (totpCode: string) => submitCredentials({ ...acceptedCredentials, totpCode }),
      onBack: () => setAcceptedCredentials(null),
    },
  };
}
