import { and, asc, desc, eq, gte, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import { convertFromMeters } from '@/domain/distance';
import type { CalendarDate } from '@/domain/model';
import type { OdometerEntry } from '@/domain/odometer';

import type { Executor } from '../database';
import { odometerReadings, serviceRecords, vehicles } from '../schema';
import { matchLiveVehicles } from '../vehicles/vehicleQueries';

/** Null when a subquery has no row. The date is null for a purchase without one. */
type EntryTuple = [date: CalendarDate | null, meters: number] | null;

const ENTRY_SOURCES = [
  { table: serviceRecords, meters: serviceRecords.odometerMeters },
  { table: odometerReadings, meters: odometerReadings.valueMeters },
];

/**
 * Returns the odometer entries that `estimateUsage` needs: the purchase and, of both the records
 * and the readings, the earliest, the earliest from `windowStart` on, and the latest.
 */
export async function getUsageEntriesByVehicleId(
  executor: Executor,
  windowStart: CalendarDate,
  vehicleId?: string,
): Promise<Map<string, OdometerEntry[]>> {
  const entryTuples = ENTRY_SOURCES.flatMap(({ table, meters }) => {
    const selectFirstEntry = (direction: typeof asc, condition?: SQL) =>
      executor
        .select({ entry: sql`json_array(${table.date}, ${meters})` })
        .from(table)
        .where(
          and(
            eq(table.vehicleId, vehicles.id),
            isNull(table.deletedAt),
            isNotNull(meters),
            condition,
          ),
        )
        .orderBy(direction(table.date), direction(meters))
        .limit(1);
    return [
      selectFirstEntry(asc),
      selectFirstEntry(asc, gte(table.date, windowStart)),
      selectFirstEntry(desc),
    ].map((subquery) => sql`json(${subquery})`);
  });
  entryTuples.push(sql`json_array(${vehicles.purchaseDate}, ${vehicles.purchaseOdometerMeters})`);

  const rows = await executor
    .select({
      id: vehicles.id,
      unit: vehicles.unit,
      tuples: sql`json_array(${sql.join(entryTuples, sql`, `)})`.mapWith(
        (json: string): EntryTuple[] => JSON.parse(json),
      ),
    })
    .from(vehicles)
    .where(matchLiveVehicles(vehicleId));

  return new Map(
    rows.map(({ id, unit, tuples }) => [
      id,
      tuples.flatMap((tuple) =>
        tuple?.[0] ? { date: tuple[0], value: convertFromMeters(tuple[1], unit) } : [],
      ),
    ]),
  );
}
