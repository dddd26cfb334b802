import type { PaymentMethod } from '@/core/query/paymentMethods';
import type { SpendCard } from '@/core/query/spendCard';

type Expiry = Pick<PaymentMethod, 'expMonth' | 'expYear'>;

/** `MM/YY`, as printed on a card in every locale. */
export function formatExpiry({ expMonth, expYear }: Pick<SpendCard, keyof Expiry>): string {
  return `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`;
}

export function isExpired({ expMonth, expYear }: Expiry, nowMs: number): boolean {
  // `expMonth` counts from 1 and `Date.UTC` from 0, so this is the start of the next month.
  return Date.UTC(expYear, expMonth) <= nowMs;
}
