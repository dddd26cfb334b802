// Schemas for the text of form fields. They check the notation; the server checks the business rules.

import Big from 'big.js';
import { z } from 'zod';
import { type AmountError, parseAmount } from '@/utils/parseAmount';

const MAX_DECIMALS = 18;
const ZERO = /^\s*0+([.,]0*)?\s*$/;

const AMOUNT_MESSAGES: Record<AmountError, string> = {
  empty: 'Enter a number.',
  invalid: 'Use digits and a decimal point, such as 0.25.',
  ambiguous: 'Leave out the thousands separator, or use a point for decimals.',
  notPositive: 'Enter a number above zero.',
  tooPrecise: `Use at most ${MAX_DECIMALS} decimal places.`,
};

function parseDecimal(text: string, context: z.RefinementCtx): string {
  const { value, error } = parseAmount(text, { decimals: MAX_DECIMALS, decimalSeparator: '.' });
  if (error) {
    context.addIssue(AMOUNT_MESSAGES[error]);
    return z.NEVER;
  }
  return value;
}

function parseDecimalOrZero(text: string, context: z.RefinementCtx): string {
  return ZERO.test(text) ? '0' : parseDecimal(text, context);
}

export const requiredText = z.string().trim().min(1, 'Fill in this field.');
export const emailText = z.string().trim().pipe(z.email('Enter a valid e-mail address.'));
export const positiveDecimal = z.string().transform(parseDecimal);
export const nonNegativeDecimal = z.string().transform(parseDecimalOrZero);

export const wholeNumber = z
  .string()
  .trim()
  .regex(/^\d{1,6}$/, 'Enter a whole number.')
  .transform(Number);

/** Reads a percentage, with or without its sign, as the fraction that the API takes. */
export const percentAsFraction = z
  .string()
  .transform((text, context) => parseDecimalOrZero(text.replace('%', ''), context))
  .transform((percent) => Big(percent).div(100).toFixed());

/** The text of a percentage field that holds `fraction`. */
export function toPercentText(fraction: string): string {
  return Big(fraction).times(100).toFixed();
}
