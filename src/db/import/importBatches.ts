import { and, desc, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { upsertRows } from '../bulk';
import type { Executor, Transaction } from '../database';
import { deleteHealthItems } from '../health/healthItemWrites';
import { deleteReadings } from '../odometer/readingWrites';
import { deleteRecords } from '../records/recordWrites';
import {
  healthItems,
  importBatches,
  importBatchRows,
  odometerReadings,
  type PurchaseChange,
  recordItems,
  serviceRecords,
  type SyncedRowType,
  vehicles,
} from '../schema';
import { findVehicle } from '../vehicles/vehicleQueries';
import { deleteVehicles, saveVehicles } from '../vehicles/vehicleWrites';

export type ImportBatch = typeof importBatches.$inferSelect;

/** Older imports can no longer be undone as a whole. */
export const UNDOABLE_BATCH_COUNT = 5;

const ROWS_PER_DELETE = 250;

/** Newest first. */
export function listImportBatches(executor: Executor): Promise<ImportBatch[]> {
  return executor
    .select()
    .from(importBatches)
    .orderBy(desc(sql`rowid`));
}

async function forgetBatches(transaction: Transaction, batchIds: string[]): Promise<void> {
  await transaction.delete(importBatchRows).where(inArray(importBatchRows.batchId, batchIds));
  await transaction.delete(importBatches).where(inArray(importBatches.id, batchIds));
  transaction.markChanged('ledger');
}

export async function saveImportBatch(transaction: Transaction, batch: ImportBatch): Promise<void> {
  await transaction.insert(importBatches).values(batch);
  const expiredBatches = (await listImportBatches(transaction)).slice(UNDOABLE_BATCH_COUNT);
  await forgetBatches(
    transaction,
    expiredBatches.map(({ id }) => id),
  );
}

export function addBatchRows(
  transaction: Transaction,
  batchId: string,
  type: SyncedRowType,
  rowIds: string[],
): Promise<void> {
  return upsertRows(
    transaction,
    importBatchRows,
    rowIds.map((rowId) => ({ batchId, type, rowId })),
  );
}

function selectRowIds(executor: Executor, batchId: string, type: SyncedRowType) {
  return executor
    .select({ id: importBatchRows.rowId })
    .from(importBatchRows)
    .where(and(eq(importBatchRows.batchId, batchId), eq(importBatchRows.type, type)));
}

/** Deletes the batch's vehicles and custom items, except for those that other entries now use. */
async function deleteUnusedParents(transaction: Transaction, batchId: string): Promise<void> {
  const hasNoEntries = (table: typeof serviceRecords | typeof odometerReadings) =>
    notExists(
      transaction
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.vehicleId, vehicles.id), isNull(table.deletedAt))),
    );
  const emptyVehicles = await transaction
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(
      and(
        inArray(vehicles.id, selectRowIds(transaction, batchId, 'vehicle')),
        hasNoEntries(serviceRecords),
        hasNoEntries(odometerReadings),
      ),
    );
  await deleteVehicles(
    transaction,
    emptyVehicles.map(({ id }) => id),
  );

  const itemLinks = transaction
    .select({ recordId: recordItems.recordId })
    .from(recordItems)
    .where(
      and(
        eq(recordItems.vehicleId, healthItems.vehicleId),
        eq(recordItems.itemKey, healthItems.key),
      ),
    );
  const unusedItems = await transaction
    .select({ id: healthItems.id })
    .from(healthItems)
    .where(
      and(
        inArray(healthItems.id, selectRowIds(transaction, batchId, 'healthItem')),
        notExists(itemLinks),
      ),
    );
  await deleteHealthItems(
    transaction,
    unusedItems.map(({ id }) => id),
  );
}

/** A purchase that was edited after the import stays as it is. */
async function restorePurchase(
  transaction: Transaction,
  { vehicleId, before, after }: PurchaseChange,
): Promise<void> {
  const vehicle = await findVehicle(transaction, vehicleId);
  if (
    vehicle !== null &&
    vehicle.purchaseOdometer === after.purchaseOdometer &&
    vehicle.purchaseDate === after.purchaseDate
  ) {
    await saveVehicles(transaction, [{ ...vehicle, ...before }]);
  }
}

/** Deletes what the import created, through the ordinary write paths, so that the undo syncs. */
export async function undoImportBatch(transaction: Transaction, batch: ImportBatch): Promise<void> {
  for (const [type, deleteEntries] of [
    ['serviceRecord', deleteRecords],
    ['odometerReading', deleteReadings],
  ] as const) {
    const rows = await selectRowIds(transaction, batch.id, type);
    for (const ids of chunk(
      rows.map(({ id }) => id),
      ROWS_PER_DELETE,
    )) {
      await deleteEntries(transaction, ids);
    }
  }
  await deleteUnusedParents(transaction, batch.id);
  for (const change of [...batch.purchaseChanges].reverse()) {
    await restorePurchase(transaction, change);
  }
  await forgetBatches(transaction, [batch.id]);
}
