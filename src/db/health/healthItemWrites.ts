import { v5 as createNameBasedUuid } from 'uuid';

import { convertOptionalToMeters } from '@/domain/distance';
import { getGeneralIntervals } from '@/domain/generalGuidance';
import { type HealthItem, STANDARD_ITEM_KEYS, type Vehicle } from '@/domain/model';

import { healthItemAggregate } from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Transaction } from '../database';
import { healthItems } from '../schema';
import { deleteRows, type Edit, saveRows } from '../syncedRows';
import { pairWithVehicleUnits } from '../vehicles/vehicleUnits';

export async function saveHealthItems(
  transaction: Transaction,
  items: Edit<HealthItem>[],
): Promise<void> {
  const pairs = await pairWithVehicleUnits(transaction, items);
  const edits = pairs.map(([{ intervalDistance, ...item }, unit]) => ({
    ...item,
    intervalDistanceMeters: convertOptionalToMeters(intervalDistance, unit),
  }));
  await saveRows(transaction, healthItemAggregate, edits);
}

export function deleteHealthItems(transaction: Transaction, itemIds: string[]): Promise<void> {
  return deleteRows(transaction, healthItemAggregate, isAnyOf(healthItems.id, itemIds));
}

/** The ids derive from the vehicle id and the key, so they are the same on every phone. */
export function createStandardItems(transaction: Transaction, vehicles: Vehicle[]): Promise<void> {
  const edits = vehicles.flatMap((vehicle) =>
    STANDARD_ITEM_KEYS.map((key) => {
      // Storing the exact kilometer figure keeps it round after a change of unit.
      const { intervalDistance, intervalDays } = getGeneralIntervals(key, 'km');
      return {
        id: createNameBasedUuid(key, vehicle.id),
        vehicleId: vehicle.id,
        key,
        name: null,
        intervalDistanceMeters: convertOptionalToMeters(intervalDistance, 'km'),
        intervalDays,
        source: 'general' as const,
        initialDueDate: null,
      };
    }),
  );
  return saveRows(transaction, healthItemAggregate, edits);
}
