import { and, desc, eq, gt, sql } from 'drizzle-orm';

import { addDays } from '@/domain/calendarDate';
import {
  buildCostTrend,
  getTrailingRange,
  hasEnoughHistory,
  listTrendWindows,
  type CostTrendPoint,
  type MeasuredRange,
} from '@/domain/costTrend';
import {
  countUnforecastItems,
  priceService,
  projectServices,
  type ExpectedService,
  type ItemBill,
} from '@/domain/expectedServices';
import type { CalendarDate, ItemKey, Vehicle } from '@/domain/model';
import { ALL_TIME, resolvePeriod } from '@/domain/period';
import {
  assessAgainstReplacement,
  assessCostTrend,
  type BilledDistance,
  type RepairWorth,
} from '@/domain/repairWorth';
import {
  accumulateSpend,
  buildSpendSeries,
  getLaterDate,
  REPAIR_CATEGORIES,
  sumSpend,
  type ClosedDateRange,
  type CumulativeSpend,
  type SpendSeries,
} from '@/domain/spendSeries';
import { isOwned } from '@/domain/vehicle';

import type { Executor } from '../database';
import { findVehicleHealthSummary, type VehicleHealthSummary } from '../health/healthQueries';
import { listDistancesDriven, sumDistanceDriven } from '../odometer/odometerEntries';
import { recordItems, serviceRecords } from '../schema';
import type { Stored } from '../syncedRows';
import { readRecurringIssues, type RecurringIssues } from './recurringIssues';
import {
  findFirstPaidDate,
  findLargestBill,
  listSpendByDate,
  listSpendInRanges,
  readSpendTotal,
} from './spendQueries';

export interface Outlook {
  repairWorth: RepairWorth;
  expectedServices: ExpectedService[];
  unforecastItemCount: number;
}

export interface Analytics {
  vehicle: Stored<Vehicle>;
  /** The current date, or the last day on which a sold vehicle was in use. */
  endDate: CalendarDate;
  cumulativeSpend: CumulativeSpend[];
  spendSeries: SpendSeries;
  costTrend: CostTrendPoint[];
  recurringIssues: RecurringIssues;
  /** Null for a sold vehicle. */
  outlook: Outlook | null;
}

interface SpendLog {
  vehicle: Vehicle;
  firstPaidDate: CalendarDate | null;
  endDate: CalendarDate;
}

/** The cumulative curve of a longer log has one step a month. */
const MAX_DAILY_CURVE_RECORD_COUNT = 200;

async function measureRanges(
  executor: Executor,
  vehicleId: string,
  ranges: ClosedDateRange[],
): Promise<MeasuredRange[]> {
  const [driven] = await listDistancesDriven(executor, ranges, vehicleId);
  const amountsMinor = await listSpendInRanges(executor, vehicleId, ranges);
  return ranges.map((range, index) => ({
    ...range,
    spendMinor: amountsMinor[index] ?? 0,
    distance: driven?.distances[index] ?? 0,
  }));
}

async function readBilledDistance(
  executor: Executor,
  vehicle: Vehicle,
  range: ClosedDateRange,
): Promise<BilledDistance> {
  const filter = { vehicleId: vehicle.id, range };
  return {
    spendMinor: (await readSpendTotal(executor, filter)).spendMinor,
    distance: await sumDistanceDriven(executor, range, vehicle.unit, vehicle.id),
    largestBill: await findLargestBill(executor, filter),
  };
}

