import { randomUUID } from 'node:crypto';

import { isNull } from 'drizzle-orm';
import { omit, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { vehicleAggregate } from '@/db/aggregates';
import { ARCHIVE_ROW_TYPES } from '@/db/export/archiveRows';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listTrackedItems, listVehicleHealthSummaries } from '@/db/health/healthQueries';
import { undoImportBatch } from '@/db/import/importBatches';
import { listPhotos } from '@/db/photos/photoQueries';
import { attachPhotos, savePhotoChanges } from '@/db/photos/photoWrites';
import { findCurrency, saveCurrency } from '@/db/preferences';
import { findRecord } from '@/db/records/recordQueries';
import { deleteRecords, saveRecords } from '@/db/records/recordWrites';
import { vehicles } from '@/db/schema';
import { getAggregate } from '@/db/sync/rowTypes';
import { deleteRows } from '@/db/syncedRows';
import { listVehicles } from '@/db/vehicles/vehicleQueries';
import { isAnyOf } from '@/db/bulk';
import { addDays } from '@/domain/calendarDate';
import { MAX_AMOUNT_MINOR, MAX_ODOMETER } from '@/domain/limits';
import {
  DISTANCE_UNITS,
  INTERVAL_SOURCES,
  POWERTRAINS,
  RECORD_CATEGORIES,
  STANDARD_ITEM_KEYS,
} from '@/domain/model';

import { buildPickedFile } from '../../../../dev/fakes/fakeFilePicker';
import { buildJpegBytes } from '../../../../dev/fakes/fakePhotoPicker';
import {
  exportArchiveBytes,
  importArchiveBytes,
  planArchiveBytes,
} from '../../../../dev/testing/archiveFiles';
import {
  ARCHIVE_MANIFEST,
  ARCHIVE_PHOTO,
  ARCHIVE_PHOTO_NAME,
  ARCHIVE_RECORD,
  buildArchive,
} from '../../../../dev/testing/archiveFixtures';
import {
  buildRecord,
  seedReading,
  seedRecord,
  seedVehicle,
  TEST_DATE,
} from '../../../../dev/testing/builders';
import { failWrites } from '../../../../dev/testing/databaseFaults';
import { signInTestUser } from '../../../../dev/testing/testRuntime';
import { createTestServices } from '../../../../dev/testing/testServices';
import type { Account } from '../../account/account';
import { startRuntime } from '../../runtime';
import { isArchiveFile, openArchive } from './openArchive';

const MEGABYTE = 1024 * 1024;
const openAccounts: Account[] = [];

afterEach(() => Promise.all(openAccounts.splice(0).map((account) => account.close())));

async function openAccount() {
  const services = createTestServices();
  const account = await signInTestUser(await startRuntime(services));
  openAccounts.push(account);
  return { ...account, services };
}

async function seedPhoto({ database, photos }: Account, recordId: string, jpeg: Uint8Array) {
  const id = randomUUID();
  await photos.stageFile(id, jpeg);
  await database.write((transaction) =>
    savePhotoChanges(transaction, recordId, { addedPhotoIds: [id], removedPhotoIds: [] }),
  );
  return id;
}

/** Every live row with all its columns but the sync state, and the content of every photo. */
async function readLog({ database, photos }: Account) {
  const log: Record<string, unknown> = {};
  for (const type of ARCHIVE_ROW_TYPES) {
    const aggregate = getAggregate(type);
    const rows = await database.read((executor) =>
      aggregate.findRows(executor, isNull(aggregate.table.deletedAt)),
    );
    log[type] = sortBy(rows, ['id']).map((row) =>
      omit({ remoteKey: null, ...row }, ['revision', 'updatedAt', 'remoteKey']),
    );
  }
  for (const { id } of await database.read((executor) => listPhotos(executor))) {
    log[id] = await photos.readBytes(id);
  }
  return log;
}

