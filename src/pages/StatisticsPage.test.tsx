import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { Rect } from 'react-native-svg';

import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

async function openStatistics() {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database, { name: 'Daily Civic', unit: 'mi' });
  const van = await seedVehicle(app.database, { name: 'Work van' });
  await seedRecord(app.database, id, { date: '2024-05-01', odometer: 50_000, totalMinor: 600_00 });
  await seedRecord(app.database, id, { date: '2026-03-01', totalMinor: 100_00 });
  await seedRecord(app.database, id, {
    date: '2026-12-12',
    odometer: 55_000,
    category: 'repair',
    totalMinor: 300_00,
  });
  await seedRecord(app.database, van.id, { totalMinor: 1600_00 });
  return { app, vehicleId: id, ...(await app.render(`/vehicles/${id}/statistics`)) };
}

function findChart() {
  return screen.findByRole('adjustable', { name: 'Spend by month' });
}

it('splits the last 12 months by category and by vehicle, without PRO', async () => {
  await openStatistics();

  expect(await screen.findByRole('button', { name: /^Repair/ })).toHaveTextContent(/75%\$300\.00/);
  expect(screen.getByRole('button', { name: /^Maintenance/ })).toHaveTextContent(/25%\$100\.00/);
  expect(screen.getByRole('button', { name: /^Work van/ })).toHaveTextContent(/80%\$1,600\.00/);
});

it('shows the spend, distance and rate of another period', async () => {
  await openStatistics();

  fireEvent.press(await screen.findByRole('radio', { name: 'All time' }));

  expect(await screen.findByText('5,000 mi')).toBeOnTheScreen();
  expect(screen.getByText('$0.20')).toBeOnTheScreen();
});

it('selects the year with one tap, and offers the other years with a second', async () => {
  await openStatistics();

  fireEvent.press(await screen.findByRole('radio', { name: '2026' }));
  fireEvent.press(await screen.findByRole('radio', { name: '2026', checked: true }));
  fireEvent.press(await screen.findByRole('radio', { name: '2024' }));

  expect(await screen.findByRole('button', { name: /^May 2024/ })).toHaveTextContent(/\$600\.00/);
});

it('exports the records of the vehicle and period on screen', async () => {
  const { sharedFiles } = (await openStatistics()).app.services.fileSharing;

  fireEvent.press(await screen.findByRole('button', { name: 'Export this period as CSV' }));

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const text = strFromU8(sharedFiles[0].content);
  expect(text).toContain('2026-12-12');
  expect(text).not.toMatch(/2024-05-01|Work van/);
});

it('gives a screen reader each month’s figure, an empty month’s too', async () => {
  await openStatistics();
  const chart = await findChart();
  expect(chart).toHaveAccessibilityValue({ text: 'December 2026, $300.00, 1 record' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'November 2026, $0.00, 0 records' });
});

it('draws a bar for each month with spend, and the mark of the selected one', async () => {
  await openStatistics();
  const chart = await findChart();

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 164 } } });

  // $100 and $300 on an axis that is 130 pixels high and ends at $300.
  const heights = chart.findAllByType(Rect).map((rect) => Math.round(rect.props.height));
  expect(heights).toEqual([43, 130, 2]);
});

it('opens the selected month in History', async () => {
  const { vehicleId, getPathname, getSearchParams } = await openStatistics();

  fireEvent.press(await screen.findByRole('button', { name: /^December 2026/ }));

  expect(getPathname()).toBe(`/vehicles/${vehicleId}/history`);
  expect(getSearchParams()).toMatchObject({ startDate: '2026-12-01', endDate: '2026-12-31' });
});

it('opens a category in History, for the same period', async () => {
  const { getSearchParams } = await openStatistics();

  fireEvent.press(await screen.findByRole('button', { name: /^Repair/ }));

  expect(getSearchParams()).toMatchObject({ category: 'repair', startDate: '2026-02-01' });
});

it('switches to all vehicles from the header', async () => {
  await openStatistics();
  await findChart();

  fireEvent.press(screen.getByRole('button', { name: 'Choose a vehicle' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'All vehicles' }));

  expect(await screen.findByRole('button', { name: /^January 2027/ })).toHaveTextContent(/1,600/);
});

it('lists five of many vehicles until all are asked for', async () => {
  const app = await startTestApp();
  for (const number of [1, 2, 3, 4, 5, 6, 7]) {
    const { id } = await seedVehicle(app.database, { name: `Van ${number}` });
    await seedRecord(app.database, id, { totalMinor: number * 100_00 });
  }
  await app.render('/statistics');
  expect(await screen.findAllByText(/^Van/)).toHaveLength(5);

  fireEvent.press(screen.getByText('Show all 7'));

  expect(screen.getAllByText(/^Van/)).toHaveLength(7);
});

it('offers all time when the period has no record', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  await seedRecord(app.database, id, { date: '2010-05-01', totalMinor: 600_00 });
  await app.render('/statistics');

  fireEvent.press(await screen.findByText('Show all time'));

  expect(await screen.findByRole('adjustable', { name: 'Spend by year' })).toHaveAccessibilityValue(
    {
      text: '2010, $600.00, 1 record',
    },
  );
});

it('invites a first record when there is none', async () => {
  const app = await startTestApp();
  const { id } = await seedVehicle(app.database);
  await app.render(`/vehicles/${id}/statistics`);

  expect(await screen.findByText('No spend to show yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add record' })).toBeOnTheScreen();
});

it('asks which vehicle the first record is for when it covers all vehicles', async () => {
  const app = await startTestApp();
  await seedVehicle(app.database, { name: 'Daily Civic' });
  const van = await seedVehicle(app.database, { name: 'Work van' });
  const router = await app.render('/statistics');

  fireEvent.press(await screen.findByRole('button', { name: 'Add record' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Work van/ }));

  expect(router.getPathnameWithParams()).toBe(`/records/new?vehicleId=${van.id}`);
});

it('shows the not-found page for an unknown vehicle', async () => {
  await (await startTestApp()).render('/vehicles/unknown/statistics');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
