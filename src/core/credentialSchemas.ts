import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;

/** Catches typing errors only. The server decides which addresses it accepts. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function createEmailSchema(t: TFunction) {
  return z
    .string()
    .trim()
    .min(1, t('auth.email.required'))
    .regex(EMAIL_PATTERN, t('auth.email.invalid'));
}

export function createNewPasswordSchema(t: TFunction) {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.password.tooShort', { minimum: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('auth.password.tooLong', { maximum: MAX_PASSWORD_LENGTH }));
}

export function createPasswordSchema(t: TFunction) {
  return z.string().min(1, t('auth.password.required'));
}

export function createNumericCodeSchema(t: TFunction) {
  return z.string().length(CODE_LENGTH, t('auth.code.incomplete', { length: CODE_LENGTH }));
}

/** A TOTP code or a recovery code. */
export function createSecondFactorSchema(t: TFunction) {
  return z.string().trim().min(CODE_LENGTH, t('auth.secondFactor.incomplete'));
}

/** Maps the refusals of a mailed code to the field that holds it, for `useServerForm`. */
export function mapEmailCodeErrors<Field extends string>(field: Field) {
  return { email_code_invalid: field, email_code_malformed: field };
}

/** Maps the refusals of a second factor to the field that holds it, for `useServerForm`. */
export function mapSecondFactorErrors<Field extends string>(field: Field) {
  return { totp_invalid: field, totp_used: field };
}
