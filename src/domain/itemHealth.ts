import { addDays, countDaysBetween, MAX_CALENDAR_DATE } from './calendarDate';
import type { ServiceIntervals } from './generalGuidance';
import type { CalendarDate, HealthItem } from './model';

export type AttentionStatus = 'due_soon' | 'overdue';
export type ItemStatus = 'ok' | AttentionStatus | 'unknown';
export type IntervalKind = 'distance' | 'calendar';

/** The input that an item with status `unknown` lacks. */
export type MissingInput = 'interval' | 'service' | 'service_odometer';

export interface ItemService {
  recordId: string;
  date: CalendarDate;
  odometer: number | null;
}

export interface TrackedItem extends HealthItem {
  /** The item's record with the latest date, then the highest odometer. */
  lastService: ItemService | null;
}

/** Progress through one interval. `remaining` is negative once the interval is exceeded. */
interface IntervalProgress {
  wear: number;
  remaining: number;
}

export interface DistanceProgress extends IntervalProgress {
  dueOdometer: number;
}

export interface CalendarProgress extends IntervalProgress {
  dueDate: CalendarDate;
  intervalDays: number;
}

export interface ItemHealth extends TrackedItem {
  status: ItemStatus;
  /** Null unless `status` is `unknown`. */
  missingInput: MissingInput | null;
  /** The larger of the two intervals' wear; 0 when `status` is `unknown`. */
  wear: number;
  /** The interval that sets `wear`; null when `status` is `unknown`. */
  limitingInterval: IntervalKind | null;
  distance: DistanceProgress | null;
  calendar: CalendarProgress | null;
}

export interface StatusChange {
  date: CalendarDate;
  status: AttentionStatus;
}

const DUE_SOON_PERCENT = 80;

/** Scales the wear of a custom item that has an `initialDueDate` and no `intervalDays`. */
const DUE_DATE_ONLY_INTERVAL_DAYS = 365;

export function isAttentionStatus(status: ItemStatus): status is AttentionStatus {
  return status === 'due_soon' || status === 'overdue';
}

export function hasInterval(item: ServiceIntervals): boolean {
  return item.intervalDistance !== null || item.intervalDays !== null;
}

export function getWearStatus(wear: number): 'ok' | AttentionStatus {
  if (wear > 1) return 'overdue';
  return wear >= DUE_SOON_PERCENT / 100 ? 'due_soon' : 'ok';
}

function calculateWear(remaining: number, interval: number): number {
  return Math.max(0, interval - remaining) / interval;
}

function getDistanceProgress(item: TrackedItem, currentOdometer: number): DistanceProgress | null {
  const serviceOdometer = item.lastService?.odometer ?? null;
  if (item.intervalDistance === null || serviceOdometer === null) return null;
  const dueOdometer = serviceOdometer + item.intervalDistance;
  const remaining = dueOdometer - currentOdometer;
  return { dueOdometer, remaining, wear: calculateWear(remaining, item.intervalDistance) };
}

function getDueDate({
  lastService,
  intervalDays,
  initialDueDate,
}: TrackedItem): CalendarDate | null {
  if (lastService === null) return initialDueDate;
  return intervalDays === null ? null : addDays(lastService.date, intervalDays);
}

function getCalendarProgress(
  item: TrackedItem,
  currentDate: CalendarDate,
): CalendarProgress | null {
  const dueDate = getDueDate(item);
  if (dueDate === null) return null;
  const intervalDays = item.intervalDays ?? DUE_DATE_ONLY_INTERVAL_DAYS;
  const remaining = countDaysBetween(currentDate, dueDate);
  return { dueDate, intervalDays, remaining, wear: calculateWear(remaining, intervalDays) };
}

function findMissingInput(
  item: TrackedItem,
  calendar: CalendarProgress | null,
): MissingInput | null {
  if (item.lastService === null && calendar !== null) return null;
  if (!hasInterval(item)) return 'interval';
  if (item.lastService === null) return 'service';
  const isDueByCalendar = calendar !== null && getWearStatus(calendar.wear) !== 'ok';
  const lacksOdometer = item.intervalDistance !== null && item.lastService.odometer === null;
  return lacksOdometer && !isDueByCalendar ? 'service_odometer' : null;
}

/** Accepts an `ItemHealth` as `item`, to evaluate it again for another odometer or date. */
export function evaluateItem(
  item: TrackedItem,
  currentOdometer: number,
  currentDate: CalendarDate,
): ItemHealth {
  const distance = getDistanceProgress(item, currentOdometer);
  const calendar = getCalendarProgress(item, currentDate);
  const missingInput = findMissingInput(item, calendar);
  const isKnown = missingInput === null;
  const wear = isKnown ? Math.max(distance?.wear ?? 0, calendar?.wear ?? 0) : 0;
  const largerInterval = distance?.wear === wear ? 'distance' : 'calendar';
  // Named fields, because a spread over a fleet's items is measurably slower.
  return {
    id: item.id,
    vehicleId: item.vehicleId,
    key: item.key,
    name: item.name,
    intervalDistance: item.intervalDistance,
    intervalDays: item.intervalDays,
    source: item.source,
    initialDueDate: item.initialDueDate,
    lastService: item.lastService,
    distance,
    calendar,
    missingInput,
    wear,
    status: isKnown ? getWearStatus(wear) : 'unknown',
    limitingInterval: isKnown ? largerInterval : null,
  };
}

/** Returns the interval that sets the item's wear; null when its status is `unknown`. */
export function getLimitingProgress(
  item: ItemHealth,
): { kind: IntervalKind; remaining: number } | null {
  const kind = item.limitingInterval;
  const progress = kind === null ? null : item[kind];
  return kind === null || progress === null ? null : { kind, remaining: progress.remaining };
}

/** Lists the future status changes that follow from the calendar alone, earliest first. */
export function listStatusChanges({ calendar, status }: ItemHealth): StatusChange[] {
  // No calendar date follows `MAX_CALENDAR_DATE`.
  if (calendar === null || calendar.dueDate === MAX_CALENDAR_DATE || status === 'overdue')
    return [];
  const { dueDate, intervalDays } = calendar;
  const overdueChange: StatusChange = { date: addDays(dueDate, 1), status: 'overdue' };
  if (status === 'due_soon') return [overdueChange];
  const dueSoonDayCount = Math.floor((intervalDays * (100 - DUE_SOON_PERCENT)) / 100);
  return [{ date: addDays(dueDate, -dueSoonDayCount), status: 'due_soon' }, overdueChange];
}
