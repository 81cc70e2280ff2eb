import { partition } from 'es-toolkit';

import { getYear } from './calendarDate';
import type { CalendarDate, Vehicle } from './model';
import { normalizeSearchText } from './searchText';

/** Next year's models are on sale this year. */
export function getMaxVehicleYear(currentDate: CalendarDate): number {
  return getYear(currentDate) + 1;
}

export function isOwned({ soldDate }: Pick<Vehicle, 'soldDate'>): boolean {
  return soldDate === null;
}

/** `2018 Honda Civic · ABC 123`, without the parts that are unknown. */
export function describeVehicle({ year, make, model, plate }: Vehicle): string {
  const modelName = [year, make, model].filter(Boolean).join(' ');
  return [modelName, plate].filter(Boolean).join(' · ');
}

/**
 * The entries whose vehicle has each word of `search` in its name, year, make, model or plate.
 * Matches by name alone come first, so that `van 27` lists Van 27 before a van with plate 8271.
 */
export function searchVehicles<Entry>(
  entries: Entry[],
  search: string,
  getVehicle: (entry: Entry) => Vehicle,
): Entry[] {
  const words = normalizeSearchText(search).split(' ').map(removeSeparators);

  function containsWords(text: string): boolean {
    const normalizedText = removeSeparators(normalizeSearchText(text));
    return words.every((word) => normalizedText.includes(word));
  }

  const matches = entries.filter((entry) => {
    const vehicle = getVehicle(entry);
    return containsWords(`${vehicle.name} · ${describeVehicle(vehicle)}`);
  });
  return partition(matches, (entry) => containsWords(getVehicle(entry).name)).flat();
}

/** Plates are typed with and without their spaces and hyphens. */
function removeSeparators(text: string): string {
  return text.replace(/[ -]/g, '');
}
