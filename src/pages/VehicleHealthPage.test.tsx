import { expect, it } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addDays } from '@/domain/calendarDate';

import { seedReading, seedRecord, seedVehicle, TEST_DATE } from '../../dev/testing/builders';
import { seedItemSchedules } from '../../dev/testing/healthBuilders';
import { startTestApp } from '../../dev/testing/testApp';

it('acceptance 5: oil is due soon by the calendar after 300 days and 1,000 km', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  const date = addDays(TEST_DATE, -300);
  await seedRecord(app.database, id, { itemKeys: ['oil'], date, odometer: 50_000 });
  await seedReading(app.database, id, 51_000);
  await app.render(`/vehicles/${id}/health`);

  await userEvent.press(
    await screen.findByLabelText('Oil, Due soon, 9,000 km left · 65 days left'),
  );

  expect(await screen.findByText('82% used')).toBeOnTheScreen();
});

it('acceptance 7: default intervals are labeled as general guidance', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);

  await app.render(`/vehicles/${id}/health`);

  expect(await screen.findByText('General guidance')).toBeOnTheScreen();
  expect(screen.queryByText(/Manufacturer schedule/)).toBeNull();
});

it('acceptance 12: deleting the only brake record makes brakes unknown', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  const record = await seedRecord(app.database, id, { itemKeys: ['brakes'], odometer: 50_000 });
  await app.render(`/vehicles/${id}/health`);
  await screen.findByLabelText('Brakes, OK, 40,000 km left');

  act(() => router.push(`/records/${record.id}`));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete record' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(
    await screen.findByLabelText('Brakes, Unknown, Not logged yet · interval 40,000 km'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

it('says how many items the score covers', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  await seedRecord(app.database, id, { itemKeys: ['oil', 'brakes', 'tires'], odometer: 50_000 });
  await seedReading(app.database, id, 59_000);

  await app.render(`/vehicles/${id}/health`);

  expect(await screen.findByLabelText('Health score 87 of 100, 3 of 8 known')).toBeOnTheScreen();
  expect(screen.getByText('3 of 8 known')).toBeOnTheScreen();
  expect(screen.getByText('1 needs attention')).toBeOnTheScreen();
});

it('marks oil and spark plugs as not applicable on an electric vehicle', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database, { powertrain: 'electric' });

  await app.render(`/vehicles/${id}/health`);

  expect(await screen.findAllByText('Not applicable')).toHaveLength(2);
  expect(screen.getByText('0 of 6 known')).toBeOnTheScreen();
});

it('copies the manufacturer schedule from a vehicle of the same model', async () => {
  const app = await startTestApp();
  const source = await seedVehicle(app.database, { name: 'First Civic' });
  await seedItemSchedules(app.database, source.id, { source: 'manufacturer' });
  const { id } = await seedVehicle(app.database);
  await app.render(`/vehicles/${id}/health`);

  await userEvent.press(await screen.findByText('Copy intervals'));
  await userEvent.press(await screen.findByText('First Civic'));
  await userEvent.press(await screen.findByRole('button', { name: 'Replace intervals' }));
  await screen.findByText('Intervals copied');

  expect(await screen.findByText('Manufacturer schedule')).toBeOnTheScreen();
  expect(screen.queryByText('General guidance')).toBeNull();
});

it('asks for a reading when a stale odometer probably hides a due item', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  const date = addDays(TEST_DATE, -150);
  await seedRecord(app.database, id, { itemKeys: ['oil'], date, odometer: 50_000 });
  await seedReading(app.database, id, 57_000, addDays(TEST_DATE, -50));

  await app.render(`/vehicles/${id}/health`);

  expect(await screen.findByText('Time for a new odometer reading')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Oil, OK/)).toBeOnTheScreen();
});

it('shows the not-found page for an unknown vehicle', async () => {
  const app = await startTestApp();

  await app.render('/vehicles/unknown/health');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
