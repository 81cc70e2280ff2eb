import { describe, expect, it } from 'vitest';

import { accumulateSpend, buildSpendSeries, type DatedSpend } from './spendSeries';

const CURRENT_DATE = '2027-01-11';
const OPEN_RANGE = { startDate: null, endDate: null };

function createRow(date: string, spendMinor: number): DatedSpend {
  return { date, spendMinor, repairSpendMinor: 0, recordCount: 1 };
}

describe('buildSpendSeries', () => {
  it('keeps empty months and charts 1 March in March', () => {
    const rows = [createRow('2026-01-31', 100), createRow('2026-03-01', 300)];
    const range = { startDate: '2026-01-01', endDate: '2026-04-30' };
    const { buckets } = buildSpendSeries(rows, range, CURRENT_DATE);
    expect(buckets.map((bucket) => bucket.spendMinor)).toEqual([100, 0, 300, 0]);
  });

  it('clips the first and last bucket to the range', () => {
    const range = { startDate: '2025-04-06', endDate: '2025-05-05' };
    expect(buildSpendSeries([], range, CURRENT_DATE).buckets).toMatchObject([
      { startDate: '2025-04-06', endDate: '2025-04-30' },
      { startDate: '2025-05-01', endDate: '2025-05-05' },
    ]);
  });

  it('shows twelve months for an open range with one record', () => {
    const { buckets } = buildSpendSeries([createRow(CURRENT_DATE, 100)], OPEN_RANGE, CURRENT_DATE);
    expect(buckets).toHaveLength(12);
    expect(buckets[0]?.startDate).toBe('2026-02-01');
  });

  it.each([
    ['2024-02-20', 'month', 36],
    ['2024-01-31', 'year', 4],
    ['2007-06-15', 'year', 21],
  ])('groups a log from %s by %s', (date, unit, bucketCount) => {
    const series = buildSpendSeries([createRow(date, 100)], OPEN_RANGE, CURRENT_DATE);
    expect(series.unit).toBe(unit);
    expect(series.buckets).toHaveLength(bucketCount);
  });

  it('ends a range that runs far into the future with the current year', () => {
    const range = { startDate: '2027-01-01', endDate: '9999-12-31' };
    expect(buildSpendSeries([], range, CURRENT_DATE).buckets).toHaveLength(12);
  });

  it('includes a record from a time zone that is already in the next month', () => {
    const { buckets } = buildSpendSeries([createRow('2027-02-01', 100)], OPEN_RANGE, '2027-01-31');
    expect(buckets.at(-1)?.spendMinor).toBe(100);
  });
});

describe('accumulateSpend', () => {
  it('adds up the days that have spend', () => {
    const rows = [
      createRow('2026-01-05', 100),
      createRow('2026-01-06', 0),
      createRow('2026-02-01', 50),
    ];
    expect(accumulateSpend(rows)).toEqual([
      { date: '2026-01-05', totalMinor: 100 },
      { date: '2026-02-01', totalMinor: 150 },
    ]);
  });
});
