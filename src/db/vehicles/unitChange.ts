import { and, eq, isNotNull } from 'drizzle-orm';

import { convertOptionalFromMeters, relabelMeters } from '@/domain/distance';
import { getGeneralIntervals } from '@/domain/generalGuidance';
import { type DistanceUnit, isStandardItemKey } from '@/domain/model';

import {
  healthItemAggregate,
  readingAggregate,
  recordAggregate,
  vehicleAggregate,
} from '../aggregates';
import type { Transaction } from '../database';
import { healthItems, odometerReadings, serviceRecords, vehicles } from '../schema';
import { updateRows } from '../syncedRows';

export interface UnitChange {
  sourceUnit: DistanceUnit;
  targetUnit: DistanceUnit;
  /** `convert` keeps the distances, and `relabel` keeps the numbers. */
  mode: 'convert' | 'relabel';
}

export async function changeVehicleUnit(
  transaction: Transaction,
  vehicleId: string,
  { sourceUnit, targetUnit, mode }: UnitChange,
): Promise<void> {
  const adjustMeters = (meters: number): number =>
    mode === 'relabel' ? relabelMeters(meters, sourceUnit, targetUnit) : meters;
  const adjustOptionalMeters = (meters: number | null): number | null =>
    meters === null ? null : adjustMeters(meters);

  await updateRows(transaction, vehicleAggregate, eq(vehicles.id, vehicleId), (row) => ({
    ...row,
    unit: targetUnit,
    purchaseOdometerMeters: adjustMeters(row.purchaseOdometerMeters),
  }));
  if (mode === 'convert') return;

  await updateRows(
    transaction,
    recordAggregate,
    and(eq(serviceRecords.vehicleId, vehicleId), isNotNull(serviceRecords.odometerMeters)),
    (row) => ({ ...row, odometerMeters: adjustOptionalMeters(row.odometerMeters) }),
  );
  await updateRows(
    transaction,
    readingAggregate,
    eq(odometerReadings.vehicleId, vehicleId),
    (row) => ({ ...row, valueMeters: adjustMeters(row.valueMeters) }),
  );
  await updateRows(transaction, healthItemAggregate, eq(healthItems.vehicleId, vehicleId), (row) =>
    hasGeneralDistance(row, sourceUnit)
      ? row
      : { ...row, intervalDistanceMeters: adjustOptionalMeters(row.intervalDistanceMeters) },
  );
}

/** A general interval was not typed by the owner, so its distance is right in either unit. */
function hasGeneralDistance(row: typeof healthItems.$inferSelect, unit: DistanceUnit): boolean {
  return (
    row.source === 'general' &&
    isStandardItemKey(row.key) &&
    convertOptionalFromMeters(row.intervalDistanceMeters, unit) ===
      getGeneralIntervals(row.key, unit).intervalDistance
  );
}
