import { and, isNull } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { DistanceUnit } from '@/domain/model';

import { isAnyOf } from '../bulk';
import type { Executor } from '../database';
import { vehicles } from '../schema';

/** Pairs each child with its vehicle's unit. Throws if a vehicle is missing or deleted. */
export async function pairWithVehicleUnits<Child extends { vehicleId: string }>(
  executor: Executor,
  children: Child[],
): Promise<[Child, DistanceUnit][]> {
  const vehicleIds = uniq(children.map((child) => child.vehicleId));
  const rows = await executor
    .select({ id: vehicles.id, unit: vehicles.unit })
    .from(vehicles)
    .where(and(isAnyOf(vehicles.id, vehicleIds), isNull(vehicles.deletedAt)));
  const unitsByVehicleId = new Map(rows.map((row) => [row.id, row.unit]));

  return children.map((child) => {
    const unit = unitsByVehicleId.get(child.vehicleId);
    if (unit === undefined) {
      throw new Error(`No live vehicle has vehicleId ${child.vehicleId}`);
    }
    return [child, unit];
  });
}
