import { and, desc, eq, gte, isNull, lte, sql } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/model';
import type { DateRange } from '@/domain/period';

import type { Executor } from '../database';
import { odometerReadings } from '../schema';

const READINGS_PER_PAGE = 500;

export interface ReadingRow {
  id: string;
  date: CalendarDate;
  valueMeters: number;
}

/** Lists the readings that follow `previousRow`, newest first. An empty page is the last one. */
export function readReadingPage(
  executor: Executor,
  { vehicleId, startDate, endDate }: DateRange & { vehicleId: string },
  previousRow: ReadingRow | undefined,
): Promise<ReadingRow[]> {
  const { id, date, valueMeters, deletedAt } = odometerReadings;
  return executor
    .select({ id, date, valueMeters })
    .from(odometerReadings)
    .where(
      and(
        eq(odometerReadings.vehicleId, vehicleId),
        isNull(deletedAt),
        startDate ? gte(date, startDate) : undefined,
        endDate ? lte(date, endDate) : undefined,
        previousRow &&
          sql`(${date}, ${valueMeters}, ${id}) < (${previousRow.date}, ${previousRow.valueMeters}, ${previousRow.id})`,
      ),
    )
    .orderBy(desc(date), desc(valueMeters), desc(id))
    .limit(READINGS_PER_PAGE);
}
