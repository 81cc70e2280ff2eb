import { and, asc, count, desc, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import type { CalendarDate, RecordCategory } from '@/domain/model';
import type { DateRange } from '@/domain/period';
import type { Bill } from '@/domain/repairWorth';
import {
  REPAIR_CATEGORIES,
  sumSpend,
  type ClosedDateRange,
  type DatedSpend,
  type SpendTotal,
} from '@/domain/spendSeries';

import type { Executor } from '../database';
import { matchDateRange } from '../records/historyFilter';
import { IS_VISIBLE_RECORD } from '../records/recordQueries';
import { serviceRecords, vehicles } from '../schema';

export interface SpendFilter {
  /** Undefined selects every vehicle. */
  vehicleId?: string;
  /** Undefined selects every date. */
  range?: DateRange;
}

export interface CategorySpend extends SpendTotal {
  category: RecordCategory;
}

export interface VehicleSpendTotal extends SpendTotal {
  vehicleId: string;
  name: string;
}

const { category, date, totalMinor } = serviceRecords;

const isRepair = inArray(category, REPAIR_CATEGORIES);
const spendColumns = {
  spendMinor: sql<number>`coalesce(sum(${totalMinor}), 0)`,
  repairSpendMinor: sql<number>`coalesce(sum(${totalMinor}) filter (where ${isRepair}), 0)`,
  recordCount: count(),
};

/**
 * Matches the records in `filter` that no previous owner paid for, in a join with `vehicles`. With
 * `vehicles` as the outer loop of a cross join, SQLite reads only the records' covering index.
 */
export function matchOwnRecords({ vehicleId, range }: SpendFilter): SQL | undefined {
  return and(
    IS_VISIBLE_RECORD,
    eq(serviceRecords.isPaidByPreviousOwner, false),
    vehicleId === undefined ? undefined : eq(vehicles.id, vehicleId),
    range && matchDateRange(range),
  );
}

/** Lists the days or months that have a record, earliest first. */
export function listSpendByDate(
  executor: Executor,
  filter: SpendFilter,
  unit: 'day' | 'month',
): Promise<DatedSpend[]> {
  const groupKey = unit === 'day' ? sql`${date}` : sql`substr(${date}, 1, 7)`;
  return executor
    .select({ date: sql<string>`max(${date})`, ...spendColumns })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(matchOwnRecords(filter))
    .groupBy(groupKey)
    .orderBy(groupKey);
}

/** Lists the categories that have a record, highest spend first. */
export function listSpendByCategory(
  executor: Executor,
  filter: SpendFilter,
): Promise<CategorySpend[]> {
  return executor
    .select({ category, ...spendColumns })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(matchOwnRecords(filter))
    .groupBy(category)
    .orderBy(desc(spendColumns.spendMinor), asc(category));
}

/** Lists the vehicles that have a record, highest spend first. */
export function listSpendByVehicle(
  executor: Executor,
  range: DateRange,
): Promise<VehicleSpendTotal[]> {
  return executor
    .select({ vehicleId: vehicles.id, name: vehicles.name, ...spendColumns })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(matchOwnRecords({ range }))
    .groupBy(vehicles.id)
    .orderBy(desc(spendColumns.spendMinor), asc(vehicles.name));
}

export async function findLargestBill(
  executor: Executor,
  filter: SpendFilter,
  categories?: RecordCategory[],
): Promise<Bill | null> {
  const [bill] = await executor
    .select({ recordId: serviceRecords.id, date, totalMinor })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(
      and(matchOwnRecords(filter), gt(totalMinor, 0), categories && inArray(category, categories)),
    )
    .orderBy(desc(totalMinor), desc(date))
    .limit(1);
  return bill ?? null;
}

export async function hasOwnRecords(executor: Executor, filter: SpendFilter): Promise<boolean> {
  const rows = await executor
    .select({ date })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(matchOwnRecords(filter))
    .limit(1);
  return rows.length > 0;
}

export async function readSpendTotal(executor: Executor, filter: SpendFilter): Promise<SpendTotal> {
  const rows = await executor
    .select(spendColumns)
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(matchOwnRecords(filter));
  return sumSpend(rows);
}

export async function findFirstPaidDate(
  executor: Executor,
  vehicleId: string,
): Promise<CalendarDate | null> {
  const [row] = await executor
    .select({ date })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(and(matchOwnRecords({ vehicleId }), gt(totalMinor, 0)))
    .orderBy(date)
    .limit(1);
  return row?.date ?? null;
}

/** Lists the spend in each of `ranges`, which may overlap, in their order. */
export async function listSpendInRanges(
  executor: Executor,
  vehicleId: string,
  ranges: ClosedDateRange[],
): Promise<number[]> {
  const isInRange = sql`${date} between date_range.value ->> 'startDate' and date_range.value ->> 'endDate'`;
  const rangeSpend = executor
    .select({ spendMinor: spendColumns.spendMinor })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(and(matchOwnRecords({ vehicleId }), isInRange));
  const rows = await executor
    .select({ spendMinor: sql<number>`${rangeSpend}` })
    .from(sql`json_each(${JSON.stringify(ranges)}) as date_range`)
    .orderBy(sql`date_range.key`);
  return rows.map((row) => row.spendMinor);
}
