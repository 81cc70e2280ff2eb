import { eq, inArray, type SQL } from 'drizzle-orm';

import { convertEditToMeters, convertOptionalToMeters } from '@/domain/distance';
import type { DistanceUnit, ServiceRecord } from '@/domain/model';

import { photoAggregate, recordAggregate } from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Transaction } from '../database';
import { deleteOrphanedDrafts } from '../drafts';
import { photos, serviceRecords } from '../schema';
import { deleteRows, type Edit, saveRows } from '../syncedRows';
import { pairWithVehicleUnits } from '../vehicles/vehicleUnits';

export async function saveRecords(
  transaction: Transaction,
  records: Edit<ServiceRecord>[],
): Promise<void> {
  const pairs = await pairWithVehicleUnits(transaction, records);
  const edits = pairs.map(([{ odometer, ...record }, unit]) => ({
    ...record,
    odometerMeters: convertOptionalToMeters(odometer, unit),
  }));
  await saveRows(transaction, recordAggregate, edits);
}

/**
 * Saves a form's record, whose odometer was typed in `unit`. Since the form opened, a sync may have
 * changed the vehicle's unit, or deleted the vehicle, in which case Review lists the record.
 */
export async function saveRecordInUnit(
  transaction: Transaction,
  { odometer, ...record }: Edit<ServiceRecord>,
  unit: DistanceUnit,
): Promise<void> {
  const [storedRow] = await recordAggregate.findRows(transaction, eq(serviceRecords.id, record.id));
  const storedMeters = storedRow?.odometerMeters ?? undefined;
  const odometerMeters =
    odometer === null ? null : convertEditToMeters(odometer, unit, storedMeters);
  await saveRows(transaction, recordAggregate, [{ ...record, odometerMeters }]);
}

export function deleteRecords(transaction: Transaction, recordIds: string[]): Promise<void> {
  return deleteMatchingRecords(transaction, isAnyOf(serviceRecords.id, recordIds));
}

/** Deletes the records that match `condition`, with their photos and drafts. */
export async function deleteMatchingRecords(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const recordIds = transaction
    .select({ id: serviceRecords.id })
    .from(serviceRecords)
    .where(condition);
  await deleteRows(transaction, photoAggregate, inArray(photos.recordId, recordIds));
  await deleteRows(transaction, recordAggregate, condition);
  await deleteOrphanedDrafts(transaction, serviceRecords);
}
