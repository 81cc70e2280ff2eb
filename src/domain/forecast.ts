import { sortBy } from 'es-toolkit';

import { addDays, countDaysBetween } from './calendarDate';
import { DAYS_PER_YEAR } from './generalGuidance';
import { evaluateItem, isAttentionStatus, type ItemHealth } from './itemHealth';
import { MAX_INTERVAL_DAYS } from './limits';
import type { CalendarDate } from './model';
import type { OdometerEntry } from './odometer';

export interface VehicleUsage {
  dailyDistance: number;
  /** The date of the latest odometer entry, from which a forecast extrapolates. */
  odometerDate: CalendarDate;
}

export interface DueForecast {
  /** In the past when the vehicle has probably been driven beyond the interval already. */
  date: CalendarDate;
  /** True when `date` is extrapolated from usage, false when it is the calendar due date. */
  isEstimate: boolean;
}

const USAGE_WINDOW_DAYS = 180;
const MIN_USAGE_SPAN_DAYS = 14;
const MAX_FRESH_ODOMETER_AGE_DAYS = 30;

export function getUsageWindowStart(currentDate: CalendarDate): CalendarDate {
  return addDays(currentDate, -USAGE_WINDOW_DAYS);
}

function calculateUsage(sortedEntries: OdometerEntry[]): VehicleUsage | null {
  const firstEntry = sortedEntries[0];
  const lastEntry = sortedEntries.at(-1);
  if (firstEntry === undefined || lastEntry === undefined) return null;
  const dayCount = countDaysBetween(firstEntry.date, lastEntry.date);
  const distance = lastEntry.value - firstEntry.value;
  if (dayCount < MIN_USAGE_SPAN_DAYS || distance < 0) return null;
  return { dailyDistance: distance / dayCount, odometerDate: lastEntry.date };
}

/**
 * Uses the entries of the usage window, else the whole log. Only three entries matter, so a caller
 * may omit the rest: the earliest, the earliest from `getUsageWindowStart` on, and the latest.
 */
export function estimateUsage(
  entries: OdometerEntry[],
  currentDate: CalendarDate,
): VehicleUsage | null {
  const sortedEntries = sortBy(entries, ['date', 'value']);
  const windowStart = getUsageWindowStart(currentDate);
  const recentEntries = sortedEntries.filter((entry) => entry.date >= windowStart);
  return calculateUsage(recentEntries) ?? calculateUsage(sortedEntries);
}

export function getMonthlyDistance({ dailyDistance }: VehicleUsage): number {
  return Math.round((dailyDistance * DAYS_PER_YEAR) / 12);
}

function estimateDistanceDueDate(
  { distance }: ItemHealth,
  usage: VehicleUsage | null,
): CalendarDate | null {
  if (distance === null || usage === null || usage.dailyDistance === 0) return null;
  const dayCount = Math.ceil(distance.remaining / usage.dailyDistance);
  return dayCount > MAX_INTERVAL_DAYS ? null : addDays(usage.odometerDate, dayCount);
}

/** Returns the date on which the first interval ends; null for an unknown or overdue item. */
export function forecastDueDate(item: ItemHealth, usage: VehicleUsage | null): DueForecast | null {
  if (item.status === 'unknown' || item.status === 'overdue') return null;
  const calendarDate = item.calendar?.dueDate ?? null;
  const distanceDate = estimateDistanceDueDate(item, usage);
  if (distanceDate !== null && (calendarDate === null || distanceDate < calendarDate)) {
    return { date: distanceDate, isEstimate: true };
  }
  return calendarDate === null ? null : { date: calendarDate, isEstimate: false };
}

/**
 * Lists the items whose status would be worse at the extrapolated odometer. Empty while the latest
 * odometer entry is at most 30 days old.
 */
export function listProbablyDueItems(
  items: ItemHealth[],
  currentOdometer: number,
  usage: VehicleUsage | null,
  currentDate: CalendarDate,
): ItemHealth[] {
  if (usage === null) return [];
  const odometerAgeDays = countDaysBetween(usage.odometerDate, currentDate);
  if (odometerAgeDays <= MAX_FRESH_ODOMETER_AGE_DAYS) return [];
  const estimatedOdometer = currentOdometer + Math.round(usage.dailyDistance * odometerAgeDays);
  return items.filter((item) => {
    const { status } = evaluateItem(item, estimatedOdometer, currentDate);
    return isAttentionStatus(status) && status !== item.status;
  });
}
