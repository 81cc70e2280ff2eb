import { convertDistance } from './distance';
import type { DistanceUnit, HealthItem, StandardItemKey } from './model';

export type ServiceIntervals = Pick<HealthItem, 'intervalDistance' | 'intervalDays'>;

export const DAYS_PER_YEAR = 365;

const GENERAL_GUIDANCE: Record<StandardItemKey, { kilometers?: number; years?: number }> = {
  oil: { kilometers: 10_000, years: 1 },
  brakes: { kilometers: 40_000 },
  tires: { kilometers: 50_000, years: 6 },
  battery: { years: 4 },
  suspension: { kilometers: 80_000 },
  air_filter: { kilometers: 20_000, years: 2 },
  coolant: { years: 5 },
  spark_plugs: { kilometers: 60_000 },
};

/** Returns the intervals that apply when no factory schedule is known. */
export function getGeneralIntervals(key: StandardItemKey, unit: DistanceUnit): ServiceIntervals {
  const { kilometers, years } = GENERAL_GUIDANCE[key];
  return {
    intervalDistance: kilometers === undefined ? null : convertDistance(kilometers, 'km', unit),
    intervalDays: years === undefined ? null : years * DAYS_PER_YEAR,
  };
}
