import { beforeEach, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import type { ServiceRecord } from '@/domain/model';

import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { fillField, pressControl } from '../../dev/testing/controls';
import { listSavedRecords } from '../../dev/testing/recordForm';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

let app: TestApp;
let record: ServiceRecord;

beforeEach(async () => {
  app = await startTestApp();
  const vehicle = await seedVehicle(app.database, { unit: 'mi' });
  record = await seedRecord(app.database, vehicle.id, {
    date: '2026-06-23',
    odometer: 61_900,
    itemKeys: ['air_filter', 'oil'],
    parts: [{ name: '0W-20 oil, 1 qt', costMinor: 849, quantity: 4 }],
    laborMinor: 2500,
    totalMinor: 6382,
    vendor: 'Main Street Auto',
    notes: 'Drain plug replaced',
  });
});

it('shows every field, and explains an overridden total', async () => {
  await app.render(`/records/${record.id}`);

  expect(await screen.findByRole('heading', { name: 'Oil, Air filter' })).toBeOnTheScreen();
  for (const text of [
    ...['$63.82', 'Jun 23, 2026', '61,900 mi', 'Maintenance', 'Main Street Auto'],
    ...['4 × $8.49', '$33.96', '$25.00', 'Tax, discounts, other', '$4.86', 'Drain plug replaced'],
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows an edit after returning from the form', async () => {
  await app.render(`/records/${record.id}`);
  await pressControl('Edit record');
  await fillField('Vendor', 'Riverside Motors');
  await pressControl('Save record');

  expect(screen.getByText('Riverside Motors')).toBeOnTheScreen();
});

it('keeps the record when the deletion is canceled', async () => {
  await app.render(`/records/${record.id}`);
  await pressControl('Delete record');
  await pressControl('Cancel');

  expect(await listSavedRecords(app.database, record.vehicleId)).toHaveLength(1);
});

it('deletes the record after confirmation and returns to History', async () => {
  await app.render(`/vehicles/${record.vehicleId}/history`);
  await pressControl(/Oil, Air filter/);
  await pressControl('Delete record');
  await pressControl('Delete');

  expect(screen.getByText('No records yet')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown record', async () => {
  await app.render('/records/unknown');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
