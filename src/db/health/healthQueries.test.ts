import { partition } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { addDays } from '@/domain/calendarDate';
import { estimateUsage } from '@/domain/forecast';
import { STANDARD_ITEM_KEYS, type ServiceRecord, type Vehicle } from '@/domain/model';

import { openNodeConnection } from '../../../dev/fakes/nodeSqlite';
import {
  buildRecord,
  buildVehicle,
  seedReading,
  seedRecord,
  seedVehicle,
  TEST_DATE,
} from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { deleteRecords, saveRecords } from '../records/recordWrites';
import { saveVehicles } from '../vehicles/vehicleWrites';
import { findVehicleHealthSummary, listVehicleHealthSummaries } from './healthQueries';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function readSummary(vehicleId: string, source = database) {
  return source.read((executor) => findVehicleHealthSummary(executor, TEST_DATE, vehicleId));
}

async function readOil(vehicleId: string) {
  return (await readSummary(vehicleId))?.health.items.find((item) => item.key === 'oil');
}

function seedOilChange(vehicleId: string, date: string, odometer: number | null) {
  return seedRecord(database, vehicleId, { itemKeys: ['oil'], date, odometer });
}

describe('last service', () => {
  it('is not displaced by a back-dated record', async () => {
    const { id } = await seedVehicle(database);
    const newerRecord = await seedOilChange(id, '2026-12-01', 55_000);
    await seedOilChange(id, '2026-03-01', 51_000);

    expect((await readOil(id))?.lastService).toEqual({
      recordId: newerRecord.id,
      date: '2026-12-01',
      odometer: 55_000,
    });
  });

  it('has the highest odometer of its day', async () => {
    const { id } = await seedVehicle(database);
    await seedOilChange(id, '2026-12-01', 55_100);
    await seedOilChange(id, '2026-12-01', null);
    await seedOilChange(id, '2026-12-01', 55_000);

    expect((await readOil(id))?.lastService?.odometer).toBe(55_100);
  });

  it('follows an edit that lowers the odometer', async () => {
    const { id } = await seedVehicle(database);
    const record = await seedOilChange(id, '2026-12-01', 60_000);
    await database.write((transaction) =>
      saveRecords(transaction, [{ ...record, odometer: 56_000 }]),
    );

    expect((await readOil(id))?.distance?.dueOdometer).toBe(66_000);
  });

  it("does not come from another vehicle's record", async () => {
    const { id } = await seedVehicle(database);
    await seedOilChange((await seedVehicle(database)).id, '2026-12-01', 55_000);

    expect((await readOil(id))?.status).toBe('unknown');
  });
});

describe('listVehicleHealthSummaries', () => {
  it('rounds the default intervals to the mile', async () => {
    const { id } = await seedVehicle(database, { unit: 'mi' });

    expect((await readOil(id))?.intervalDistance).toBe(6214);
  });

  it('restores the oil status after a change to electric and back', async () => {
    const vehicle = await seedVehicle(database);
    await seedOilChange(vehicle.id, '2026-12-01', 55_000);

    await database.write((transaction) =>
      saveVehicles(transaction, [{ ...vehicle, powertrain: 'electric' }]),
    );
    expect(await readOil(vehicle.id)).toBeUndefined();

    await database.write((transaction) => saveVehicles(transaction, [vehicle]));
    expect((await readOil(vehicle.id))?.status).toBe('ok');
  });

  it('estimates usage from the purchase and a reading', async () => {
    const { id } = await seedVehicle(database, { purchaseDate: addDays(TEST_DATE, -100) });
    await seedReading(database, id, 54_000);

    expect((await readSummary(id))?.usage).toEqual({ dailyDistance: 40, odometerDate: TEST_DATE });
  });

  it.each([1, 30])('runs three queries for %i vehicles', async (vehicleCount) => {
    const connection = openNodeConnection();
    database = await openTestDatabase(connection);
    for (let index = 0; index < vehicleCount; index += 1) {
      await seedOilChange((await seedVehicle(database)).id, TEST_DATE, 50_000);
    }
    const querySpy = vi.spyOn(connection, 'query');

    const summaries = await database.read((executor) =>
      listVehicleHealthSummaries(executor, TEST_DATE),
    );

    expect(summaries.map(({ health }) => health.score)).toEqual(Array(vehicleCount).fill(100));
    expect(querySpy).toHaveBeenCalledTimes(3);
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 4, numRuns: 40 };
  const vehicle: Vehicle = buildVehicle({ unit: 'mi' });
  // The coarse steps make records share dates and odometers.
  const recordsArbitrary = fc.array(
    fc
      .record({
        id: fc.uuid(),
        date: fc.nat(8).map((step) => addDays(TEST_DATE, -step * 73)),
        odometer: fc.option(fc.nat(8).map((step) => 50_000 + step * 2500)),
        itemKeys: fc.subarray([...STANDARD_ITEM_KEYS]),
      })
      .map((fields) => buildRecord(vehicle.id, fields)),
    { minLength: 1, maxLength: 10 },
  );

  async function evaluateLog(records: ServiceRecord[], deletedIds: string[] = []) {
    const logDatabase = await openTestDatabase();
    await seedVehicle(logDatabase, vehicle);
    for (const record of records) await seedRecord(logDatabase, vehicle.id, record);
    await logDatabase.write((transaction) => deleteRecords(transaction, deletedIds));
    const summary = await readSummary(vehicle.id, logDatabase);
    await logDatabase.close();
    return {
      score: summary?.health.score,
      usage: summary?.usage,
      items: summary?.health.items.map(({ key, status, wear }) => ({ key, status, wear })),
    };
  }

  it('the entry order changes no status and no score', async () => {
    const permutations = recordsArbitrary.chain((records) =>
      fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })),
    );
    await fc.assert(
      fc.asyncProperty(permutations, async ([records, shuffledRecords]) => {
        expect(await evaluateLog(shuffledRecords)).toEqual(await evaluateLog(records));
      }),
      PARAMETERS,
    );
  });

  it('deleting a record equals never having entered it', async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, fc.nat(), async (records, offset) => {
        const [deletedRecords, keptRecords] = partition(
          records,
          (record) => record === records[offset % records.length],
        );
        const deletedIds = deletedRecords.map((record) => record.id);

        expect(await evaluateLog(records, deletedIds)).toEqual(await evaluateLog(keptRecords));
      }),
      PARAMETERS,
    );
  });

  it('usage from the edge entries equals usage from every entry', async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const entries = records.flatMap(({ date, odometer }) =>
          odometer === null ? [] : { date, value: odometer },
        );

        expect((await evaluateLog(records)).usage).toEqual(estimateUsage(entries, TEST_DATE));
      }),
      PARAMETERS,
    );
  });
});
