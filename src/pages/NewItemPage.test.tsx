import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listTrackedItems } from '@/db/health/healthQueries';

import { seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

async function openNewItemForm() {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database, { unit: 'mi' });
  await app.render(`/vehicles/${id}/health`);
  await userEvent.press(await screen.findByText('Add an item'));
  await screen.findByLabelText('Name');
  return app;
}

it('starts from a known due date and stays out of the score', async () => {
  await openNewItemForm();

  await userEvent.press(screen.getByRole('radio', { name: 'Inspection' }));
  fireEvent.changeText(screen.getByLabelText('Next due date (optional)'), '01/31/2027');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Inspection, Due soon, 20 days left')).toBeOnTheScreen();
  expect(screen.getByText('0 of 8 known')).toBeOnTheScreen();
});

it("saves a preset once, in the vehicle's unit, on a double tap", async () => {
  const app = await openNewItemForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Timing belt' }));

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByLabelText(/^Timing belt, Unknown/);

  const items = await app.database.read((executor) => listTrackedItems(executor));
  expect(items.filter(({ name }) => name !== null)).toMatchObject([
    { name: 'Timing belt', intervalDistance: 60_000, intervalDays: 2190, source: 'general' },
  ]);
});

it.each([
  [' ', 'Fill this in'],
  ['OIL', 'This vehicle already has an item with this name'],
  ['x'.repeat(41), 'Use at most 40 characters'],
])('rejects the name "%s"', async (name, message) => {
  await openNewItemForm();

  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('asks before it discards a selected preset', async () => {
  await openNewItemForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Brake fluid' }));

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
