import { beforeEach, describe, expect, it } from 'vitest';

import type { Database } from '@/db/database';
import { findCurrency, PREFERENCES_ID } from '@/db/preferences';
import { saveRecords } from '@/db/records/recordWrites';
import { countRejectedRows } from '@/db/review/rejections';
import { countWaitingRows, readOutboxBatch } from '@/db/sync/outboxQueue';
import { readSyncState } from '@/db/sync/syncState';
import { findVehicle } from '@/db/vehicles/vehicleQueries';
import { saveVehicles } from '@/db/vehicles/vehicleWrites';
import type { Vehicle } from '@/domain/model';

import { exchangeOnce, readRow } from '../../../dev/sync/scriptedSync';
import { listAllRows } from '../../../dev/sync/syncClient';
import { buildSyncResponse, reviseRow } from '../../../dev/sync/syncResponses';
import { buildRecord, seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { completeExchange, DEFAULT_LIMITS, prepareExchange } from './syncExchange';

const DELETED_AT = '2027-01-12T09:00:00.000Z';
const INVALID_NAME = { code: 'invalid_row' as const, invalidFields: ['name'] };
const UNKNOWN_PARENT = { code: 'unknown_parent' as const, invalidFields: [] };

let database: Database;
let vehicle: Vehicle;

const prepareRequest = () => database.read((executor) => prepareExchange(executor, DEFAULT_LIMITS));
const readVehicleRow = () => readRow(database, 'vehicle', vehicle.id);
const renameVehicle = (name: string) =>
  database.write((transaction) => saveVehicles(transaction, [{ ...vehicle, name }]));

beforeEach(async () => {
  database = await openTestDatabase();
  vehicle = await seedVehicle(database);
  await exchangeOnce(database);
  await exchangeOnce(database);
});

describe('a request', () => {
  it('carries at most 500 changes, oldest first', async () => {
    const records = Array.from({ length: 501 }, () => buildRecord(vehicle.id));
    await database.write((transaction) => saveRecords(transaction, records));

    const { changes } = await exchangeOnce(database);

    expect(changes.map(({ id }) => id)).toEqual(records.slice(0, 500).map(({ id }) => id));
    expect(await database.read(countWaitingRows)).toBe(1);
  });

  it('limits the size in bytes, but never stalls on one large row', async () => {
    await seedRecord(database, vehicle.id, { notes: '車'.repeat(2000) });
    await seedRecord(database, vehicle.id, { notes: '車'.repeat(2000) });
    const readBatch = (maxRowBytes: number) =>
      database.read((executor) => readOutboxBatch(executor, { maxEntryCount: 500, maxRowBytes }));

    expect(await readBatch(14_000)).toHaveLength(2);
    expect(await readBatch(12_000)).toHaveLength(1);
    expect(await readBatch(1)).toHaveLength(1);
  });
});

describe('a response', () => {
  it('stores pulled rows without queueing them', async () => {
    const pulledRow = reviseRow(await readVehicleRow(), { name: 'Remote' });

    await exchangeOnce(database, { rows: [pulledRow], cursor: 12 });

    expect(await readVehicleRow()).toEqual(pulledRow);
    expect(await database.read(countWaitingRows)).toBe(0);
    expect(await database.read(readSyncState)).toMatchObject({ cursor: 12 });
  });

  it('does not overwrite a row that was saved while the request was in flight', async () => {
    const pulledRow = reviseRow(await readVehicleRow(), { name: 'Remote' });
    const exchange = await prepareRequest();
    await renameVehicle('Local');

    const response = buildSyncResponse(exchange.request, { rows: [pulledRow] });
    const isComplete = await database.write((transaction) =>
      completeExchange(transaction, exchange, response, 'USD'),
    );

    expect(isComplete).toBe(false);
    expect((await readVehicleRow()).row.name).toBe('Local');
  });

  it('refreshes no screen when it only echoes the rows that were sent', async () => {
    await renameVehicle('Local');
    const topics: string[] = [];
    database.subscribe((changedTopics) => topics.push(...changedTopics));

    await exchangeOnce(database, { rows: [await readVehicleRow()] });

    expect(topics).toEqual(['sync']);
  });

  it('is not stored at all when it lacks a result', async () => {
    await renameVehicle('Local');
    const exchange = await prepareRequest();
    const response = { ...buildSyncResponse(exchange.request), results: [] };

    await expect(
      database.write((transaction) => completeExchange(transaction, exchange, response, 'USD')),
    ).rejects.toThrow('has no result for revision');
    expect(await database.read(countWaitingRows)).toBe(1);
  });

  it('deletes a row whose tombstone was erased, and ignores one that it never had', async () => {
    const erasedRow = { type: 'vehicle' as const, revision: 'erased', deletedAt: DELETED_AT };

    await exchangeOnce(database, {
      erasedRows: [vehicle.id, 'unknown'].map((id) => ({ ...erasedRow, id })),
    });

    expect(await database.read((executor) => findVehicle(executor, vehicle.id))).toBeNull();
    expect((await listAllRows(database)).filter(({ type }) => type === 'vehicle')).toHaveLength(1);
  });
});

describe('the default currency', () => {
  it('waits for the last page, which may hold the stored one', async () => {
    const storedRow = reviseRow(await readRow(database, 'preferences', PREFERENCES_ID), {
      currency: 'CHF',
    });
    const newPhone = await openTestDatabase();

    await exchangeOnce(newPhone, { hasMore: true });
    expect(await newPhone.read(findCurrency)).toBeNull();
    await exchangeOnce(newPhone, { rows: [storedRow] });

    expect(await newPhone.read(findCurrency)).toBe('CHF');
    expect(await newPhone.read(countWaitingRows)).toBe(0);
  });

  it('is saved for an account that has none', async () => {
    expect(await database.read(findCurrency)).toBe('USD');
  });
});

describe('a rejected change', () => {
  it('leaves the outbox, and keeps its row from being overwritten', async () => {
    const serverRow = await readVehicleRow();
    await renameVehicle('Local');

    await exchangeOnce(database, { rows: [serverRow], findRejection: () => INVALID_NAME });

    expect(await database.read(countWaitingRows)).toBe(0);
    expect(await database.read(countRejectedRows)).toBe(1);
    expect((await readVehicleRow()).row.name).toBe('Local');
  });

  it("is fixed by a save that continues from the server's revision", async () => {
    const serverRow = await readVehicleRow();
    await renameVehicle('Invalid');
    await exchangeOnce(database, { findRejection: () => INVALID_NAME });
    await renameVehicle('Fixed');

    const { changes } = await exchangeOnce(database);

    expect(changes).toMatchObject([{ baseRevision: serverRow.row.revision }]);
    expect(await database.read(countRejectedRows)).toBe(0);
  });

  it('is queued again when its missing parent arrives', async () => {
    const record = await seedRecord(database, vehicle.id);
    await exchangeOnce(database, { findRejection: () => UNKNOWN_PARENT });

    await exchangeOnce(database, { rows: [await readVehicleRow()] });

    expect((await exchangeOnce(database)).changes).toMatchObject([{ id: record.id }]);
  });

  it('is settled when another phone delivers the same revision', async () => {
    const record = await seedRecord(database, vehicle.id);
    await exchangeOnce(database, { findRejection: () => UNKNOWN_PARENT });

    await exchangeOnce(database, { rows: [await readRow(database, 'serviceRecord', record.id)] });

    expect(await database.read(countRejectedRows)).toBe(0);
  });
});

describe('a new epoch', () => {
  it('queues every row under its revision, and pulls from the start', async () => {
    const records = Array.from({ length: 1100 }, () => buildRecord(vehicle.id));
    await database.write((transaction) => saveRecords(transaction, records));
    while (await database.read(countWaitingRows)) await exchangeOnce(database, { cursor: 9 });
    const rows = await listAllRows(database);

    await exchangeOnce(database, { epoch: 'restored' });

    expect(await database.read(countWaitingRows)).toBe(1110);
    expect(await listAllRows(database)).toEqual(rows);
    const request = await exchangeOnce(database);
    expect(request).toMatchObject({ epoch: 'restored', cursor: 0 });
    expect(request.changes[0]).toMatchObject({ id: vehicle.id, revision: rows[0]?.row.revision });
  });

  it('keeps waiting changes in their order, behind their parents', async () => {
    const record = await seedRecord(database, vehicle.id, { notes: 'First' });
    await seedRecord(database, vehicle.id, { ...record, notes: 'Second' });

    await exchangeOnce(database, { epoch: 'restored' });

    const { changes } = await exchangeOnce(database);
    expect(changes.map(({ type, row }) => row.notes ?? type)).toEqual([
      'vehicle',
      ...Array.from({ length: 8 }, () => 'healthItem'),
      'First',
      'Second',
      'preferences',
    ]);
  });
});
