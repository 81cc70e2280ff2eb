import { eq } from 'drizzle-orm';

import { convertToMeters } from '@/domain/distance';
import type { OdometerReading } from '@/domain/model';

import { readingAggregate } from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Transaction } from '../database';
import { odometerReadings } from '../schema';
import { deleteRows, type Edit, saveRows } from '../syncedRows';
import { pairWithVehicleUnits } from '../vehicles/vehicleUnits';
import { listReadings } from './readingQueries';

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

/** Adds a reading. It replaces one of the same date, so that entering it again corrects a typo. */
export async function addReading(
  transaction: Transaction,
  reading: Omit<OdometerReading, 'id'>,
): Promise<void> {
  const [sameDayReading] = await listReadings(transaction, reading.vehicleId, {
    condition: eq(odometerReadings.date, reading.date),
    limit: 1,
  });
  const id = sameDayReading?.id ?? transaction.createUuid();
  await saveReadings(transaction, [{ ...reading, id }]);
}

export function deleteReadings(transaction: Transaction, readingIds: string[]): Promise<void> {
  return deleteRows(transaction, readingAggregate, isAnyOf(odometerReadings.id, readingIds));
}
