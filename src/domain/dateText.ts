import { createCalendarDate } from './calendarDate';
import type { CalendarDate } from './model';
import { normalizeNumberText } from './numberText';
import type { ParseResult } from './parseResult';

export type DatePart = 'day' | 'month' | 'year';
export type DateError = 'empty' | 'invalid';

/** How a locale writes a numeric date. */
export interface DatePattern {
  order: readonly DatePart[];
  separator: string;
}

/** Parses a numeric date in the given order. The year needs four digits: no century is guessed. */
export function parseDateText(
  text: string,
  order: readonly DatePart[],
): ParseResult<CalendarDate, DateError> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, error: 'empty' };

  const match = /^(\d{1,4})[./ -]+(\d{1,4})[./ -]+(\d{1,4})\.?$/.exec(normalizedText);
  const getPart = (part: DatePart): number => Number(match?.[order.indexOf(part) + 1]);
  const date = createCalendarDate(getPart('year'), getPart('month'), getPart('day'));
  return date === null ? { ok: false, error: 'invalid' } : { ok: true, value: date };
}

export function formatDateText(date: CalendarDate, pattern: DatePattern): string {
  const [year, month, day] = date.split('-');
  const parts = { year, month, day };
  return pattern.order.map((part) => parts[part]).join(pattern.separator);
}
