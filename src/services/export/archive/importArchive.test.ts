import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { undoImportBatch } from '@/db/import/importBatches';
import { findCurrency, saveCurrency } from '@/db/preferences';
import { findRecord } from '@/db/records/recordQueries';
import { deleteRecords, saveRecords } from '@/db/records/recordWrites';
import { listVehicles } from '@/db/vehicles/vehicleQueries';

import { buildPickedFile } from '../../../../dev/fakes/fakeFilePicker';
import { openTestAccount, readLog } from '../../../../dev/testing/archiveAccounts';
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
import { seedVehicle } from '../../../../dev/testing/builders';
import { failWrites } from '../../../../dev/testing/databaseFaults';
import { isArchiveFile, openArchive } from './openArchive';

const MEGABYTE = 1024 * 1024;

describe('importing', () => {
  it('reads an archive that was extracted and compressed again', async () => {
    const bytes = buildArchive({}, 'Odoledger-2026-12-24/');

    expect(await isArchiveFile(buildPickedFile(bytes))).toBe(true);
    expect(await importArchiveBytes(await openTestAccount(), bytes)).toMatchObject({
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
    const account = await openTestAccount();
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
    const account = await openTestAccount();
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
    const account = await openTestAccount();
    await account.database.write((transaction) => saveCurrency(transaction, 'GBP'));
    await seedVehicle(account.database);

    await importArchiveBytes(account, buildArchive());

    expect(await account.database.read(findCurrency)).toBe('GBP');
  });

  it('is undone completely, a photo added to an existing record included', async () => {
    const account = await openTestAccount();
    const undoImport = (batch: Parameters<typeof undoImportBatch>[1]) =>
      account.database.write((transaction) => undoImportBatch(transaction, batch));
    const emptyLog = await readLog(account);
    const withoutPhoto = buildArchive({ 'missingPhotos.json': [ARCHIVE_PHOTO.id] });
    const firstBatch = await importArchiveBytes(account, withoutPhoto);
    const logWithoutPhoto = await readLog(account);

    await undoImport(await importArchiveBytes(account, buildArchive()));
    expect(await readLog(account)).toEqual(logWithoutPhoto);
    await undoImport(firstBatch);
    expect(await readLog(account)).toEqual(emptyLog);
  });

  it.each(['a failed write', 'a cancellation'])('leaves no row or file after %s', async (cause) => {
    const account = await openTestAccount();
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
  const buildArchiveWithRecord = (changes: object) =>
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
    ['a negative total', 'damagedArchive', () => buildArchiveWithRecord({ totalMinor: -1 })],
    ['an impossible date', 'damagedArchive', () => buildArchiveWithRecord({ date: '2026-02-30' })],
    ['an unknown field', 'damagedArchive', () => buildArchiveWithRecord({ deletedAt: null })],
    [
      'a record without its vehicle',
      'damagedArchive',
      () => buildArchiveWithRecord({ vehicleId: randomUUID() }),
    ],
    [
      'a repeated id',
      'damagedArchive',
      () => buildArchiveWithRecord({ id: ARCHIVE_RECORD.vehicleId }),
    ],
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
    const account = await openTestAccount();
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
    const source = await openTestAccount();
    await importArchiveBytes(source, buildArchive());
    const archive = await exportArchiveBytes(source);
    const expectedLog = await readLog(source);
    const change = fc.tuple(fc.nat(archive.length - 1), fc.integer({ min: 1, max: 255 }));

    const property = fc.asyncProperty(fc.noBias(change), async ([offset, mask]) => {
      const bytes = archive.map((byte, index) => (index === offset ? byte ^ mask : byte));
      const target = await openTestAccount();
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
