import { memoize } from 'es-toolkit';

import { getMonthStart, getUtcTime, getYear, type CalendarMonth } from '@/domain/calendarDate';
import { formatDateText, type DatePart, type DatePattern } from '@/domain/dateText';
import type { CalendarDate, Timestamp } from '@/domain/model';
import { normalizeNumberText } from '@/domain/numberText';

export interface DateFormatter {
  datePattern: DatePattern;
  /** `Dec 12, 2026` */
  formatDate(date: CalendarDate): string;
  /** `Dec 12` */
  formatDayAndMonth(date: CalendarDate): string;
  /** `Dec 12` in the year of `currentDate`, otherwise `Dec 12, 2026`. */
  formatShortDate(date: CalendarDate, currentDate: CalendarDate): string;
  /** `December 2026` or `Dec 2026` */
  formatMonth(month: CalendarMonth | CalendarDate, width?: 'long' | 'short'): string;
  /** `December`, `Dec` or `D` */
  formatMonthName(month: CalendarMonth | CalendarDate, width?: 'long' | 'short' | 'narrow'): string;
  /** `Dec 12, 2026, 9:05 PM`, in the device's time zone. */
  formatDateTime(timestamp: Timestamp): string;
  /** `12/12/2026`: the spelling for a date field, which `parseDateText` accepts. */
  formatDateInput(date: CalendarDate): string;
}

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dayAndMonth: { month: 'short', day: 'numeric' },
  longMonth: { year: 'numeric', month: 'long' },
  shortMonth: { year: 'numeric', month: 'short' },
  longMonthName: { month: 'long' },
  shortMonthName: { month: 'short' },
  narrowMonthName: { month: 'narrow' },
  numeric: { year: 'numeric', month: '2-digit', day: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** A date whose three parts are distinguishable in any order. */
const PROBE_DATE = { year: '2033', month: '11', day: '22' };

/** Hermes on iOS ignores the `calendar` option, so the probe date may be in another calendar. */
function detectDatePattern(formattedProbeDate: string): DatePattern {
  const text = normalizeNumberText(formattedProbeDate);
  const indexes = {
    year: text.search(/\d{4}/),
    month: text.indexOf(PROBE_DATE.month),
    day: text.indexOf(PROBE_DATE.day),
  };
  const order: DatePart[] = ['year', 'month', 'day'];
  if (order.every((part) => indexes[part] >= 0)) {
    order.sort((left, right) => indexes[left] - indexes[right]);
  }
  return { order, separator: /[./-]/.exec(text)?.[0] ?? '/' };
}

export function createDateFormatter(locale: string): DateFormatter {
  // Calendar dates are formatted as UTC midnight in UTC, so the device's zone cannot shift them.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );
  const formatInStyle = (date: CalendarDate, style: DateStyle): string =>
    getDateFormat(style).format(getUtcTime(date));
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_STYLES.date,
    calendar: 'gregory',
    hour: 'numeric',
    minute: '2-digit',
  });
  const datePattern = detectDatePattern(
    formatInStyle(`${PROBE_DATE.year}-${PROBE_DATE.month}-${PROBE_DATE.day}`, 'numeric'),
  );

  return {
    datePattern,
    formatDate: (date) => formatInStyle(date, 'date'),
    formatDayAndMonth: (date) => formatInStyle(date, 'dayAndMonth'),
    formatShortDate: (date, currentDate) =>
      formatInStyle(date, getYear(date) === getYear(currentDate) ? 'dayAndMonth' : 'date'),
    formatMonth: (month, width = 'long') => formatInStyle(getMonthStart(month), `${width}Month`),
    formatMonthName: (month, width = 'long') =>
      formatInStyle(getMonthStart(month), `${width}MonthName`),
    formatDateTime: (timestamp) => dateTimeFormat.format(new Date(timestamp)),
    formatDateInput: (date) => formatDateText(date, datePattern),
  };
}
