import { randomUUID } from 'node:crypto';

import { omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listTrackedItems, listVehicleHealthSummaries } from '@/db/health/healthQueries';
import { findCurrency } from '@/db/preferences';
import { saveRecords } from '@/db/records/recordWrites';
import { addDays } from '@/domain/calendarDate';
import { MAX_AMOUNT_MINOR, MAX_ODOMETER } from '@/domain/limits';
import {
  DISTANCE_UNITS,
  INTERVAL_SOURCES,
  POWERTRAINS,
  RECORD_CATEGORIES,
  STANDARD_ITEM_KEYS,
} from '@/domain/model';

import { buildJpegBytes } from '../../../../dev/fakes/fakePhotoPicker';
import { openTestAccount, readLog } from '../../../../dev/testing/archiveAccounts';
import {
  exportArchiveBytes,
  importArchiveBytes,
  planArchiveBytes,
} from '../../../../dev/testing/archiveFiles';
import {
  buildRecord,
  seedReading,
  seedRecord,
  seedVehicle,
  TEST_DATE,
} from '../../../../dev/testing/builders';
import { seedPhoto } from '../../../../dev/testing/photoBuilders';
import type { Account } from '../../account/account';

const MEGABYTE = 1024 * 1024;

describe('the round trip', () => {
  const createText = (maxLength: number, minLength = 0) =>
    fc.string({ unit: 'binary', minLength, maxLength: Math.floor(maxLength / 2) });
  const date = fc.nat(9000).map((dayCount) => addDays(TEST_DATE, -dayCount));
  const amount = fc.maxSafeNat().map((value) => value % (MAX_AMOUNT_MINOR + 1));
  const odometer = fc.nat(MAX_ODOMETER);
  const intervals = {
    intervalDistance: fc.option(fc.integer({ min: 1, max: MAX_ODOMETER })),
    intervalDays: fc.option(fc.integer({ min: 1, max: 36_500 })),
    source: fc.constantFrom(...INTERVAL_SOURCES),
  };
  const record = fc.record({
    date,
    odometer: fc.option(odometer),
    category: fc.constantFrom(...RECORD_CATEGORIES),
    itemKeys: fc.subarray([...STANDARD_ITEM_KEYS]),
    parts: fc.array(
      fc.record({
        name: createText(120),
        costMinor: amount,
        quantity: fc.integer({ min: 1, max: 9999 }),
      }),
      { maxLength: 3 },
    ),
    laborMinor: amount,
    totalMinor: amount,
    isTotalOverridden: fc.boolean(),
    isPaidByPreviousOwner: fc.boolean(),
    vendor: fc.option(createText(120)),
    notes: createText(2000),
  });
  const jpeg = fc.uint8Array().map((bytes) => Uint8Array.of(...buildJpegBytes(), ...bytes));
  const garage = fc.array(
    fc.record({
      vehicle: fc.record({
        name: createText(40, 1),
        make: createText(60),
        model: createText(60),
        year: fc.option(fc.integer({ min: 1950, max: 2028 })),
        plate: fc.option(createText(20)),
        powertrain: fc.constantFrom(...POWERTRAINS),
        purchaseDate: fc.option(date),
        purchaseOdometer: odometer,
        unit: fc.constantFrom(...DISTANCE_UNITS),
        soldDate: fc.option(date),
        replacementMonthlyCostMinor: fc.option(amount),
      }),
      oilIntervals: fc.record(intervals),
      customItem: fc.record({
        ...intervals,
        name: createText(40, 1),
        initialDueDate: fc.option(date),
      }),
      readings: fc.array(fc.tuple(odometer, date), { maxLength: 3 }),
      records: fc.array(fc.tuple(record, fc.array(jpeg, { maxLength: 2 })), { maxLength: 4 }),
    }),
    { minLength: 1, maxLength: 3 },
  );

  it('restores every row, photo and derived figure, and a second import adds nothing', async () => {
    const property = fc.asyncProperty(garage, async (entries) => {
      const source = await openTestAccount();
      const { database } = source;
      for (const { vehicle, oilIntervals, customItem, readings, records } of entries) {
        const { id: vehicleId } = await seedVehicle(database, vehicle);
        const items = await database.read((executor) => listTrackedItems(executor, vehicleId));
        const oil = omit(
          items.find(({ key }) => key === 'oil')!,
          ['lastService'],
        );
        const itemId = randomUUID();
        await database.write((transaction) =>
          saveHealthItems(transaction, [
            { ...oil, ...oilIntervals },
            { ...customItem, id: itemId, key: itemId, vehicleId },
          ]),
        );
        for (const reading of readings) await seedReading(database, vehicleId, ...reading);
        for (const [values, jpegs] of records) {
          const itemKeys = [...values.itemKeys, itemId];
          const { id } = await seedRecord(database, vehicleId, { ...values, itemKeys });
          for (const bytes of jpegs) await seedPhoto(source, id, bytes);
        }
        source.services.clock.setNow(new Date(source.services.clock.getNow().getTime() + 1000));
      }
      const target = await openTestAccount();
      const readFigures = async (account: Account) =>
        (
          await account.database.read((executor) => listVehicleHealthSummaries(executor, TEST_DATE))
        ).map((summary) => [summary.vehicle.id, summary.totalSpendMinor, summary.health.score]);

      const archive = await exportArchiveBytes(source, { currency: 'JPY' });
      await importArchiveBytes(target, archive);

      expect(await readLog(target)).toEqual(await readLog(source));
      expect(await readFigures(target)).toEqual(await readFigures(source));
      expect(await target.database.read(findCurrency)).toBe('JPY');
      expect(await planArchiveBytes(target.database, archive)).toMatchObject({
        addedCounts: { vehicle: 0, healthItem: 0, odometerReading: 0, serviceRecord: 0, photo: 0 },
        differentCount: 0,
      });
    });
    await fc.assert(property, { seed: 8, numRuns: 25 });
  }, 60_000);

  it('carries several pages, and photos that contain zip signatures or exceed the CSV limit', async () => {
    const source = await openTestAccount();
    const { id } = await seedVehicle(source.database);
    const records = range(501).map((index) => buildRecord(id, { totalMinor: index }));
    await source.database.write((transaction) => saveRecords(transaction, records));
    const jpeg = new Uint8Array(7 * MEGABYTE);
    jpeg.set([...buildJpegBytes(), ...strToU8('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06')]);
    const photoIds = [];
    for (const record of records.slice(0, 3))
      photoIds.push(await seedPhoto(source, record.id, jpeg));
    const target = await openTestAccount();

    const batch = await importArchiveBytes(target, await exportArchiveBytes(source));

    expect(batch).toMatchObject({ recordCount: 501, totalMinor: 125_250 });
    for (const photoId of photoIds) {
      expect(Buffer.compare((await target.photos.readBytes(photoId))!, jpeg)).toBe(0);
    }
  }, 30_000);
});
