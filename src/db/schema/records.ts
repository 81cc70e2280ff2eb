import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type ItemKey, type PartLine, RECORD_CATEGORIES } from '../../domain/model';
import { IS_LIVE_ROW, syncColumns } from './syncColumns';

export const serviceRecords = sqliteTable(
  'service_records',
  {
    ...syncColumns,
    vehicleId: text('vehicle_id').notNull(),
    date: text('date').notNull(),
    odometerMeters: integer('odometer_meters'),
    category: text('category', { enum: RECORD_CATEGORIES }).notNull(),
    laborMinor: integer('labor_minor').notNull(),
    totalMinor: integer('total_minor').notNull(),
    isTotalOverridden: integer('is_total_overridden', { mode: 'boolean' }).notNull(),
    isPaidByPreviousOwner: integer('is_paid_by_previous_owner', { mode: 'boolean' }).notNull(),
    vendor: text('vendor'),
    itemKeys: text('item_keys', { mode: 'json' }).$type<ItemKey[]>().notNull(),
    parts: text('parts', { mode: 'json' }).$type<PartLine[]>().notNull(),
    /** Not synced: the normalized notes, vendor and part names, one per line. */
    searchText: text('search_text').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [
    // The trailing columns make this a covering index for every spend total.
    index('service_records_by_date')
      .on(
        table.vehicleId,
        table.date,
        table.odometerMeters,
        table.id,
        table.category,
        table.isPaidByPreviousOwner,
        table.totalMinor,
        // Always null here, but SQLite's planner needs it to recognize the index as covering.
        table.deletedAt,
      )
      .where(IS_LIVE_ROW),
    index('service_records_by_odometer')
      .on(table.vehicleId, table.odometerMeters, table.date)
      .where(IS_LIVE_ROW),
    // Supplies the order of History across all vehicles.
    index('service_records_by_recency').on(table.date, table.odometerMeters).where(IS_LIVE_ROW),
  ],
);

/** The record's columns that both lookup tables repeat, so that a lookup needs no join. */
const lookupColumns = {
  recordId: text('record_id').notNull(),
  vehicleId: text('vehicle_id').notNull(),
  date: text('date').notNull(),
  odometerMeters: integer('odometer_meters'),
};

/** A lookup table over `serviceRecords.itemKeys`, for live records only. Not synced. */
export const recordItems = sqliteTable(
  'record_items',
  { ...lookupColumns, itemKey: text('item_key').notNull() },
  (table) => [
    primaryKey({ columns: [table.recordId, table.itemKey] }),
    index('record_items_by_item').on(
      table.vehicleId,
      table.itemKey,
      table.date,
      table.odometerMeters,
      table.recordId,
    ),
  ],
);

/** A lookup table over `serviceRecords.parts`, for live records only. Not synced. */
export const recordParts = sqliteTable(
  'record_parts',
  {
    ...lookupColumns,
    position: integer('position').notNull(),
    name: text('name').notNull(),
    normalizedName: text('normalized_name').notNull(),
    costMinor: integer('cost_minor').notNull(),
    quantity: integer('quantity').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.position] }),
    index('record_parts_by_name').on(table.vehicleId, table.normalizedName, table.date),
  ],
);
