import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { serviceRecords } from '@/db/schema';
import type { Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { pressWhenEnabled } from '../../dev/testing/controls';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

async function startWithVehicle(overrides: Partial<Vehicle>, currentOdometer: number) {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database, overrides);
  await seedReading(app.database, id, currentOdometer);
  return { app, id, path: `/vehicles/${id}/setup` };
}

function readRecords(app: TestApp) {
  return app.database.read(async (executor) => executor.select().from(serviceRecords));
}

async function selectMonthOfLastYear(month: string) {
  await pressWhenEnabled('Previous year');
  await userEvent.press(screen.getByRole('radio', { name: `${month} 2026` }));
}

it('saves a month and an accepted odometer estimate as a record without a cost', async () => {
  const { app, path } = await startWithVehicle({ purchaseDate: '2026-10-03' }, 55_000);
  await app.render(path);

  await pressWhenEnabled('Last done…: Oil');
  await selectMonthOfLastYear('December');
  await pressWhenEnabled('Use estimate: 52,950 km');
  await pressWhenEnabled('Save');

  expect(await screen.findByText('1 of 8 known')).toBeOnTheScreen();
  expect(await readRecords(app)).toMatchObject([
    { date: '2026-12-01', odometerMeters: 52_950_000, itemKeys: ['oil'], totalMinor: 0 },
  ]);
});

it('needs only a month for an item without a distance interval', async () => {
  const { app, path } = await startWithVehicle({}, 55_000);
  await app.render(path);

  await pressWhenEnabled('Last done…: Battery');
  await selectMonthOfLastYear('March');
  await pressWhenEnabled('Save');

  expect(await screen.findByText('3 years left')).toBeOnTheScreen();
  expect(await readRecords(app)).toMatchObject([{ date: '2026-03-01', odometerMeters: null }]);
});

it('assumes no month', async () => {
  const { app, path } = await startWithVehicle({}, 55_000);
  await app.render(path);

  await pressWhenEnabled('Last done…: Oil');
  await pressWhenEnabled('Save');

  expect(await screen.findByText('Pick a month')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
  expect(await readRecords(app)).toEqual([]);
});

it('warns about an odometer above a later reading', async () => {
  const { app, path } = await startWithVehicle({}, 55_000);
  await app.render(path);

  await pressWhenEnabled('Last done…: Oil');
  await selectMonthOfLastYear('March');
  fireEvent.changeText(screen.getByLabelText('Odometer at that time'), '87,000');
  await pressWhenEnabled('Save');

  expect(await screen.findByText('Higher than a later reading')).toBeOnTheScreen();
  expect(await readRecords(app)).toEqual([]);
});

it('counts an original item from the model year and odometer 0', async () => {
  const { app, path } = await startWithVehicle({ year: 2018 }, 55_000);
  await app.render(path);

  await pressWhenEnabled('Still original: Suspension');
  await pressWhenEnabled('Save');

  expect(await screen.findByText('25,000 km left')).toBeOnTheScreen();
  expect(await readRecords(app)).toMatchObject([{ date: '2018-01-01', odometerMeters: 0 }]);
});

it('sets up every open item of a vehicle that was bought new', async () => {
  const vehicle = { year: 2027, purchaseDate: '2026-10-20', purchaseOdometer: 12 };
  const { app, id, path } = await startWithVehicle(vehicle, 3000);
  await seedRecord(app.database, id, { itemKeys: ['tires'], odometer: 3000 });
  await app.render(path);

  await pressWhenEnabled(/Bought new/);
  await pressWhenEnabled('Save');

  expect(await screen.findByText('8 of 8 known')).toBeOnTheScreen();
  expect(screen.getByText('7,000 km left · 263 days left')).toBeOnTheScreen();
  expect(screen.getByText('50,000 km left · 6 years left')).toBeOnTheScreen();
});
