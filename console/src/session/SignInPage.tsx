import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api, hasErrorCode } from '@/core/api';
import { startSession, useSessionStore } from '@/stores/session';
import { emailText, TextField } from '../forms';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { getDeviceId, passwordText } from './session';

const signInSchema = z.object({
  email: emailText,
  password: passwordText,
  code: z.string().trim(),
});

async function signIn({ email, password, code }: z.infer<typeof signInSchema>): Promise<void> {
  const device = { deviceId: getDeviceId(), deviceName: 'Sterna console' };
  const body = { email, password, totpCode: code || undefined, ...device };
  await startSession(await api.post('/auth/login', { body }));
}

export function SignInPage() {
  const hasExpired = useSessionStore((state) => state.endReason === 'expired');
  const [needsCode, setNeedsCode] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '', code: '' },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: signIn,
    onError(cause) {
      if (!hasErrorCode(cause, 'totp_required')) return;
      if (needsCode) setError('code', { message: 'Enter the code.' });
      setNeedsCode(true);
    },
  });

  return (
    <AuthLayout
      title="Staff sign-in"
      description={
        hasExpired
          ? 'Your session has ended. Sign in again.'
          : 'For Sterna’s support agents and operations admins.'
      }
    >
      <AuthForm
        submitLabel="Sign in"
        isPending={isPending}
        error={hasErrorCode(error, 'totp_required') ? null : error}
        onSubmit={handleSubmit((values) => mutate(values))}
      >
        <TextField
          control={control}
          name="email"
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
        />
        {needsCode && (
          <TextField
            control={control}
            name="code"
            label="2-factor code"
            hint="The 6 digits from your authenticator app, or a recovery code."
            autoComplete="one-time-code"
            autoFocus
          />
        )}
      </AuthForm>
    </AuthLayout>
  );
}
