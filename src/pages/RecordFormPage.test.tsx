import { beforeEach, describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { outbox } from '@/db/schema';
import type { Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { fillField, pressControl, waitUntilSettled } from '../../dev/testing/controls';
import { failWrites } from '../../dev/testing/databaseFaults';
import { fillTotal, listSavedRecords } from '../../dev/testing/recordForm';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

let app: TestApp;
let vehicle: Vehicle;

beforeEach(async () => {
  app = await startTestApp();
  vehicle = await seedVehicle(app.database, { purchaseOdometer: 50_000, unit: 'km' });
  await seedReading(app.database, vehicle.id, 51_000);
});

const openForm = (query = '') => app.render(`/records/new?vehicleId=${vehicle.id}${query}`);
const listRecords = () => listSavedRecords(app.database, vehicle.id);

async function addPart(name: string, quantity: string, cost: string): Promise<void> {
  await pressControl('Add part');
  await fillField('Part', name);
  await fillField('Quantity', quantity);
  await fillField('Cost each', cost);
}

describe('amounts', () => {
  it('acceptance 2: a record of 200.00 over 1,000 km shows 0.20 per km', async () => {
    await app.render(`/vehicles/${vehicle.id}`);
    await pressControl('Add record');
    await fillTotal('200');
    await pressControl('Save record');

    expect(screen.getByText('Cost per km')).toBeOnTheScreen();
    expect(screen.getByText('$0.20')).toBeOnTheScreen();
  });

  it('acceptance 3: saves 49,95 as 4995 minor units and shows 49.95', async () => {
    await app.render(`/vehicles/${vehicle.id}/history`);
    await pressControl('Add record');
    await fillTotal('49,95');
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([{ totalMinor: 4995 }]);
    expect(screen.getByRole('button', { name: /\$49\.95/ })).toBeOnTheScreen();
  });

  it('acceptance 4: blocks 12.345 with an inline error and keeps the text', async () => {
    await openForm();
    await fillTotal('12.345');
    await pressControl('Save record');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 2 decimals/);
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('12.345');
    expect(await listRecords()).toEqual([]);
  });

  it('adds up parts and labor, and leaves out a blank part line', async () => {
    await openForm();
    await addPart('0W-20 oil, 1 qt', '4', '8.49');
    await addPart('Oil filter', '1', '9.99');
    await pressControl('Add part');
    await fillField('Labor', '25');
    expect(screen.getByRole('button', { name: 'Edit total, $68.95' })).toBeOnTheScreen();
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([
      {
        parts: [
          { name: '0W-20 oil, 1 qt', costMinor: 849, quantity: 4 },
          { name: 'Oil filter', costMinor: 999, quantity: 1 },
        ],
        laborMinor: 2500,
        totalMinor: 6895,
        isTotalOverridden: false,
      },
    ]);
  });

  it('removes a part', async () => {
    await openForm();
    await addPart('Wiper', '1', '12');
    await addPart('Bulb', '1', '5');
    await pressControl(/Wiper/);
    await pressControl('Remove part');
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([{ parts: [{ name: 'Bulb' }], totalMinor: 500 }]);
  });

  it('suggests one line for a quantity of 4,5', async () => {
    await openForm();
    await addPart('Oil', '4,5', '8.49');
    await pressControl('Save record');

    expect(screen.getByRole('alert')).toHaveTextContent(/enter 1 with the whole amount/);
    expect(await listRecords()).toEqual([]);
  });

  it('refuses parts that add up to more than the limit', async () => {
    await openForm();
    await addPart('Engine', '2', '9999999999.99');
    await pressControl('Save record');

    expect(screen.getByRole('alert')).toHaveTextContent(/more than a record can hold/);
  });
});

describe('items and suggestions', () => {
  const oilParts = [{ name: 'Oil filter', costMinor: 999, quantity: 2 }];
  const seedOilChange = (itemKeys: string[]) =>
    seedRecord(app.database, vehicle.id, {
      date: '2026-01-11',
      itemKeys,
      parts: oilParts,
      vendor: 'Main Street Auto',
    });

  it('presets the item, vendor and parts of the last service', async () => {
    await seedOilChange(['oil']);
    await openForm('&itemKey=oil');
    await pressControl('Save record');

    expect((await listRecords())[0]).toMatchObject({
      date: '2027-01-11',
      itemKeys: ['oil'],
      vendor: 'Main Street Auto',
      parts: oilParts,
      totalMinor: 1998,
    });
  });

  it('presets no parts from a record that covered several items', async () => {
    await seedOilChange(['oil', 'brakes']);
    await openForm('&itemKey=oil');
    await pressControl('Save record');

    expect((await listRecords())[0]).toMatchObject({ itemKeys: ['oil'], parts: [] });
  });

  it('fills in a suggested vendor, and a suggested part with its last cost', async () => {
    await seedOilChange([]);
    await openForm();
    await fillField('Vendor', 'street');
    await pressControl('Use Main Street Auto');
    await pressControl('Add part');
    await pressControl('Use Oil filter');
    await pressControl('Save record');

    expect((await listRecords())[0]).toMatchObject({ vendor: 'Main Street Auto', parts: oilParts });
  });

  it('saves the chosen category and items', async () => {
    await openForm();
    await pressControl('More');
    await pressControl('Part replacement', 'radio');
    await pressControl('Battery', 'checkbox');
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([
      { category: 'part_replacement', itemKeys: ['battery'] },
    ]);
  });

  it('hides the items that an electric vehicle lacks', async () => {
    vehicle = await seedVehicle(app.database, { powertrain: 'electric' });
    await openForm('&itemKey=oil');

    expect(await screen.findByRole('checkbox', { name: 'Brakes' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /Oil|Spark plugs/ })).toBeNull();
  });
});

describe('saving', () => {
  it('saves once on a double tap', async () => {
    await openForm();
    await fillTotal('20');
    const saveButton = screen.getByRole('button', { name: 'Save record' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilSettled();

    const entries = await app.database.read((executor) => executor.select().from(outbox));
    expect(entries.filter((entry) => entry.type === 'serviceRecord')).toHaveLength(1);
  });

  it('keeps the form after a failed write, and saves it on the next attempt', async () => {
    await failWrites(app.database, 'outbox');
    await openForm();
    await fillField('Notes', 'Squeak fixed');
    await pressControl('Save record');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(await listRecords()).toEqual([]);

    await app.database.write((transaction) => transaction.run(sql`drop trigger fail_outbox`));
    await pressControl('Save record');
    expect(await listRecords()).toMatchObject([{ notes: 'Squeak fixed' }]);
  });

  it('shows the not-found screen for an unknown vehicle', async () => {
    await app.render('/records/new?vehicleId=unknown');

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});
