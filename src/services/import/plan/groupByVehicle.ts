import { memoize, minBy } from 'es-toolkit';

import type { SourceLayout, SourceVehicle } from '../formats/sourceFormat';
import { ImportError, MAX_VEHICLE_COUNT } from '../importError';
import { normalizeLabel } from '../text/normalizeLabel';
import type { NumberedEntry } from './extractEntries';
import type { ParsedEntries } from './parseEntries';
import type { VehicleDrafts } from './planTypes';

export interface VehicleIndex {
  sourcesByKey: Map<string, SourceVehicle>;
  getVehicleKey(entry: NumberedEntry): string;
}

/** `Van 2`, `van 2.` and `VAN 2` are one vehicle. The prefix keeps keys off `Object.prototype`. */
function buildVehicleKey(text: string): string {
  return `vehicle:${normalizeLabel(text) || text}`;
}

export function indexVehicles(layout: SourceLayout, entries: NumberedEntry[]): VehicleIndex {
  const buildCachedKey = memoize(buildVehicleKey);
  const sourcesByKey = new Map<string, SourceVehicle>(
    layout.vehicles?.map((source) => [buildCachedKey(source.key), source]),
  );
  for (const { vehicle, vehicleName } of entries) {
    if (!vehicle || sourcesByKey.has(buildCachedKey(vehicle))) continue;
    sourcesByKey.set(buildCachedKey(vehicle), { key: vehicle, name: vehicleName ?? vehicle });
    if (sourcesByKey.size > MAX_VEHICLE_COUNT) throw new ImportError({ code: 'tooManyVehicles' });
  }

  // A row without a vehicle belongs to the file's only one, if there is only one.
  const [onlyKey] = sourcesByKey.size === 1 ? sourcesByKey.keys() : [];
  const blankKey = onlyKey ?? buildCachedKey('');
  return {
    sourcesByKey,
    getVehicleKey: ({ vehicle }) => (vehicle ? buildCachedKey(vehicle) : blankKey),
  };
}

export function groupByVehicle(
  { records, readings, purchases }: Omit<ParsedEntries, 'skippedRows'>,
  { sourcesByKey }: VehicleIndex,
): VehicleDrafts[] {
  const groups = new Map<string, VehicleDrafts>();

  function getGroup(key: string): VehicleDrafts {
    const source = sourcesByKey.get(key) ?? { key: '', name: '' };
    const group = groups.get(key) ?? { key, source, purchase: null, records: [], readings: [] };
    groups.set(key, group);
    return group;
  }

  for (const purchase of purchases) {
    const group = getGroup(purchase.vehicleKey);
    const candidates = group.purchase ? [group.purchase, purchase] : [purchase];
    group.purchase = minBy(candidates, ({ odometer }) => odometer ?? Infinity) ?? purchase;
  }
  for (const record of records) getGroup(record.vehicleKey).records.push(record);
  for (const reading of readings) getGroup(reading.vehicleKey).readings.push(reading);

  // A vehicle with an id is from our own export, which lists it even without entries.
  return [...groups.values()].filter(
    ({ source, records, readings }) =>
      source.id !== undefined || records.length + readings.length > 0,
  );
}
