import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listVehicles } from '@/db/vehicles/vehicleQueries';

import { failWrites } from '../../dev/testing/databaseFaults';
import { startTestApp } from '../../dev/testing/testApp';

async function fillForm(values = {}) {
  const app = await startTestApp();
  await app.render('/vehicles/new');
  await screen.findByLabelText('Name');
  const allValues = { Name: 'Prius', 'Current odometer': '50,000', ...values };
  for (const [label, text] of Object.entries(allValues)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  return app;
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Save vehicle' }));
}

it('acceptance 6: a hybrid is not saved until its fuel is chosen', async () => {
  const app = await fillForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Hybrid' }));

  await pressSave();

  expect(await screen.findByText('Choose petrol or diesel')).toBeOnTheScreen();
  expect(await app.database.read(listVehicles)).toEqual([]);

  await userEvent.press(screen.getAllByRole('radio', { name: 'Diesel' })[1]);
  await pressSave();

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  expect(await app.database.read(listVehicles)).toMatchObject([
    { powertrain: 'hybrid', hybridFuel: 'diesel' },
  ]);
});

it('takes the current odometer for a blank purchase odometer', async () => {
  const app = await fillForm();

  await pressSave();

  await screen.findByText('No records yet');
  expect(await app.database.read(listVehicles)).toMatchObject([{ purchaseOdometer: 50_000 }]);
});

it.each([
  ['Name', ' ', 'Fill this in'],
  ['Year', '1949', 'Enter a year from 1950 to 2028'],
  ['Year', '2029', 'Enter a year from 1950 to 2028'],
  ['Purchase odometer', '50,001', 'This is higher than the current odometer'],
  ['Purchase date', '01/12/2027', 'This date is in the future'],
])('rejects %s "%s" and keeps the text', async (label, text, message) => {
  await fillForm({ [label]: text });

  await pressSave();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

it('saves once on a double tap', async () => {
  const app = await fillForm();
  const saveButton = screen.getByRole('button', { name: 'Save vehicle' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('No records yet');
  const outboxRows = await app.database.read((executor) =>
    executor.values("select 1 from outbox where type = 'vehicle'"),
  );
  expect(outboxRows).toHaveLength(1);
});

it('stays open and changes nothing when the write fails', async () => {
  const app = await fillForm();
  await failWrites(app.database, 'odometer_readings');

  await pressSave();

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name').props.value).toBe('Prius');
  expect(await app.database.read(listVehicles)).toEqual([]);
});

it('asks before it discards what was typed', async () => {
  await fillForm();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
