import { useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { useRefetch } from './useRefetch';
import { userKeys } from './user';

const securityKeys = { status: ['security'] as const, sessions: ['sessions'] as const };

export function useSecurityStatus() {
  return useQuery({
    queryKey: securityKeys.status,
    queryFn: ({ signal }) => api.get('/me/security', { signal }),
  });
}

export function useSessions() {
  return useQuery({
    queryKey: securityKeys.sessions,
    queryFn: async ({ signal }) => (await api.get('/auth/sessions', { signal })).items,
    meta: { persist: false },
  });
}

/** A mutation that stays pending until the user, the status and the sessions are fetched again. */
function useSecurityMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  return useMutation({
    mutationFn,
    onSuccess: useRefetch(userKeys.all, securityKeys.status, securityKeys.sessions),
  });
}

export function useRevokeSession() {
  return useSecurityMutation((id: string) => api.delete('/auth/sessions/{id}', { path: { id } }));
}

export function useUpdateAllowlist() {
  return useSecurityMutation((enabled: boolean) => api.put('/me/allowlist', { body: { enabled } }));
}

export function useConfirmEmail() {
  return useSecurityMutation((body: Schemas['ConfirmEmailRequest']) =>
    api.post('/auth/email/confirm', { body }),
  );
}

export function useChangePassword() {
  return useSecurityMutation((body: Schemas['ChangePasswordRequest']) =>
    api.post('/auth/password', { body }),
  );
}

export function useReauthenticate() {
  return useMutation({
    mutationFn: (body: Schemas['ReauthenticationRequest']) =>
      api.post('/auth/reauthenticate', { body }),
  });
}

export function useResetPassword() {
  return useMutation({
    mutationFn: (body: Schemas['ResetPasswordRequest']) =>
      api.post('/auth/password/reset', { body }),
  });
}

export function useSetUpTwoFactor() {
  return useSecurityMutation((body: Schemas['TwoFactorSetupRequest']) =>
    api.post('/auth/two-factor/setup', { body }),
  );
}

export function useEnableTwoFactor() {
  return useSecurityMutation((body: Schemas['EnableTwoFactorRequest']) =>
    api.post('/auth/two-factor/enable', { body }),
  );
}

export function useDisableTwoFactor() {
  return useSecurityMutation((body: Schemas['TwoFactorCredentials']) =>
    api.post('/auth/two-factor/disable', { body }),
  );
}

export function useRegenerateRecoveryCodes() {
  return useSecurityMutation((body: Schemas['TwoFactorCredentials']) =>
    api.post('/auth/two-factor/recovery-codes', { body }),
  );
}

const codeRequests = {
  confirmEmail: () => api.post('/auth/email/code'),
  setUpTwoFactor: () => api.post('/auth/two-factor/email-code'),
  resetPassword: (email: string) => api.post('/auth/password/forgot', { body: { email } }),
};

export type EmailCodePurpose = keyof typeof codeRequests;

export function useRequestEmailCode(purpose: EmailCodePurpose) {
  return useMutation({ mutationFn: (email: string) => codeRequests[purpose](email) });
}
