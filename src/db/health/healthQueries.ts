import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { groupBy } from 'es-toolkit';

import { convertOptionalFromMeters } from '@/domain/distance';
import { estimateUsage, getUsageWindowStart, type VehicleUsage } from '@/domain/forecast';
import type { TrackedItem } from '@/domain/itemHealth';
import type { CalendarDate } from '@/domain/model';
import { evaluateVehicleHealth, type VehicleHealth } from '@/domain/vehicleHealth';

import type { Executor } from '../database';
import { healthItems, recordItems, vehicles } from '../schema';
import type { Stored } from '../syncedRows';
import {
  listVehicleSummaries,
  matchLiveVehicles,
  type VehicleSummary,
} from '../vehicles/vehicleQueries';
import { getUsageEntriesByVehicleId } from './usageEntries';

export interface VehicleHealthSummary extends VehicleSummary {
  /** The items as read, for an edit; `health` holds their evaluation. */
  storedItems: Stored<TrackedItem>[];
  health: VehicleHealth;
  /** Null until two odometer entries are at least 14 days apart. */
  usage: VehicleUsage | null;
}

/** Lists the items of every live vehicle, or of `vehicleId`, in no particular order. */
export async function listTrackedItems(
  executor: Executor,
  vehicleId?: string,
): Promise<Stored<TrackedItem>[]> {
  const services = alias(recordItems, 'services');
  const lastServiceRowId = executor
    .select({ rowId: sql`rowid` })
    .from(services)
    .where(
      and(eq(services.vehicleId, healthItems.vehicleId), eq(services.itemKey, healthItems.key)),
    )
    .orderBy(desc(services.date), desc(services.odometerMeters), desc(services.recordId))
    .limit(1);

  const rows = await executor
    .select({
      id: healthItems.id,
      revision: healthItems.revision,
      vehicleId: healthItems.vehicleId,
      key: healthItems.key,
      name: healthItems.name,
      intervalDays: healthItems.intervalDays,
      source: healthItems.source,
      initialDueDate: healthItems.initialDueDate,
      intervalMeters: healthItems.intervalDistanceMeters,
      unit: vehicles.unit,
      recordId: recordItems.recordId,
      date: recordItems.date,
      odometerMeters: recordItems.odometerMeters,
    })
    .from(vehicles)
    .innerJoin(
      healthItems,
      and(eq(healthItems.vehicleId, vehicles.id), isNull(healthItems.deletedAt)),
    )
    .leftJoin(recordItems, sql`${recordItems}.rowid = ${lastServiceRowId}`)
    .where(matchLiveVehicles(vehicleId));

  // Named fields, because a rest and a spread over a fleet's items are measurably slower.
  return rows.map((row) => ({
    id: row.id,
    revision: row.revision,
    vehicleId: row.vehicleId,
    key: row.key,
    name: row.name,
    intervalDistance: convertOptionalFromMeters(row.intervalMeters, row.unit),
    intervalDays: row.intervalDays,
    source: row.source,
    initialDueDate: row.initialDueDate,
    lastService:
      row.recordId === null || row.date === null
        ? null
        : {
            recordId: row.recordId,
            date: row.date,
            odometer: convertOptionalFromMeters(row.odometerMeters, row.unit),
          },
  }));
}

/** Extends `listVehicleSummaries`, with three queries for any number of vehicles. */
export async function listVehicleHealthSummaries(
  executor: Executor,
  currentDate: CalendarDate,
  vehicleId?: string,
): Promise<VehicleHealthSummary[]> {
  const summaries = await listVehicleSummaries(executor, vehicleId);
  const items = await listTrackedItems(executor, vehicleId);
  const windowStart = getUsageWindowStart(currentDate);
  const entriesByVehicleId = await getUsageEntriesByVehicleId(executor, windowStart, vehicleId);
  const itemsByVehicleId = groupBy(items, (item) => item.vehicleId);

  return summaries.map((summary) => {
    const { vehicle, currentOdometer } = summary;
    const storedItems = itemsByVehicleId[vehicle.id] ?? [];
    return {
      ...summary,
      storedItems,
      health: evaluateVehicleHealth(
        { powertrain: vehicle.powertrain, currentOdometer },
        storedItems,
        currentDate,
      ),
      usage: estimateUsage(entriesByVehicleId.get(vehicle.id) ?? [], currentDate),
    };
  });
}

export async function findVehicleHealthSummary(
  executor: Executor,
  currentDate: CalendarDate,
  vehicleId: string,
): Promise<VehicleHealthSummary | null> {
  const [summary] = await listVehicleHealthSummaries(executor, currentDate, vehicleId);
  return summary ?? null;
}
