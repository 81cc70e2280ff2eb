import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { seedReading, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

async function openPage() {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database, { purchaseOdometer: 50_000 });
  await seedReading(app.database, vehicle.id, 60_000, '2027-01-01');
  await app.render(`/vehicles/${vehicle.id}/odometer`);
  await screen.findByText('Jan 1, 2027');
}

async function submitValue(text) {
  fireEvent.changeText(screen.getAllByLabelText('Odometer').at(-1), text);
  await userEvent.press(screen.getAllByRole('button', { name: 'Save reading' }).at(-1));
}

it('raises the odometer with a new reading', async () => {
  await openPage();

  await submitValue('60 450');

  expect(await screen.findByText('60,450 km')).toBeOnTheScreen();
});

it('saves an implausible value only after a confirmation', async () => {
  await openPage();

  await submitValue('604500');
  await userEvent.press(await screen.findByRole('button', { name: 'Save anyway' }));

  expect(await screen.findByText('604,500 km')).toBeOnTheScreen();
});

it("names the purchase odometer when today's reading is below it", async () => {
  await openPage();

  await submitValue('49000');

  expect(await screen.findByText(/below the purchase odometer of 50,000.km/)).toBeOnTheScreen();
});

it('lowers the odometer when its reading is corrected', async () => {
  await openPage();

  await userEvent.press(screen.getByText('Jan 1, 2027'));
  await submitValue('56000');

  expect(await screen.findByText('Now at 56,000 km')).toBeOnTheScreen();
});

it('restores a deleted reading with Undo', async () => {
  await openPage();
  await userEvent.press(screen.getByText('Jan 1, 2027'));
  await userEvent.press(screen.getByRole('button', { name: 'Delete reading' }));
  await screen.findByText('Now at 50,000 km');

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Now at 60,000 km')).toBeOnTheScreen();
});
