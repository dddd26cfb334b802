import { ApiError, getErrorMessage } from '@/core/api';

type SendField = 'address' | 'memo' | 'amount' | 'form';

const CODE_PATTERNS: [SendField, RegExp][] = [
  ['memo', /^memo_/],
  ['amount', /^(amount_|insufficient_funds$)/],
  ['form', /^address_(not_allowlisted|allowlisted_recently|book_full)$/],
  ['address', /^(address_|payment_request_|unknown_(network|token)$|recipient_closed$)/],
];

/** Assigns the error's message to the field that caused it, or else to the whole form. */
export function getFieldErrors(error: unknown): Partial<Record<SendField, string>> {
  if (!error) return {};
  const code = error instanceof ApiError ? (error.code ?? '') : '';
  const field = CODE_PATTERNS.find(([, pattern]) => pattern.test(code))?.[0] ?? 'form';
  return { [field]: getErrorMessage(error) };
}
