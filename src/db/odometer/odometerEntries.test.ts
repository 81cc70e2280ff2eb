import { beforeEach, describe, expect, it } from 'vitest';

import type { DateRange } from '@/domain/period';

import { seedReading, seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { deleteRecords } from '../records/recordWrites';
import { findOdometerContext, listDistancesDriven, sumDistanceDriven } from './odometerEntries';

let database: Database;
let vehicleId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ id: vehicleId } = await seedVehicle(database, {
    unit: 'mi',
    purchaseDate: '2025-01-01',
    purchaseOdometer: 50_000,
  }));
});

describe('findOdometerContext', () => {
  const findContext = (date: string, excludedId?: string) =>
    database.read((executor) => findOdometerContext(executor, { vehicleId, date, excludedId }));

  it('finds the nearest and the most extreme entries among records and readings', async () => {
    await seedRecord(database, vehicleId, { date: '2025-03-01', odometer: 59_000 });
    await seedReading(database, vehicleId, 56_000, '2025-05-01');
    await seedRecord(database, vehicleId, { date: '2025-07-01', odometer: 64_000 });
    await seedReading(database, vehicleId, 63_000, '2025-09-01');

    expect(await findContext('2025-06-01')).toEqual({
      previous: { date: '2025-05-01', value: 56_000 },
      next: { date: '2025-07-01', value: 64_000 },
      highestEarlier: { date: '2025-03-01', value: 59_000 },
      lowestLater: { date: '2025-09-01', value: 63_000 },
    });
  });

  it('treats the purchase as an entry', async () => {
    const purchase = { date: '2025-01-01', value: 50_000 };

    expect((await findContext('2024-06-01')).lowestLater).toEqual(purchase);
    expect((await findContext('2025-06-01')).highestEarlier).toEqual(purchase);
  });

  it('counts an entry on the same day as previous but not as earlier', async () => {
    await seedReading(database, vehicleId, 56_000, '2025-05-01');

    expect(await findContext('2025-05-01')).toMatchObject({
      previous: { value: 56_000 },
      highestEarlier: { value: 50_000 },
    });
  });

  it('ignores the edited record, deleted records, unknown odometers and other vehicles', async () => {
    const edited = await seedRecord(database, vehicleId, { date: '2025-02-01', odometer: 51_000 });
    const deleted = await seedRecord(database, vehicleId, { date: '2025-03-01', odometer: 52_000 });
    await database.write((transaction) => deleteRecords(transaction, [deleted.id]));
    await seedRecord(database, vehicleId, { date: '2025-04-01', odometer: null });
    await seedReading(database, (await seedVehicle(database)).id, 90_000, '2025-05-01');

    expect((await findContext('2025-06-01', edited.id)).previous?.value).toBe(50_000);
  });
});

describe('listDistancesDriven', () => {
  async function listDistances(...ranges: DateRange[]): Promise<number[] | undefined> {
    const [result] = await database.read((executor) =>
      listDistancesDriven(executor, ranges, vehicleId),
    );
    return result?.distances;
  }

  it('interpolates the edges, so that adjacent ranges add up', async () => {
    await seedReading(database, vehicleId, 60_000, '2025-04-11');

    expect(
      await listDistances(
        { startDate: '2025-01-01', endDate: '2025-01-31' },
        { startDate: '2025-02-01', endDate: '2025-12-31' },
        { startDate: null, endDate: null },
      ),
    ).toEqual([3000, 7000, 10_000]);
  });

  it('is zero before the first and after the last entry', async () => {
    await seedReading(database, vehicleId, 60_000, '2025-04-11');

    expect(
      await listDistances(
        { startDate: '2024-01-01', endDate: '2024-12-31' },
        { startDate: '2026-01-01', endDate: '2026-12-31' },
      ),
    ).toEqual([0, 0]);
  });

  it("leaves out a previous owner's distance", async () => {
    await seedRecord(database, vehicleId, { date: '2024-01-01', odometer: 30_000 });
    await seedReading(database, vehicleId, 51_000, '2025-04-11');

    expect(await listDistances({ startDate: '2024-06-01', endDate: '2025-12-31' })).toEqual([1000]);
  });

  it('lists every vehicle in its own unit, sold ones included', async () => {
    const sold = await seedVehicle(database, { name: 'Van', soldDate: '2025-12-01' });
    await seedReading(database, sold.id, 52_000, '2025-02-01');
    await seedReading(database, sold.id, 55_000, '2025-11-01');
    const range = { startDate: '2025-01-01', endDate: '2025-12-31' };

    expect(await database.read((executor) => listDistancesDriven(executor, [range]))).toEqual([
      { vehicleId, unit: 'mi', distances: [0] },
      { vehicleId: sold.id, unit: 'km', distances: [3000] },
    ]);
  });
});

describe('sumDistanceDriven', () => {
  it('converts each vehicle to one unit before adding', async () => {
    await seedReading(database, vehicleId, 51_000);
    await seedReading(database, (await seedVehicle(database, { unit: 'km' })).id, 51_000);
    const range = { startDate: null, endDate: null };

    expect(await database.read((executor) => sumDistanceDriven(executor, range, 'km'))).toBe(2609);
  });
});
