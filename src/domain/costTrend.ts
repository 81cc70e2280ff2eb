import { range as createRange } from 'es-toolkit';

import { addDays, addMonths, listMonths } from './calendarDate';
import { calculateCostPerDistance } from './costPerDistance';
import type { CalendarDate } from './model';
import { getLaterDate, type ClosedDateRange } from './spendSeries';

export interface MeasuredRange extends ClosedDateRange {
  spendMinor: number;
  distance: number;
}

export interface CostTrendPoint extends MeasuredRange {
  rateMinor: number;
}

/** The months of log from which a year can be compared with the time before it. */
export const MIN_HISTORY_MONTH_COUNT = 18;
/** In a shorter window the first bill alone would set the rate. */
export const MIN_WINDOW_MONTH_COUNT = 3;
const MAX_WINDOW_COUNT = 24;

/** Exactly `monthCount` months that end on `endDate`, unlike a period of calendar months. */
export function getTrailingRange(endDate: CalendarDate, monthCount: number): ClosedDateRange {
  return { startDate: addDays(addMonths(endDate, -monthCount), 1), endDate };
}

export function hasEnoughHistory(firstPaidDate: CalendarDate, endDate: CalendarDate): boolean {
  return addMonths(firstPaidDate, MIN_HISTORY_MONTH_COUNT) <= endDate;
}

/**
 * Lists evenly spaced 12-month windows, the last of which ends on `endDate`. A young log also gets
 * windows that are cut short by `firstPaidDate`, so that it has a trend at all.
 */
export function listTrendWindows(
  firstPaidDate: CalendarDate,
  endDate: CalendarDate,
): ClosedDateRange[] {
  const minMonthCount = hasEnoughHistory(firstPaidDate, endDate) ? 12 : MIN_WINDOW_MONTH_COUNT;
  const firstEndDate = addMonths(firstPaidDate, minMonthCount);
  if (firstEndDate > endDate) return [];

  const monthCount = listMonths(firstEndDate, endDate).length;
  return createRange(0, monthCount, Math.ceil(monthCount / MAX_WINDOW_COUNT))
    .map((monthOffset) => getTrailingRange(addMonths(endDate, -monthOffset), 12))
    .filter((window) => window.endDate >= firstEndDate)
    .map((window) => ({ ...window, startDate: getLaterDate(window.startDate, firstPaidDate) }))
    .reverse();
}

/** Each point is one window's spend over its distance. A window without distance has no point. */
export function buildCostTrend(windows: MeasuredRange[]): CostTrendPoint[] {
  return windows.flatMap((window) => {
    const rateMinor = calculateCostPerDistance(window.spendMinor, window.distance);
    return rateMinor === null ? [] : [{ ...window, rateMinor }];
  });
}