describe('the round trip', () => {
  const text = (maxLength: number, minLength = 0) =>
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
        name: text(120),
        costMinor: amount,
        quantity: fc.integer({ min: 1, max: 9999 }),
      }),
      { maxLength: 3 },
    ),
    laborMinor: amount,
    totalMinor: amount,
    isTotalOverridden: fc.boolean(),
    isPaidByPreviousOwner: fc.boolean(),
    vendor: fc.option(text(120)),
    notes: text(2000),
  });
  const jpeg = fc.uint8Array().map((bytes) => Uint8Array.of(...buildJpegBytes(), ...bytes));
  const garage = fc.array(
    fc.record({
      vehicle: fc.record({
        name: text(40, 1),
        make: text(60),
        model: text(60),
        year: fc.option(fc.integer({ min: 1950, max: 2028 })),
        plate: fc.option(text(20)),
        powertrain: fc.constantFrom(...POWERTRAINS),
        purchaseDate: fc.option(date),
        purchaseOdometer: odometer,
        unit: fc.constantFrom(...DISTANCE_UNITS),
        soldDate: fc.option(date),
        replacementMonthlyCostMinor: fc.option(amount),
      }),
      oilIntervals: fc.record(intervals),
      customItem: fc.record({ ...intervals, name: text(40, 1), initialDueDate: fc.option(date) }),
      readings: fc.array(fc.tuple(odometer, date), { maxLength: 3 }),
      records: fc.array(fc.tuple(record, fc.array(jpeg, { maxLength: 2 })), { maxLength: 4 }),
    }),
    { minLength: 1, maxLength: 3 },
  );

  it('restores every row, photo and derived figure, and a second import adds nothing', async () => {
    const property = fc.asyncProperty(garage, async (entries) => {
      const source = await openAccount();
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
      const target = await openAccount();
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
    const source = await openAccount();
    const { id } = await seedVehicle(source.database);
    const records = range(501).map((index) => buildRecord(id, { totalMinor: index }));
    await source.database.write((transaction) => saveRecords(transaction, records));
    const jpeg = new Uint8Array(7 * MEGABYTE);
    jpeg.set([...buildJpegBytes(), ...strToU8('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06')]);
    const photoIds = [];
    for (const record of records.slice(0, 3))
      photoIds.push(await seedPhoto(source, record.id, jpeg));
    const target = await openAccount();

    const batch = await importArchiveBytes(target, await exportArchiveBytes(source));

    expect(batch).toMatchObject({ recordCount: 501, totalMinor: 125_250 });
    for (const photoId of photoIds) {
      expect(Buffer.compare((await target.photos.readBytes(photoId))!, jpeg)).toBe(0);
    }
  }, 30_000);
});

describe('exporting', () => {
  it('covers only the chosen vehicle', async () => {
    const account = await openAccount();
    await importArchiveBytes(account, buildArchive());
    const { id } = await seedVehicle(account.database);

    const bytes = await exportArchiveBytes(account, { vehicleId: id });

    expect((await openArchive(buildPickedFile(bytes))).manifest.rowCounts).toEqual({
      vehicle: 1,
      healthItem: 8,
      odometerReading: 0,
      serviceRecord: 0,
      photo: 0,
    });
  });

  it('leaves out the live rows under a deleted vehicle', async () => {
    const account = await openAccount();
    await importArchiveBytes(account, buildArchive());
    await account.database.write((transaction) =>
      deleteRows(transaction, vehicleAggregate, isAnyOf(vehicles.id, [ARCHIVE_RECORD.vehicleId])),
    );

    expect(Object.keys(unzipSync(await exportArchiveBytes(account)))).toEqual([
      'odoledger.json',
      'missingPhotos.json',
    ]);
  });

  it('names a photo that cannot be loaded, and the import leaves it out', async () => {
    const source = await openAccount();
    await importArchiveBytes(source, buildArchive());
    const id = randomUUID();
    await source.database.write((transaction) =>
      attachPhotos(transaction, [{ id, recordId: ARCHIVE_RECORD.id, position: 1 }]),
    );

    const bytes = await exportArchiveBytes(source);

    const plan = await planArchiveBytes((await openAccount()).database, bytes);
    expect([...plan.archive.missingPhotoIds]).toEqual([id]);
    expect(plan.addedPhotos).toEqual([ARCHIVE_PHOTO]);
  });

  it('fails when the file cannot be written', async () => {
    const appendBytes = vi.fn(() => {
      throw new Error('No space left on device');
    });

    await expect(exportArchiveBytes(await openAccount(), { appendBytes })).rejects.toThrow(
      'No space',
    );
  });
});

