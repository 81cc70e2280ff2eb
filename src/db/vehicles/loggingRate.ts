import { and, asc, eq, gt, isNotNull, isNull } from 'drizzle-orm';

import { calculateCostSinceLoggingBegan } from '@/domain/costPerDistance';
import { convertOptionalFromMeters } from '@/domain/distance';

import type { Executor } from '../database';
import { serviceRecords } from '../schema';
import { findVehicleSummary } from './vehicleQueries';

/** The cost per distance since the first record that the owner paid for, where it applies. */
export async function findCostSinceLoggingBegan(
  executor: Executor,
  vehicleId: string,
): Promise<number | null> {
  const summary = await findVehicleSummary(executor, vehicleId);
  if (summary === null) return null;

  const [firstPaidRecord] = await executor
    .select({ odometerMeters: serviceRecords.odometerMeters })
    .from(serviceRecords)
    .where(
      and(
        eq(serviceRecords.vehicleId, vehicleId),
        isNull(serviceRecords.deletedAt),
        eq(serviceRecords.isPaidByPreviousOwner, false),
        gt(serviceRecords.totalMinor, 0),
        isNotNull(serviceRecords.odometerMeters),
      ),
    )
    .orderBy(asc(serviceRecords.date), asc(serviceRecords.odometerMeters))
    .limit(1);

  const { purchaseOdometer, unit } = summary.vehicle;
  return calculateCostSinceLoggingBegan({
    spendMinor: summary.totalSpendMinor,
    purchaseOdometer,
    currentOdometer: summary.currentOdometer,
    firstPaidOdometer: convertOptionalFromMeters(firstPaidRecord?.odometerMeters ?? null, unit),
    unit,
  });
}
