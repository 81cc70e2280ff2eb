import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addDays,
  addMonths,
  countDaysBetween,
  createCalendarDate,
  getMonth,
  getMonthEnd,
  isCalendarDate,
  listMonths,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('time zones', () => {
  it('dates 21:00 on 1 May in Chicago as 1 May', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(toCalendarDate(new Date('2026-05-02T02:00:00Z'))).toBe('2026-05-01');
  });

  it.each(['Pacific/Pago_Pago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
    'keeps 1 March in March in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(getMonth(toCalendarDate(toLocalDate('2026-03-01')))).toBe('2026-03');
    },
  );

  it('counts calendar days across a daylight-saving change', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
    expect(addDays('2026-10-31', 2)).toBe('2026-11-02');
  });
});

describe('arithmetic', () => {
  it('counts the days that were added', () => {
    fc.assert(
      fc.property(fc.integer({ min: -36_500, max: 36_500 }), (dayCount) => {
        expect(countDaysBetween('2024-02-29', addDays('2024-02-29', dayCount))).toBe(dayCount);
      }),
      { seed: 1 },
    );
  });

  it('clamps to the end of a shorter month', () => {
    expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthEnd('2024-02')).toBe('2024-02-29');
  });

  it('lists the months of a range across a year end', () => {
    expect(listMonths('2025-11-30', '2026-02-01')).toEqual([
      '2025-11',
      '2025-12',
      '2026-01',
      '2026-02',
    ]);
  });

  it('lists no months for a reversed range', () => {
    expect(listMonths('2026-05-01', '2026-01-01')).toEqual([]);
  });
});

describe('validity', () => {
  it.each(['2026-02-29', '2026-13-01', '2026-00-10', '2026-1-1', '0226-01-01', '9999-99-99', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );

  it('creates only days that exist', () => {
    expect(createCalendarDate(2024, 2, 29)).toBe('2024-02-29');
    expect(createCalendarDate(2026, 4, 31)).toBeNull();
  });
});
