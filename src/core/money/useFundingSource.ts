import { useState } from 'react';
import { CASH_SYMBOL } from '@/core/query/balances';
import { usePaymentMethods } from '@/core/query/paymentMethods';

export type FundingSource = ReturnType<typeof useFundingSource>;

/**
 * The card that pays or is paid; `card` is undefined for the cash balance. Until the user chooses,
 * it is `initialId`: a card's id, `CASH_SYMBOL`, or by default the user's default card.
 */
export function useFundingSource(initialId?: string) {
  const { data: cards = [], isLoading } = usePaymentMethods();
  const [selectedId, select] = useState(initialId);
  const defaultCard = cards.find(({ isDefault }) => isDefault) ?? cards[0];
  const card =
    selectedId === CASH_SYMBOL
      ? undefined
      : (cards.find(({ id }) => id === selectedId) ?? defaultCard);

  return { cards, card, isLoading, select };
}
