import { countDaysBetween } from './calendarDate';
import type { CalendarDate, DistanceUnit } from './model';

/** A dated odometer value: a reading, a record or the purchase. */
export interface OdometerEntry {
  date: CalendarDate;
  value: number;
}

/** The entries next to a date. */
export interface OdometerNeighbors {
  /** The latest entry on or before the date; of several on one day, the highest. */
  previous: OdometerEntry | null;
  /** The earliest entry after the date; of several on one day, the lowest. */
  next: OdometerEntry | null;
}

/** The entries that a new value on a date is checked against. */
export interface OdometerContext extends OdometerNeighbors {
  highestEarlier: OdometerEntry | null;
  lowestLater: OdometerEntry | null;
}

export interface OdometerWarning {
  kind: 'belowEarlier' | 'aboveLater' | 'largeJump';
  value: number;
  /** The entry that `value` disagrees with. */
  reference: OdometerEntry;
}

const MAX_JUMP = 100_000;
const MAX_DAILY_DISTANCE: Record<DistanceUnit, number> = { km: 1600, mi: 1000 };

/** The odometer at the end of `date`. Null outside the logged span: nothing is extrapolated. */
export function interpolateOdometer(
  date: CalendarDate,
  { previous, next }: OdometerNeighbors,
): number | null {
  if (previous?.date === date) return previous.value;
  if (previous === null || next === null) return null;

  const fraction =
    countDaysBetween(previous.date, date) / countDaysBetween(previous.date, next.date);
  return Math.round(previous.value + (next.value - previous.value) * fraction);
}

/** Like `interpolateOdometer`, but outside the logged span it is the nearest entry's value. */
export function estimateEdgeOdometer(
  date: CalendarDate,
  neighbors: OdometerNeighbors,
): number | null {
  const nearestEntry = neighbors.previous ?? neighbors.next;
  return interpolateOdometer(date, neighbors) ?? nearestEntry?.value ?? null;
}

/** Returns the reason to confirm an entry before it is saved, or null when it is plausible. */
export function findOdometerWarning(
  { date, value }: OdometerEntry,
  { previous, highestEarlier, lowestLater }: OdometerContext,
  unit: DistanceUnit,
): OdometerWarning | null {
  if (highestEarlier !== null && value < highestEarlier.value) {
    return { kind: 'belowEarlier', value, reference: highestEarlier };
  }
  if (lowestLater !== null && value > lowestLater.value) {
    return { kind: 'aboveLater', value, reference: lowestLater };
  }
  if (previous === null) return null;

  const dayCount = Math.max(1, countDaysBetween(previous.date, date));
  const maxDistance = Math.min(MAX_JUMP, dayCount * MAX_DAILY_DISTANCE[unit]);
  return value - previous.value > maxDistance
    ? { kind: 'largeJump', value, reference: previous }
    : null;
}
