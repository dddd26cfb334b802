import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/**
 * Returns a function that refetches the queries under `queryKeys`. As a mutation's callback, it
 * keeps the mutation pending until they show its result.
 */
export function useRefetch(...queryKeys: QueryKey[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
