import type { DistanceUnit } from './model';

export const METERS_PER_UNIT: Record<DistanceUnit, number> = { mi: 1609.344, km: 1000 };

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return Math.round(distance * METERS_PER_UNIT[unit]);
}

/** Returns whole miles or kilometers. */
export function convertFromMeters(meters: number, unit: DistanceUnit): number {
  return Math.round(meters / METERS_PER_UNIT[unit]);
}

export function convertOptionalToMeters(
  distance: number | null,
  unit: DistanceUnit,
): number | null {
  return distance === null ? null : convertToMeters(distance, unit);
}

export function convertOptionalFromMeters(
  meters: number | null,
  unit: DistanceUnit,
): number | null {
  return meters === null ? null : convertFromMeters(meters, unit);
}

export function convertDistance(
  distance: number,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): number {
  return convertFromMeters(convertToMeters(distance, sourceUnit), targetUnit);
}

/** Returns the meters of the same number in another unit: 100 km becomes 100 mi. */
export function relabelMeters(
  meters: number,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): number {
  return convertToMeters(convertFromMeters(meters, sourceUnit), targetUnit);
}

/** Keeps `storedMeters` while it still rounds to `distance`, so that saving again never drifts. */
export function convertEditToMeters(
  distance: number,
  unit: DistanceUnit,
  storedMeters: number | undefined,
): number {
  return storedMeters !== undefined && convertFromMeters(storedMeters, unit) === distance
    ? storedMeters
    : convertToMeters(distance, unit);
}
