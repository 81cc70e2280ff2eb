import { beforeEach, describe, expect, it } from 'vitest';

import type { ServiceRecord } from '@/domain/model';
import type { IssueSubject } from '@/domain/recurringIssues';

import { seedRecord, seedVehicle, TEST_DATE } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { listIssueRecords, readRecurringIssues, type IssueScope } from './recurringIssues';

let database: Database;
let scope: IssueScope;

beforeEach(async () => {
  database = await openTestDatabase();
  scope = { vehicleId: (await seedVehicle(database)).id, endDate: TEST_DATE };
});

async function readIssues(records: Partial<ServiceRecord>[]) {
  for (const record of records) {
    await seedRecord(database, scope.vehicleId, {
      category: 'repair',
      totalMinor: 100_00,
      ...record,
    });
  }
  return database.read((executor) => readRecurringIssues(executor, scope));
}

function createParts(...names: string[]): Partial<ServiceRecord> {
  return { parts: names.map((name) => ({ name, costMinor: 10_00, quantity: 1 })) };
}

describe('readRecurringIssues', () => {
  it('reports a category with three records in 12 months', async () => {
    const { categories } = await readIssues([{ date: '2026-01-12' }, {}, {}]);
    expect(categories).toEqual([
      { subject: { kind: 'category', key: 'repair' }, recordCount: 3, spendMinor: 300_00 },
    ]);
  });

  it('counts neither an older record nor a previous owner’s', async () => {
    const records = [{ date: '2026-01-11' }, { isPaidByPreviousOwner: true }, {}, {}];
    expect((await readIssues(records)).categories).toEqual([]);
  });

  it('lists routine work last, although it is more frequent', async () => {
    const routineRecords = Array.from({ length: 4 }, () => ({ category: 'maintenance' as const }));
    const { categories } = await readIssues([...routineRecords, {}, {}, {}]);
    expect(categories.map(({ subject }) => subject.key)).toEqual(['repair', 'maintenance']);
  });

  it('reports an item that two repairs within three years cover', async () => {
    const { repairs } = await readIssues([
      { date: '2024-01-12', itemKeys: ['brakes'] },
      { itemKeys: ['brakes', 'battery', 'oil'] },
      { date: '2024-01-11', itemKeys: ['battery'] },
      { category: 'maintenance', itemKeys: ['oil'] },
    ]);
    expect(repairs).toEqual([
      { subject: { kind: 'item', key: 'brakes', name: null }, recordCount: 2, spendMinor: 200_00 },
    ]);
  });

  it('groups parts without regard to case or accents, and sums their own lines', async () => {
    const { repairs } = await readIssues([
      createParts('Kühler', 'Kühler', 'Clamp', 'Clamp'),
      createParts('kuhler'),
    ]);
    expect(repairs).toMatchObject([
      { subject: { kind: 'part', name: 'Kühler' }, recordCount: 2, spendMinor: 30_00 },
    ]);
  });
});

describe('listIssueRecords', () => {
  it.each<[IssueSubject, string[]]>([
    [{ kind: 'category', key: 'repair' }, ['2026-09-01', '2026-05-01']],
    [{ kind: 'item', key: 'brakes', name: null }, ['2026-09-01', '2025-05-01']],
    [{ kind: 'part', key: 'hose', name: 'Hose' }, ['2026-05-01', '2025-05-01']],
  ])('lists the records of %j, newest first', async (subject, expected) => {
    await readIssues([
      { date: '2025-05-01', itemKeys: ['brakes'], ...createParts('Hose') },
      { date: '2026-05-01', ...createParts('hose') },
      { date: '2026-09-01', itemKeys: ['brakes'] },
      { category: 'maintenance', itemKeys: ['brakes'], ...createParts('Hose') },
    ]);
    const views = await database.read((executor) => listIssueRecords(executor, scope, subject, 5));
    expect(views.map(({ record }) => record.date)).toEqual(expected);
  });
});
