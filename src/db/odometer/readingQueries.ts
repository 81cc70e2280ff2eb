import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import { convertFromMeters } from '@/domain/distance';
import type { OdometerReading } from '@/domain/model';

import type { Executor } from '../database';
import { odometerReadings, vehicles } from '../schema';
import type { Stored } from '../syncedRows';

/** Lists a vehicle's readings, newest first. */
export async function listReadings(
  executor: Executor,
  vehicleId: string,
  { condition, limit }: { condition?: SQL; limit: number },
): Promise<Stored<OdometerReading>[]> {
  const { id, revision, date, valueMeters, deletedAt } = odometerReadings;
  const rows = await executor
    .select({ id, revision, date, valueMeters, unit: vehicles.unit })
    .from(odometerReadings)
    .innerJoin(vehicles, eq(vehicles.id, odometerReadings.vehicleId))
    .where(and(eq(odometerReadings.vehicleId, vehicleId), isNull(deletedAt), condition))
    .orderBy(desc(date), desc(valueMeters))
    .limit(limit);
  return rows.map(({ valueMeters: meters, unit, ...reading }) => ({
    ...reading,
    vehicleId,
    value: convertFromMeters(meters, unit),
  }));
}
