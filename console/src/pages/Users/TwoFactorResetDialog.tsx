import { z } from 'zod';
import { api } from '@/core/api';
import { SecondaryButton, WarningCallout } from '../../components';
import { FormDialog, requiredText, TextAreaField, TextField } from '../../forms';

const resetSchema = z.object({ reason: requiredText, totpCode: requiredText });

export function TwoFactorResetDialog({ userId }: { userId: string }) {
  return (
    <FormDialog
      trigger={<SecondaryButton size="3">Reset 2-factor</SecondaryButton>}
      title="Reset this user’s 2-factor?"
      description="Their password alone will sign them in. Their sessions end, their API keys are revoked, their withdrawals pause for 24 hours, and they get an e-mail."
      schema={resetSchema}
      defaultValues={{ reason: '', totpCode: '' }}
      submitLabel="Reset 2-factor"
      isDestructive
      onSubmit={(body) =>
        api.post('/admin/users/{id}/reset-two-factor', { path: { id: userId }, body })
      }
    >
      {(control) => (
        <>
          <WarningCallout>
            Someone with a stolen password would ask for this too. First check the person against
            their documents in Identity review.
          </WarningCallout>
          <TextAreaField
            control={control}
            name="reason"
            label="Reason"
            hint="Say how you checked their identity. It goes to the audit log."
          />
          <TextField
            control={control}
            name="totpCode"
            label="Your 2-factor code"
            hint="A new code from your own authenticator app."
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        </>
      )}
    </FormDialog>
  );
}
