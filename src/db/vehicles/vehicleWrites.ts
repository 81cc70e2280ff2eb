import { convertEditToMeters } from '@/domain/distance';
import type { Vehicle } from '@/domain/model';

import { healthItemAggregate, readingAggregate, vehicleAggregate } from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Transaction } from '../database';
import { deleteOrphanedDrafts } from '../drafts';
import { createStandardItems } from '../health/healthItemWrites';
import { deleteMatchingRecords } from '../records/recordWrites';
import { healthItems, odometerReadings, serviceRecords, vehicles } from '../schema';
import { deleteRows, type Edit, saveRows } from '../syncedRows';

/** Saves new vehicles, each with its eight standard health items. */
export async function createVehicles(
  transaction: Transaction,
  newVehicles: Vehicle[],
): Promise<void> {
  await saveVehicles(transaction, newVehicles);
  await createStandardItems(transaction, newVehicles);
}

export async function saveVehicles(
  transaction: Transaction,
  editedVehicles: Edit<Vehicle>[],
): Promise<void> {
  const vehicleIds = editedVehicles.map((vehicle) => vehicle.id);
  const storedRows = await vehicleAggregate.findRows(transaction, isAnyOf(vehicles.id, vehicleIds));
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));

  const edits = editedVehicles.map(({ purchaseOdometer, ...vehicle }) => {
    const storedMeters = storedRowsById.get(vehicle.id)?.purchaseOdometerMeters;
    return {
      ...vehicle,
      purchaseOdometerMeters: convertEditToMeters(purchaseOdometer, vehicle.unit, storedMeters),
    };
  });
  await saveRows(transaction, vehicleAggregate, edits);
}

/** Deletes the vehicles with their records, photos, readings, health items and drafts. */
export async function deleteVehicles(
  transaction: Transaction,
  vehicleIds: string[],
): Promise<void> {
  await deleteMatchingRecords(transaction, isAnyOf(serviceRecords.vehicleId, vehicleIds));
  await deleteRows(transaction, readingAggregate, isAnyOf(odometerReadings.vehicleId, vehicleIds));
  await deleteRows(transaction, healthItemAggregate, isAnyOf(healthItems.vehicleId, vehicleIds));
  await deleteRows(transaction, vehicleAggregate, isAnyOf(vehicles.id, vehicleIds));
  await deleteOrphanedDrafts(transaction, vehicles);
}
