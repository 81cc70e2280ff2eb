import { describe, expect, it } from 'vitest';

import { buildVehicle, seedReading, seedRecord, TEST_DATE } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { saveHealthItems } from '../health/healthItemWrites';
import { listTrackedItems } from '../health/healthQueries';
import { listReadings } from '../odometer/readingQueries';
import { findRecord } from '../records/recordQueries';
import { submitVehicle } from './vehicleFormWrites';
import { findVehicle } from './vehicleQueries';

/** A vehicle bought at 50,000 km and added on 1 January at 60,000 km. */
async function setUpVehicle() {
  const database = await openTestDatabase();
  const vehicle = buildVehicle({ unit: 'km', purchaseOdometer: 50_000 });
  const submitForm = (submission) =>
    database.write((transaction) =>
      submitVehicle(transaction, {
        currentOdometer: null,
        unitChange: null,
        currentDate: TEST_DATE,
        ...submission,
      }),
    );
  const readVehicle = () => database.read((executor) => findVehicle(executor, vehicle.id));
  await submitForm({ vehicle, currentOdometer: 60_000, currentDate: '2027-01-01' });
  return {
    database,
    id: vehicle.id,
    readVehicle,
    edit: async (submission) => submitForm({ vehicle: await readVehicle(), ...submission }),
    readReadings: () =>
      database.read((executor) => listReadings(executor, vehicle.id, { limit: 10 })),
    async readOilItem() {
      const items = await database.read((executor) => listTrackedItems(executor, vehicle.id));
      const { lastService, ...item } = items.find(({ key }) => key === 'oil');
      return item;
    },
  };
}

it('gives a new vehicle its first reading', async () => {
  const { readReadings } = await setUpVehicle();

  expect(await readReadings()).toMatchObject([{ date: '2027-01-01', value: 60_000 }]);
});

describe('editing the current odometer', () => {
  it('adds a reading for a higher value', async () => {
    const { edit, readReadings } = await setUpVehicle();

    await edit({ currentOdometer: 60_500 });

    expect(await readReadings()).toMatchObject([{ value: 60_500 }, { value: 60_000 }]);
  });

  it('replaces a reading of the same date', async () => {
    const { edit, readReadings } = await setUpVehicle();

    await edit({ currentOdometer: 60_500, currentDate: '2027-01-01' });

    expect(await readReadings()).toMatchObject([{ value: 60_500 }]);
  });

  it('corrects the latest reading for a lower value', async () => {
    const { edit, readReadings } = await setUpVehicle();

    await edit({ currentOdometer: 56_000 });

    expect(await readReadings()).toMatchObject([{ date: '2027-01-01', value: 56_000 }]);
  });

  it('accepts the value of the highest record', async () => {
    const { database, id, edit, readReadings } = await setUpVehicle();
    await seedRecord(database, id, { date: '2026-06-01', odometer: 56_000 });

    await edit({ currentOdometer: 56_000 });

    expect(await readReadings()).toMatchObject([{ value: 56_000 }]);
  });

  it('names an older reading that is higher', async () => {
    const { database, id, edit } = await setUpVehicle();
    await seedReading(database, id, 58_000, '2026-10-01');

    await expect(edit({ currentOdometer: 56_000 })).rejects.toMatchObject({
      source: 'reading',
      entry: { date: '2026-10-01', value: 58_000 },
    });
  });
});

describe('converting the unit', () => {
  const toMiles = { sourceUnit: 'km', targetUnit: 'mi', mode: 'convert' };

  it('rewrites no reading', async () => {
    const { edit, readReadings } = await setUpVehicle();
    const [{ revision }] = await readReadings();

    await edit({ unitChange: toMiles });

    expect(await readReadings()).toMatchObject([{ revision, value: 37_282 }]);
  });

  it('returns to the same purchase odometer when converted back', async () => {
    const { edit, readVehicle } = await setUpVehicle();
    await edit({ unitChange: toMiles });

    await edit({ unitChange: { sourceUnit: 'mi', targetUnit: 'km', mode: 'convert' } });

    expect(await readVehicle()).toMatchObject({ purchaseOdometer: 50_000 });
  });
});

describe('correcting a wrong unit', () => {
  const unitChange = { sourceUnit: 'km', targetUnit: 'mi', mode: 'relabel' };

  it('keeps the numbers of the purchase, the readings and the records', async () => {
    const { database, id, edit, readReadings, readVehicle } = await setUpVehicle();
    const record = await seedRecord(database, id, { odometer: 55_000 });

    await edit({ unitChange });

    expect(await readVehicle()).toMatchObject({ unit: 'mi', purchaseOdometer: 50_000 });
    expect(await readReadings()).toMatchObject([{ value: 60_000 }]);
    expect(await database.read((executor) => findRecord(executor, record.id))).toMatchObject({
      record: { odometer: 55_000 },
    });
  });

  it('converts a general interval', async () => {
    const { edit, readOilItem } = await setUpVehicle();

    await edit({ unitChange });

    expect(await readOilItem()).toMatchObject({ intervalDistance: 6214 });
  });

  it('keeps the number of an interval that the owner typed', async () => {
    const { database, edit, readOilItem } = await setUpVehicle();
    const typedItem = { ...(await readOilItem()), intervalDistance: 5000 };
    await database.write((transaction) => saveHealthItems(transaction, [typedItem]));

    await edit({ unitChange });

    expect(await readOilItem()).toMatchObject({ intervalDistance: 5000 });
  });
});
