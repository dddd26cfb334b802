import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  ConfirmSheet,
  FormPasswordField,
  FormSecondFactorField,
  type SheetControlProps,
} from '@/components';
import type { Schemas } from '@/core/api';
import {
  createPasswordSchema,
  createSecondFactorSchema,
  mapSecondFactorErrors,
} from '@/core/credentialSchemas';
import { useServerForm } from '@/core/useServerForm';

interface CredentialsSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onSubmit: (credentials: Schemas['TwoFactorCredentials']) => Promise<unknown>;
}

/** Asks for the password and the second factor before a change to the second factor. */
export function CredentialsSheet({ onSubmit, onClose, ...sheetProps }: CredentialsSheetProps) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: z.object({ password: createPasswordSchema(t), code: createSecondFactorSchema(t) }),
    defaultValues: { password: '', code: '' },
    fieldsByErrorCode: { wrong_password: 'password', ...mapSecondFactorErrors('code') },
    onSubmit,
  });

  return (
    <ConfirmSheet
      loading={form.isSubmitting}
      error={form.errorMessage}
      onConfirm={form.submit}
      onClose={() => {
        form.reset();
        onClose();
      }}
      {...sheetProps}
    >
      <FormPasswordField control={form.control} name="password" />
      <FormSecondFactorField control={form.control} name="code" />
    </ConfirmSheet>
  );
}
