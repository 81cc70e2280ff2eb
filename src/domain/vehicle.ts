import { getYear } from './calendarDate';
import type { CalendarDate, Vehicle } from './model';
import { normalizeSearchText } from './searchText';

/** Next year's models are on sale this year. */
export function getMaxVehicleYear(currentDate: CalendarDate): number {
  return getYear(currentDate) + 1;
}

/** `2018 Honda Civic · ABC 123`, without the parts that are unknown. */
export function describeVehicle({ year, make, model, plate }: Vehicle): string {
  const modelName = [year, make, model].filter(Boolean).join(' ');
  return [modelName, plate].filter(Boolean).join(' · ');
}

/** True if each word of `search` occurs in the name, year, make, model or plate. */
export function matchesVehicleSearch(vehicle: Vehicle, search: string): boolean {
  const text = removeSeparators(normalizeSearchText(vehicle.name + describeVehicle(vehicle)));
  return normalizeSearchText(search)
    .split(' ')
    .every((word) => text.includes(removeSeparators(word)));
}

/** Plates are typed with and without their spaces and hyphens. */
function removeSeparators(text: string): string {
  return text.replace(/[ -]/g, '');
}
