import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { take as takeFirst, takeRight as takeLast } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { sumDistanceDriven } from '@/db/odometer/odometerEntries';
import type { HistoryFilter } from '@/db/records/historyFilter';
import {
  readHistoryPage,
  readHistoryTotals,
  type HistoryPage,
  type HistoryTotals,
  type PageRequest,
} from '@/db/records/historyQueries';
import type { DistanceUnit } from '@/domain/model';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** Further pages evict those at the other end, so memory does not grow with the log. */
const MAX_LOADED_PAGE_COUNT = 10;

export interface HistoryPages {
  query: UseInfiniteQueryResult<InfiniteData<HistoryPage>>;
  /** Loads the next page in `direction`, if there is one. */
  loadPage: (direction: PageRequest['direction']) => void;
  /** Whether the next loaded page evicts another. */
  isAtPageLimit: boolean;
}

export interface HistorySummary extends HistoryTotals {
  /** Driven in the filter's period, in `unit`. Null when the filter has no period. */
  distance: number | null;
  unit: DistanceUnit;
}

export function useHistoryPages(filter: HistoryFilter): HistoryPages {
  const { database, queryClient } = useAccount();
  const lastDirection = useRef<PageRequest['direction']>('older');
  const queryKey = useMemo(() => ['historyPages', filter], [filter]);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      database.read((executor) => readHistoryPage(executor, filter, pageParam), signal),
    initialPageParam: null as PageRequest | null,
    getNextPageParam: (page) => page.olderPage,
    getPreviousPageParam: (page) => page.newerPage,
    meta: { topics: ['ledger'] },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Cached pages may be far from the newest record, and each search text would keep its own.
    gcTime: 0,
  });
  const pageCount = query.data?.pages.length ?? 0;
  const hasNewestPage = query.data?.pages[0]?.newerPage === null;

  // The `maxPages` option would add and evict in one render. FlashList keeps its scroll position
  // only when the item count changes, so the eviction needs a render of its own.
  useEffect(() => {
    if (pageCount <= MAX_LOADED_PAGE_COUNT) return;
    const take = lastDirection.current === 'older' ? takeLast : takeFirst;
    queryClient.setQueryData<InfiniteData<HistoryPage>>(
      queryKey,
      (data) =>
        data && {
          pages: take(data.pages, MAX_LOADED_PAGE_COUNT),
          pageParams: take(data.pageParams, MAX_LOADED_PAGE_COUNT),
        },
    );
  }, [pageCount, queryClient, queryKey]);

  // A refetch starts from the first page's request. Once the newest record is loaded again after an
  // eviction, that must be the open request, or a record that is saved next would be left out.
  useEffect(() => {
    if (!hasNewestPage) return;
    queryClient.setQueryData<InfiniteData<HistoryPage>>(queryKey, (data) =>
      data?.pageParams[0]
        ? { ...data, pageParams: [null, ...data.pageParams.slice(1)] }
        : undefined,
    );
  }, [hasNewestPage, queryClient, queryKey]);

  function loadPage(direction: PageRequest['direction']): void {
    lastDirection.current = direction;
    // Canceling a refetch that is under way would leave outdated rows.
    const options = { cancelRefetch: false };
    if (direction === 'older' && query.hasNextPage) void query.fetchNextPage(options);
    if (direction === 'newer' && query.hasPreviousPage) void query.fetchPreviousPage(options);
  }

  return { query, loadPage, isAtPageLimit: pageCount >= MAX_LOADED_PAGE_COUNT };
}

export function useHistorySummary(
  filter: HistoryFilter,
  unit: DistanceUnit,
): UseQueryResult<HistorySummary> {
  const { vehicleId, startDate = null, endDate = null } = filter;
  return useDatabaseQuery({
    key: ['historySummary', filter, unit],
    keepsPreviousResult: true,
    isTransient: true,
    async read(executor): Promise<HistorySummary> {
      const totals = await readHistoryTotals(executor, filter);
      if (startDate === null && endDate === null) return { ...totals, distance: null, unit };

      const distance = await sumDistanceDriven(executor, { startDate, endDate }, unit, vehicleId);
      return { ...totals, distance, unit };
    },
  });
}
