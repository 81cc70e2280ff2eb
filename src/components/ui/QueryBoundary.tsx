import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryBoundaryProps<Data> {
  /** The result of a TanStack query or infinite query. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  errorMessage?: string;
  isCompact?: boolean;
  /** Omitted by a screen that is replaced as a whole once its data has loaded. */
  children?: (data: Data) => ReactNode;
}

/** A failed refetch also shows the error, because the cached data may predate a write. */
export function QueryBoundary<Data>({
  query,
  errorMessage,
  isCompact,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <ErrorState message={errorMessage} isCompact={isCompact} onRetry={() => query.refetch()} />
    );
  }
  return query.data === undefined ? <LoadingState /> : children?.(query.data);
}
