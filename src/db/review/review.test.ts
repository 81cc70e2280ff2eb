import { beforeEach, describe, expect, it } from 'vitest';

import type { ServiceRecord, Vehicle } from '@/domain/model';

import { exchangeOnce, readRow } from '../../../dev/sync/scriptedSync';
import { listLiveRows } from '../../../dev/sync/syncClient';
import { buildConflict, reviseRow } from '../../../dev/sync/syncResponses';
import { seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { photoAggregate } from '../aggregates';
import type { Database, Transaction } from '../database';
import { saveRows } from '../syncedRows';
import { keepAllCurrentVersions, keepCurrentVersion, restoreReplacedVersion } from './conflicts';
import { restoreParent } from './orphans';
import { discardRejectedChange, retryRejectedChange } from './rejections';
import { countReviewEntries, readReview, type Review } from './review';
import { deleteWithChildren } from './versionWrites';

const DELETION = { deletedAt: '2027-01-12T09:00:00.000Z' };
const INVALID_NOTES = { code: 'invalid_row' as const, invalidFields: ['notes'] };

let database: Database;
let vehicle: Vehicle;
let record: ServiceRecord;

const readRecordRow = () => readRow(database, 'serviceRecord', record.id);
const readVehicleRow = () => readRow(database, 'vehicle', vehicle.id);
const listLiveTypes = async () => [
  ...new Set((await listLiveRows(database)).map(({ type }) => type)),
];

async function saveDecision(
  write: (transaction: Transaction, review: Review) => Promise<void>,
): Promise<void> {
  const review = await database.read(readReview);
  await database.write((transaction) => write(transaction, review));
}

beforeEach(async () => {
  database = await openTestDatabase();
  vehicle = await seedVehicle(database);
  record = await seedRecord(database, vehicle.id, { notes: 'Current' });
  await exchangeOnce(database);
  await exchangeOnce(database);
});

describe('a conflict', () => {
  beforeEach(async () => {
    const replaced = reviseRow(await readRecordRow(), { notes: 'Replaced' });
    await exchangeOnce(database, { rows: [buildConflict(replaced)] });
  });

  it('lists both versions', async () => {
    expect(await database.read(readReview)).toMatchObject({
      entryCount: 1,
      conflicts: [
        { current: { row: { notes: 'Current' } }, replaced: { row: { notes: 'Replaced' } } },
      ],
    });
  });

  it('is hidden until the pull that may hold its current version has ended', async () => {
    await exchangeOnce(database, { hasMore: true });
    expect(await database.read(readReview)).toMatchObject({ entryCount: 0, conflicts: [] });

    await exchangeOnce(database);

    expect(await database.read(countReviewEntries)).toBe(1);
  });

  it('is dismissed on every phone when the current version is kept', async () => {
    await saveDecision((transaction, { conflicts }) =>
      keepCurrentVersion(transaction, conflicts[0]!),
    );

    expect((await exchangeOnce(database)).changes).toMatchObject([
      { type: 'conflict', row: { deletedAt: expect.any(String) } },
    ]);
  });

  it('restores the replaced version as an edit of the version that was shown', async () => {
    const { conflicts } = await database.read(readReview);
    const shownRow = await readRecordRow();
    await exchangeOnce(database, { rows: [reviseRow(shownRow, { notes: 'Not seen' })] });

    await database.write((transaction) => restoreReplacedVersion(transaction, conflicts[0]!));

    expect((await exchangeOnce(database)).changes).toMatchObject([
      { baseRevision: shownRow.row.revision, row: { notes: 'Replaced' } },
      { type: 'conflict' },
    ]);
  });

  it('lists 25 at a time, and dismisses all at once', async () => {
    const row = await readRecordRow();
    await exchangeOnce(database, {
      rows: Array.from({ length: 29 }, () => buildConflict(reviseRow(row))),
    });
    const { conflicts, entryCount } = await database.read(readReview);
    expect([conflicts.length, entryCount]).toEqual([25, 30]);

    await database.write(keepAllCurrentVersions);

    expect(await database.read(countReviewEntries)).toBe(0);
  });
});

it("restoring a vehicle's deletion deletes its children", async () => {
  await exchangeOnce(database, {
    rows: [buildConflict(reviseRow(await readVehicleRow(), DELETION))],
  });

  await saveDecision((transaction, { conflicts }) =>
    restoreReplacedVersion(transaction, conflicts[0]!),
  );

  expect(await listLiveTypes()).toEqual(['preferences']);
});

describe('live rows of a deleted vehicle', () => {
  beforeEach(async () => {
    await exchangeOnce(database, { rows: [reviseRow(await readVehicleRow(), DELETION)] });
  });

  it('form one entry', async () => {
    expect(await database.read(readReview)).toMatchObject({
      entryCount: 1,
      orphanGroups: [{ orphanCount: 9, parent: { row: { name: 'Daily Civic' } } }],
    });
  });

  it('can restore the vehicle', async () => {
    await saveDecision((transaction, { orphanGroups }) =>
      restoreParent(transaction, orphanGroups[0]!),
    );

    expect((await readVehicleRow()).row.deletedAt).toBeNull();
    expect(await database.read(countReviewEntries)).toBe(0);
  });

  it('can be deleted', async () => {
    await saveDecision((transaction, { orphanGroups }) =>
      deleteWithChildren(transaction, orphanGroups[0]!.parent),
    );

    expect(await listLiveTypes()).toEqual(['preferences']);
  });
});

it('lists the live photo of a deleted record', async () => {
  const photo = { id: 'photo', recordId: record.id, position: 0, remoteKey: null };
  await database.write((transaction) => saveRows(transaction, photoAggregate, [photo]));

  await exchangeOnce(database, { rows: [reviseRow(await readRecordRow(), DELETION)] });

  expect((await database.read(readReview)).orphanGroups).toMatchObject([
    { orphanCount: 1, parent: { type: 'serviceRecord' } },
  ]);
});

describe('a rejected change', () => {
  const discardFirst = () =>
    saveDecision((transaction, { rejectedChanges }) =>
      discardRejectedChange(transaction, rejectedChanges[0]!),
    );

  it("is discarded in favor of the server's latest version", async () => {
    const serverRow = reviseRow(await readRecordRow(), { notes: 'Pulled later' });
    await seedRecord(database, vehicle.id, { ...record, notes: 'Invalid' });
    await exchangeOnce(database, { findRejection: () => INVALID_NOTES });
    await exchangeOnce(database, { rows: [serverRow] });

    await discardFirst();

    expect(await readRecordRow()).toEqual(serverRow);
    expect((await exchangeOnce(database)).changes).toEqual([]);
  });

  it('is deleted on discard if the server never had the row', async () => {
    record = await seedRecord(database, vehicle.id);
    await exchangeOnce(database, { findRejection: () => INVALID_NOTES });

    await discardFirst();

    expect((await readRecordRow()).row.deletedAt).not.toBeNull();
    expect(await database.read(countReviewEntries)).toBe(0);
  });

  it('leaves Review while it is being sent again', async () => {
    record = await seedRecord(database, vehicle.id);
    await exchangeOnce(database, { findRejection: () => INVALID_NOTES });

    await saveDecision((transaction, { rejectedChanges }) =>
      retryRejectedChange(transaction, rejectedChanges[0]!),
    );

    expect(await database.read(countReviewEntries)).toBe(0);
    expect((await exchangeOnce(database)).changes).toMatchObject([{ id: record.id }]);
  });

  it('is listed in place of the children that wait for it', async () => {
    await seedVehicle(database);

    await exchangeOnce(database, {
      findRejection: ({ type }) => ({
        code: type === 'vehicle' ? 'invalid_row' : 'unknown_parent',
        invalidFields: [],
      }),
    });

    expect((await database.read(readReview)).rejectedChanges).toMatchObject([
      { local: { type: 'vehicle' } },
    ]);
  });
});
