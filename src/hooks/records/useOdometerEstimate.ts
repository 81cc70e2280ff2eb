import { findOdometerContext } from '@/db/odometer/odometerEntries';
import type { CalendarDate } from '@/domain/model';
import { interpolateOdometer } from '@/domain/odometer';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** The odometer interpolated for `date`. Null without a date, or without entries around it. */
export function useOdometerEstimate(
  vehicleId: string,
  date: CalendarDate | null,
  excludedId: string,
): number | null {
  const query = useDatabaseQuery({
    key: ['odometerEstimate', vehicleId, date, excludedId],
    async read(executor) {
      if (date === null) return null;
      const neighbors = await findOdometerContext(executor, { vehicleId, date, excludedId });
      return interpolateOdometer(date, neighbors);
    },
  });
  return query.data ?? null;
}