describe('importing', () => {
  it('reads an archive that was extracted and compressed again', async () => {
    const bytes = buildArchive({}, 'Odoledger-2026-12-24/');

    expect(await isArchiveFile(buildPickedFile(bytes))).toBe(true);
    expect(await importArchiveBytes(await openAccount(), bytes)).toMatchObject({
      recordCount: 1,
      readingCount: 1,
      totalMinor: 10_250,
    });
  });

  it('leaves other files to the table importer', async () => {
    for (const content of ['', 'Date,Cost', zipSync({ 'log.csv': strToU8('Date,Cost') })]) {
      expect(await isArchiveFile(buildPickedFile(content))).toBe(false);
    }
  });

  it('keeps a record that was edited, and counts it', async () => {
    const account = await openAccount();
    const { database } = account;
    await importArchiveBytes(account, buildArchive());
    const readRecord = async () =>
      (await database.read((executor) => findRecord(executor, ARCHIVE_RECORD.id)))!.record;
    const editedRecord = { ...(await readRecord()), notes: 'Edited' };
    await database.write((transaction) => saveRecords(transaction, [editedRecord]));

    expect(await planArchiveBytes(database, buildArchive())).toMatchObject({ differentCount: 1 });
    await importArchiveBytes(account, buildArchive());
    expect((await readRecord()).notes).toBe('Edited');
  });

  it('brings back a deleted record with its photo, and counts them', async () => {
    const account = await openAccount();
    await importArchiveBytes(account, buildArchive());
    const expectedLog = await readLog(account);
    await account.database.write((transaction) => deleteRecords(transaction, [ARCHIVE_RECORD.id]));
    await account.photos.runQueue();

    expect(await planArchiveBytes(account.database, buildArchive())).toMatchObject({
      deletedCount: 2,
    });
    await importArchiveBytes(account, buildArchive());
    await account.photos.runQueue();
    expect(await readLog(account)).toEqual(expectedLog);
  });

  it('keeps the currency of an account that has vehicles', async () => {
    const account = await openAccount();
    await account.database.write((transaction) => saveCurrency(transaction, 'GBP'));
    await seedVehicle(account.database);

    await importArchiveBytes(account, buildArchive());

    expect(await account.database.read(findCurrency)).toBe('GBP');
  });

  it('is undone completely, a photo added to an existing record included', async () => {
    const account = await openAccount();
    const undo = (batch: Parameters<typeof undoImportBatch>[1]) =>
      account.database.write((transaction) => undoImportBatch(transaction, batch));
    const emptyLog = await readLog(account);
    const withoutPhoto = buildArchive({ 'missingPhotos.json': [ARCHIVE_PHOTO.id] });
    const firstBatch = await importArchiveBytes(account, withoutPhoto);
    const logWithoutPhoto = await readLog(account);

    await undo(await importArchiveBytes(account, buildArchive()));
    expect(await readLog(account)).toEqual(logWithoutPhoto);
    await undo(firstBatch);
    expect(await readLog(account)).toEqual(emptyLog);
  });

  it.each(['a failed write', 'a cancellation'])('leaves no row or file after %s', async (cause) => {
    const account = await openAccount();
    const controller = new AbortController();
    if (cause === 'a failed write') await failWrites(account.database, 'photos');
    const onProgress = (fraction: number) =>
      cause === 'a cancellation' && fraction === 1 && controller.abort();

    await expect(
      importArchiveBytes(account, buildArchive(), { onProgress, signal: controller.signal }),
    ).rejects.toThrow();

    expect(await account.database.read(listVehicles)).toEqual([]);
    expect(account.services.photoFiles.files.size).toBe(0);
  });
});

