import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SyncedRowType } from './outbox';
import { syncColumns } from './syncColumns';

/** Holds at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** Null until the first response. */
  epoch: text('epoch'),
  cursor: integer('cursor').notNull(),
  /** True between the pages of a pull. */
  hasMorePages: integer('has_more_pages', { mode: 'boolean' }).notNull(),
  /** True once every page of the account's backup has been received. */
  isRestored: integer('is_restored', { mode: 'boolean' }).notNull(),
  isPaused: integer('is_paused', { mode: 'boolean' }).notNull(),
  lastSyncedAt: text('last_synced_at'),
});

/** Versions that an edit replaced without having seen them. The server creates these rows. */
export const conflicts = sqliteTable('conflicts', {
  ...syncColumns,
  replacedType: text('replaced_type').$type<SyncedRowType>().notNull(),
  replacedId: text('replaced_id').notNull(),
  replacedRow: text('replaced_row', { mode: 'json' }).notNull(),
});

/** Rows whose latest sent change the server refused. Pulled rows do not overwrite them. */
export const rejections = sqliteTable(
  'rejections',
  {
    rowId: text('row_id').primaryKey(),
    type: text('type').$type<SyncedRowType>().notNull(),
    revision: text('revision').notNull(),
    baseRevision: text('base_revision'),
    code: text('code', { enum: ['invalid_row', 'unknown_parent'] }).notNull(),
    invalidFields: text('invalid_fields', { mode: 'json' }).$type<string[]>().notNull(),
    /** Set for `unknown_parent`: the change is queued again when this row arrives. */
    missingParentId: text('missing_parent_id'),
    /** The server's current version, or null if it has none. */
    serverRow: text('server_row', { mode: 'json' }),
  },
  (table) => [index('rejections_by_missing_parent').on(table.missingParentId)],
);
