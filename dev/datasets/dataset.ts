import { formatISO, parseISO, subDays } from 'date-fns';

import type { CalendarDate, OdometerReading, ServiceRecord, Vehicle } from '@/domain/model';

/** Plain JSON data, so that Playwright can pass a dataset into the page. */
export interface Dataset {
  vehicles: Vehicle[];
  records: ServiceRecord[];
  readings: OdometerReading[];
}

export function getDateBefore(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(subDays(parseISO(date), dayCount), { representation: 'date' });
}
