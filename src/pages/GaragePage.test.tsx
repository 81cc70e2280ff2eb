import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

function listVanNames() {
  return screen.getAllByText(/^Van \d+$/).map((element) => element.props.children);
}

async function renderFleet(vehicleCount) {
  const app = await startTestApp();
  const vans = [];
  for (let number = 1; number <= vehicleCount; number++) {
    vans.push(
      await seedVehicle(app.database, { name: `Van ${number}`, plate: `B-OL ${700 + number}` }),
    );
  }
  await seedRecord(app.database, vans[2].id, { totalMinor: 90_000 });
  const router = await app.render('/');
  await screen.findByText('Van 1');
  return { router, vans };
}

it('acceptance 1: a first vehicle replaces the empty state, with "Not enough data"', async () => {
  const app = await startTestApp();
  await app.render('/');

  await userEvent.press(await screen.findByRole('button', { name: 'Add your first vehicle' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Runabout');
  fireEvent.changeText(screen.getByLabelText('Current odometer'), '50,000');
  await userEvent.press(screen.getByRole('button', { name: 'Save vehicle' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Garage')).toBeOnTheScreen();
  expect(screen.getByText('Runabout')).toBeOnTheScreen();
  expect(screen.getByText('50,000 mi')).toBeOnTheScreen();
  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

it('shows the cost per distance and the total spend on a card', async () => {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database, { purchaseOdometer: 50_000 });
  await seedReading(app.database, vehicle.id, 51_000);
  await seedRecord(app.database, vehicle.id, { totalMinor: 20_000 });

  await app.render('/');

  expect(await screen.findByText('$0.20')).toBeOnTheScreen();
  expect(screen.getByText('$200.00')).toBeOnTheScreen();
});

it('opens the record form of the only vehicle without asking', async () => {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database);
  const router = await app.render('/');

  await userEvent.press(await screen.findByRole('button', { name: 'Add record' }));

  expect(router.getPathnameWithParams()).toBe(`/records/new?vehicleId=${vehicle.id}`);
});

it('asks which vehicle a record is for when there are several', async () => {
  const { router, vans } = await renderFleet(3);

  await userEvent.press(screen.getByRole('button', { name: 'Add record' }));
  const sheet = within(await screen.findByTestId('bottom-sheet'));
  await userEvent.press(sheet.getByRole('button', { name: /^Van 2/ }));

  expect(router.getPathnameWithParams()).toBe(`/records/new?vehicleId=${vans[1].id}`);
});

it('opens the records of all vehicles from the header', async () => {
  const { router } = await renderFleet(3);

  await userEvent.press(screen.getByRole('button', { name: 'Records of all vehicles' }));

  expect(router.getPathname()).toBe('/history');
});

it('lists a sold vehicle apart, with its total', async () => {
  const app = await startTestApp();
  const vehicle = await seedVehicle(app.database, { soldDate: '2026-12-01' });
  await seedRecord(app.database, vehicle.id, { totalMinor: 12_345 });

  await app.render('/');

  expect(await screen.findByText('Sold on Dec 1, 2026')).toBeOnTheScreen();
  expect(screen.getByText('$123.45')).toBeOnTheScreen();
});

describe('a fleet', () => {
  it('has no search with five vehicles', async () => {
    await renderFleet(5);

    expect(screen.queryByLabelText('Search name, model or plate')).toBeNull();
  });

  it('is sorted by name, with numbers in numeric order', async () => {
    await renderFleet(30);

    expect(listVanNames().slice(0, 3)).toEqual(['Van 1', 'Van 2', 'Van 3']);
  });

  it('finds a vehicle by its plate', async () => {
    await renderFleet(30);

    fireEvent.changeText(screen.getByLabelText('Search name, model or plate'), 'bol727');

    expect(listVanNames()).toEqual(['Van 27']);
  });

  it('can be searched for the vehicle of a new record', async () => {
    const { router, vans } = await renderFleet(30);
    await userEvent.press(screen.getByRole('button', { name: 'Add record' }));
    const sheet = within(await screen.findByTestId('bottom-sheet'));

    fireEvent.changeText(sheet.getByLabelText('Search name, model or plate'), '727');
    await userEvent.press(sheet.getByRole('button', { name: /^Van/ }));

    expect(router.getPathnameWithParams()).toBe(`/records/new?vehicleId=${vans[26].id}`);
  });

  it('says when no vehicle matches', async () => {
    await renderFleet(30);

    fireEvent.changeText(screen.getByLabelText('Search name, model or plate'), 'tractor');

    expect(screen.getByText('No vehicle matches')).toBeOnTheScreen();
  });
});
