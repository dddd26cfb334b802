import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { useIsSignedIn } from '@/stores';

export const userKeys = { all: ['user'] as const };

export function useUser() {
  return useQuery({
    queryKey: userKeys.all,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    enabled: useIsSignedIn(),
    // The WebSocket keeps it current, so a newly mounted observer needs no request.
    refetchOnMount: false,
  });
}

type Settings = Pick<Schemas['User'], 'uiMode' | 'fiat' | 'language' | 'emailNotifications'>;

/** Shows the change at once, and takes it back if the server does not accept it. */
export function useUpdateSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Partial<Settings>) => api.patch('/me', { body }),
    // Requests of one scope run in order, so the last choice is the one that is stored.
    scope: { id: 'settings' },
    onMutate: (changes) => {
      const previousUser = queryClient.getQueryData<Schemas['User']>(userKeys.all);
      queryClient.setQueryData(userKeys.all, previousUser && { ...previousUser, ...changes });
      return previousUser;
    },
    onError: (_error, _changes, previousUser) => {
      queryClient.setQueryData<Schemas['User']>(userKeys.all, (user) => user && previousUser);
      queryClient.invalidateQueries({ queryKey: userKeys.all });
    },
  });
}
