import { getGeneralIntervals } from './generalGuidance';
import {
  isStandardItemKey,
  type DistanceUnit,
  type HealthItem,
  type StandardItemKey,
  type Vehicle,
} from './model';

export type GuideTopic =
  StandardItemKey | 'glow_plugs' | 'electric_brakes' | 'electric_battery' | 'electric_air_filter';

const ELECTRIC_TOPICS: Partial<Record<StandardItemKey, GuideTopic>> = {
  brakes: 'electric_brakes',
  battery: 'electric_battery',
  air_filter: 'electric_air_filter',
};

/** Selects the Item Guide text that fits the vehicle's powertrain. */
export function getGuideTopic(
  itemKey: StandardItemKey,
  { powertrain, hybridFuel }: Pick<Vehicle, 'powertrain' | 'hybridFuel'>,
): GuideTopic {
  if (powertrain === 'electric') return ELECTRIC_TOPICS[itemKey] ?? itemKey;
  const fuel = powertrain === 'hybrid' ? hybridFuel : powertrain;
  return itemKey === 'spark_plugs' && fuel === 'diesel' ? 'glow_plugs' : itemKey;
}

/** Splits the source `general` into default intervals, edited ones and those of a custom item. */
export function getIntervalOrigin(
  item: HealthItem,
  unit: DistanceUnit,
): 'manual' | 'default' | 'owner' | 'custom' {
  if (item.source === 'manufacturer') return 'manual';
  if (!isStandardItemKey(item.key)) return 'custom';
  const { intervalDistance, intervalDays } = getGeneralIntervals(item.key, unit);
  const isDefault =
    item.intervalDistance === intervalDistance && item.intervalDays === intervalDays;
  return isDefault ? 'default' : 'owner';
}
