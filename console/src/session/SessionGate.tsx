import { Flex, Spinner } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '@/core/api';
import { ErrorCallout } from '../components';
import { AuthLayout } from './AuthLayout';
import { SignOutButton } from './SignOutButton';
import { StaffContext } from './session';
import { TwoFactorSetup } from './TwoFactorSetup';

/** Renders `children` for active staff with TOTP. The server enforces the same on every route. */
export function SessionGate({ children }: { children: ReactNode }) {
  const {
    data: user,
    error,
    refetch,
  } = useQuery({ queryKey: ['user'], queryFn: () => api.get('/me') });
  // Set-up stays on screen after TOTP is on, until the recovery codes are saved.
  const [isEnrolling, setIsEnrolling] = useState(false);

  if (!user) {
    return (
      <Flex align="center" justify="center" height="100vh">
        {error ? <ErrorCallout error={error} onRetry={refetch} /> : <Spinner size="3" />}
      </Flex>
    );
  }
  if (user.role === 'user' || user.status !== 'active') {
    return (
      <AuthLayout
        title="No staff access"
        description={`${user.email} isn’t an active staff account. Ask an admin for access.`}
      >
        <SignOutButton />
      </AuthLayout>
    );
  }
  if (!user.twoFactorEnabled || isEnrolling) {
    return (
      <TwoFactorSetup
        onStart={() => setIsEnrolling(true)}
        onDone={() => refetch().then(() => setIsEnrolling(false))}
      />
    );
  }
  return <StaffContext value={user}>{children}</StaffContext>;
}
