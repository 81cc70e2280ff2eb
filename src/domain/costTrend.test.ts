import { describe, expect, it } from 'vitest';

import { buildCostTrend, getTrailingRange, hasEnoughHistory, listTrendWindows } from './costTrend';

const CURRENT_DATE = '2027-01-11';

describe('getTrailingRange', () => {
  it('covers exactly one year for 12 months', () => {
    expect(getTrailingRange(CURRENT_DATE, 12).startDate).toBe('2026-01-12');
  });
});

describe('hasEnoughHistory', () => {
  it.each([
    ['2025-07-11', true],
    ['2025-07-12', false],
  ])('needs 18 months: from %s it is %s', (firstPaidDate, expected) => {
    expect(hasEnoughHistory(firstPaidDate, CURRENT_DATE)).toBe(expected);
  });
});

describe('listTrendWindows', () => {
  it('has no window in the first three months', () => {
    expect(listTrendWindows('2026-10-12', CURRENT_DATE)).toEqual([]);
  });

  it('starts the windows of a young log at its first paid record', () => {
    expect(listTrendWindows('2026-08-20', CURRENT_DATE)).toEqual([
      { startDate: '2026-08-20', endDate: '2026-12-11' },
      { startDate: '2026-08-20', endDate: '2027-01-11' },
    ]);
  });

  it('covers 20 years with at most 24 full windows that end today', () => {
    const windows = listTrendWindows('2007-01-01', CURRENT_DATE);
    expect(windows).toHaveLength(23);
    expect(windows[0]).toEqual({ startDate: '2007-09-12', endDate: '2008-09-11' });
    expect(windows.at(-1)).toEqual({ startDate: '2026-01-12', endDate: '2027-01-11' });
  });
});

describe('buildCostTrend', () => {
  const window = { startDate: '2026-01-01', endDate: '2026-12-31', spendMinor: 500_00 };

  it('divides the spend in a window by its distance', () => {
    expect(buildCostTrend([{ ...window, distance: 10_000 }])).toMatchObject([
      { spendMinor: 500_00, rateMinor: 5 },
    ]);
  });

  it('omits a window without distance', () => {
    expect(buildCostTrend([{ ...window, distance: 0 }])).toEqual([]);
  });
});
