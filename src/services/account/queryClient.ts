import { type Query, QueryClient } from '@tanstack/react-query';

import type { ChangeTopic, Database } from '@/db/database';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query is read again after each write that changes one of its `topics`. */
    queryMeta: { topics: ChangeTopic[] };
  }
}

export function createQueryClient(): QueryClient {
  // With the default network mode, queries and mutations pause while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function refreshQueriesOnWrite(queryClient: QueryClient, database: Database): void {
  database.subscribe((changedTopics) => {
    const isAffected = (query: Query): boolean =>
      query.meta?.topics.some((topic) => changedTopics.has(topic)) ?? false;
    // Removed rather than marked stale, so that a form never opens on outdated values.
    queryClient.removeQueries({
      predicate: (query) => isAffected(query) && query.getObserversCount() === 0,
    });
    // Reads run one at a time, and the newest queries are those of the screen on top.
    for (const { queryKey } of queryClient
      .getQueryCache()
      .findAll({ predicate: isAffected })
      .reverse()) {
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  });
}
