import { and, eq, gte } from 'drizzle-orm';

import { convertToMeters } from '@/domain/distance';
import type { CalendarDate, Vehicle } from '@/domain/model';
import type { OdometerEntry } from '@/domain/odometer';

import type { Transaction } from '../database';
import { listRecordViews } from '../records/recordQueries';
import { odometerReadings, serviceRecords } from '../schema';
import { listReadings } from './readingQueries';
import { addReading, saveReadings } from './readingWrites';

/** The current odometer cannot be lowered, because `entry` is higher. */
export class HigherEntryError extends Error {
  override name = 'HigherEntryError';

  constructor(
    readonly source: 'record' | 'reading',
    readonly entry: OdometerEntry,
  ) {
    super(`The ${source} of ${entry.date} has the higher odometer value ${entry.value}`);
  }
}

/**
 * Makes `value` the current odometer: a higher value is a new reading, and a lower one corrects
 * the latest reading. Throws `HigherEntryError` if any other entry is higher.
 */
export async function setCurrentOdometer(
  transaction: Transaction,
  vehicle: Pick<Vehicle, 'id' | 'unit'>,
  value: number,
  currentDate: CalendarDate,
): Promise<void> {
  // The least stored distance that rounds to more than `value`.
  const higherMeters = convertToMeters(value + 0.5, vehicle.unit);

  const [higherRecord] = await listRecordViews(transaction, {
    condition: and(
      eq(serviceRecords.vehicleId, vehicle.id),
      gte(serviceRecords.odometerMeters, higherMeters),
    ),
    limit: 1,
  });
  if (higherRecord?.record.odometer) {
    const { date, odometer } = higherRecord.record;
    throw new HigherEntryError('record', { date, value: odometer });
  }

  const [latestReading] = await listReadings(transaction, vehicle.id, { limit: 1 });
  const higherReadings = await listReadings(transaction, vehicle.id, {
    condition: gte(odometerReadings.valueMeters, higherMeters),
    limit: 2,
  });
  const higherOldReading = higherReadings.find((reading) => reading.id !== latestReading?.id);
  if (higherOldReading) throw new HigherEntryError('reading', higherOldReading);

  if (latestReading && latestReading.value > value) {
    await saveReadings(transaction, [{ ...latestReading, value }]);
  } else {
    await addReading(transaction, { vehicleId: vehicle.id, date: currentDate, value });
  }
}
