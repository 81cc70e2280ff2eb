import { calculateCostSincePurchase, convertCostPerDistance } from './costPerDistance';
import { convertToMeters } from './distance';
import type { Vehicle } from './model';

export const GARAGE_SORT_KEYS = ['name', 'health', 'costPerDistance', 'spend', 'odometer'] as const;
export type GarageSortKey = (typeof GARAGE_SORT_KEYS)[number];

/** With more unsold vehicles than this, the Garage is a fleet: searchable, sorted and compact. */
export const MAX_PERSONAL_VEHICLE_COUNT = 5;

interface VehicleFigures {
  vehicle: Vehicle;
  currentOdometer: number;
  totalSpendMinor: number;
}

interface GarageEntry extends VehicleFigures {
  health: { score: number | null };
}

export function calculateVehicleRate(figures: VehicleFigures): number | null {
  return calculateCostSincePurchase({
    spendMinor: figures.totalSpendMinor,
    purchaseOdometer: figures.vehicle.purchaseOdometer,
    currentOdometer: figures.currentOdometer,
  });
}

/** A higher priority sorts first. An unknown figure has the lowest, and units do not matter. */
const SORT_PRIORITIES: Record<GarageSortKey, (entry: GarageEntry) => number> = {
  name: () => 0,
  health: ({ health }) => (health.score === null ? -1 : 100 - health.score),
  costPerDistance(entry) {
    const rate = calculateVehicleRate(entry);
    return rate === null ? -1 : convertCostPerDistance(rate, entry.vehicle.unit, 'km');
  },
  spend: (entry) => entry.totalSpendMinor,
  odometer: (entry) => convertToMeters(entry.currentOdometer, entry.vehicle.unit),
};

/** Orders `Van 2` before `Van 10`. */
export function createNameComparator(): (left: Vehicle, right: Vehicle) => number {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return (left, right) => collator.compare(left.name, right.name);
}

/** Breaks ties by name. */
export function sortGarage<Entry extends GarageEntry>(
  entries: Entry[],
  sortKey: GarageSortKey,
): Entry[] {
  const compareNames = createNameComparator();
  const getPriority = SORT_PRIORITIES[sortKey];
  return [...entries].sort(
    (left, right) =>
      getPriority(right) - getPriority(left) || compareNames(left.vehicle, right.vehicle),
  );
}
