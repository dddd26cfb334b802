import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { describeDevice } from '@/core/deviceDescription';
import { unlockApp } from '@/stores/appLock';
import { endSession, startSession } from '@/stores/session';
import { userKeys } from './user';

/** Sign-out must not depend on the connection, so the revocation gets little time. */
const SIGN_OUT_TIMEOUT_MS = 3_000;

function useStartSession({ isNewAccount }: { isNewAccount: boolean }) {
  const queryClient = useQueryClient();
  return ({ user, ...tokens }: Schemas['SessionTokens']) => {
    // A request of the previous account can have completed after its sign-out.
    queryClient.removeQueries();
    queryClient.setQueryData(userKeys.all, user);
    unlockApp();
    return startSession(tokens, { isNewAccount });
  };
}

export function useSignUp() {
  const services = useDeviceServices();
  return useMutation({
    mutationFn: async (account: Schemas['SignUpRequest']) =>
      api.post('/auth/signup', { body: { ...account, ...(await describeDevice(services)) } }),
    onSuccess: useStartSession({ isNewAccount: true }),
  });
}

export function useSignIn() {
  const services = useDeviceServices();
  return useMutation({
    mutationFn: async (credentials: Omit<Schemas['SignInRequest'], 'deviceCountry'>) => {
      const deviceCountry = await services.location.getCountryCode();
      const device = await describeDevice(services);
      return api.post('/auth/login', { body: { ...credentials, ...device, deviceCountry } });
    },
    onSuccess: useStartSession({ isNewAccount: false }),
  });
}

/** Revokes the session on the server if it can, and ends it on this device in any case. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => api.post('/auth/logout', { timeoutMs: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => endSession(),
  });
}
