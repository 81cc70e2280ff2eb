import { router } from 'expo-router';
import { isNil, omitBy } from 'es-toolkit';

import type { RecordCategory } from '@/domain/model';
import type { DateRange } from '@/domain/period';

export interface HistoryLink {
  /** Undefined opens the History of all vehicles. */
  vehicleId?: string;
  range: DateRange;
  category?: RecordCategory;
  search?: string;
}

export function openHistory({ vehicleId, range, category, search }: HistoryLink): void {
  const { startDate, endDate } = range;
  router.push({
    pathname: vehicleId === undefined ? '/history' : `/vehicles/${vehicleId}/history`,
    params: omitBy({ startDate, endDate, category, search }, isNil),
  });
}
