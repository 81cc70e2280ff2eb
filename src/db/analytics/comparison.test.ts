import { beforeEach, describe, expect, it } from 'vitest';

import { seedReading, seedRecord, seedVehicle, TEST_DATE } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { listComparedVehicles } from './comparison';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function findOnlyEntry(startDate: string | null = null) {
  const range = { startDate, endDate: null };
  const [entry] = await database.read((executor) =>
    listComparedVehicles(executor, { range, unit: 'mi', currentDate: TEST_DATE }),
  );
  return entry;
}

describe('listComparedVehicles', () => {
  it('converts 0.67 per km to 1.08 per mi', async () => {
    const { id } = await seedVehicle(database, { unit: 'km' });
    await seedRecord(database, id, { odometer: 51_000, totalMinor: 670_00, itemKeys: ['oil'] });

    const entry = await findOnlyEntry();

    expect(entry).toMatchObject({ distance: 621, figures: { spend: 670_00, score: 100 } });
    expect(entry?.figures.costPerDistance).toBeCloseTo(107.8, 1);
  });

  it('gives a vehicle that was driven without a bill a spend of zero', async () => {
    const { id } = await seedVehicle(database);
    await seedReading(database, id, 51_000);

    expect((await findOnlyEntry())?.figures).toEqual({ spend: 0, costPerDistance: 0, score: null });
  });

  it('gives a vehicle that was sold before the period no figure', async () => {
    const { id } = await seedVehicle(database, { soldDate: '2025-06-01' });
    const record = {
      date: '2025-05-01',
      odometer: 51_000,
      totalMinor: 100_00,
      itemKeys: ['tires'],
    };
    await seedRecord(database, id, record);

    expect((await findOnlyEntry('2026-01-01'))?.figures).toEqual({
      spend: null,
      costPerDistance: null,
      score: null,
    });
  });
});
