import { and, asc, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { convertFromMeters } from '@/domain/distance';
import type { Vehicle } from '@/domain/model';

import type { Executor } from '../database';
import { odometerReadings, serviceRecords, vehicles } from '../schema';
import type { Stored } from '../syncedRows';

export interface VehicleSummary {
  vehicle: Stored<Vehicle>;
  /** The highest of the purchase odometer, the readings and the records. */
  currentOdometer: number;
  /** Excludes the costs of a previous owner. */
  totalSpendMinor: number;
}

/** Lists live vehicles, sold ones included, in the order of their creation. */
export async function listVehicles(executor: Executor): Promise<Stored<Vehicle>[]> {
  const rows = await executor
    .select()
    .from(vehicles)
    .where(isNull(vehicles.deletedAt))
    .orderBy(...CREATION_ORDER);
  return rows.map(convertVehicleRow);
}

export async function findVehicle(
  executor: Executor,
  vehicleId: string,
): Promise<Stored<Vehicle> | null> {
  const [row] = await executor.select().from(vehicles).where(matchLiveVehicles(vehicleId));
  return row ? convertVehicleRow(row) : null;
}

/** Like `listVehicles`, with the derived figures. `vehicleId` limits the list to one vehicle. */
export async function listVehicleSummaries(
  executor: Executor,
  vehicleId?: string,
): Promise<VehicleSummary[]> {
  const liveRecords = and(
    eq(serviceRecords.vehicleId, vehicles.id),
    isNull(serviceRecords.deletedAt),
  );
  const highestRecord = executor
    .select({ meters: sql`coalesce(max(${serviceRecords.odometerMeters}), 0)` })
    .from(serviceRecords)
    .where(liveRecords);
  const highestReading = executor
    .select({ meters: sql`coalesce(max(${odometerReadings.valueMeters}), 0)` })
    .from(odometerReadings)
    .where(and(eq(odometerReadings.vehicleId, vehicles.id), isNull(odometerReadings.deletedAt)));
  const totalSpend = executor
    .select({ amountMinor: sql`coalesce(sum(${serviceRecords.totalMinor}), 0)` })
    .from(serviceRecords)
    .where(and(liveRecords, eq(serviceRecords.isPaidByPreviousOwner, false)));

  const rows = await executor
    .select({
      vehicle: vehicles,
      currentMeters: sql<number>`max(${vehicles.purchaseOdometerMeters}, ${highestRecord}, ${highestReading})`,
      totalSpendMinor: sql<number>`${totalSpend}`,
    })
    .from(vehicles)
    .where(matchLiveVehicles(vehicleId))
    .orderBy(...CREATION_ORDER);

  return rows.map(({ vehicle, currentMeters, totalSpendMinor }) => ({
    vehicle: convertVehicleRow(vehicle),
    currentOdometer: convertFromMeters(currentMeters, vehicle.unit),
    totalSpendMinor,
  }));
}

export async function findVehicleSummary(
  executor: Executor,
  vehicleId: string,
): Promise<VehicleSummary | null> {
  const [summary] = await listVehicleSummaries(executor, vehicleId);
  return summary ?? null;
}

const CREATION_ORDER = [asc(vehicles.createdAt), asc(vehicles.name), asc(vehicles.id)];

export function matchLiveVehicles(vehicleId?: string): SQL | undefined {
  return and(
    isNull(vehicles.deletedAt),
    vehicleId === undefined ? undefined : eq(vehicles.id, vehicleId),
  );
}

function convertVehicleRow(row: typeof vehicles.$inferSelect): Stored<Vehicle> {
  const { createdAt, updatedAt, deletedAt, purchaseOdometerMeters, ...vehicle } = row;
  return { ...vehicle, purchaseOdometer: convertFromMeters(purchaseOdometerMeters, row.unit) };
}
