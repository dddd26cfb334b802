import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** The part of a TanStack Query result, plain or infinite, that decides what is shown. */
interface QuerySnapshot<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QuerySnapshot<Data>;
  /** Defaults to `SkeletonRows`. */
  skeleton?: ReactNode;
  /** Shown when `isEmpty` holds. */
  empty?: ReactNode;
  /** Defaults to a test for an empty array. */
  isEmpty?: (data: Data) => boolean;
  errorMessage?: string;
  children: (data: Data) => ReactNode;
}

const isEmptyArray = (data: unknown) => Array.isArray(data) && data.length === 0;

/** Renders a query's loading, error, empty or loaded state. Cached data outranks an error. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  empty,
  isEmpty = isEmptyArray,
  errorMessage,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return empty && isEmpty(query.data) ? empty : children(query.data);
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        message={errorMessage}
        onRetry={query.refetch}
        retrying={query.isFetching}
      />
    );
  }
  return skeleton;
}
