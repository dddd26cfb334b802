import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  createPasswordSchema,
  createSecondFactorSchema,
  mapSecondFactorErrors,
} from '@/core/credentialSchemas';
import { useUser } from '@/core/query/user';
import { useServerForm } from '@/core/useServerForm';
import { ConfirmSheet } from './ConfirmSheet';
import { FormSecondFactorField } from './FormCodeField';
import { FormPasswordField } from './FormPasswordField';
import type { SheetControlProps } from './Sheet';

interface CredentialsSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** `code` is empty when the account has no second factor. */
  onSubmit: (credentials: { password: string; code: string }) => Promise<unknown>;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Asks for the password, and the second factor if it is on, before a sensitive action. */
export function CredentialsSheet({ onSubmit, children, ...sheetProps }: CredentialsSheetProps) {
  const { t } = useTranslation();
  const hasSecondFactor = useUser().data?.twoFactorEnabled ?? false;
  const form = useServerForm({
    schema: z.object({
      password: createPasswordSchema(t),
      code: hasSecondFactor ? createSecondFactorSchema(t) : z.string(),
    }),
    defaultValues: { password: '', code: '' },
    fieldsByErrorCode: { wrong_password: 'password', ...mapSecondFactorErrors('code') },
    onSubmit,
  });
  const { reset } = form;

  // A closed sheet keeps no password, whether it was submitted or dismissed.
  useEffect(() => {
    if (!sheetProps.visible) reset();
  }, [sheetProps.visible, reset]);

  return (
    <ConfirmSheet
      loading={form.isSubmitting}
      error={form.errorMessage}
      onConfirm={form.submit}
      {...sheetProps}
    >
      {children}
      <FormPasswordField control={form.control} name="password" />
      {hasSecondFactor && <FormSecondFactorField control={form.control} name="code" />}
    </ConfirmSheet>
  );
}
