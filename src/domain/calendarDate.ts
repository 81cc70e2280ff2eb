import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';

import type { CalendarDate } from './model';

/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;

export const MIN_CALENDAR_DATE: CalendarDate = '1900-01-01';
export const MAX_CALENDAR_DATE: CalendarDate = '9999-12-31';

const MILLISECONDS_PER_DAY = 86_400_000;

export function getYear(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(0, 4));
}

function getMonthIndex(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(5, 7)) - 1;
}

function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** Midnight UTC of `date`, in milliseconds. UTC has no daylight saving, so days are equally long. */
export function getUtcTime(date: CalendarDate): number {
  return Date.UTC(getYear(date), getMonthIndex(date), getDayOfMonth(date));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(getUtcTime(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (getUtcTime(endDate) - getUtcTime(startDate)) / MILLISECONDS_PER_DAY;
}

/** Whether `text` is `YYYY-MM-DD` and names an existing day from `MIN_CALENDAR_DATE` on. */
export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && text >= MIN_CALENDAR_DATE && addDays(text, 0) === text;
}

/** Returns null when there is no such day. `month` is 1 to 12. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** The date that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Noon of `date` in the device's time zone, for APIs that take a `Date`. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(getYear(date), getMonthIndex(date), getDayOfMonth(date), 12);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonthsToDate(toLocalDate(date), monthCount));
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getMonthStart(month: CalendarMonth | CalendarDate): CalendarDate {
  return `${getMonth(month)}-01`;
}

export function getMonthEnd(month: CalendarMonth | CalendarDate): CalendarDate {
  return toCalendarDate(lastDayOfMonth(toLocalDate(getMonthStart(month))));
}

/** Every month from that of `startDate` to that of `endDate`, inclusive. */
export function listMonths(startDate: CalendarDate, endDate: CalendarDate): CalendarMonth[] {
  const yearCount = getYear(endDate) - getYear(startDate);
  const monthCount = yearCount * 12 + getMonthIndex(endDate) - getMonthIndex(startDate) + 1;
  return Array.from({ length: monthCount }, (_, index) => getMonth(addMonths(startDate, index)));
}
