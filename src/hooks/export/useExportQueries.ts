import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { type ArchiveRowCounts, countArchiveRows } from '@/db/export/archiveRows';
import { readReportTotals, type ReportTotals } from '@/db/export/reportQueries';
import { readHistoryTotals } from '@/db/records/historyQueries';
import { type Period, resolvePeriod } from '@/domain/period';
import { openArchive } from '@/services/export/archive/openArchive';
import { type ArchivePlan, planArchiveImport } from '@/services/export/archive/planArchiveImport';
import type { PickedFile } from '@/services/import/filePicker';

import { LARGE_RESULT_OPTIONS } from '../import/useImportQueries';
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

/** Plans again when the log changes. `file` must stay the same while the component is mounted. */
export function useArchivePlan(file: PickedFile): UseQueryResult<ArchivePlan> {
  const { database } = useAccount();
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['archivePlan', useId()],
    queryFn: async ({ signal }) => planArchiveImport(await openArchive(file), database, signal),
    meta: { topics: ['ledger'] },
  });
}
