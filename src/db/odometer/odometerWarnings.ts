import type { Vehicle } from '@/domain/model';
import { findOdometerWarning, type OdometerEntry, type OdometerWarning } from '@/domain/odometer';

import type { Executor } from '../database';
import { findOdometerContext } from './odometerEntries';

/** Checks `entry` against the vehicle's other entries. `entry.id` is set when it is being edited. */
export async function checkOdometerEntry(
  executor: Executor,
  vehicle: Pick<Vehicle, 'id' | 'unit'>,
  entry: OdometerEntry & { id?: string },
): Promise<OdometerWarning | null> {
  const context = await findOdometerContext(executor, {
    vehicleId: vehicle.id,
    date: entry.date,
    excludedId: entry.id,
  });
  return findOdometerWarning(entry, context, vehicle.unit);
}
