import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '@/core/api';
import { FormDialog, requiredText, TextField } from '../forms';
import { passwordText } from './session';

const passwordChangeSchema = z.object({
  currentPassword: passwordText,
  newPassword: z.string().min(1, 'Enter a new password.'),
  totpCode: requiredText,
});

export function ChangePasswordDialog({ trigger }: { trigger: ReactNode }) {
  return (
    <FormDialog
      trigger={trigger}
      title="Change password"
      description="This signs you out everywhere else."
      schema={passwordChangeSchema}
      defaultValues={{ currentPassword: '', newPassword: '', totpCode: '' }}
      submitLabel="Change password"
      onSubmit={(body) => api.post('/auth/password', { body })}
    >
      {(control) => (
        <>
          <TextField
            control={control}
            name="currentPassword"
            label="Current password"
            type="password"
            autoComplete="current-password"
          />
          <TextField
            control={control}
            name="newPassword"
            label="New password"
            type="password"
            autoComplete="new-password"
          />
          <TextField
            control={control}
            name="totpCode"
            label="2-factor code"
            autoComplete="one-time-code"
          />
        </>
      )}
    </FormDialog>
  );
}
