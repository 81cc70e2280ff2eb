import { range as createRange, sumBy } from 'es-toolkit';

import { addMonths, getMonthEnd, getMonthStart, getYear, listMonths } from './calendarDate';
import type { CalendarDate, RecordCategory } from './model';
import type { DateRange } from './period';

export const REPAIR_CATEGORIES: RecordCategory[] = ['repair', 'part_replacement'];

export interface SpendTotal {
  spendMinor: number;
  /** The part of `spendMinor` in `REPAIR_CATEGORIES`. */
  repairSpendMinor: number;
  recordCount: number;
}

/** The total of one day, or of one month with `date` as the day of its latest record. */
export interface DatedSpend extends SpendTotal {
  date: CalendarDate;
}

export interface ClosedDateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface SpendBucket extends SpendTotal, ClosedDateRange {}

export interface SpendSeries {
  unit: 'month' | 'year';
  /** Consecutive, including those without a record. */
  buckets: SpendBucket[];
}

export interface CumulativeSpend {
  date: CalendarDate;
  totalMinor: number;
}

/** More bars than this are too narrow to tell apart on a phone. */
const MAX_MONTH_BUCKET_COUNT = 36;

export function sumSpend(totals: SpendTotal[]): SpendTotal {
  return {
    spendMinor: sumBy(totals, (total) => total.spendMinor),
    repairSpendMinor: sumBy(totals, (total) => total.repairSpendMinor),
    recordCount: sumBy(totals, (total) => total.recordCount),
  };
}

function sumSpendInRange(rows: DatedSpend[], range: ClosedDateRange): SpendTotal {
  return sumSpend(rows.filter(({ date }) => date >= range.startDate && date <= range.endDate));
}

function getEarlierDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left < right ? left : right;
}

export function getLaterDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}

/** An open range covers every row and at least twelve months. No range runs into a future year. */
function closeRange(
  rows: DatedSpend[],
  range: DateRange,
  currentDate: CalendarDate,
): ClosedDateRange {
  const latestDate = getLaterDate(currentDate, rows.at(-1)?.date ?? currentDate);
  const endDate = getEarlierDate(range.endDate ?? latestDate, `${getYear(latestDate)}-12-31`);
  const startDate =
    range.startDate ??
    getMonthStart(getEarlierDate(rows[0]?.date ?? endDate, addMonths(endDate, -11)));
  return { startDate, endDate: getLaterDate(startDate, endDate) };
}

/**
 * Groups `rows` by month, or by year when `range` has too many months. `rows` lie within `range`,
 * in ascending date order. The first and last bucket are clipped to `range`.
 */
export function buildSpendSeries(
  rows: DatedSpend[],
  range: DateRange,
  currentDate: CalendarDate,
): SpendSeries {
  const { startDate, endDate } = closeRange(rows, range, currentDate);
  const isMonthly = endDate < addMonths(getMonthStart(startDate), MAX_MONTH_BUCKET_COUNT);
  const bucketRanges = isMonthly
    ? listMonths(startDate, endDate).map((month) => ({
        startDate: getMonthStart(month),
        endDate: getMonthEnd(month),
      }))
    : createRange(getYear(startDate), getYear(endDate) + 1).map((year) => ({
        startDate: `${year}-01-01`,
        endDate: `${year}-12-31`,
      }));

  return {
    unit: isMonthly ? 'month' : 'year',
    buckets: bucketRanges.map((bucketRange) => ({
      ...sumSpendInRange(rows, bucketRange),
      startDate: getLaterDate(bucketRange.startDate, range.startDate ?? bucketRange.startDate),
      endDate: getEarlierDate(bucketRange.endDate, range.endDate ?? bucketRange.endDate),
    })),
  };
}

/** The running total after each of `rows` that has spend. */
export function accumulateSpend(rows: DatedSpend[]): CumulativeSpend[] {
  let totalMinor = 0;
  return rows
    .filter((row) => row.spendMinor > 0)
    .map(({ date, spendMinor }) => {
      totalMinor += spendMinor;
      return { date, totalMinor };
    });
}
