import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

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
