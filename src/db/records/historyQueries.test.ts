import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { addDays } from '@/domain/calendarDate';
import { createI18n } from '@/i18n/i18n';

import { buildRecord, seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { saveHealthItems } from '../health/healthItemWrites';
import type { HistoryFilter } from './historyFilter';
import { readHistoryPage, readHistoryTotals, type PageRequest } from './historyQueries';
import { deleteRecords, saveRecords } from './recordWrites';

const GERMAN_NAMES = {
  categoryNames: createI18n('de').t('record.category', { returnObjects: true }),
  itemNames: {
    oil: 'Öl',
    brakes: 'Bremsen',
    tires: 'Reifen',
    battery: 'Batterie',
    suspension: 'Fahrwerk',
    air_filter: 'Luftfilter',
    coolant: 'Kühlmittel',
    spark_plugs: 'Zündkerzen',
  },
};

let database: Database;
let vehicleId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ id: vehicleId } = await seedVehicle(database));
});

const readPage = (request: PageRequest | null, filter: HistoryFilter = { vehicleId }) =>
  database.read((executor) => readHistoryPage(executor, filter, request));

async function listTotals(filter: HistoryFilter): Promise<number[]> {
  const { records } = await readPage(null, filter);
  return records.map(({ record }) => record.totalMinor);
}

describe('paging', () => {
  beforeEach(async () => {
    // Records share dates and odometers, and some have none, so that pages end inside ties.
    const records = Array.from({ length: 120 }, (_, index) =>
      buildRecord(vehicleId, {
        date: addDays('2026-01-01', index % 3),
        odometer: index % 4 < 2 ? null : 50_000 + (index % 2),
      }),
    );
    await database.write((transaction) => saveRecords(transaction, records));
  });

  it('returns every record once', async () => {
    const first = await readPage(null);
    const second = await readPage(first.olderPage);
    const third = await readPage(second.olderPage);

    const ids = [first, second, third].flatMap((page) => page.records.map((v) => v.record.id));
    expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
    expect([first.newerPage, third.olderPage]).toEqual([null, null]);
  });

  it('returns the same pages in reverse', async () => {
    const first = await readPage(null);
    const second = await readPage(first.olderPage);
    const third = await readPage(second.olderPage);

    expect(await readPage(third.newerPage)).toEqual(second);
    expect(await readPage(second.newerPage)).toEqual(first);
  });

  it('starts again at the newest record when all newer ones were deleted', async () => {
    const first = await readPage(null);
    const second = await readPage(first.olderPage);
    const firstIds = first.records.map(({ record }) => record.id);
    await database.write((transaction) => deleteRecords(transaction, firstIds));

    expect((await readPage(second.newerPage)).records).toEqual(second.records);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await seedRecord(database, vehicleId, { totalMinor: 1, date: '2026-02-28' });
    await seedRecord(database, vehicleId, {
      totalMinor: 2,
      date: '2026-03-01',
      category: 'repair',
    });
    await seedRecord(database, vehicleId, { totalMinor: 3, date: '2026-03-31' });
    const otherVehicle = await seedVehicle(database);
    await seedRecord(database, otherVehicle.id, { totalMinor: 4, date: '2026-03-15' });
  });

  it('lists one vehicle, newest first', async () => {
    expect(await listTotals({ vehicleId })).toEqual([3, 2, 1]);
  });

  it('merges all vehicles by date', async () => {
    expect(await listTotals({})).toEqual([3, 4, 2, 1]);
  });

  it('filters by category', async () => {
    expect(await listTotals({ vehicleId, category: 'repair' })).toEqual([2]);
  });

  it('includes both ends of a date range', async () => {
    const range = { startDate: '2026-03-01', endDate: '2026-03-31' };
    expect(await listTotals({ vehicleId, ...range })).toEqual([3, 2]);
  });
});

describe('search', () => {
  beforeEach(async () => {
    const id = randomUUID();
    const customItem = {
      id,
      vehicleId,
      key: id,
      name: 'Zahnriemen',
      intervalDistance: null,
      intervalDays: null,
      source: 'general',
      initialDueDate: null,
    } as const;
    await database.write((transaction) => saveHealthItems(transaction, [customItem]));
    const parts = [{ name: 'Wischblätter', costMinor: 0, quantity: 1 }];
    await seedRecord(database, vehicleId, { totalMinor: 1, notes: '10% off', vendor: 'Citroën' });
    await seedRecord(database, vehicleId, { totalMinor: 2, parts, category: 'repair' });
    await seedRecord(database, vehicleId, { totalMinor: 3, itemKeys: ['spark_plugs'] });
    await seedRecord(database, vehicleId, { totalMinor: 4, itemKeys: [id] });
  });

  it.each([
    ['a vendor without case or accents', 'CITROEN', [1]],
    ['part of a part name', 'blatt', [2]],
    ['a category in the current language', 'repara', [2]],
    ['an item in the current language', 'zund', [3]],
    ['a custom item', 'riemen', [4]],
    ['words from different fields', ' wisch  reparatur ', [2]],
    ['nothing when one word is missing', 'wisch citroen', []],
    ['a percent sign literally', '%', [1]],
    ['an underscore literally', '_', []],
    ['quotes literally', `' or "1"`, []],
  ])('matches %s', async (_, text, expected) => {
    expect(await listTotals({ vehicleId, search: { ...GERMAN_NAMES, text } })).toEqual(expected);
  });

  it('does not filter by blank text', async () => {
    expect(await listTotals({ vehicleId, search: { ...GERMAN_NAMES, text: ' ' } })).toHaveLength(4);
  });
});

describe('readHistoryTotals', () => {
  it("sums each month, and counts but does not sum a previous owner's records", async () => {
    await seedRecord(database, vehicleId, { date: '2026-03-01', totalMinor: 20_000 });
    await seedRecord(database, vehicleId, { date: '2026-03-31', totalMinor: 4995 });
    await seedRecord(database, vehicleId, {
      date: '2026-02-28',
      totalMinor: 50_000,
      isPaidByPreviousOwner: true,
    });

    expect(await database.read((executor) => readHistoryTotals(executor, { vehicleId }))).toEqual({
      recordCount: 3,
      spendMinor: 24_995,
      spendMinorByMonth: { '2026-02': 0, '2026-03': 24_995 },
      hasPreviousOwnerRecords: true,
    });
  });
});
