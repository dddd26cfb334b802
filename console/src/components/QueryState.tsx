import { Flex, Skeleton } from '@radix-ui/themes';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorCallout } from './ErrorCallout';

const SKELETON_ROW_KEYS = ['first', 'second', 'third', 'fourth'];

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading state. A failed refetch shows above the older data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data === undefined && !query.error) {
    return (
      <Flex direction="column" gap="2" role="status" aria-label="Loading">
        {SKELETON_ROW_KEYS.map((key) => (
          <Skeleton key={key} height="48px" />
        ))}
      </Flex>
    );
  }
  return (
    <>
      <ErrorCallout error={query.error} onRetry={query.refetch} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
