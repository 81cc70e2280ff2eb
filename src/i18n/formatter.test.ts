import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { addDays } from '@/domain/calendarDate';
import { parseDateText } from '@/domain/dateText';
import { MAX_AMOUNT_MINOR, MAX_ODOMETER } from '@/domain/limits';
import { parseAmount } from '@/domain/money';
import { parseOdometer } from '@/domain/numberText';

import { createFormatter } from './formatter';

const american = createFormatter({ locale: 'en-US', currency: 'USD' });
const german = createFormatter({ locale: 'de-DE', currency: 'EUR' });
const yen = createFormatter({ locale: 'en-US', currency: 'JPY' });

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe('money', () => {
  it('shows minor units in the locale', () => {
    expect(american.formatMoney(4995)).toBe('$49.95');
    expect(german.formatMoney(123_456)).toBe('1.234,56\u00a0€');
  });

  it('shows no minor units in a currency without them', () => {
    expect(yen.formatMoney(450_000)).toBe('¥4,500');
    expect(yen.formatAmountInput(450_000)).toBe('4500');
  });

  it('shows the largest amount exactly', () => {
    expect(american.formatMoney(MAX_AMOUNT_MINOR)).toBe('$9,999,999,999.99');
  });

  it('names the currency symbol', () => {
    expect([american, german].map((formatter) => formatter.currencySymbol)).toEqual(['$', '€']);
  });

  it.each([
    [0, '$0'],
    [50, '$0.50'],
    [60_000, '$600'],
    [150_000, '$1.5k'],
    [99_999_900, '$1M'],
    [2_500_000_000, '$25M'],
  ])('abbreviates %i as %s', (amountMinor, expected) => {
    expect(american.formatCompactMoney(amountMinor)).toBe(expected);
  });

  it('abbreviates in German before the currency sign', () => {
    expect(german.formatCompactMoney(400_000)).toBe('4\u00a0Tsd.\u00a0€');
  });

  it.each([
    [20, '$0.20'],
    [42.8, '$0.43'],
    [107.826048, '$1.08'],
    [1.43, '$0.01'],
    [0.5, '$0.01'],
    [0.4, '$0.004'],
    [0.01, '<$0.001'],
    [0, '$0.00'],
    [null, '—'],
  ])('shows the rate %s as %s', (rateMinor, expected) => {
    expect(american.formatRate(rateMinor)).toBe(expected);
  });
});

describe('numbers', () => {
  it('groups a distance and names its unit', () => {
    expect(american.formatDistance(68_450, 'mi')).toBe('68,450\u00a0mi');
    expect(german.formatDistance(68_450, 'km')).toBe('68.450\u00a0km');
  });

  it('shows a fraction as a percentage', () => {
    expect(american.formatPercent(0.678)).toBe('68%');
  });
});

describe('dates', () => {
  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('shows 1 May as 1 May in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const formatter = createFormatter({ locale: 'en-US', currency: 'USD' });
    expect(formatter.formatDate('2026-05-01')).toBe('May 1, 2026');
  });

  it('shows an instant in the time zone of the device', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const formatter = createFormatter({ locale: 'de-DE', currency: 'EUR' });
    expect(formatter.formatDateTime('2026-05-01T22:30:00Z')).toBe('2. Mai 2026, 0:30');
  });

  it.each([
    ['th-TH', ['day', 'month', 'year']],
    ['fa-IR', ['year', 'month', 'day']],
  ])('finds the date order of %s when Intl ignores the calendar option', (locale, order) => {
    const { DateTimeFormat } = Intl;
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locales, options) {
      return new DateTimeFormat(locales, { ...options, calendar: undefined });
    });
    expect(createFormatter({ locale, currency: 'USD' }).datePattern.order).toEqual(order);
  });

  it('omits only the current year from a short date', () => {
    expect(american.formatShortDate('2026-12-12', '2026-12-31')).toBe('Dec 12');
    expect(american.formatShortDate('2026-12-12', '2027-01-01')).toBe('Dec 12, 2026');
  });

  it('names months', () => {
    expect(german.formatMonth('2026-03')).toBe('März 2026');
    expect(american.formatMonthName('2026-03-31', 'short')).toBe('Mar');
  });

  it.each([
    ['en-US', '03/04/2026'],
    ['en-GB', '04/03/2026'],
    ['de-DE', '04.03.2026'],
    ['sv-SE', '2026-03-04'],
    ['th-TH', '04/03/2026'],
  ])('spells a date for a field in %s as %s', (locale, expected) => {
    expect(createFormatter({ locale, currency: 'USD' }).formatDateInput('2026-03-04')).toBe(
      expected,
    );
  });
});

describe('editable spellings', () => {
  it('reopens 123456 in German as 1234,56', () => {
    expect(german.formatAmountInput(123_456)).toBe('1234,56');
  });

  it.each([
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['de-CH', 'CHF'],
    ['fr-FR', 'EUR'],
    ['en-IN', 'INR'],
    ['id-ID', 'IDR'],
    ['ja-JP', 'JPY'],
    ['ko-KR', 'KRW'],
    ['ar-EG', 'KWD'],
    ['fa-IR', 'IRR'],
    ['bn-BD', 'BDT'],
  ])('parse back to the same values in %s with %s', (locale, currency) => {
    const formatter = createFormatter({ locale, currency });
    const values = fc.tuple(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.nat(MAX_ODOMETER),
      fc.nat(36_500).map((dayCount) => addDays('1950-01-01', dayCount)),
    );

    fc.assert(
      fc.property(values, ([amountMinor, odometer, date]) => {
        expect([
          parseAmount(formatter.formatAmountInput(amountMinor)),
          parseOdometer(formatter.formatInteger(odometer)),
          parseDateText(formatter.formatDateInput(date), formatter.datePattern.order),
        ]).toEqual([amountMinor, odometer, date].map((value) => ({ ok: true, value })));
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
