import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listVehicleSummaries } from '@/db/vehicles/vehicleQueries';

import { seedReading, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

async function openPage() {
  const app = await startTestApp();
  for (let number = 1; number <= 30; number++) {
    const van = await seedVehicle(app.database, { name: `Van ${number}` });
    await seedReading(app.database, van.id, 60_000, '2027-01-01');
  }
  await seedVehicle(app.database, { name: 'Sold van', soldDate: '2026-01-01' });
  await app.render('/odometers');
  await screen.findByLabelText('Van 1');
  return app;
}

it('updates the vehicles that were filled in and no other', async () => {
  const app = await openPage();

  fireEvent.changeText(screen.getByLabelText('Van 2'), '60,200');
  fireEvent.changeText(screen.getByLabelText('Van 30'), '63000');
  await userEvent.press(screen.getByRole('button', { name: 'Save 2 readings' }));

  await screen.findByText('2 odometers updated');
  const summaries = await app.database.read((executor) => listVehicleSummaries(executor));
  const raised = summaries.filter(({ currentOdometer }) => currentOdometer > 60_000);
  expect(raised).toMatchObject([
    { vehicle: { name: 'Van 2' }, currentOdometer: 60_200 },
    { vehicle: { name: 'Van 30' }, currentOdometer: 63_000 },
  ]);
});

it('names the vehicle whose value is implausible', async () => {
  await openPage();

  fireEvent.changeText(screen.getByLabelText('Van 7'), '6020');
  await userEvent.press(screen.getByRole('button', { name: 'Save 1 reading' }));

  expect(
    await screen.findByText('Van 7: 6,020 km, but 60,000 km on Jan 1, 2027'),
  ).toBeOnTheScreen();
});

it('leaves out sold vehicles', async () => {
  await openPage();

  expect(screen.queryByLabelText('Sold van')).toBeNull();
});
