import { assert, beforeEach, describe, expect, it } from 'vitest';

import { addDays } from '@/domain/calendarDate';
import type { ServiceRecord, Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle, TEST_DATE } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { readAnalytics, type Analytics } from './analytics';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

/** Seeds a vehicle bought at 50,000 km that has `currentOdometer` on `TEST_DATE`. */
async function analyzeLog(
  records: Partial<ServiceRecord>[],
  { currentOdometer = 70_000, ...vehicle }: Partial<Vehicle> & { currentOdometer?: number } = {},
): Promise<Analytics> {
  const { id } = await seedVehicle(database, vehicle);
  await seedReading(database, id, currentOdometer);
  for (const record of records) await seedRecord(database, id, record);
  const analytics = await database.read((executor) => readAnalytics(executor, id, TEST_DATE));
  assert(analytics);
  return analytics;
}

it('resolves to null for an unknown vehicle', async () => {
  expect(await database.read((executor) => readAnalytics(executor, 'none', TEST_DATE))).toBeNull();
});

it('ends the charts of a sold vehicle at its sale, and gives it no outlook', async () => {
  const analytics = await analyzeLog([{ date: '2025-01-01', totalMinor: 100_00 }], {
    soldDate: '2025-06-30',
  });
  expect(analytics).toMatchObject({ endDate: '2025-06-30', outlook: null });
});

it('leaves a previous owner’s costs out of the charts', async () => {
  const analytics = await analyzeLog([
    { date: '2026-03-01', totalMinor: 500_00, isPaidByPreviousOwner: true },
    { date: '2026-06-01', totalMinor: 200_00 },
  ]);
  expect(analytics.cumulativeSpend).toEqual([{ date: '2026-06-01', totalMinor: 200_00 }]);
});

it('gives the cumulative curve of a long log one step a month', async () => {
  const { cumulativeSpend } = await analyzeLog(
    Array.from({ length: 365 }, (_, day) => ({ date: addDays('2026-01-01', day), totalMinor: 1 })),
  );
  expect(cumulativeSpend).toHaveLength(12);
  expect(cumulativeSpend[0]).toEqual({ date: '2026-01-31', totalMinor: 31 });
  expect(cumulativeSpend.at(-1)).toEqual({ date: '2026-12-31', totalMinor: 365 });
});

describe('repair worth', () => {
  // The last 12 months begin on 12 January 2026.
  const EARLIER_RECORDS = [
    { date: '2025-01-11', odometer: 50_000, totalMinor: 600_00 },
    { date: '2026-01-11', odometer: 60_000, totalMinor: 400_00 },
  ];

  it('weighs only the last 12 months’ own repairs and parts: 1,200 of 4,800', async () => {
    const { outlook } = await analyzeLog(
      [
        { date: '2026-01-12', category: 'repair', totalMinor: 900_00 },
        { date: TEST_DATE, category: 'part_replacement', totalMinor: 300_00 },
        { date: '2026-01-11', category: 'repair', totalMinor: 5000_00 },
        { category: 'maintenance', totalMinor: 5000_00 },
        { category: 'repair', totalMinor: 5000_00, isPaidByPreviousOwner: true },
      ],
      { replacementMonthlyCostMinor: 400_00 },
    );
    expect(outlook?.repairWorth).toMatchObject({
      verdict: 'keep',
      repairSpendMinor: 1200_00,
      ratio: 0.25,
      decisiveBill: null,
    });
  });

  it('finds 1,500 over 10,000 km to be 1.5 times the earlier 1,000 over 10,000 km', async () => {
    const recentRecord = { date: '2026-06-01', totalMinor: 1500_00 };
    const { outlook } = await analyzeLog([...EARLIER_RECORDS, recentRecord]);
    expect(outlook?.repairWorth).toMatchObject({
      verdict: 'rising',
      ratio: 1.5,
      decisiveBill: { ...recentRecord, verdictWithout: 'steady' },
    });
  });

  it('ends the cost trend on the rate that the verdict uses', async () => {
    const recentRecord = { date: '2026-06-01', totalMinor: 1500_00 };
    const { costTrend } = await analyzeLog([...EARLIER_RECORDS, recentRecord]);
    expect(costTrend[0]).toMatchObject({ endDate: '2026-01-11', spendMinor: 400_00 });
    expect(costTrend.at(-1)).toMatchObject({ distance: 10_000, rateMinor: 15 });
  });

  it('counts the 18 months from the first own paid record', async () => {
    const { outlook } = await analyzeLog([
      { date: '2020-01-01', totalMinor: 500_00, isPaidByPreviousOwner: true },
      { date: '2022-01-01', totalMinor: 0 },
      { date: '2025-07-12', odometer: 50_000, totalMinor: 100_00 },
    ]);
    expect(outlook?.repairWorth).toEqual({ basis: 'none', missingInput: 'history' });
  });
});

describe('expected services', () => {
  const OVERDUE_OIL = { date: '2025-12-01', odometer: 50_000, itemKeys: ['oil'] };

  async function findOilPrice(records: Partial<ServiceRecord>[]) {
    const { outlook } = await analyzeLog(records, { currentOdometer: 51_000 });
    return outlook?.expectedServices.find(({ item }) => item.key === 'oil')?.price;
  }

  it('prices an item at its latest bill', async () => {
    const price = await findOilPrice([
      { ...OVERDUE_OIL, date: '2024-12-01', totalMinor: 50_00 },
      { ...OVERDUE_OIL, totalMinor: 70_00 },
    ]);
    expect(price?.totalMinor).toBe(70_00);
  });

  it('prefers a bill for the item alone to a later one that also bought tires', async () => {
    const price = await findOilPrice([
      { ...OVERDUE_OIL, date: '2024-12-01', totalMinor: 50_00 },
      { ...OVERDUE_OIL, itemKeys: ['oil', 'tires'], totalMinor: 700_00 },
    ]);
    expect(price?.totalMinor).toBe(50_00);
  });

  it('splits the only bill between its items', async () => {
    const record = { ...OVERDUE_OIL, itemKeys: ['oil', 'air_filter'], totalMinor: 90_00 };
    expect((await findOilPrice([record]))?.totalMinor).toBe(45_00);
  });

  it('takes no price from a free record or from a previous owner', async () => {
    const price = await findOilPrice([
      { ...OVERDUE_OIL, date: '2024-12-01', totalMinor: 50_00, isPaidByPreviousOwner: true },
      OVERDUE_OIL,
    ]);
    expect(price).toBeNull();
  });
});
