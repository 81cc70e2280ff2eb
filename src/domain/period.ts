import { addMonths, getMonthStart, getYear } from './calendarDate';
import type { CalendarDate } from './model';

/** Both bounds are inclusive; null is unbounded. */
export interface DateRange {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export type Period =
  | { kind: 'last12Months' }
  | { kind: 'year'; year: number }
  | { kind: 'allTime' }
  | ({ kind: 'custom' } & DateRange);

export const LAST_12_MONTHS: Period = { kind: 'last12Months' };
export const ALL_TIME: Period = { kind: 'allTime' };

/** `last12Months` is the current month and the eleven before it, so a chart has twelve bars. */
export function resolvePeriod(period: Period, currentDate: CalendarDate): DateRange {
  switch (period.kind) {
    case 'last12Months':
      return { startDate: getMonthStart(addMonths(currentDate, -11)), endDate: currentDate };
    case 'year':
      return { startDate: `${period.year}-01-01`, endDate: `${period.year}-12-31` };
    case 'allTime':
      return { startDate: null, endDate: null };
    case 'custom':
      return { startDate: period.startDate, endDate: period.endDate };
  }
}

/** The year to offer first: the previous one until the end of April, while taxes are filed. */
export function getDefaultYear(currentDate: CalendarDate): number {
  return getYear(addMonths(currentDate, -4));
}

/** The inverse of `resolvePeriod`: a named period when one matches `range`, else a custom one. */
export function identifyPeriod(range: DateRange, currentDate: CalendarDate): Period {
  const namedPeriods: Period[] = [
    ALL_TIME,
    LAST_12_MONTHS,
    { kind: 'year', year: getYear(range.startDate ?? currentDate) },
  ];
  const namedPeriod = namedPeriods.find((period) => {
    const { startDate, endDate } = resolvePeriod(period, currentDate);
    return startDate === range.startDate && endDate === range.endDate;
  });
  return namedPeriod ?? { kind: 'custom', startDate: range.startDate, endDate: range.endDate };
}
