import { and, isNull, sql } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/model';

import { isAnyOf } from '../bulk';
import type { Executor } from '../database';
import { odometerReadings, serviceRecords, vehicles } from '../schema';

const TABLES = { records: serviceRecords, readings: odometerReadings };

export type EntryTable = keyof typeof TABLES;

/** A record or a reading, reduced to the values by which an import recognizes it. */
export interface EntryValues {
  id: string;
  vehicleId: string;
  date: CalendarDate;
  odometerMeters: number | null;
  totalMinor: number;
  notes: string;
}

const VALUE_COLUMNS = {
  records: {
    odometerMeters: sql<number | null>`${serviceRecords.odometerMeters}`,
    totalMinor: sql<number>`${serviceRecords.totalMinor}`,
    notes: sql<string>`${serviceRecords.notes}`,
  },
  readings: {
    odometerMeters: sql<number | null>`${odometerReadings.valueMeters}`,
    totalMinor: sql<number>`0`,
    notes: sql<string>`''`,
  },
};

export async function listLiveEntryIds(
  executor: Executor,
  tableName: EntryTable,
  ids: string[],
): Promise<string[]> {
  const table = TABLES[tableName];
  const rows = await executor
    .select({ id: table.id })
    .from(table)
    .where(and(isAnyOf(table.id, ids), isNull(table.deletedAt)));
  return rows.map(({ id }) => id);
}

export function listEntriesOnDates(
  executor: Executor,
  tableName: EntryTable,
  vehicleIds: string[],
  dates: CalendarDate[],
): Promise<EntryValues[]> {
  const table = TABLES[tableName];
  return executor
    .select({
      id: table.id,
      vehicleId: table.vehicleId,
      date: table.date,
      ...VALUE_COLUMNS[tableName],
    })
    .from(table)
    .where(
      and(
        isAnyOf(table.vehicleId, vehicleIds),
        isAnyOf(table.date, dates),
        isNull(table.deletedAt),
      ),
    );
}

/** Includes deleted vehicles. */
export async function listUsedVehicleIds(executor: Executor): Promise<string[]> {
  const rows = await executor.select({ id: vehicles.id }).from(vehicles);
  return rows.map(({ id }) => id);
}
