import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { cursorPaging, flattenPages } from './paging';

export type SpendCard = Schemas['SpendCard'];
export type CardSpend = Schemas['CardSpend'];

const cardKeys = {
  current: ['card', 'current'] as const,
  spends: ['card', 'spends'] as const,
};

/** The data is null until the user applies. */
export function useSpendCard() {
  return useQuery({
    queryKey: cardKeys.current,
    queryFn: async ({ signal }) => (await api.get('/card', { signal })).card ?? null,
  });
}

export function useCardSpends() {
  return useInfiniteQuery({
    queryKey: cardKeys.spends,
    queryFn: ({ pageParam, signal }) =>
      api.get('/card/spends', { query: { cursor: pageParam }, signal }),
    ...cursorPaging,
    select: flattenPages,
  });
}

function useCardMutation<Variables>(mutationFn: (variables: Variables) => Promise<SpendCard>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (card) => queryClient.setQueryData(cardKeys.current, card),
    // After a timeout the change may have been made.
    onError: () => void queryClient.invalidateQueries({ queryKey: cardKeys.current }),
  });
}

export function useApplyForCard() {
  return useCardMutation((fundingSymbol: string) => api.post('/card', { body: { fundingSymbol } }));
}

export function useSetFundingCoin() {
  return useCardMutation((fundingSymbol: string) =>
    api.patch('/card', { body: { fundingSymbol } }),
  );
}

export function useSetCardFrozen() {
  return useCardMutation((isFrozen: boolean) =>
    isFrozen ? api.post('/card/freeze') : api.post('/card/unfreeze'),
  );
}

/** Asks the issuer for a short-lived page with the card's number. */
export function useCreateCardDetailsPage() {
  return useMutation({ mutationFn: () => api.post('/card/details-page') });
}
