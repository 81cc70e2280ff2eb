import { expect, it } from 'vitest';

import { openNodeConnection } from '../../dev/fakes/nodeSqlite';
import { migrateDatabase, NewerDatabaseError } from './migrate';

const CREATE_TABLE = "create table notes (text text); insert into notes values ('kept')";
const ADD_COLUMN = 'alter table notes add column position integer default 1';

it('applies only the scripts that a file lacks, and keeps its rows', async () => {
  const connection = openNodeConnection();
  await migrateDatabase(connection, [CREATE_TABLE]);

  await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.query('select * from notes', [])).toEqual([['kept', 1]]);
});

it('leaves no trace of a script that fails halfway', async () => {
  const connection = openNodeConnection();
  const failingScript = 'delete from notes; select * from missing_table';

  await expect(migrateDatabase(connection, [CREATE_TABLE, failingScript])).rejects.toThrow();

  expect(await connection.query('select * from notes', [])).toEqual([['kept']]);
  expect(await connection.query('pragma user_version', [])).toEqual([[1]]);
});

it('refuses a file from a newer app version', async () => {
  const connection = openNodeConnection();
  await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow(NewerDatabaseError);
});
