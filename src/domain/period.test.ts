import { describe, expect, it } from 'vitest';

import {
  getDefaultYear,
  identifyPeriod,
  resolvePeriod,
  type DateRange,
  type Period,
} from './period';

const CURRENT_DATE = '2027-01-11';

describe.each<[Period, DateRange]>([
  [{ kind: 'last12Months' }, { startDate: '2026-02-01', endDate: '2027-01-11' }],
  [
    { kind: 'year', year: 2025 },
    { startDate: '2025-01-01', endDate: '2025-12-31' },
  ],
  [{ kind: 'allTime' }, { startDate: null, endDate: null }],
  [
    { kind: 'custom', startDate: '2026-03-01', endDate: null },
    { startDate: '2026-03-01', endDate: null },
  ],
])('the period %j', (period, range) => {
  it('resolves to its dates', () => {
    expect(resolvePeriod(period, CURRENT_DATE)).toEqual(range);
  });

  it('is identified from its dates', () => {
    expect(identifyPeriod(range, CURRENT_DATE)).toEqual(period);
  });
});

it.each([
  ['2027-01-01', 2026],
  ['2027-04-30', 2026],
  ['2027-05-01', 2027],
  ['2027-12-31', 2027],
])('the default year on %s is %i', (currentDate, expectedYear) => {
  expect(getDefaultYear(currentDate)).toBe(expectedYear);
});
