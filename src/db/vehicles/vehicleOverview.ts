import { and, asc, eq, gt, isNull } from 'drizzle-orm';

import { calculateCostSinceLoggingBegan } from '@/domain/costPerDistance';
import { convertOptionalFromMeters } from '@/domain/distance';
import type { CalendarDate, Vehicle } from '@/domain/model';

import type { Executor } from '../database';
import { findVehicleHealthSummary, type VehicleHealthSummary } from '../health/healthQueries';
import { listRecentRecords, type RecordView } from '../records/recordQueries';
import { serviceRecords } from '../schema';

const RECENT_RECORD_COUNT = 5;

export interface VehicleOverview {
  summary: VehicleHealthSummary;
  /** Null unless the log starts long after the purchase. */
  rateSinceLoggingBegan: number | null;
  recentRecords: RecordView[];
}

export async function findVehicleOverview(
  executor: Executor,
  currentDate: CalendarDate,
  vehicleId: string,
): Promise<VehicleOverview | null> {
  const summary = await findVehicleHealthSummary(executor, currentDate, vehicleId);
  if (summary === null) return null;

  const { vehicle, currentOdometer, totalSpendMinor } = summary;
  return {
    summary,
    rateSinceLoggingBegan: calculateCostSinceLoggingBegan({
      spendMinor: totalSpendMinor,
      purchaseOdometer: vehicle.purchaseOdometer,
      currentOdometer,
      firstPaidOdometer: await findFirstPaidOdometer(executor, vehicle),
      unit: vehicle.unit,
    }),
    recentRecords: await listRecentRecords(executor, vehicleId, RECENT_RECORD_COUNT),
  };
}

async function findFirstPaidOdometer(executor: Executor, vehicle: Vehicle): Promise<number | null> {
  const [record] = await executor
    .select({ odometerMeters: serviceRecords.odometerMeters })
    .from(serviceRecords)
    .where(
      and(
        eq(serviceRecords.vehicleId, vehicle.id),
        isNull(serviceRecords.deletedAt),
        eq(serviceRecords.isPaidByPreviousOwner, false),
        gt(serviceRecords.totalMinor, 0),
      ),
    )
    .orderBy(asc(serviceRecords.date), asc(serviceRecords.odometerMeters))
    .limit(1);
  return convertOptionalFromMeters(record?.odometerMeters ?? null, vehicle.unit);
}
