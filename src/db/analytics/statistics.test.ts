import fc from 'fast-check';
import { sumBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { addDays } from '@/domain/calendarDate';
import { MAX_AMOUNT_MINOR } from '@/domain/limits';
import { RECORD_CATEGORIES } from '@/domain/model';

import {
  buildRecord,
  seedReading,
  seedRecord,
  seedVehicle,
  TEST_DATE,
} from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { deleteRecords, saveRecords } from '../records/recordWrites';
import { readStatistics, type Statistics, type StatisticsRequest } from './statistics';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function readWithDefaults(overrides: Partial<StatisticsRequest> = {}): Promise<Statistics> {
  const range = { startDate: null, endDate: null };
  return database.read((executor) =>
    readStatistics(executor, { range, unit: 'km', currentDate: TEST_DATE, ...overrides }),
  );
}

describe('readStatistics', () => {
  it('gives a tax year its spend, its interpolated distance and their quotient', async () => {
    const { id } = await seedVehicle(database, { unit: 'mi' });
    await seedReading(database, id, 50_000, '2024-12-21');
    await seedReading(database, id, 50_200, '2025-01-10');
    await seedRecord(database, id, { date: '2025-12-31', odometer: 51_491, totalMinor: 595_41 });
    await seedRecord(database, id, { date: '2026-01-01', totalMinor: 999_00 });

    const range = { startDate: '2025-01-01', endDate: '2025-12-31' };
    const statistics = await readWithDefaults({ vehicleId: id, range, unit: 'mi' });

    expect(statistics).toMatchObject({ total: { spendMinor: 595_41 }, distance: 1391 });
    expect(statistics.rateMinor).toBeCloseTo(42.8, 1);
  });

  it('adds the distances of all vehicles in one unit, sold ones included', async () => {
    const civic = await seedVehicle(database, { unit: 'km' });
    const van = await seedVehicle(database, { unit: 'mi', soldDate: TEST_DATE });
    await seedRecord(database, civic.id, { odometer: 50_391, totalMinor: 100_00 });
    await seedRecord(database, van.id, { odometer: 51_000, totalMinor: 300_00 });

    expect(await readWithDefaults()).toMatchObject({ distance: 2000, rateMinor: 20 });
  });

  it('lists every vehicle, highest spend first, beside the figures of one', async () => {
    const civic = await seedVehicle(database, { name: 'Civic' });
    const van = await seedVehicle(database, { name: 'Van' });
    await seedRecord(database, civic.id, { totalMinor: 100_00 });
    await seedRecord(database, van.id, { totalMinor: 300_00 });

    expect(await readWithDefaults({ vehicleId: civic.id })).toMatchObject({
      total: { spendMinor: 100_00 },
      vehicles: [
        { name: 'Van', spendMinor: 300_00 },
        { name: 'Civic', spendMinor: 100_00 },
      ],
    });
  });

  it('tells an empty period from an empty log', async () => {
    const { id } = await seedVehicle(database);
    const range = { startDate: '2026-01-01', endDate: '2026-12-31' };
    expect((await readWithDefaults({ range })).hasRecordsInAnyPeriod).toBe(false);

    await seedRecord(database, id, { date: '2020-01-01' });
    expect((await readWithDefaults({ range })).hasRecordsInAnyPeriod).toBe(true);
  });

  it('has sums by month, by category and by vehicle that each equal the total spend', async () => {
    const dateArbitrary = fc
      .oneof(fc.nat({ max: 500 }), fc.nat({ max: 7300 }))
      .map((dayCount) => addDays(TEST_DATE, -dayCount));
    const recordArbitrary = fc.record({
      vehicleIndex: fc.nat({ max: 2 }),
      isDeleted: fc.nat({ max: 4 }).map((value) => value === 4),
      fields: fc.record({
        date: dateArbitrary,
        category: fc.constantFrom(...RECORD_CATEGORIES),
        totalMinor: fc.nat({ max: MAX_AMOUNT_MINOR }),
        isPaidByPreviousOwner: fc.nat({ max: 4 }).map((value) => value === 4),
      }),
    });
    const rangeArbitrary = fc
      .record({ startDate: fc.option(dateArbitrary), endDate: fc.option(dateArbitrary) })
      .filter(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate);

    const property = fc.asyncProperty(
      fc.array(recordArbitrary, { maxLength: 60, size: 'max' }),
      rangeArbitrary,
      async (entries, range) => {
        database = await openTestDatabase();
        const vehicles = await Promise.all([0, 1, 2].map(() => seedVehicle(database)));
        const records = entries.map(({ vehicleIndex, isDeleted, fields }) => ({
          isDeleted,
          record: buildRecord(vehicles[vehicleIndex]!.id, fields),
        }));
        await database.write(async (transaction) => {
          await saveRecords(
            transaction,
            records.map(({ record }) => record),
          );
          const deletedIds = records.flatMap((each) => (each.isDeleted ? each.record.id : []));
          await deleteRecords(transaction, deletedIds);
        });
        const expectedMinor = sumBy(entries, ({ isDeleted, fields }) => {
          const isInRange =
            fields.date >= (range.startDate ?? '') && fields.date <= (range.endDate ?? TEST_DATE);
          return isInRange && !isDeleted && !fields.isPaidByPreviousOwner ? fields.totalMinor : 0;
        });

        const statistics = await readWithDefaults({ range });

        expect(statistics.total.spendMinor).toBe(expectedMinor);
        for (const rows of [
          statistics.series.buckets,
          statistics.categories,
          statistics.vehicles,
        ]) {
          expect(sumBy<{ spendMinor: number }>(rows, (row) => row.spendMinor)).toBe(expectedMinor);
        }
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 50 });
  });
});
