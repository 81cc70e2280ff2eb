import { describe, expect, it, vi } from 'vitest';

import { openNodeConnection } from '../../dev/fakes/nodeSqlite';
import { buildRecord, buildVehicle, seedVehicle } from '../../dev/testing/builders';
import { openTestDatabase } from '../../dev/testing/testDatabase';
import { saveRecords } from './records/recordWrites';
import { serviceRecords } from './schema';
import { listVehicles } from './vehicles/vehicleQueries';
import { createVehicles } from './vehicles/vehicleWrites';

function writeThenFail(database) {
  return database.write(async (transaction) => {
    await createVehicles(transaction, [buildVehicle({ name: 'Rolled back' })]);
    throw new Error('write failed');
  });
}

describe('a write that fails', () => {
  it('changes nothing', async () => {
    const database = await openTestDatabase();

    await expect(writeThenFail(database)).rejects.toThrow('write failed');

    expect(await database.read(listVehicles)).toEqual([]);
  });

  it('does not roll back a concurrent write', async () => {
    const database = await openTestDatabase();

    await Promise.allSettled([writeThenFail(database), seedVehicle(database, { name: 'Kept' })]);

    expect(await database.read(listVehicles)).toMatchObject([{ name: 'Kept' }]);
  });

  it('notifies no subscriber', async () => {
    const database = await openTestDatabase();
    const listener = vi.fn();
    database.subscribe(listener);

    await writeThenFail(database).catch(() => undefined);

    expect(listener).not.toHaveBeenCalled();
  });
});

it('notifies a subscriber once per commit, with the changed topics', async () => {
  const database = await openTestDatabase();
  const listener = vi.fn();
  database.subscribe(listener);

  await seedVehicle(database);

  expect(listener.mock.calls).toEqual([[new Set(['ledger', 'outbox'])]]);
});

it('loses nothing on a full disk, and saves again once there is space', async () => {
  const connection = openNodeConnection();
  const database = await openTestDatabase(connection);
  const vehicle = await seedVehicle(database);
  const records = Array.from({ length: 50 }, () =>
    buildRecord(vehicle.id, { notes: 'x'.repeat(2000) }),
  );
  const saveAll = () => database.write((transaction) => saveRecords(transaction, records));
  const countRecords = () => database.read((executor) => executor.$count(serviceRecords));
  // SQLite raises a limit that is too low to the current page count.
  await connection.query('pragma max_page_count = 1', []);

  await expect(saveAll()).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
  expect(await countRecords()).toBe(0);

  await connection.query('pragma max_page_count = 100000', []);
  await saveAll();
  expect(await countRecords()).toBe(50);
});

it('skips a read whose signal aborts while it is queued', async () => {
  const database = await openTestDatabase();
  const abortController = new AbortController();
  const operation = vi.fn(listVehicles);

  const precedingWrite = seedVehicle(database);
  const read = database.read(operation, abortController.signal);
  abortController.abort();

  await expect(read).rejects.toThrow('The read was aborted while it was queued');
  expect(operation).not.toHaveBeenCalled();
  await precedingWrite;
});
