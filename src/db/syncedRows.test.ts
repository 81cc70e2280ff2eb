import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildRecord, seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { openTestDatabase } from '../../dev/testing/testDatabase';
import { findRecord } from './records/recordQueries';
import { deleteRecords, saveRecords } from './records/recordWrites';
import { healthItems, outbox, recordItems, recordParts } from './schema';
import { deleteVehicles } from './vehicles/vehicleWrites';

async function setUpRecord(overrides = {}) {
  const database = await openTestDatabase();
  const vehicle = await seedVehicle(database);
  const { id } = await seedRecord(database, vehicle.id, overrides);
  return {
    database,
    vehicle,
    readRecord: async () => (await database.read((executor) => findRecord(executor, id)))?.record,
    save: (record) => database.write((transaction) => saveRecords(transaction, [record])),
    readOutbox: () => database.read((executor) => executor.select().from(outbox)),
  };
}

describe('a save', () => {
  it('queues a new row without a base revision', async () => {
    const { readOutbox, readRecord } = await setUpRecord();

    const { id, revision } = await readRecord();

    expect((await readOutbox()).at(-1)).toMatchObject({ rowId: id, revision, baseRevision: null });
  });

  it('queues the revision that the form was opened on, not the stored one', async () => {
    const { readOutbox, readRecord, save } = await setUpRecord();
    const openedRecord = await readRecord();
    await save({ ...openedRecord, notes: 'Saved meanwhile' });

    await save({ ...openedRecord, notes: 'Saved by the form' });

    expect((await readOutbox()).at(-1).baseRevision).toBe(openedRecord.revision);
  });

  it('stores any text unchanged', async () => {
    const { readRecord, save } = await setUpRecord();
    const record = await readRecord();

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
        const fields = { notes: text, parts: [{ name: text, costMinor: 1, quantity: 1 }] };
        await save({ ...record, ...fields });
        expect(await readRecord()).toMatchObject(fields);
      }),
      { seed: 1, examples: [['007'], ['null'], ['["a"]'], ["'); drop table vehicles; --"]] },
    );
  });

  it('is refused under an unknown vehicle', async () => {
    const { save } = await setUpRecord();

    await expect(save(buildRecord('unknown'))).rejects.toThrow('vehicleId unknown');
  });
});

it('removes a deleted record from the lookup tables', async () => {
  const { database, readRecord } = await setUpRecord({
    itemKeys: ['oil'],
    parts: [{ name: 'Oil filter', costMinor: 999, quantity: 1 }],
  });
  const { id } = await readRecord();

  await database.write((transaction) => deleteRecords(transaction, [id]));

  expect(await database.read((executor) => executor.$count(recordItems))).toBe(0);
  expect(await database.read((executor) => executor.$count(recordParts))).toBe(0);
});

it('creates the eight health items with a vehicle', async () => {
  const { database } = await setUpRecord();

  expect(await database.read((executor) => executor.$count(healthItems))).toBe(8);
});

it("queues tombstones for a deleted vehicle's children before its own", async () => {
  const { database, vehicle, readOutbox } = await setUpRecord();
  await seedReading(database, vehicle.id, 51_000);

  await database.write((transaction) => deleteVehicles(transaction, [vehicle.id]));

  const tombstones = (await readOutbox()).filter((entry) => entry.row.deletedAt !== null);
  expect(tombstones.map((entry) => entry.type)).toEqual([
    'serviceRecord',
    'odometerReading',
    ...Array(8).fill('healthItem'),
    'vehicle',
  ]);
});
