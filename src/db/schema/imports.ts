import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Vehicle } from '../../domain/model';
import type { SyncedRowType } from './outbox';

type Purchase = Pick<Vehicle, 'purchaseDate' | 'purchaseOdometer'>;

/** How an import moved the purchase of a vehicle that existed before. */
export interface PurchaseChange {
  vehicleId: string;
  before: Purchase;
  after: Purchase;
}

/** The imports of this phone that can be undone. Not synced. */
export const importBatches = sqliteTable('import_batches', {
  id: text('id').primaryKey(),
  fileName: text('file_name').notNull(),
  importedAt: text('imported_at').notNull(),
  recordCount: integer('record_count').notNull(),
  readingCount: integer('reading_count').notNull(),
  totalMinor: integer('total_minor').notNull(),
  purchaseChanges: text('purchase_changes', { mode: 'json' }).$type<PurchaseChange[]>().notNull(),
});

/** The ids of the rows that each import created, in pages that are only read whole. Not synced. */
export const importBatchPages = sqliteTable('import_batch_pages', {
  batchId: text('batch_id').notNull(),
  type: text('type').$type<SyncedRowType>().notNull(),
  rowIds: text('row_ids', { mode: 'json' }).$type<string[]>().notNull(),
});