describe('refusing', () => {
  const withRecord = (changes: object) =>
    buildArchive({ 'data/serviceRecord-1.json': [{ ...ARCHIVE_RECORD, ...changes }] });

  function declareSize(bytes: Uint8Array, name: string, byteCount: number): Uint8Array {
    const buffer = Buffer.from(bytes);
    // In the central directory, the uncompressed size lies 22 bytes before the name.
    buffer.writeUInt32LE(byteCount, buffer.lastIndexOf(name) - 22);
    return buffer;
  }

  const pageName = 'data/vehicle-1.json';
  const cases: [string, string, () => Uint8Array][] = [
    [
      'a newer version',
      'newerArchive',
      () => buildArchive({ 'odoledger.json': { format: 'odoledger-archive', version: 2 } }),
    ],
    ['a truncated file', 'damagedArchive', () => buildArchive().subarray(0, 900)],
    ['a missing page', 'damagedArchive', () => buildArchive({ [pageName]: undefined })],
    ['a missing row', 'damagedArchive', () => buildArchive({ 'data/odometerReading-1.json': [] })],
    [
      'a missing photo file',
      'damagedArchive',
      () => buildArchive({ [ARCHIVE_PHOTO_NAME]: undefined }),
    ],
    [
      'a photo that is no JPEG',
      'damagedArchive',
      () => buildArchive({ [ARCHIVE_PHOTO_NAME]: 'text' }),
    ],
    ['malformed JSON', 'damagedArchive', () => buildArchive({ [pageName]: strToU8('[{') })],
    ['a negative total', 'damagedArchive', () => withRecord({ totalMinor: -1 })],
    ['an impossible date', 'damagedArchive', () => withRecord({ date: '2026-02-30' })],
    ['an unknown field', 'damagedArchive', () => withRecord({ deletedAt: null })],
    [
      'a record without its vehicle',
      'damagedArchive',
      () => withRecord({ vehicleId: randomUUID() }),
    ],
    ['a repeated id', 'damagedArchive', () => withRecord({ id: ARCHIVE_RECORD.vehicleId })],
    [
      'a path as a photo id',
      'damagedArchive',
      () => buildArchive({ 'data/photo-1.json': [{ ...ARCHIVE_PHOTO, id: '../a' }] }),
    ],
    [
      'an invalid currency',
      'damagedArchive',
      () => buildArchive({ 'odoledger.json': { ...ARCHIVE_MANIFEST, currency: '€' } }),
    ],
    [
      'an entry larger than it declares',
      'damagedArchive',
      () => declareSize(buildArchive({ [pageName]: new Uint8Array(MEGABYTE) }), pageName, 100),
    ],
    [
      'an oversized page',
      'archiveTooLarge',
      () => declareSize(buildArchive(), pageName, 33 * MEGABYTE),
    ],
    [
      'an oversized photo',
      'archiveTooLarge',
      () => declareSize(buildArchive(), ARCHIVE_PHOTO_NAME, 11 * MEGABYTE),
    ],
    [
      'too much content in total',
      'archiveTooLarge',
      () => declareSize(buildArchive({ padding: '' }), 'padding', 600 * MEGABYTE),
    ],
  ];

  it.each(cases)('%s gives %s and writes nothing', async (_, code, buildBytes) => {
    const account = await openAccount();
    const bytes = buildBytes();

    expect(await isArchiveFile(buildPickedFile(bytes))).toBe(true);
    await expect(importArchiveBytes(account, bytes)).rejects.toMatchObject({ refusal: { code } });
    expect(await account.database.read(listVehicles)).toEqual([]);
  });

  it('does not read a file above the size limit', async () => {
    const readRange = vi.fn();

    await expect(
      openArchive({ ...buildPickedFile(''), byteCount: 4_000_000_001, readRange }),
    ).rejects.toMatchObject({ refusal: { code: 'archiveTooLarge' } });
    expect(readRange).not.toHaveBeenCalled();
  });

  it('either refuses a file with a changed byte or imports the original content', async () => {
    const source = await openAccount();
    await importArchiveBytes(source, buildArchive());
    const archive = await exportArchiveBytes(source);
    const expectedLog = await readLog(source);
    const change = fc.tuple(fc.nat(archive.length - 1), fc.integer({ min: 1, max: 255 }));

    const property = fc.asyncProperty(fc.noBias(change), async ([offset, mask]) => {
      const bytes = archive.map((byte, index) => (index === offset ? byte ^ mask : byte));
      const target = await openAccount();
      const error = await importArchiveBytes(target, bytes).then(
        () => null,
        (reason) => reason,
      );

      if (error === null) expect(await readLog(target)).toEqual(expectedLog);
      else expect(error).toMatchObject({ name: 'ImportError' });
    });
    await fc.assert(property, { seed: 8, numRuns: 60 });
  }, 60_000);
});
