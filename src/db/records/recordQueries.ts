import { and, desc, eq, isNull, min, type SQL, sql } from 'drizzle-orm';

import { convertOptionalFromMeters } from '@/domain/distance';
import type { CalendarDate, DistanceUnit, ItemKey, ServiceRecord } from '@/domain/model';

import type { Executor } from '../database';
import { healthItems, photos, recordItems, serviceRecords, vehicles } from '../schema';
import type { Stored } from '../syncedRows';
import { recordRowColumns } from './recordAggregate';

/** A record's position in the order of History. */
export interface RecordCursor {
  date: CalendarDate;
  odometerMeters: number | null;
  id: string;
}

/** A record with what a screen needs to show it. */
export interface RecordView {
  record: Stored<ServiceRecord>;
  vehicleName: string;
  unit: DistanceUnit;
  /** The names of the custom items among `record.itemKeys`, except for deleted ones. */
  customItemNames: Record<ItemKey, string>;
  hasPhotos: boolean;
  cursor: RecordCursor;
}

export const RECORD_ORDER_COLUMNS = [
  serviceRecords.date,
  serviceRecords.odometerMeters,
  serviceRecords.id,
];

export const NEWEST_FIRST = RECORD_ORDER_COLUMNS.map((column) => desc(column));

/** For a join with `vehicles`. Sync can leave a live record under a deleted vehicle. */
export const IS_VISIBLE_RECORD = and(
  isNull(serviceRecords.deletedAt),
  eq(vehicles.id, serviceRecords.vehicleId),
  isNull(vehicles.deletedAt),
);

// The key of a custom item is its id.
const CUSTOM_ITEM_NAMES = sql`(
  select json_group_object(${healthItems.key}, ${healthItems.name})
  from json_each(${serviceRecords.itemKeys}) as item_key
  cross join ${healthItems} on ${healthItems.id} = item_key.value
  where ${isNull(healthItems.deletedAt)}
)`.mapWith((json: string) => JSON.parse(json) as Record<ItemKey, string>);

const HAS_PHOTOS = sql`exists (
  select 1 from ${photos}
  where ${photos.recordId} = ${serviceRecords.id} and ${isNull(photos.deletedAt)}
)`.mapWith(Boolean);

export async function listRecordViews(
  executor: Executor,
  query: { condition: SQL | undefined; limit: number; order?: SQL[] },
): Promise<RecordView[]> {
  const rows = await executor
    .select({
      row: recordRowColumns,
      vehicleName: vehicles.name,
      unit: vehicles.unit,
      customItemNames: CUSTOM_ITEM_NAMES,
      hasPhotos: HAS_PHOTOS,
    })
    .from(serviceRecords)
    // A cross join fixes the loop order, so that an index of the records supplies the sort order.
    .crossJoin(vehicles)
    .where(and(IS_VISIBLE_RECORD, query.condition))
    .orderBy(...(query.order ?? NEWEST_FIRST))
    .limit(query.limit);

  return rows.map(({ row, ...view }) => {
    const { createdAt, updatedAt, deletedAt, odometerMeters, ...record } = row;
    return {
      ...view,
      record: { ...record, odometer: convertOptionalFromMeters(odometerMeters, view.unit) },
      cursor: { date: row.date, odometerMeters, id: row.id },
    };
  });
}

export async function findRecord(executor: Executor, recordId: string): Promise<RecordView | null> {
  const condition = eq(serviceRecords.id, recordId);
  const [view] = await listRecordViews(executor, { condition, limit: 1 });
  return view ?? null;
}

export function listRecentRecords(
  executor: Executor,
  vehicleId: string,
  limit: number,
): Promise<RecordView[]> {
  return listRecordViews(executor, { condition: eq(serviceRecords.vehicleId, vehicleId), limit });
}

/** Finds the newest record of a vehicle that covers the item. */
export async function findLatestItemRecord(
  executor: Executor,
  vehicleId: string,
  itemKey: ItemKey,
): Promise<RecordView | null> {
  const [latest] = await executor
    .select({ recordId: recordItems.recordId })
    .from(recordItems)
    .where(and(eq(recordItems.vehicleId, vehicleId), eq(recordItems.itemKey, itemKey)))
    .orderBy(desc(recordItems.date), desc(recordItems.odometerMeters))
    .limit(1);
  return latest ? findRecord(executor, latest.recordId) : null;
}

/** The date of the oldest record of any vehicle. */
export async function findFirstRecordDate(executor: Executor): Promise<CalendarDate | null> {
  const [row] = await executor
    .select({ date: min(serviceRecords.date) })
    .from(serviceRecords)
    .where(isNull(serviceRecords.deletedAt));
  return row?.date ?? null;
}
