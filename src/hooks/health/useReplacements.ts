import { useCurrentDate } from '@/contexts/CurrentDateContext';
import {
  listPartGroups,
  listReplacements,
  type PartGroup,
  type ReplacementSubject,
} from '@/db/health/replacementQueries';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { buildPartTimeline, type TimelineEntry } from '@/domain/partTimeline';

import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const FIRST_TIMELINE_PAGE_SIZE = 5;
const TIMELINE_PAGE_SIZE = 20;
const PART_PAGE_SIZE = 50;

export function useReplacementTimeline(
  { vehicle, currentOdometer }: VehicleSummary,
  subject: ReplacementSubject,
): PagedQuery<TimelineEntry> {
  const currentDate = useCurrentDate();
  const { id, unit, soldDate } = vehicle;
  return usePagedQuery({
    key: ['replacements', id, unit, soldDate, currentOdometer, currentDate, subject],
    async read(executor, limit) {
      const replacements = await listReplacements(executor, { id, unit }, subject, limit);
      return buildPartTimeline(replacements, { currentOdometer, soldDate }, currentDate);
    },
    firstPageSize: FIRST_TIMELINE_PAGE_SIZE,
    pageSize: TIMELINE_PAGE_SIZE,
  });
}

export function usePartGroups(vehicleId: string, search: string): PagedQuery<PartGroup> {
  return usePagedQuery({
    key: ['partGroups', vehicleId, search],
    read: (executor, limit) => listPartGroups(executor, vehicleId, { search, limit }),
    pageSize: PART_PAGE_SIZE,
  });
}
