import { describe, expect, it } from 'vitest';

import { seedReading, seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { deleteRecords } from '../records/recordWrites';
import { findVehicleSummary, listVehicles } from './vehicleQueries';
import { deleteVehicles } from './vehicleWrites';

async function setUpVehicle(overrides = {}) {
  const database = await openTestDatabase();
  const { id } = await seedVehicle(database, { purchaseOdometer: 50_000, ...overrides });
  const readSummary = () => database.read((executor) => findVehicleSummary(executor, id));
  return { database, id, readSummary };
}

describe('current odometer', () => {
  it('is the purchase odometer without entries', async () => {
    const { readSummary } = await setUpVehicle({ unit: 'mi' });

    expect((await readSummary())?.currentOdometer).toBe(50_000);
  });

  it('is the highest of the readings and the records', async () => {
    const { database, id, readSummary } = await setUpVehicle();
    await seedReading(database, id, 51_000);
    await seedRecord(database, id, { odometer: 52_000 });

    expect((await readSummary())?.currentOdometer).toBe(52_000);
  });

  it('drops when the entry that raised it is deleted', async () => {
    const { database, id, readSummary } = await setUpVehicle();
    await seedReading(database, id, 51_000);
    const record = await seedRecord(database, id, { odometer: 520_000 });

    await database.write((transaction) => deleteRecords(transaction, [record.id]));

    expect((await readSummary())?.currentOdometer).toBe(51_000);
  });

  it('ignores the entries of another vehicle', async () => {
    const { database, readSummary } = await setUpVehicle();
    const otherVehicle = await seedVehicle(database);
    await seedRecord(database, otherVehicle.id, { odometer: 90_000, totalMinor: 100 });

    expect(await readSummary())?.toMatchObject({ currentOdometer: 50_000, totalSpendMinor: 0 });
  });
});

describe('total spend', () => {
  it("excludes a previous owner's costs", async () => {
    const { database, id, readSummary } = await setUpVehicle();
    await seedRecord(database, id, { totalMinor: 50_000, isPaidByPreviousOwner: true });
    await seedRecord(database, id, { totalMinor: 20_000 });

    expect((await readSummary())?.totalSpendMinor).toBe(20_000);
  });

  it('exceeds 32 bits', async () => {
    const { database, id, readSummary } = await setUpVehicle();
    await seedRecord(database, id, { totalMinor: 999_999_999_999 });
    await seedRecord(database, id, { totalMinor: 1 });

    expect((await readSummary())?.totalSpendMinor).toBe(1_000_000_000_000);
  });
});

it('omits a deleted vehicle from the list', async () => {
  const { database, id } = await setUpVehicle();

  await database.write((transaction) => deleteVehicles(transaction, [id]));

  expect(await database.read(listVehicles)).toEqual([]);
});
