import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

it('asks for the odometer while no distance has been driven', async () => {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database);
  await seedRecord(app.database, vehicle.id, { totalMinor: 20_000 });

  await app.render(`/vehicles/${vehicle.id}`);

  expect(await screen.findByText('—')).toBeOnTheScreen();
  expect(screen.getByText('Update odometer')).toBeOnTheScreen();
});

it('adds the rate since logging began when the log starts long after the purchase', async () => {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database, { purchaseOdometer: 20_000 });
  await seedRecord(app.database, vehicle.id, {
    date: '2026-01-01',
    odometer: 92_000,
    totalMinor: 120_000,
  });
  await seedReading(app.database, vehicle.id, 104_000);

  await app.render(`/vehicles/${vehicle.id}`);

  expect(await screen.findByText('$0.01')).toBeOnTheScreen();
  expect(screen.getByText('$0.10 since logging began')).toBeOnTheScreen();
});

it('switches to another vehicle', async () => {
  const app = await startTestApp();
  const civic = await seedVehicle(app.database);
  await seedVehicle(app.database, { name: 'Work van', purchaseOdometer: 142_310 });
  await app.render(`/vehicles/${civic.id}`);

  await userEvent.press(await screen.findByRole('button', { name: /Daily Civic/ }));
  await userEvent.press(await screen.findByRole('radio', { name: /Work van/ }));

  expect(await screen.findByText('142,310 km')).toBeOnTheScreen();
});

it('marks a vehicle as sold after a confirmation', async () => {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database);
  await app.render(`/vehicles/${vehicle.id}`);

  await userEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  await userEvent.press(screen.getByRole('button', { name: 'Mark as sold' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Mark as sold' }));

  expect(await screen.findByText('Sold on Jan 11, 2027')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown vehicle', async () => {
  const app = await startTestApp();

  await app.render('/vehicles/unknown');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
