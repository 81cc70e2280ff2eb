/** A calendar date as `YYYY-MM-DD`, without a time or a time zone. */
export type CalendarDate = string;

/** An instant in ISO 8601 format, in UTC. */
export type Timestamp = string;

export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const POWERTRAINS = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export type Powertrain = (typeof POWERTRAINS)[number];

export const HYBRID_FUELS = ['petrol', 'diesel'] as const;
export type HybridFuel = (typeof HYBRID_FUELS)[number];

export const RECORD_CATEGORIES = [
  'maintenance',
  'repair',
  'part_replacement',
  'inspection',
  'other',
] as const;
export type RecordCategory = (typeof RECORD_CATEGORIES)[number];

export const STANDARD_ITEM_KEYS = [
  'oil',
  'brakes',
  'tires',
  'battery',
  'suspension',
  'air_filter',
  'coolant',
  'spark_plugs',
] as const;
export type StandardItemKey = (typeof STANDARD_ITEM_KEYS)[number];

/** A `StandardItemKey`, or the id of a custom item. */
export type ItemKey = string;

export const INTERVAL_SOURCES = ['manufacturer', 'general'] as const;
export type IntervalSource = (typeof INTERVAL_SOURCES)[number];

export function isStandardItemKey(itemKey: ItemKey): itemKey is StandardItemKey {
  return STANDARD_ITEM_KEYS.some((standardKey) => standardKey === itemKey);
}

/** Distances in this and the following types are whole numbers in the vehicle's `unit`. */
export interface Vehicle {
  id: string;
  name: string;
  make: string;
  model: string;
  year: number | null;
  plate: string | null;
  powertrain: Powertrain;
  hybridFuel: HybridFuel | null;
  purchaseDate: CalendarDate | null;
  purchaseOdometer: number;
  unit: DistanceUnit;
  soldDate: CalendarDate | null;
  /** The owner's estimate of a replacement's monthly cost, for the repair-worth indicator. */
  replacementMonthlyCostMinor: number | null;
}

export interface PartLine {
  name: string;
  /** Cost per unit. */
  costMinor: number;
  quantity: number;
}

export interface ServiceRecord {
  id: string;
  vehicleId: string;
  date: CalendarDate;
  odometer: number | null;
  category: RecordCategory;
  itemKeys: ItemKey[];
  parts: PartLine[];
  laborMinor: number;
  totalMinor: number;
  isTotalOverridden: boolean;
  isPaidByPreviousOwner: boolean;
  vendor: string | null;
  notes: string;
}

export interface HealthItem {
  id: string;
  vehicleId: string;
  key: ItemKey;
  /** Set for a custom item, null for a standard item. */
  name: string | null;
  intervalDistance: number | null;
  intervalDays: number | null;
  source: IntervalSource;
  /** A custom item's known due date. It applies until the item has a service record. */
  initialDueDate: CalendarDate | null;
}

export interface OdometerReading {
  id: string;
  vehicleId: string;
  date: CalendarDate;
  value: number;
}
