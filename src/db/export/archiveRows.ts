import { and, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Executor } from '../database';
import { healthItems, odometerReadings, photos, serviceRecords, vehicles } from '../schema';
import { findRowsById, getAggregate, type RowByType } from '../sync/rowTypes';
import { matchLiveVehicles } from '../vehicles/vehicleQueries';

/** Each parent precedes its children. */
export const ARCHIVE_ROW_TYPES = [
  'vehicle',
  'healthItem',
  'odometerReading',
  'serviceRecord',
  'photo',
] as const;
export type ArchiveRowType = (typeof ARCHIVE_ROW_TYPES)[number];

export type ArchiveRowCounts = Record<ArchiveRowType, number>;

export const ROWS_PER_PAGE = 250;

/** Leaves out the live rows that sync left under a deleted parent. They appear in Review. */
function matchVisibleRows(type: ArchiveRowType, vehicleId: string | undefined): SQL | undefined {
  const hasLiveVehicle = (column: SQLiteColumn): SQL =>
    sql`exists (select 1 from ${vehicles} where ${and(eq(vehicles.id, column), matchLiveVehicles(vehicleId))})`;

  switch (type) {
    case 'vehicle':
      return matchLiveVehicles(vehicleId);
    case 'photo':
      return and(
        isNull(photos.deletedAt),
        sql`exists (select 1 from ${serviceRecords} where ${and(eq(serviceRecords.id, photos.recordId), matchVisibleRows('serviceRecord', vehicleId))})`,
      );
    default: {
      const table = {
        healthItem: healthItems,
        odometerReading: odometerReadings,
        serviceRecord: serviceRecords,
      }[type];
      return and(isNull(table.deletedAt), hasLiveVehicle(table.vehicleId));
    }
  }
}

/** Counts the rows of all vehicles when `vehicleId` is undefined. */
export async function countArchiveRows(
  executor: Executor,
  vehicleId: string | undefined,
): Promise<ArchiveRowCounts> {
  const countRows = (type: ArchiveRowType): PromiseLike<number> =>
    executor.$count(getAggregate(type).table, matchVisibleRows(type, vehicleId));
  return {
    vehicle: await countRows('vehicle'),
    healthItem: await countRows('healthItem'),
    odometerReading: await countRows('odometerReading'),
    serviceRecord: await countRows('serviceRecord'),
    photo: await countRows('photo'),
  };
}

/** Visits the rows that `countArchiveRows` counts. Every page but the last is full. */
export async function forEachRowPage<Type extends ArchiveRowType>(
  executor: Executor,
  { type, vehicleId }: { type: Type; vehicleId: string | undefined },
  visitPage: (rows: RowByType[Type][], pageIndex: number) => Promise<void>,
): Promise<void> {
  const { table } = getAggregate(type);
  const rowId = sql<number>`${table}.rowid`;
  let lastRowId = 0;
  for (let pageIndex = 0; ; pageIndex += 1) {
    const keys = await executor
      .select({ id: table.id, rowId })
      .from(table)
      .where(and(gt(rowId, lastRowId), matchVisibleRows(type, vehicleId)))
      .orderBy(rowId)
      .limit(ROWS_PER_PAGE);
    const lastKey = keys.at(-1);
    if (lastKey === undefined) return;

    const rowIds = keys.map(({ id }) => id);
    await visitPage(await findRowsById(executor, type, rowIds), pageIndex);
    lastRowId = lastKey.rowId;
  }
}
