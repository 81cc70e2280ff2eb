import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import type { Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { fillField, pressControl } from '../../dev/testing/controls';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';
import { GERMAN_REGION } from '../../dev/testing/testServices';

const SEARCH_LABEL = 'Search notes, parts, vendors';
const TITLES = ['Front brakes squealed', 'Wiper blades', 'State inspection'];

let app: TestApp;
let vehicle: Vehicle;

const openHistory = (query = '') => app.render(`/vehicles/${vehicle.id}/history${query}`);
const listVisibleTitles = () => TITLES.filter((title) => screen.queryByText(title) !== null);

describe('with three records', () => {
  beforeEach(async () => {
    app = await startTestApp();
    vehicle = await seedVehicle(app.database, { unit: 'mi' });
    await seedReading(app.database, vehicle.id, 60_000, '2025-12-31');
    await seedReading(app.database, vehicle.id, 61_391, '2026-12-31');
    for (const fields of [
      { notes: TITLES[0], date: '2026-12-12', category: 'repair', totalMinor: 56_743 },
      { notes: TITLES[1], date: '2026-12-02', totalMinor: 2798 },
      { notes: TITLES[2], date: '2025-10-18', category: 'inspection', totalMinor: 3500 },
    ] as const) {
      await seedRecord(app.database, vehicle.id, fields);
    }
  });

  it('acceptance 8: searching "brake" leaves only the record that mentions brakes', async () => {
    await openHistory();
    await screen.findByText('3 records · $630.41');
    await fillField(SEARCH_LABEL, 'brake');

    expect(listVisibleTitles()).toEqual(['Front brakes squealed']);
    expect(screen.getByText('1 record · $567.43')).toBeOnTheScreen();
  });

  it('totals each month', async () => {
    await openHistory();

    expect(await screen.findByText('$595.41')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await openHistory();
    await pressControl('All categories');
    await pressControl('Inspection', 'radio');

    expect(listVisibleTitles()).toEqual(['State inspection']);
  });

  it('shows the distance and rate of a calendar year', async () => {
    await openHistory();
    await pressControl('All time');
    await pressControl('2026', 'radio');

    expect(listVisibleTitles()).toEqual(['Front brakes squealed', 'Wiper blades']);
    expect(screen.getByText('1,391 mi')).toBeOnTheScreen();
    expect(screen.getByText('$0.43')).toBeOnTheScreen();
  });

  it('filters by a custom period, whose end cannot precede its start', async () => {
    await openHistory();
    await pressControl('All time');
    await pressControl('Custom period');
    await fillField('From', '12/10/2026');
    await fillField('To', '12/09/2026');
    await pressControl('Apply');
    expect(screen.getByRole('alert')).toHaveTextContent('This is before the start date');

    await fillField('To', '12/12/2026');
    await pressControl('Apply');
    expect(listVisibleTitles()).toEqual(['Front brakes squealed']);
  });

  it('takes its filters from the route', async () => {
    await openHistory('?category=maintenance&startDate=2026-01-01&endDate=2026-12-31');

    expect(await screen.findByText('1 record')).toBeOnTheScreen();
    expect(listVisibleTitles()).toEqual(['Wiper blades']);
  });

  it('ignores invalid route parameters', async () => {
    await openHistory('?category=fuel&startDate=2026-13-45');

    expect(await screen.findByText('3 records · $630.41')).toBeOnTheScreen();
  });

  it('offers all records again when nothing matches', async () => {
    await openHistory('?search=clutch');
    expect(await screen.findByText('No matching records')).toBeOnTheScreen();
    await pressControl('Show all records');

    expect(listVisibleTitles()).toEqual(TITLES);
  });

  it("marks a previous owner's record and leaves it out of the total", async () => {
    const fields = { date: '2024-01-01', totalMinor: 50_000, isPaidByPreviousOwner: true };
    await seedRecord(app.database, vehicle.id, fields);
    await openHistory();

    expect(await screen.findByText('4 records · $630.41')).toBeOnTheScreen();
    expect(screen.getByText('Previous owner')).toBeOnTheScreen();
  });

  it('names the vehicle of each record across all vehicles', async () => {
    const van = await seedVehicle(app.database, { name: 'Work van' });
    await seedRecord(app.database, van.id, { date: '2026-12-05', totalMinor: 10_000 });
    await app.render('/history');

    expect(await screen.findByText('4 records · $730.41')).toBeOnTheScreen();
    expect(screen.getByText('Dec 5 · Work van')).toBeOnTheScreen();
  });
});

it('says that there are no records yet', async () => {
  app = await startTestApp();
  vehicle = await seedVehicle(app.database);
  await openHistory();

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});

it('finds an item by its name in the current language', async () => {
  app = await startTestApp({ region: GERMAN_REGION });
  vehicle = await seedVehicle(app.database);
  await seedRecord(app.database, vehicle.id, { itemKeys: ['spark_plugs'] });
  await seedRecord(app.database, vehicle.id, { itemKeys: ['oil'] });
  await openHistory('?search=zundkerze');

  expect(await screen.findByText('Zündkerzen')).toBeOnTheScreen();
  expect(screen.getByText(/^1 Eintrag/)).toBeOnTheScreen();
});
