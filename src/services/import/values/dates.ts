import { addDays, createCalendarDate, getYear, MAX_CALENDAR_DATE } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/model';
import { normalizeNumberText } from '@/domain/numberText';
import { normalizeSearchText } from '@/domain/searchText';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a cell means under each order. An order under which it is no date is null. */
export type DatesByOrder = Record<DateOrder, CalendarDate | null>;

const MAX_DATE_CELL_LENGTH = 60;

/** Month names in English, German, French, Spanish, Portuguese, Italian and Dutch, unaccented. */
const MONTH_NAMES = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|maa|mrt|maer)/,
  /^(apr|avr|abr)/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(o[ckut]t)/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const TIME_OF_DAY = /[\st,-]+\d{1,2}:\d{2}.*$/i;
const LEADING_WEEKDAY = /^(mon?|tue|wed|thu|fri?|sat?|sun|die?|mi|do|fre|so|mit|sam)[a-z]*\.?,? +/;
const NUMERIC_DATE = /^(\d{1,4})[./ 年-]+(\d{1,2})[./ 月-]+(\d{1,4})[.日]?$/;
const COMPACT_DATE = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[./ -]*([a-z]{3,})[.,/ -]*(\d{2}|\d{4})$/;
const MONTH_NAME_THEN_DAY = /^([a-z]{3,})[./ -]*(\d{1,2})(?:st|nd|rd|th)?[.,/ -]+(\d{2}|\d{4})$/;

/** Days since `SERIAL_EPOCH`, as spreadsheets store dates. Five digits from 20000 span 1954 on. */
const SERIAL_NUMBER = /^([2-5]\d{4})([.,]\d+)?$/;
const SERIAL_EPOCH: CalendarDate = '1899-12-30';

/** Reads the order from a pattern such as `d/M/yyyy`. */
export function findDateOrder(pattern = ''): DateOrder | undefined {
  const orders: Record<string, DateOrder> = { m: 'monthFirst', d: 'dayFirst', y: 'yearFirst' };
  return orders[pattern.charAt(0).toLowerCase()];
}

/** A two-digit year is in this century unless that is more than ten years ahead. */
function buildDate(
  [yearText = '', monthText, dayText]: (string | number | undefined)[],
  currentDate: CalendarDate,
): CalendarDate | null {
  let year = Number(yearText);
  if (String(yearText).length === 2) {
    year += 2000 + year > getYear(currentDate) + 10 ? 1900 : 2000;
  }
  return createCalendarDate(year, Number(monthText), Number(dayText));
}

function findMonth(name = ''): number {
  return MONTH_NAMES.findIndex((pattern) => pattern.test(name)) + 1;
}

/** Reads the spellings that have only one meaning. */
function parseUnambiguousDate(text: string, currentDate: CalendarDate): CalendarDate | null {
  const serial = SERIAL_NUMBER.exec(text);
  if (serial) return addDays(SERIAL_EPOCH, Number(serial[1]));

  const compact = COMPACT_DATE.exec(text);
  if (compact) return buildDate(compact.slice(1), currentDate);

  const dayFirst = DAY_THEN_MONTH_NAME.exec(text);
  if (dayFirst) return buildDate([dayFirst[3], findMonth(dayFirst[2]), dayFirst[1]], currentDate);

  const [, monthName, day, year] = MONTH_NAME_THEN_DAY.exec(text) ?? [];
  return buildDate([year, findMonth(monthName), day], currentDate);
}

export function removeTimeOfDay(text: string): string {
  return text.length > MAX_DATE_CELL_LENGTH ? '' : text.replace(TIME_OF_DAY, '');
}

function repeatForEachOrder(date: CalendarDate | null): DatesByOrder {
  return { monthFirst: date, dayFirst: date, yearFirst: date };
}

/** A time of day and its zone are ignored: the date stays as it is written. */
export function parseDateCell(text: string, currentDate: CalendarDate): DatesByOrder {
  const dateText = normalizeSearchText(normalizeNumberText(removeTimeOfDay(text))).replace(
    LEADING_WEEKDAY,
    '',
  );
  const match = NUMERIC_DATE.exec(dateText);
  if (match === null) return repeatForEachOrder(parseUnambiguousDate(dateText, currentDate));

  const [, first = '', second, third = ''] = match;
  const yearFirst = buildDate([first, second, third], currentDate);
  if (first.length === 4) return repeatForEachOrder(yearFirst);

  return {
    monthFirst: buildDate([third, first, second], currentDate),
    dayFirst: buildDate([third, second, first], currentDate),
    // Nearly every two-digit day could be a year, so only a past date counts in that order.
    yearFirst: yearFirst !== null && yearFirst <= currentDate ? yearFirst : null,
  };
}

export function isDateCell(text: string): boolean {
  const datesByOrder = parseDateCell(text, MAX_CALENDAR_DATE);
  // A bare number may be a date's serial number, but more often it is an odometer value.
  return !/^\d+([.,]\d+)?$/.test(text) && Object.values(datesByOrder).some((date) => date !== null);
}
