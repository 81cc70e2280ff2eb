import BigNumber from 'bignumber.js';

import { convertToMeters, METERS_PER_UNIT } from './distance';
import type { DistanceUnit } from './model';

export interface VehicleSpend {
  /** The owner's spend, without a previous owner's records. */
  spendMinor: number;
  purchaseOdometer: number;
  currentOdometer: number;
}

/** A gap of two general oil intervals after the purchase means that services went unlogged. */
const MIN_UNLOGGED_METERS = 20_000_000;

/** Over a shorter distance the first bill alone would decide the rate. */
const MIN_LOGGED_METERS = 1_000_000;

/** Minor units per mile or kilometer, unrounded. Null when `distance` is not positive. */
export function calculateCostPerDistance(spendMinor: number, distance: number): number | null {
  return distance > 0 ? new BigNumber(spendMinor).dividedBy(distance).toNumber() : null;
}

export function calculateCostSincePurchase(vehicle: VehicleSpend): number | null {
  const distance = vehicle.currentOdometer - vehicle.purchaseOdometer;
  return calculateCostPerDistance(vehicle.spendMinor, distance);
}

/**
 * The rate since the first record that the owner paid for. Null unless the log starts long after
 * the purchase, in which case the rate since purchase understates the cost.
 */
export function calculateCostSinceLoggingBegan(
  vehicle: VehicleSpend & { firstPaidOdometer: number | null; unit: DistanceUnit },
): number | null {
  const { spendMinor, purchaseOdometer, currentOdometer, firstPaidOdometer, unit } = vehicle;
  if (firstPaidOdometer === null) return null;

  const loggedDistance = currentOdometer - firstPaidOdometer;
  const isApplicable =
    convertToMeters(firstPaidOdometer - purchaseOdometer, unit) >= MIN_UNLOGGED_METERS &&
    convertToMeters(loggedDistance, unit) >= MIN_LOGGED_METERS;
  return isApplicable ? calculateCostPerDistance(spendMinor, loggedDistance) : null;
}

export function convertCostPerDistance(
  rateMinor: number,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): number {
  return new BigNumber(rateMinor)
    .times(METERS_PER_UNIT[targetUnit])
    .dividedBy(METERS_PER_UNIT[sourceUnit])
    .toNumber();
}
