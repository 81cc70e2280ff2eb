import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Executor } from '@/db/database';

import { useDatabaseQuery } from './useDatabaseQuery';

interface PagedQueryOptions<Row> {
  /** Must hold every value that `read` depends on, except for `limit`. */
  key: QueryKey;
  read: (executor: Executor, limit: number) => Promise<Row[]>;
  pageSize: number;
  /** Defaults to `pageSize`. */
  firstPageSize?: number;
}

export interface PagedQuery<Row> {
  query: UseQueryResult<{ rows: Row[]; hasMore: boolean }>;
  /** Does nothing at the end of the list, or while a page is loading. */
  loadMore: () => void;
}

/** Reads the start of a list, and reads it again with a higher limit on each `loadMore`. */
export function usePagedQuery<Row>({
  key,
  read,
  pageSize,
  firstPageSize = pageSize,
}: PagedQueryOptions<Row>): PagedQuery<Row> {
  const [limit, setLimit] = useState(firstPageSize);
  const query = useDatabaseQuery({
    key: [...key, limit],
    async read(executor) {
      const rows = await read(executor, limit + 1);
      return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
    },
    keepsPreviousResult: true,
  });
  return {
    query,
    loadMore() {
      if (query.data?.hasMore && !query.isPlaceholderData) setLimit(limit + pageSize);
    },
  };
}
