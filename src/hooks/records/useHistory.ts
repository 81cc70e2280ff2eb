import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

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

/** Further pages push out those at the other end, so memory does not grow with the log. */
export const MAX_LOADED_PAGE_COUNT = 10;

export type HistoryPagesQuery = UseInfiniteQueryResult<InfiniteData<HistoryPage>>;

export interface HistorySummary extends HistoryTotals {
  /** Driven in the filter's period, in `unit`. Null when the filter has no period. */
  distance: number | null;
  unit: DistanceUnit;
}

export function useHistoryPages(filter: HistoryFilter): HistoryPagesQuery {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: ['historyPages', filter],
    queryFn: ({ pageParam }) =>
      database.read((executor) => readHistoryPage(executor, filter, pageParam)),
    initialPageParam: null as PageRequest | null,
    getNextPageParam: (page) => page.olderPage,
    getPreviousPageParam: (page) => page.newerPage,
    maxPages: MAX_LOADED_PAGE_COUNT,
    meta: { topics: ['ledger'] },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // A cached window may be far from the newest record, and each search text would keep its own.
    gcTime: 0,
  });
}

export function useHistorySummary(
  filter: HistoryFilter,
  unit: DistanceUnit,
): UseQueryResult<HistorySummary> {
  const { vehicleId, startDate = null, endDate = null } = filter;
  return useDatabaseQuery({
    key: ['historySummary', filter, unit],
    keepsPreviousResult: true,
    async read(executor): Promise<HistorySummary> {
      const totals = await readHistoryTotals(executor, filter);
      if (startDate === null && endDate === null) return { ...totals, distance: null, unit };

      const distance = await sumDistanceDriven(executor, { startDate, endDate }, unit, vehicleId);
      return { ...totals, distance, unit };
    },
  });
}
