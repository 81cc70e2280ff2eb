import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

/** Opens the form from Overview, for a vehicle at 60,000 km with a record at 55,000 km. */
async function openForm() {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database, { unit: 'km', purchaseOdometer: 50_000 });
  await seedRecord(app.database, vehicle.id, { date: '2026-06-01', odometer: 55_000 });
  await seedReading(app.database, vehicle.id, 60_000, '2027-01-01');
  await app.render(`/vehicles/${vehicle.id}`);
  await userEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  await userEvent.press(screen.getByRole('button', { name: 'Edit vehicle' }));
  await screen.findByLabelText('Name');
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Save vehicle' }));
}

it('corrects the latest reading when the odometer is lowered', async () => {
  await openForm();

  fireEvent.changeText(screen.getByLabelText('Current odometer'), '56000');
  await pressSave();

  expect(await screen.findByText('56,000 km')).toBeOnTheScreen();
});

it('names the record that is higher than the lowered odometer', async () => {
  await openForm();

  fireEvent.changeText(screen.getByLabelText('Current odometer'), '54000');
  await pressSave();

  expect(await screen.findByText(/Your record of Jun 1, 2026 says 55,000 km/)).toBeOnTheScreen();
});

it('asks before it saves a large jump', async () => {
  await openForm();

  fireEvent.changeText(screen.getByLabelText('Current odometer'), '600000');
  await pressSave();

  expect(await screen.findByText('That is a big jump')).toBeOnTheScreen();
});

it('converts the distances when the unit changes', async () => {
  await openForm();

  await userEvent.press(screen.getByRole('radio', { name: 'mi' }));
  await pressSave();

  expect(await screen.findByText('37,282 mi')).toBeOnTheScreen();
});

it('keeps the numbers when only the unit was wrong', async () => {
  await openForm();

  await userEvent.press(screen.getByRole('radio', { name: 'mi' }));
  await userEvent.press(screen.getByRole('radio', { name: /The numbers were right/ }));
  await pressSave();

  expect(await screen.findByText('60,000 mi')).toBeOnTheScreen();
});

it('returns to the Garage after a confirmed deletion', async () => {
  await openForm();

  await userEvent.press(screen.getByRole('button', { name: 'Delete vehicle' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Your garage is empty')).toBeOnTheScreen();
});
