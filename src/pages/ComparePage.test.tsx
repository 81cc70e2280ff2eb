import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

const LOGS = [
  { name: 'Civic', unit: 'mi', odometer: 52_000, totalMinor: 400_00 },
  { name: 'Van', unit: 'mi', odometer: 60_000, totalMinor: 1000_00 },
  { name: 'Golf', unit: 'km', odometer: 51_000, totalMinor: 670_00 },
] as const;

async function openCompare(vehicleCount: number = LOGS.length): Promise<void> {
  const app = await startTestApp();
  await app.account.entitlements.purchase();
  for (const { name, unit, odometer, totalMinor } of LOGS.slice(0, vehicleCount)) {
    const { id } = await seedVehicle(app.database, { name, unit, purchaseDate: '2026-06-01' });
    await seedRecord(app.database, id, { odometer, totalMinor });
  }
  await app.render('/compare');
}

async function listRowNames(): Promise<string[]> {
  const rows = await screen.findAllByRole('button', { name: /, Spend / });
  return rows.map((row) => String(row.props.accessibilityLabel).replace(/,.*/, ''));
}

/** The list renders its header twice while the header sticks to the top. */
function pressSortButton(label: string): void {
  fireEvent.press(screen.getAllByLabelText(label)[0]!);
}

it('shows every figure in the unit of the settings, and marks the best of each', async () => {
  await openCompare();

  expect(await screen.findByLabelText(/^Golf, 621 mi, .*Per mile \$1\.08,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Civic, .*Spend \$400\.00 Best,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Van, .*Per mile \$0\.10 Best,/)).toBeOnTheScreen();
});

it('sorts by a figure, and reverses on a second press', async () => {
  await openCompare();
  expect(await listRowNames()).toEqual(['Van', 'Civic', 'Golf']);

  pressSortButton('Sort by Spend');
  expect(await listRowNames()).toEqual(['Civic', 'Golf', 'Van']);

  pressSortButton('Spend, lowest first');
  expect(await listRowNames()).toEqual(['Van', 'Golf', 'Civic']);
});

it('marks the best among the chosen vehicles only', async () => {
  await openCompare();

  fireEvent.press(await screen.findByText('All 3 vehicles'));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Van' }));
  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByLabelText(/^Civic, .*Per mile \$0\.20 Best,/)).toBeOnTheScreen();
});

it('asks for two vehicles when fewer are chosen', async () => {
  await openCompare(2);

  fireEvent.press(await screen.findByText('All 2 vehicles'));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Van' }));
  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Choose at least two vehicles')).toBeOnTheScreen();
});

it('invites a second vehicle when the garage has one', async () => {
  await openCompare(1);

  expect(await screen.findByText('It takes two to compare')).toBeOnTheScreen();
});
