import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Flex } from '@radix-ui/themes';
import { useMutation } from '@tanstack/react-query';
import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api, type ResponseBody } from '@/core/api';
import { CopyableText } from '../components';
import { requiredText, TextField } from '../forms';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { SignOutButton } from './SignOutButton';
import { passwordText } from './session';

type Enrolment = ResponseBody<'post', '/auth/two-factor/setup'>;

const passwordSchema = z.object({ password: passwordText });
const codeSchema = z.object({ code: requiredText });

export function TwoFactorSetup({ onStart, onDone }: { onStart(): void; onDone(): void }) {
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  if (!enrolment) {
    return (
      <PasswordStep
        onSuccess={(result) => {
          setEnrolment(result);
          onStart();
        }}
      />
    );
  }
  if (!recoveryCodes) {
    return <CodeStep enrolment={enrolment} onSuccess={setRecoveryCodes} />;
  }
  return (
    <AuthLayout
      title="Save your recovery codes"
      description="Each one signs you in once if you lose your authenticator. They aren’t shown again."
    >
      <CopyableText text={recoveryCodes.join('\n')} />
      <Button size="3" onClick={onDone}>
        I’ve saved them
      </Button>
    </AuthLayout>
  );
}

function PasswordStep({ onSuccess }: { onSuccess(enrolment: Enrolment): void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (body: z.infer<typeof passwordSchema>) =>
      api.post('/auth/two-factor/setup', { body }),
    onSuccess,
  });
  return (
    <AuthLayout
      title="Set up 2-factor"
      description="Every staff account needs an authenticator app. Enter your password to begin."
    >
      <AuthForm
        submitLabel="Continue"
        isPending={isPending}
        error={error}
        onSubmit={handleSubmit((values) => mutate(values))}
      >
        <TextField
          control={control}
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
          autoFocus
        />
      </AuthForm>
      <SignOutButton />
    </AuthLayout>
  );
}

function CodeStep({
  enrolment,
  onSuccess,
}: {
  enrolment: Enrolment;
  onSuccess(recoveryCodes: string[]): void;
}) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (body: z.infer<typeof codeSchema>) => api.post('/auth/two-factor/enable', { body }),
    onSuccess: (result) => onSuccess(result.recoveryCodes),
  });
  return (
    <AuthLayout
      title="Scan the QR code"
      description="Scan it with your authenticator app, or enter the key below there."
    >
      <Flex justify="center">
        <QRCodeSVG
          value={enrolment.uri}
          size={196}
          marginSize={3}
          title="QR code for your authenticator app"
        />
      </Flex>
      <CopyableText text={enrolment.secret} />
      <AuthForm
        submitLabel="Turn on"
        isPending={isPending}
        error={error}
        onSubmit={handleSubmit((values) => mutate(values))}
      >
        <TextField
          control={control}
          name="code"
          label="Code from the app"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </AuthForm>
    </AuthLayout>
  );
}
