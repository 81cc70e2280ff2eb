import path from 'node:path';

import { expect, it } from 'vitest';

import { openNodeConnection } from '../../dev/fakes/nodeSqlite';
import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { runUntilKilled } from '../../dev/testing/killedProcess';
import { openTestDatabase } from '../../dev/testing/testDatabase';
import { createTemporaryDirectory } from '../../dev/tools/paths';
import { migrateDatabase } from './migrate';
import { findRecord } from './records/recordQueries';
import { outbox, recordParts } from './schema';

it('keeps the previous version of a record when the process is killed during a save', async () => {
  using directory = createTemporaryDirectory();
  const filePath = path.join(directory.path, 'account.db');
  const earlierDatabase = await openTestDatabase(openNodeConnection(filePath));
  const vehicle = await seedVehicle(earlierDatabase);
  const record = await seedRecord(earlierDatabase, vehicle.id, { totalMinor: 4995 });
  await earlierDatabase.close();
  const parts = [{ name: 'Oil filter', costMinor: 899, quantity: 1 }];

  await runUntilKilled('save.ts', [
    filePath,
    JSON.stringify({ ...record, parts, totalMinor: 899 }),
  ]);

  const database = await openTestDatabase(openNodeConnection(filePath));
  const storedState = await database.read(async (executor) => ({
    totalMinor: (await findRecord(executor, record.id))?.record.totalMinor,
    partCount: await executor.$count(recordParts),
    outboxCount: await executor.$count(outbox),
  }));
  await database.close();
  // The outbox holds the vehicle, its eight items and the first version of the record.
  expect(storedState).toEqual({ totalMinor: 4995, partCount: 0, outboxCount: 10 });
});

it('repeats a migration from its start when the process is killed during it', async () => {
  using directory = createTemporaryDirectory();
  const filePath = path.join(directory.path, 'account.db');
  const createAmounts = `create table amounts (value integer);
    with recursive series (n) as (values (1) union all select n + 1 from series where n < 50000)
    insert into amounts select 1 from series`;
  const scripts = [createAmounts, 'update amounts set value = value * 100'];
  const earlierConnection = openNodeConnection(filePath);
  await earlierConnection.execute('pragma journal_mode = wal');
  await migrateDatabase(earlierConnection, [createAmounts]);
  await earlierConnection.close();

  await runUntilKilled('migration.ts', [filePath, ...scripts]);

  const connection = openNodeConnection(filePath);
  await migrateDatabase(connection, scripts);
  const valueCounts = await connection.query('select value, count(*) from amounts group by 1', []);
  await connection.close();
  expect(valueCounts).toEqual([[100, 50_000]]);
});
