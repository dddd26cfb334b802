import { useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { useRefetch } from './useRefetch';

export type SavedAddress = Schemas['SavedAddress'];

export const MAX_ADDRESS_LABEL_LENGTH = 40;

const queryKey = ['addressBook'];

export function useAddressBook() {
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => (await api.get('/address-book', { signal })).items,
  });
}

/** The same address on another network, or with another memo, is another recipient. */
export function findSavedAddress(
  entries: readonly SavedAddress[],
  { network, address, memo }: Pick<SavedAddress, 'network' | 'address' | 'memo'>,
): SavedAddress | undefined {
  return entries.find(
    (entry) => entry.network === network && entry.address === address && entry.memo === memo,
  );
}

function useAddressBookMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  // The allowlist and the poisoning warning of a preview depend on the address book.
  return useMutation({ mutationFn, onSuccess: useRefetch(queryKey, ['transfers', 'preview']) });
}

export function useSaveAddress() {
  return useAddressBookMutation((body: Schemas['SaveAddressRequest']) =>
    api.post('/address-book', { body }),
  );
}

export function useRenameAddress(id: string) {
  return useAddressBookMutation((label: string) =>
    api.patch('/address-book/{id}', { path: { id }, body: { label } }),
  );
}

export function useDeleteAddress() {
  return useAddressBookMutation((id: string) => api.delete('/address-book/{id}', { path: { id } }));
}
