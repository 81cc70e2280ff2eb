import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { seedItemSchedules } from '../../dev/testing/healthBuilders';
import { startTestApp } from '../../dev/testing/testApp';

async function startWithParts() {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  for (const [name, date, odometer] of [
    ['WIPER BLADES', '2026-01-01', 51_000],
    ['Wiper blades', '2026-12-01', 63_000],
    ['Alternator', '2026-06-01', 56_000],
  ] as const) {
    const parts = [{ name, costMinor: 1500, quantity: 1 }];
    await seedRecord(app.database, id, { date, odometer, parts });
  }
  await app.render(`/vehicles/${id}/parts`);
  await screen.findByText('Alternator');
}

it('shows how long each replacement of a part lasted', async () => {
  await startWithParts();

  await userEvent.press(screen.getByText('2 times · last Dec 1, 2026'));

  expect(await screen.findByText('Jan 1, 2026 · 51,000 km')).toBeOnTheScreen();
  expect(screen.getByText('Lasted 12,000 km · 334 days')).toBeOnTheScreen();
});

it('says when no part matches the search', async () => {
  await startWithParts();

  fireEvent.changeText(screen.getByLabelText('Search parts'), 'clutch');

  expect(await screen.findByText('No matching part')).toBeOnTheScreen();
});

it('lists the replacements of an item whose intervals were cleared', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  await seedRecord(app.database, id, { itemKeys: ['tires'], date: '2027-01-01', odometer: 52_000 });
  await seedReading(app.database, id, 52_400);
  await seedItemSchedules(app.database, id, { intervalDistance: null, intervalDays: null }, [
    'tires',
  ]);

  await app.render(`/vehicles/${id}/parts`);

  expect(await screen.findByText('Jan 1, 2027 · 52,000 km')).toBeOnTheScreen();
  expect(screen.getByText('400 km · 10 days so far')).toBeOnTheScreen();
});

it('offers to add a record when no part is logged', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);

  await app.render(`/vehicles/${id}/parts`);

  expect(await screen.findByText('No parts logged yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add record' })).toBeOnTheScreen();
});
