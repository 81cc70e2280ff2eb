import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import type { Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { fillTotal } from '../../../dev/testing/recordForm';
import { startTestApp } from '../../../dev/testing/testApp';

async function startWithOverdueOil(overrides: Partial<Vehicle> = {}) {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database, overrides);
  await seedRecord(app.database, id, { itemKeys: ['oil'], date: '2026-06-01', odometer: 50_000 });
  await seedReading(app.database, id, 60_336);
  return { app, id };
}

it('logs a due oil change in four taps from Garage', async () => {
  const { app } = await startWithOverdueOil();
  await app.render('/');

  await userEvent.press(await screen.findByText('Oil overdue by 336 km'));
  await userEvent.press(await screen.findByRole('button', { name: 'Log it: Oil' }));
  await fillTotal('68.95');
  await userEvent.press(screen.getByRole('button', { name: 'Save record' }));

  expect(await screen.findByText('Oil due in 10,000 km')).toBeOnTheScreen();
  expect(screen.queryByText('Log it')).toBeNull();
});

it('invites the setup of the unknown items', async () => {
  const { app, id } = await startWithOverdueOil();
  const route = await app.render(`/vehicles/${id}`);

  await userEvent.press(await screen.findByText('Set up 7 items'));

  expect(route.getPathname()).toBe(`/vehicles/${id}/setup`);
});

it('is absent for a sold vehicle', async () => {
  const { app, id } = await startWithOverdueOil({ soldDate: '2027-01-11' });

  await app.render(`/vehicles/${id}`);
  await screen.findByText('Total spend');

  expect(screen.queryByText('Needs attention')).toBeNull();
});
