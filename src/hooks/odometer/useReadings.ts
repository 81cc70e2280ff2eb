import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { listReadings } from '@/db/odometer/readingQueries';
import type { Stored } from '@/db/syncedRows';
import type { OdometerReading } from '@/domain/model';

import { useDatabaseQuery } from '../useDatabaseQuery';

const PAGE_SIZE = 50;

interface Readings {
  query: UseQueryResult<Stored<OdometerReading>[]>;
  loadMore: () => void;
}

export function useReadings(vehicleId: string): Readings {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ['readings', vehicleId, limit],
    read: (executor) => listReadings(executor, vehicleId, { limit }),
    keepsPreviousResult: true,
  });
  return {
    query,
    loadMore() {
      if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
