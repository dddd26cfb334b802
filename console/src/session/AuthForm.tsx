import { Button, Flex } from '@radix-ui/themes';
import type { FormEventHandler, ReactNode } from 'react';
import { ErrorCallout } from '../components';

interface AuthFormProps {
  submitLabel: string;
  isPending: boolean;
  error: Error | null;
  onSubmit: FormEventHandler;
  children: ReactNode;
}

export function AuthForm({ submitLabel, isPending, error, onSubmit, children }: AuthFormProps) {
  return (
    <form noValidate onSubmit={onSubmit}>
      <Flex direction="column" gap="4">
        {children}
        <ErrorCallout error={error} />
        <Button type="submit" size="3" loading={isPending}>
          {submitLabel}
        </Button>
      </Flex>
    </form>
  );
}
