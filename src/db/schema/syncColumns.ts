import { sql } from 'drizzle-orm';
import { text } from 'drizzle-orm/sqlite-core';

/**
 * The columns of every synced table. A deleted row stays as a tombstone with `deletedAt` set.
 * Synced tables have no foreign keys, because sync may deliver a child before its parent.
 */
export const syncColumns = {
  id: text('id').primaryKey(),
  revision: text('revision').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  deletedAt: text('deleted_at'),
};

/** The predicate of the partial indexes that leave tombstones out. */
export const IS_LIVE_ROW = sql`deleted_at is null`;
