import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { type ArchiveRowCounts, countArchiveRows } from '@/db/export/archiveRows';
import { readReportTotals, type ReportTotals } from '@/db/export/reportQueries';
import { readHistoryTotals } from '@/db/records/historyQueries';
import { type Period, resolvePeriod } from '@/domain/period';

import { useDatabaseQuery } from '../useDatabaseQuery';

export function useArchiveCounts(vehicleId: string | undefined): UseQueryResult<ArchiveRowCounts> {
  return useDatabaseQuery({
    key: ['archiveCounts', vehicleId],
    read: (executor) => countArchiveRows(executor, vehicleId),
    keepsPreviousResult: true,
  });
}

export function useRecordCount(
  vehicleId: string | undefined,
  period: Period,
): UseQueryResult<number> {
  const filter = { vehicleId, ...resolvePeriod(period, useCurrentDate()) };
  return useDatabaseQuery({
    key: ['recordCount', filter],
    read: async (executor) => (await readHistoryTotals(executor, filter)).recordCount,
    keepsPreviousResult: true,
  });
}

export function useReportTotals(vehicleId: string, period: Period): UseQueryResult<ReportTotals> {
  const filter = { vehicleId, ...resolvePeriod(period, useCurrentDate()) };
  return useDatabaseQuery({
    key: ['reportTotals', filter],
    read: (executor) => readReportTotals(executor, filter),
    keepsPreviousResult: true,
  });
}
