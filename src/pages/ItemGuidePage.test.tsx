import { expect, it } from '@jest/globals';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { listTrackedItems } from '@/db/health/healthQueries';
import { outbox } from '@/db/schema';
import { addDays } from '@/domain/calendarDate';
import type { Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle, TEST_DATE } from '../../dev/testing/builders';
import { failWrites } from '../../dev/testing/databaseFaults';
import { seedCustomItem, seedItemSchedules } from '../../dev/testing/healthBuilders';
import { startTestApp } from '../../dev/testing/testApp';

async function startWithVehicle(overrides: Partial<Vehicle> = {}) {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database, overrides);
  return {
    app,
    id,
    async openGuide(itemKey: string) {
      const result = await app.render(`/vehicles/${id}/items/${itemKey}`);
      await screen.findByLabelText('Distance');
      return result;
    },
    async readItem(itemKey: string) {
      const items = await app.database.read((executor) => listTrackedItems(executor, id));
      return items.find(({ key }) => key === itemKey);
    },
  };
}

async function saveChanges() {
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Changes saved');
}

it('keeps the source general after an edit without "From my manual"', async () => {
  const { openGuide, readItem } = await startWithVehicle();
  await openGuide('oil');

  fireEvent.changeText(screen.getByLabelText('Distance'), '8,000');
  fireEvent.changeText(screen.getByLabelText('Time'), '6');
  await userEvent.press(screen.getByRole('radio', { name: 'Months' }));
  await saveChanges();

  expect(await readItem('oil')).toMatchObject({
    intervalDistance: 8000,
    intervalDays: 183,
    source: 'general',
  });
  expect(await screen.findByText(/You chose this interval/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('shows the manufacturer source after "From my manual", until it is reset', async () => {
  const { openGuide, readItem } = await startWithVehicle({ unit: 'mi' });
  await openGuide('oil');
  fireEvent.changeText(screen.getByLabelText('Distance'), '5000');
  await userEvent.press(screen.getByRole('checkbox', { name: /From my manual/ }));
  await saveChanges();
  await screen.findByText('Manufacturer schedule');

  await userEvent.press(screen.getByText('Reset to general guidance'));
  await saveChanges();

  expect(await screen.findByText(/A typical interval for most cars/)).toBeOnTheScreen();
  expect(await readItem('oil')).toMatchObject({ intervalDistance: 6214, source: 'general' });
});

it.each([
  ['Distance', '0', 'Enter 1 or more'],
  ['Time', '1,5', 'Enter a whole number'],
  ['Time', '101', 'Enter at most 100 years'],
])('rejects a %s of %s', async (label, text, message) => {
  const { openGuide, readItem } = await startWithVehicle();
  await openGuide('oil');

  fireEvent.changeText(screen.getByLabelText(label), text);
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await readItem('oil')).toMatchObject({ intervalDistance: 10_000, intervalDays: 365 });
});

it('restores the saved interval on Cancel', async () => {
  const { openGuide } = await startWithVehicle();
  await openGuide('oil');

  fireEvent.changeText(screen.getByLabelText('Distance'), '1');
  await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('10,000');
});

it('keeps unsaved input and its base revision when the item changes elsewhere', async () => {
  const { app, id, openGuide, readItem } = await startWithVehicle();
  const openedRevision = (await readItem('oil'))?.revision;
  await openGuide('oil');
  fireEvent.changeText(screen.getByLabelText('Distance'), '7000');

  await act(() => seedItemSchedules(app.database, id, { source: 'manufacturer' }));
  await screen.findByText('Manufacturer schedule');
  await saveChanges();

  const entries = await app.database.read(async (executor) => executor.select().from(outbox));
  expect(entries.at(-1)).toMatchObject({
    baseRevision: openedRevision,
    row: { intervalDistanceMeters: 7_000_000 },
  });
});

it("copies another vehicle's interval in this vehicle's unit", async () => {
  const { app, openGuide } = await startWithVehicle();
  const other = await seedVehicle(app.database, { name: 'Work van', unit: 'mi' });
  await seedItemSchedules(app.database, other.id, { intervalDistance: 5000 });
  await openGuide('oil');

  await userEvent.press(await screen.findByText('Copy from another vehicle'));
  await userEvent.press(await screen.findByRole('button', { name: /8,047 km or 1 year/ }));

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('8,047');
});

it('explains glow plugs for a diesel', async () => {
  const { openGuide } = await startWithVehicle({ powertrain: 'diesel' });

  await openGuide('spark_plugs');

  expect(screen.getByText(/use this item for its glow plugs/)).toBeOnTheScreen();
});

it('labels the forecast as an estimate', async () => {
  const { app, id, openGuide } = await startWithVehicle();
  const date = addDays(TEST_DATE, -100);
  await seedRecord(app.database, id, { itemKeys: ['oil'], date, odometer: 50_000 });
  await seedReading(app.database, id, 56_000);

  await openGuide('oil');

  expect(
    screen.getByText('Estimate: due around March 2027, at about 1,825 km a month.'),
  ).toBeOnTheScreen();
});

it('asks for the odometer that the last service lacks', async () => {
  const { app, id, openGuide } = await startWithVehicle();
  const record = await seedRecord(app.database, id, { itemKeys: ['brakes'] });
  const route = await openGuide('brakes');

  await userEvent.press(screen.getByRole('button', { name: 'Add the odometer' }));

  expect(route.getPathname()).toBe(`/records/${record.id}/edit`);
});

it('pages through the past services', async () => {
  const { app, id, openGuide } = await startWithVehicle();
  for (let index = 0; index < 7; index += 1) {
    const date = addDays(TEST_DATE, -100 * index);
    await seedRecord(app.database, id, {
      itemKeys: ['oil'],
      date,
      odometer: 99_000 - 7000 * index,
    });
  }
  await openGuide('oil');
  expect(await screen.findAllByText('Lasted 7,000 km · 100 days')).toHaveLength(4);

  await userEvent.press(screen.getByRole('button', { name: 'Show earlier' }));

  await waitFor(() => expect(screen.getAllByText('Lasted 7,000 km · 100 days')).toHaveLength(6));
});

it('renames a custom item', async () => {
  const { app, id, openGuide, readItem } = await startWithVehicle();
  const { key } = await seedCustomItem(app.database, id);
  await openGuide(key);

  fireEvent.changeText(screen.getByLabelText('Name'), ' Emissions test ');
  await saveChanges();

  expect((await readItem(key))?.name).toBe('Emissions test');
});

it('deletes a custom item that has unsaved input, after one confirmation', async () => {
  const { app, id, openGuide, readItem } = await startWithVehicle();
  const { key } = await seedCustomItem(app.database, id);
  const route = await openGuide(key);
  fireEvent.changeText(screen.getByLabelText('Distance'), '1');

  await userEvent.press(screen.getByRole('button', { name: 'Delete this item' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(route.getPathname()).toBe('/'));
  expect(await readItem(key)).toBeUndefined();
});

it('has no guide for an item that does not apply', async () => {
  const { app, id } = await startWithVehicle({ powertrain: 'electric' });

  await app.render(`/vehicles/${id}/items/oil`);

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

it('keeps the input when the save fails', async () => {
  const { app, openGuide } = await startWithVehicle();
  await failWrites(app.database, 'health_items');
  await openGuide('oil');

  fireEvent.changeText(screen.getByLabelText('Distance'), '8000');
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('8000');
});
