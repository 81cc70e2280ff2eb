import { convertToMeters } from '@/domain/distance';
import type { OdometerReading } from '@/domain/model';

import { readingAggregate } from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Transaction } from '../database';
import { odometerReadings } from '../schema';
import { deleteRows, type Edit, saveRows } from '../syncedRows';
import { pairWithVehicleUnits } from '../vehicles/vehicleUnits';

export async function saveReadings(
  transaction: Transaction,
  readings: Edit<OdometerReading>[],
): Promise<void> {
  const pairs = await pairWithVehicleUnits(transaction, readings);
  const edits = pairs.map(([{ value, ...reading }, unit]) => ({
    ...reading,
    valueMeters: convertToMeters(value, unit),
  }));
  await saveRows(transaction, readingAggregate, edits);
}

export function deleteReadings(transaction: Transaction, readingIds: string[]): Promise<void> {
  return deleteRows(transaction, readingAggregate, isAnyOf(odometerReadings.id, readingIds));
}
