import type { DistanceUnit } from '@/domain/model';
import { findOdometerWarning, type OdometerEntry } from '@/domain/odometer';

/** Rounded or remembered values disagree by less than this, and do no harm. */
const TOLERANCE = 1000;

function isJump(previous: OdometerEntry, entry: OdometerEntry, unit: DistanceUnit): boolean {
  const context = { previous, next: null, highestEarlier: null, lowestLater: null };
  return findOdometerWarning(entry, context, unit) !== null;
}

function isImplausible(
  entry: OdometerEntry,
  [previous, next, afterNext]: (OdometerEntry | undefined)[],
  unit: DistanceUnit,
): boolean {
  if (previous === undefined) {
    if (next === undefined || afterNext === undefined) return false;
    const isAboveBoth = entry.value > Math.max(next.value, afterNext.value) + TOLERANCE;
    return isAboveBoth || (isJump(entry, next, unit) && afterNext.value >= next.value);
  }
  const isBelowPrevious = entry.value < previous.value - TOLERANCE;
  if (next === undefined) return isBelowPrevious || isJump(previous, entry, unit);

  // When the neighbors disagree with each other, the odometer was replaced and this is no typo.
  return previous.value <= next.value && (isBelowPrevious || entry.value > next.value + TOLERANCE);
}

/**
 * Returns the entries that look like typing errors. One that is too high would become the current
 * odometer, and one that is too low the purchase odometer.
 */
export function findImplausibleOdometers<Entry extends OdometerEntry>(
  entries: Entry[],
  unit: DistanceUnit,
): Entry[] {
  const sortedEntries = [...entries].sort((first, second) => {
    if (first.date === second.date) return first.value - second.value;
    return first.date < second.date ? -1 : 1;
  });
  let previous: Entry | undefined;
  return sortedEntries.filter((entry, index) => {
    const neighbors = [previous, sortedEntries[index + 1], sortedEntries[index + 2]];
    if (isImplausible(entry, neighbors, unit)) return true;
    previous = entry;
    return false;
  });
}
