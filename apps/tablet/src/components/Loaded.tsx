import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  /** The error's title, such as "Could not open this file". */
  failure: string;
  children(data: Data): ReactNode;
}

/** Skeleton rows while a query loads, its error with Try again, or else its content. */
export function Loaded<Data>({ query, failure, children }: LoadedProps<Data>): ReactNode {
  if (query.isPending) return <Skeleton />;
  if (query.isError) {
    return <ErrorState title={failure} error={query.error} onRetry={() => query.refetch()} />;
  }
  return children(query.data);
}
