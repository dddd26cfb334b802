import { useQueryClient } from '@tanstack/react-query';
import { useStreamMessage } from '@/core/api';
import { applyBalanceChanges } from '@/core/query/balances';
import { kycKeys } from '@/core/query/kyc';
import { userKeys } from '@/core/query/user';

/** Applies the signed-in user's WebSocket messages to the query cache. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();

  // Messages sent before authentication or while disconnected are lost.
  useStreamMessage('authenticated', () => queryClient.invalidateQueries());
  useStreamMessage('user', ({ user }) => {
    queryClient.setQueryData(userKeys.all, user);
    queryClient.invalidateQueries({ queryKey: kycKeys.all });
  });
  useStreamMessage('balances', ({ items }) => {
    applyBalanceChanges(queryClient, items);
    queryClient.invalidateQueries({ queryKey: ['portfolio'] });
  });
  useStreamMessage('changed', ({ resource }) =>
    queryClient.invalidateQueries({ queryKey: [resource] }),
  );
}
