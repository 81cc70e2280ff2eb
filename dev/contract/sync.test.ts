import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import type { Database } from '@/db/database';
import { findCurrency, saveCurrency } from '@/db/preferences';
import { countReviewEntries, readReview } from '@/db/review/review';
import { saveRecords } from '@/db/records/recordWrites';
import { countWaitingRows } from '@/db/sync/outboxQueue';
import { readSyncState } from '@/db/sync/syncState';
import { saveVehicles } from '@/db/vehicles/vehicleWrites';
import * as limits from '@/domain/limits';

import { saveDataset } from '../datasets/dataset';
import { createDataset } from '../datasets/datasets';
import { type DjangoServer, startDjangoServer } from '../django/djangoServer';
import { openNodeConnection } from '../fakes/nodeSqlite';
import { createSyncSender, createTestEngine, listAllRows } from '../sync/syncClient';
import { buildRecord, seedRecord, seedVehicle, TEST_DATE } from '../testing/builders';
import { runUntilKilled } from '../testing/killedProcess';
import { openTestDatabase } from '../testing/testDatabase';
import { signInByCode } from '../tools/apiServer';
import { createTemporaryDirectory } from '../tools/paths';

let server: DjangoServer;

beforeAll(async () => {
  server = await startDjangoServer();
});
afterAll(() => server[Symbol.asyncDispose]());

async function createAccount() {
  const { accessToken } = await signInByCode(server);

  async function syncPhone(database: Database): Promise<Database> {
    const engine = await createTestEngine(database, createSyncSender(server.url, accessToken));
    await engine.runSync();
    return database;
  }

  return {
    syncPhone,
    restoreNewPhone: async () => syncPhone(await openTestDatabase()),
    async syncUntilKilled(filePath: string): Promise<Database> {
      await runUntilKilled('sync.ts', [filePath, server.url, accessToken]);
      return openTestDatabase(openNodeConnection(filePath));
    },
  };
}

test('a new phone gets every row of the sample garage unchanged', async () => {
  const account = await createAccount();
  const phone = await openTestDatabase();
  await saveDataset(phone, createDataset('sample', TEST_DATE));

  await account.syncPhone(phone);

  expect(await phone.read(countReviewEntries)).toBe(0);
  expect(await listAllRows(await account.restoreNewPhone())).toEqual(await listAllRows(phone));
});

test("a new phone's default currency does not replace the account's", async () => {
  const account = await createAccount();
  const phone = await openTestDatabase();
  await phone.write((transaction) => saveCurrency(transaction, 'CHF'));
  await account.syncPhone(phone);

  const newPhone = await account.restoreNewPhone();

  expect(await newPhone.read(findCurrency)).toBe('CHF');
  expect(await (await account.syncPhone(phone)).read(findCurrency)).toBe('CHF');
});

test("the server accepts values at the phone's limits, in more than 5 MB", async () => {
  const account = await createAccount();
  const phone = await openTestDatabase();
  const createText = (length: number) => '車'.repeat(length);
  const vehicle = await seedVehicle(phone, {
    name: createText(limits.MAX_VEHICLE_NAME_LENGTH),
    make: createText(limits.MAX_MAKE_AND_MODEL_LENGTH),
    plate: createText(limits.MAX_PLATE_LENGTH),
    year: limits.MIN_VEHICLE_YEAR,
    unit: 'mi',
    purchaseOdometer: limits.MAX_ODOMETER,
  });
  const part = {
    name: createText(limits.MAX_PART_NAME_LENGTH),
    costMinor: limits.MAX_AMOUNT_MINOR,
    quantity: limits.MAX_PART_QUANTITY,
  };
  const records = Array.from({ length: 120 }, () =>
    buildRecord(vehicle.id, {
      odometer: limits.MAX_ODOMETER,
      parts: Array.from({ length: limits.MAX_PART_COUNT }, () => part),
      totalMinor: limits.MAX_AMOUNT_MINOR,
      vendor: createText(limits.MAX_VENDOR_LENGTH),
      notes: createText(limits.MAX_NOTES_LENGTH),
    }),
  );
  await phone.write((transaction) => saveRecords(transaction, records));

  await account.syncPhone(phone);

  expect(await phone.read(countWaitingRows)).toBe(0);
  expect(await phone.read(countReviewEntries)).toBe(0);
});

test('fixing a rejected vehicle backs up its children too', async () => {
  const account = await createAccount();
  const phone = await openTestDatabase();
  const vehicle = await seedVehicle(phone, { year: 1 });
  await seedRecord(phone, vehicle.id);
  await account.syncPhone(phone);
  expect(await phone.read(readReview)).toMatchObject({
    entryCount: 1,
    rejectedChanges: [{ code: 'invalid_row', invalidFields: ['year'] }],
  });

  await phone.write((transaction) => saveVehicles(transaction, [{ ...vehicle, year: 2018 }]));
  await account.syncPhone(phone);

  expect(await phone.read(countReviewEntries)).toBe(0);
  expect(await listAllRows(await account.restoreNewPhone())).toEqual(await listAllRows(phone));
});

test('a process killed during an upload sends the rest, and nothing twice', async () => {
  using directory = createTemporaryDirectory();
  const filePath = path.join(directory.path, 'phone.db');
  const account = await createAccount();
  const originalPhone = await openTestDatabase(openNodeConnection(filePath));
  await saveDataset(originalPhone, createDataset('small', TEST_DATE));
  const savedCount = await originalPhone.read(countWaitingRows);
  await originalPhone.close();

  const phone = await account.syncUntilKilled(filePath);
  expect(await phone.read(countWaitingRows)).toBeGreaterThanOrEqual(savedCount - 50);
  await account.syncPhone(phone);

  expect(await phone.read(countReviewEntries)).toBe(0);
  expect(await listAllRows(await account.restoreNewPhone())).toEqual(await listAllRows(phone));
});

test('a process killed during a restore resumes after the last stored page', async () => {
  using directory = createTemporaryDirectory();
  const account = await createAccount();
  const oldPhone = await openTestDatabase();
  await saveDataset(oldPhone, createDataset('small', TEST_DATE));
  await account.syncPhone(oldPhone);

  const phone = await account.syncUntilKilled(path.join(directory.path, 'phone.db'));
  expect(await phone.read(readSyncState)).toMatchObject({ cursor: 50, isRestored: false });
  expect(await listAllRows(phone)).toHaveLength(50);
  await account.syncPhone(phone);

  expect(await listAllRows(phone)).toEqual(await listAllRows(oldPhone));
});
