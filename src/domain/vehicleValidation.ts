import { getYear } from './calendarDate';
import type { CalendarDate } from './model';

/** Next year's models are on sale this year. */
export function getMaxVehicleYear(currentDate: CalendarDate): number {
  return getYear(currentDate) + 1;
}
