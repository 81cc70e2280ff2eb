import { listReadings } from '@/db/odometer/readingQueries';
import type { Stored } from '@/db/syncedRows';
import type { OdometerReading } from '@/domain/model';

import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 50;

export function useReadings(vehicleId: string): PagedQuery<Stored<OdometerReading>> {
  return usePagedQuery({
    key: ['readings', vehicleId],
    read: (executor, limit) => listReadings(executor, vehicleId, { limit }),
    pageSize: PAGE_SIZE,
  });
}
