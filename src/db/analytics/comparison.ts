import { keyBy } from 'es-toolkit';

import type { Comparable } from '@/domain/comparison';
import { calculateCostPerDistance, convertCostPerDistance } from '@/domain/costPerDistance';
import { convertDistance } from '@/domain/distance';
import type { CalendarDate, DistanceUnit, Vehicle } from '@/domain/model';
import type { DateRange } from '@/domain/period';
import { isOwned } from '@/domain/vehicle';
import type { HealthScore } from '@/domain/vehicleHealth';

import type { Executor } from '../database';
import { listVehicleHealthSummaries } from '../health/healthQueries';
import { listDistancesDriven } from '../odometer/odometerEntries';
import { listSpendByVehicle } from './spendQueries';

export interface ComparisonRequest {
  range: DateRange;
  unit: DistanceUnit;
  currentDate: CalendarDate;
}

export interface ComparedVehicle extends Comparable {
  vehicle: Vehicle;
  /** In the unit of the request. */
  distance: number;
  health: HealthScore;
}

/**
 * Lists every vehicle with its spend and cost per distance in `range`, and its current score. A
 * vehicle with neither a record nor a distance in `range` has no spend, so it cannot be the cheapest.
 */
export async function listComparedVehicles(
  executor: Executor,
  { range, unit, currentDate }: ComparisonRequest,
): Promise<ComparedVehicle[]> {
  const summaries = await listVehicleHealthSummaries(executor, currentDate);
  const totals = keyBy(await listSpendByVehicle(executor, range), (row) => row.vehicleId);
  const driven = keyBy(await listDistancesDriven(executor, [range]), (row) => row.vehicleId);

  return summaries.map(({ vehicle, health }) => {
    const distance = driven[vehicle.id]?.distances[0] ?? 0;
    const spendMinor = totals[vehicle.id]?.spendMinor ?? (distance > 0 ? 0 : null);
    const rateMinor = calculateCostPerDistance(spendMinor ?? 0, distance);
    return {
      vehicle,
      distance: convertDistance(distance, vehicle.unit, unit),
      health,
      figures: {
        spend: spendMinor,
        costPerDistance:
          rateMinor === null ? null : convertCostPerDistance(rateMinor, vehicle.unit, unit),
        score: isOwned(vehicle) ? health.score : null,
      },
    };
  });
}