async function readRepairWorth(executor: Executor, log: SpendLog): Promise<RepairWorth> {
  const { vehicle, firstPaidDate, endDate } = log;
  const recentRange = getTrailingRange(endDate, 12);

  if (vehicle.replacementMonthlyCostMinor) {
    const filter = { vehicleId: vehicle.id, range: recentRange };
    const repairs = {
      spendMinor: (await readSpendTotal(executor, filter)).repairSpendMinor,
      largestBill: await findLargestBill(executor, filter, REPAIR_CATEGORIES),
    };
    return assessAgainstReplacement(repairs, vehicle.replacementMonthlyCostMinor);
  }
  if (firstPaidDate === null || !hasEnoughHistory(firstPaidDate, endDate)) {
    return { basis: 'none', missingInput: 'history' };
  }
  const earlierRange = { startDate: firstPaidDate, endDate: addDays(recentRange.startDate, -1) };
  return assessCostTrend(
    await readBilledDistance(executor, vehicle, recentRange),
    await readBilledDistance(executor, vehicle, earlierRange),
  );
}

/** Finds the owner's latest bill for the item alone, or else the latest that included it. */
async function findItemBill(
  executor: Executor,
  vehicleId: string,
  itemKey: ItemKey,
): Promise<ItemBill | null> {
  const itemCount = sql<number>`json_array_length(${serviceRecords.itemKeys})`;
  for (const itemCountCondition of [eq(itemCount, 1), gt(itemCount, 1)]) {
    const [bill] = await executor
      .select({ date: recordItems.date, totalMinor: serviceRecords.totalMinor, itemCount })
      .from(recordItems)
      .crossJoin(serviceRecords)
      .where(
        and(
          eq(recordItems.vehicleId, vehicleId),
          eq(recordItems.itemKey, itemKey),
          eq(serviceRecords.id, recordItems.recordId),
          eq(serviceRecords.isPaidByPreviousOwner, false),
          gt(serviceRecords.totalMinor, 0),
          itemCountCondition,
        ),
      )
      .orderBy(desc(recordItems.date), desc(recordItems.odometerMeters))
      .limit(1);
    if (bill) return bill;
  }
  return null;
}

async function readOutlook(
  executor: Executor,
  { health, usage }: VehicleHealthSummary,
  log: SpendLog,
): Promise<Outlook> {
  const expectedServices: ExpectedService[] = [];
  for (const projection of projectServices(health.items, usage, log.endDate)) {
    const bill = await findItemBill(executor, log.vehicle.id, projection.item.key);
    expectedServices.push(priceService(projection, bill));
  }
  return {
    repairWorth: await readRepairWorth(executor, log),
    expectedServices,
    unforecastItemCount: countUnforecastItems(health.items, usage, log.endDate),
  };
}

/** Resolves to null for an unknown or deleted vehicle. */
export async function readAnalytics(
  executor: Executor,
  vehicleId: string,
  currentDate: CalendarDate,
): Promise<Analytics | null> {
  const summary = await findVehicleHealthSummary(executor, currentDate, vehicleId);
  if (summary === null) return null;

  const { vehicle } = summary;
  const monthlySpend = await listSpendByDate(executor, { vehicleId }, 'month');
  const curveSpend =
    sumSpend(monthlySpend).recordCount > MAX_DAILY_CURVE_RECORD_COUNT
      ? monthlySpend
      : await listSpendByDate(executor, { vehicleId }, 'day');
  const firstPaidDate = await findFirstPaidDate(executor, vehicleId);
  const lastUseDate = vehicle.soldDate ?? currentDate;
  const endDate = getLaterDate(lastUseDate, monthlySpend.at(-1)?.date ?? lastUseDate);
  const windows = firstPaidDate === null ? [] : listTrendWindows(firstPaidDate, endDate);
  const log = { vehicle, firstPaidDate, endDate };

  return {
    vehicle,
    endDate,
    cumulativeSpend: accumulateSpend(curveSpend),
    spendSeries: buildSpendSeries(monthlySpend, resolvePeriod(ALL_TIME, endDate), endDate),
    costTrend: buildCostTrend(await measureRanges(executor, vehicleId, windows)),
    recurringIssues: await readRecurringIssues(executor, { vehicleId, endDate }),
    outlook: isOwned(vehicle) ? await readOutlook(executor, summary, log) : null,
  };
}
