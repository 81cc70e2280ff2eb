import { inArray, type SQL } from 'drizzle-orm';

import { convertOptionalToMeters } from '@/domain/distance';
import type { ServiceRecord } from '@/domain/model';

import { photoAggregate, recordAggregate } from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Transaction } from '../database';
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

export function deleteRecords(transaction: Transaction, recordIds: string[]): Promise<void> {
  return deleteMatchingRecords(transaction, isAnyOf(serviceRecords.id, recordIds));
}

/** Deletes the records that match `condition`, and their photos. */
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
}
