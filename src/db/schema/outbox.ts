import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type SyncedRowType =
  | 'vehicle'
  | 'serviceRecord'
  | 'healthItem'
  | 'odometerReading'
  | 'photo'
  | 'preferences'
  | 'conflict';

/** Saves that the server has not acknowledged, in `sequenceNumber` order. Entries are immutable. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequenceNumber: integer('sequence_number').primaryKey({ autoIncrement: true }),
    type: text('type').$type<SyncedRowType>().notNull(),
    rowId: text('row_id').notNull(),
    revision: text('revision').notNull(),
    baseRevision: text('base_revision'),
    row: text('row', { mode: 'json' }).notNull(),
  },
  (table) => [index('outbox_by_row').on(table.rowId)],
);
