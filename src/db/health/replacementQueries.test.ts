import { beforeEach, describe, expect, it } from 'vitest';

import type { Vehicle } from '@/domain/model';

import { seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { deleteRecords } from '../records/recordWrites';
import { listPartGroups, listReplacements, type ReplacementSubject } from './replacementQueries';

let database: Database;
let vehicle: Vehicle;

beforeEach(async () => {
  database = await openTestDatabase();
  vehicle = await seedVehicle(database, { unit: 'mi' });
});

function seedParts(date: string, names: string[], odometer: number | null = null) {
  const parts = names.map((name) => ({ name, costMinor: 100, quantity: 1 }));
  return seedRecord(database, vehicle.id, { date, odometer, parts });
}

function readGroups(search = '', limit = 10) {
  return database.read((executor) => listPartGroups(executor, vehicle.id, { search, limit }));
}

function readReplacements(subject: ReplacementSubject, limit = 10) {
  return database.read((executor) => listReplacements(executor, vehicle, subject, limit));
}

describe('listPartGroups', () => {
  it('groups without regard to case or accents, under the latest spelling', async () => {
    await seedParts('2026-09-01', ['Ölfilter']);
    await seedParts('2026-01-01', ['OLFILTER', 'olfilter ', 'Wiper']);

    expect(await readGroups()).toEqual([
      { normalizedName: 'olfilter', name: 'Ölfilter', recordCount: 2, lastDate: '2026-09-01' },
      { normalizedName: 'wiper', name: 'Wiper', recordCount: 1, lastDate: '2026-01-01' },
    ]);
  });

  it('searches for literal text', async () => {
    await seedParts('2026-01-01', ['Coolant 50%', 'Coolant 500 ml']);

    expect((await readGroups('50%')).map((group) => group.name)).toEqual(['Coolant 50%']);
  });

  it('stops at the limit', async () => {
    await seedParts('2026-01-01', ['A', 'B', 'C']);

    expect((await readGroups('', 2)).map((group) => group.name)).toEqual(['A', 'B']);
  });

  it('leaves out deleted records', async () => {
    const { id } = await seedParts('2026-01-01', ['Wiper']);
    await database.write((transaction) => deleteRecords(transaction, [id]));

    expect(await readGroups()).toEqual([]);
  });
});

describe('listReplacements', () => {
  it('lists a record once, although two of its lines name the part', async () => {
    const { id } = await seedParts('2026-01-01', ['Wiper', 'wiper'], 51_234);

    expect(await readReplacements({ normalizedName: 'wiper' })).toEqual([
      { recordId: id, date: '2026-01-01', odometer: 51_234 },
    ]);
  });

  it("lists an item's newest services up to the limit", async () => {
    for (const date of ['2026-05-01', '2026-09-01', '2026-01-01']) {
      await seedRecord(database, vehicle.id, { date, itemKeys: ['oil'] });
    }
    await seedRecord(database, vehicle.id, { itemKeys: ['brakes'] });

    const services = await readReplacements({ itemKey: 'oil' }, 2);

    expect(services.map((service) => service.date)).toEqual(['2026-09-01', '2026-05-01']);
  });
});
