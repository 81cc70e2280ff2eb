import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import {
  listPartGroups,
  listReplacements,
  type PartGroup,
  type ReplacementSubject,
} from '@/db/health/replacementQueries';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { buildPartTimeline, type TimelineEntry } from '@/domain/partTimeline';

import { useDatabaseQuery } from '../useDatabaseQuery';

const FIRST_TIMELINE_PAGE_SIZE = 5;
const TIMELINE_PAGE_SIZE = 20;
const PART_PAGE_SIZE = 50;

export interface Page<Row> {
  rows: Row[];
  hasMore: boolean;
}

interface PagedQuery<Row> {
  query: UseQueryResult<Page<Row>>;
  loadMore: () => void;
}

/** `rows` was read with a limit of `limit + 1`. */
function createPage<Row>(rows: Row[], limit: number): Page<Row> {
  return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
}

export function useReplacementTimeline(
  { vehicle, currentOdometer }: VehicleSummary,
  subject: ReplacementSubject,
): PagedQuery<TimelineEntry> {
  const currentDate = useCurrentDate();
  const [limit, setLimit] = useState(FIRST_TIMELINE_PAGE_SIZE);
  const { id, unit, soldDate } = vehicle;
  const query = useDatabaseQuery({
    key: ['replacements', id, unit, soldDate, currentOdometer, currentDate, subject, limit],
    async read(executor) {
      const replacements = await listReplacements(executor, { id, unit }, subject, limit + 1);
      const timeline = buildPartTimeline(replacements, { currentOdometer, soldDate }, currentDate);
      return createPage(timeline, limit);
    },
    keepsPreviousResult: true,
  });
  return { query, loadMore: () => setLimit(limit + TIMELINE_PAGE_SIZE) };
}

export function usePartGroups(vehicleId: string, search: string): PagedQuery<PartGroup> {
  const [limit, setLimit] = useState(PART_PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ['partGroups', vehicleId, search, limit],
    read: async (executor) =>
      createPage(await listPartGroups(executor, vehicleId, { search, limit: limit + 1 }), limit),
    keepsPreviousResult: true,
  });
  function loadMore(): void {
    if (query.data?.hasMore && !query.isPlaceholderData) setLimit(limit + PART_PAGE_SIZE);
  }
  return { query, loadMore };
}
