import { and, desc, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';

import { photoAggregate } from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Executor, Transaction } from '../database';
import { deleteHealthItems } from '../health/healthItemWrites';
import { deleteReadings } from '../odometer/readingWrites';
import { deleteRecords } from '../records/recordWrites';
import {
  healthItems,
  importBatches,
  importBatchPages,
  odometerReadings,
  photos,
  type PurchaseChange,
  recordItems,
  serviceRecords,
  type SyncedRowType,
  vehicles,
} from '../schema';
import { deleteRows } from '../syncedRows';
import { findVehicle } from '../vehicles/vehicleQueries';
import { deleteVehicles, saveVehicles } from '../vehicles/vehicleWrites';

export type ImportBatch = typeof importBatches.$inferSelect;

/** Older imports can no longer be undone as a whole. */
const UNDOABLE_BATCH_COUNT = 5;

/** Newest first. */
export function listImportBatches(executor: Executor): Promise<ImportBatch[]> {
  return executor
    .select()
    .from(importBatches)
    .orderBy(desc(sql`rowid`));
}

async function deleteBatches(transaction: Transaction, batchIds: string[]): Promise<void> {
  await transaction.delete(importBatchPages).where(inArray(importBatchPages.batchId, batchIds));
  await transaction.delete(importBatches).where(inArray(importBatches.id, batchIds));
  transaction.markChanged('ledger');
}

export async function saveImportBatch(transaction: Transaction, batch: ImportBatch): Promise<void> {
  await transaction.insert(importBatches).values(batch);
  const expiredBatches = (await listImportBatches(transaction)).slice(UNDOABLE_BATCH_COUNT);
  await deleteBatches(
    transaction,
    expiredBatches.map(({ id }) => id),
  );
}

export async function addBatchRows(
  transaction: Transaction,
  batchId: string,
  type: SyncedRowType,
  rowIds: string[],
): Promise<void> {
  if (rowIds.length > 0)
    await transaction.insert(importBatchPages).values({ batchId, type, rowIds });
}

async function listIdPages(
  executor: Executor,
  batchId: string,
  type: SyncedRowType,
): Promise<string[][]> {
  const pages = await executor
    .select({ rowIds: importBatchPages.rowIds })
    .from(importBatchPages)
    .where(and(eq(importBatchPages.batchId, batchId), eq(importBatchPages.type, type)));
  return pages.map(({ rowIds }) => rowIds);
}

/** Deletes the batch's vehicles and custom items, except for those that other entries now use. */
async function deleteUnusedParents(transaction: Transaction, batchId: string): Promise<void> {
  const vehicleIds = (await listIdPages(transaction, batchId, 'vehicle')).flat();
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
        isAnyOf(vehicles.id, vehicleIds),
        hasNoEntries(serviceRecords),
        hasNoEntries(odometerReadings),
      ),
    );
  await deleteVehicles(
    transaction,
    emptyVehicles.map(({ id }) => id),
  );

  const itemIds = (await listIdPages(transaction, batchId, 'healthItem')).flat();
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
    .where(and(isAnyOf(healthItems.id, itemIds), notExists(itemLinks)));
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
  for (const photoIds of await listIdPages(transaction, batch.id, 'photo')) {
    await deleteRows(transaction, photoAggregate, isAnyOf(photos.id, photoIds));
  }
  for (const recordIds of await listIdPages(transaction, batch.id, 'serviceRecord')) {
    await deleteRecords(transaction, recordIds);
  }
  for (const readingIds of await listIdPages(transaction, batch.id, 'odometerReading')) {
    await deleteReadings(transaction, readingIds);
  }
  await deleteUnusedParents(transaction, batch.id);
  for (const change of [...batch.purchaseChanges].reverse()) {
    await restorePurchase(transaction, change);
  }
  await deleteBatches(transaction, [batch.id]);
}
