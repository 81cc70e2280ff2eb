import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { saveHealthItems } from '../health/healthItemWrites';
import { findLatestItemRecord, findRecord, listRecentRecords } from './recordQueries';
import { listRecordSuggestions } from './recordSuggestions';
import { deleteRecords } from './recordWrites';

let database: Database;
let vehicleId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ id: vehicleId } = await seedVehicle(database, { name: 'Work van', unit: 'mi' }));
});

describe('findRecord', () => {
  it('returns what was saved, with its vehicle and custom item names', async () => {
    const id = randomUUID();
    const intervals = { intervalDistance: null, intervalDays: null, initialDueDate: null };
    await database.write((transaction) =>
      saveHealthItems(transaction, [
        { id, vehicleId, key: id, name: 'Timing belt', source: 'general', ...intervals },
      ]),
    );
    const record = await seedRecord(database, vehicleId, {
      odometer: 68_450,
      itemKeys: ['oil', id],
      parts: [{ name: 'Oil filter', costMinor: 999, quantity: 2 }],
    });

    expect(await database.read((executor) => findRecord(executor, record.id))).toMatchObject({
      record,
      vehicleName: 'Work van',
      unit: 'mi',
      customItemNames: { [id]: 'Timing belt' },
    });
  });

  it('returns null for a deleted record', async () => {
    const { id } = await seedRecord(database, vehicleId);
    await database.write((transaction) => deleteRecords(transaction, [id]));

    expect(await database.read((executor) => findRecord(executor, id))).toBeNull();
  });
});

describe('the newest records', () => {
  beforeEach(async () => {
    await seedRecord(database, vehicleId, { date: '2026-05-01', notes: 'new', itemKeys: ['oil'] });
    await seedRecord(database, vehicleId, { date: '2026-06-01', notes: 'newest' });
    await seedRecord(database, vehicleId, { date: '2025-05-01', notes: 'old', itemKeys: ['oil'] });
  });

  it('are listed by date, up to the limit', async () => {
    const views = await database.read((executor) => listRecentRecords(executor, vehicleId, 2));
    expect(views.map(({ record }) => record.notes)).toEqual(['newest', 'new']);
  });

  it('include the latest one of an item, although an older one was saved after it', async () => {
    const view = await database.read((executor) =>
      findLatestItemRecord(executor, vehicleId, 'oil'),
    );
    expect(view?.record.notes).toBe('new');
  });
});

describe('listRecordSuggestions', () => {
  it("lists each name once with its latest cost, the vehicle's own first", async () => {
    const otherVehicle = await seedVehicle(database);
    await seedRecord(database, otherVehicle.id, { date: '2026-09-01', vendor: 'Tire Depot' });
    await seedRecord(database, vehicleId, {
      date: '2025-01-01',
      vendor: 'main street auto',
      parts: [{ name: 'oil filter', costMinor: 799, quantity: 1 }],
    });
    await seedRecord(database, vehicleId, {
      date: '2026-01-01',
      vendor: 'Main Street Auto',
      parts: [{ name: 'Oil filter', costMinor: 999, quantity: 1 }],
    });

    expect(await database.read((executor) => listRecordSuggestions(executor, vehicleId))).toEqual({
      vendors: ['Main Street Auto', 'Tire Depot'],
      parts: [{ name: 'Oil filter', costMinor: 999, quantity: 1 }],
    });
  });
});
