import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api } from '@/core/api';
import { verifyProof } from '@/core/reserves/verifyProof';
import { cursorPaging, flattenPages } from './paging';

const FUND_HISTORY_PAGE_SIZE = 20;

const reservesQuery = queryOptions({
  queryKey: ['reserves'],
  queryFn: ({ signal }) => api.get('/reserves', { signal }),
});

export function useReserves() {
  return useQuery(reservesQuery);
}

/** Downloads the user's proof and checks it on the device against the published snapshot. */
export function useVerifyBalances() {
  const queryClient = useQueryClient();

  async function downloadProof() {
    const proof = await api.get('/reserves/proof');
    const { snapshot } = await queryClient.fetchQuery({ ...reservesQuery, staleTime: 0 });
    return { proof, snapshot };
  }

  return useMutation({
    mutationFn: async (userId: string) => {
      const first = await downloadProof();
      // The ids differ when the day's snapshot is published between the two requests.
      const { proof, snapshot } =
        first.proof.snapshotId === first.snapshot?.id ? first : await downloadProof();
      const isValid = snapshot !== null && verifyProof(snapshot, proof.balances, userId);
      return { isValid, balances: proof.balances };
    },
  });
}

export function useProtectionFund() {
  return useQuery({
    queryKey: ['protection-fund'],
    queryFn: ({ signal }) => api.get('/protection-fund', { signal }),
  });
}

export function useFundHistory() {
  return useInfiniteQuery({
    queryKey: ['protection-fund', 'history'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/protection-fund/history', {
        query: { cursor: pageParam, limit: FUND_HISTORY_PAGE_SIZE },
        signal,
      }),
    ...cursorPaging,
    select: flattenPages,
  });
}
