import { chunk, pick } from 'es-toolkit';

import type { Transaction } from '@/db/database';
import { addBatchRows, type ImportBatch, saveImportBatch } from '@/db/import/importBatches';
import { saveReadings } from '@/db/odometer/readingWrites';
import { saveRecords } from '@/db/records/recordWrites';
import type { PurchaseChange } from '@/db/schema';
import { findVehicle } from '@/db/vehicles/vehicleQueries';
import { createVehicles, saveVehicles } from '@/db/vehicles/vehicleWrites';
import type { ServiceRecord } from '@/domain/model';
import { createWorkReporter, type TaskOptions } from '@/services/tasks/progress';

import { prepareCustomItems } from './customItemLinks';
import { deriveRowId } from './plan/identity';
import { type ImportPlan, NEW_VEHICLE, type VehiclePlan } from './plan/planTypes';
import { selectEarlierPurchase } from './plan/purchase';

const ROWS_PER_WRITE = 500;

const PURCHASE_FIELDS = ['purchaseDate', 'purchaseOdometer'] as const;

/** Reads the vehicle again, so that an edit since the preview is not overwritten. */
async function movePurchase(
  transaction: Transaction,
  plan: VehiclePlan,
): Promise<PurchaseChange[]> {
  const vehicle =
    plan.purchaseSource === 'moved' ? await findVehicle(transaction, plan.vehicle.id) : null;
  if (vehicle === null) return [];

  const after = selectEarlierPurchase(vehicle, plan.vehicle);
  await saveVehicles(transaction, [{ ...vehicle, ...after }]);
  return [{ vehicleId: vehicle.id, before: pick(vehicle, PURCHASE_FIELDS), after }];
}

async function writeEntries(
  transaction: Transaction,
  batchId: string,
  plan: VehiclePlan,
  reportWrittenRows: (rowCount: number) => Promise<void>,
): Promise<void> {
  const vehicleId = plan.vehicle.id;
  const { createdItemIds, getItemKeys } = await prepareCustomItems(transaction, plan);
  await addBatchRows(transaction, batchId, 'healthItem', createdItemIds);

  for (const drafts of chunk(plan.records, ROWS_PER_WRITE)) {
    const records = drafts.map((draft): ServiceRecord => ({
      id: deriveRowId(vehicleId, draft.identity),
      vehicleId,
      itemKeys: getItemKeys(draft),
      date: draft.date,
      odometer: draft.odometer,
      category: draft.category,
      parts: draft.parts,
      laborMinor: draft.laborMinor,
      totalMinor: draft.totalMinor,
      isTotalOverridden: draft.isTotalOverridden,
      isPaidByPreviousOwner: draft.isPaidByPreviousOwner,
      vendor: draft.vendor,
      notes: draft.notes,
    }));
    await saveRecords(transaction, records);
    await addBatchRows(
      transaction,
      batchId,
      'serviceRecord',
      records.map(({ id }) => id),
    );
    await reportWrittenRows(records.length);
  }
  for (const drafts of chunk(plan.readings, ROWS_PER_WRITE)) {
    const readings = drafts.map(({ identity, date, odometer }) => ({
      id: deriveRowId(vehicleId, identity),
      vehicleId,
      date,
      value: odometer,
    }));
    await saveReadings(transaction, readings);
    await addBatchRows(
      transaction,
      batchId,
      'odometerReading',
      readings.map(({ id }) => id),
    );
    await reportWrittenRows(readings.length);
  }
}

/** Writes `plan` through the ordinary write paths, and adds each row to a batch that can be undone. */
export async function writeImport(
  transaction: Transaction,
  plan: ImportPlan,
  options: TaskOptions = {},
): Promise<ImportBatch> {
  const batchId = transaction.createUuid();
  const vehiclePlans = plan.vehicles.filter(({ isAffected }) => isAffected);
  const reportWrittenRows = createWorkReporter(options, () => plan.recordCount + plan.readingCount);

  const newVehicles = vehiclePlans
    .filter(({ target }) => target === NEW_VEHICLE)
    .map(({ vehicle }) => vehicle);
  await createVehicles(transaction, newVehicles);
  await addBatchRows(
    transaction,
    batchId,
    'vehicle',
    newVehicles.map(({ id }) => id),
  );

  const purchaseChanges: PurchaseChange[] = [];
  for (const vehiclePlan of vehiclePlans) {
    purchaseChanges.push(...(await movePurchase(transaction, vehiclePlan)));
    await writeEntries(transaction, batchId, vehiclePlan, reportWrittenRows);
  }

  const batch = {
    ...pick(plan, ['fileName', 'recordCount', 'readingCount', 'totalMinor']),
    id: batchId,
    importedAt: transaction.startedAt,
    purchaseChanges,
  };
  await saveImportBatch(transaction, batch);
  return batch;
}
