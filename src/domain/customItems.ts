import { DAYS_PER_YEAR } from './generalGuidance';
import type { DistanceUnit, HealthItem, Powertrain } from './model';

export type ItemPresetKey =
  | 'inspection'
  | 'tire_rotation'
  | 'brake_fluid'
  | 'cabin_filter'
  | 'timing_belt'
  | 'transmission_fluid'
  | 'wiper_blades'
  | 'registration';

/** Starting values for a custom item, with a round distance in each unit. */
export interface ItemPreset {
  key: ItemPresetKey;
  distance?: Record<DistanceUnit, number>;
  days?: number;
}

const ITEM_PRESETS: readonly ItemPreset[] = [
  { key: 'inspection', days: DAYS_PER_YEAR },
  { key: 'tire_rotation', distance: { km: 10_000, mi: 6000 } },
  { key: 'brake_fluid', days: 2 * DAYS_PER_YEAR },
  { key: 'cabin_filter', distance: { km: 20_000, mi: 12_000 }, days: DAYS_PER_YEAR },
  { key: 'timing_belt', distance: { km: 100_000, mi: 60_000 }, days: 6 * DAYS_PER_YEAR },
  { key: 'transmission_fluid', distance: { km: 80_000, mi: 50_000 } },
  { key: 'wiper_blades', days: DAYS_PER_YEAR },
  { key: 'registration', days: DAYS_PER_YEAR },
];

// An electric vehicle tracks its cabin filter under the standard `air_filter` item.
const COMBUSTION_PRESET_KEYS: readonly ItemPresetKey[] = [
  'cabin_filter',
  'timing_belt',
  'transmission_fluid',
];

export function listItemPresets(powertrain: Powertrain): ItemPreset[] {
  return ITEM_PRESETS.filter(
    (preset) => powertrain !== 'electric' || !COMBUSTION_PRESET_KEYS.includes(preset.key),
  );
}

/** The key of a custom item is its id. */
export function buildBlankCustomItem(id: string, vehicleId: string): HealthItem {
  return {
    id,
    vehicleId,
    key: id,
    name: '',
    intervalDistance: null,
    intervalDays: null,
    source: 'general',
    initialDueDate: null,
  };
}
