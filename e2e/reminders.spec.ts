import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createSampleGarage, SAMPLE_VEHICLE_IDS } from '../dev/datasets/sampleGarage';
import { addDays, toCalendarDate, toLocalDate } from '../src/domain/calendarDate';
import { pressButton } from './support/controls';
import { expect, test } from './support/flowTest';

async function updateOdometer(page: Page, value: string): Promise<void> {
  await pressButton(page, /^Update/);
  await page.getByRole('textbox', { name: 'Odometer' }).fill(value);
  await pressButton(page, 'Save reading');
}

test('oil goes from OK to Overdue, is logged in four taps and alerts again in the next cycle', async ({
  app,
  page,
}) => {
  const currentDate = toCalendarDate(new Date());
  const { vehicles, records } = createSampleGarage(currentDate);
  const oilRecord = records.find(
    ({ vehicleId, itemKeys }) => vehicleId === SAMPLE_VEHICLE_IDS.civic && itemKeys.includes('oil'),
  )!;
  await app.signIn();
  await app.loadDataset({
    vehicles: vehicles.filter(({ id }) => id === SAMPLE_VEHICLE_IDS.civic),
    records: [
      {
        ...oilRecord,
        id: randomUUID(),
        itemKeys: ['oil'],
        date: addDays(currentDate, -60),
        odometer: 60_000,
      },
    ],
    readings: [],
  });
  await expect(page.getByText('Nothing due')).toBeVisible();

  await pressButton(page, /^Daily Civic/);
  await updateOdometer(page, '66,500');
  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /^Unread, Oil overdue, Daily Civic, 286\smi over/);
  await expect(page).toHaveURL(/\/items\/oil$/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await pressButton(page, /^Daily Civic/);
  await pressButton(page, 'Log it: Oil');
  await pressButton(page, /^Edit total/);
  await page.keyboard.type('71.20');
  await pressButton(page, 'Save record');
  await expect(page.getByText('Nothing due').filter({ visible: true })).toBeVisible();

  await app.setDevState({ now: toLocalDate(addDays(currentDate, 90)).toISOString() });
  await updateOdometer(page, '73,000');
  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications, 1 unread');
  await expect(
    page.getByRole('button', { name: /^Unread, Oil overdue, Daily Civic, 286\smi over/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Oil overdue, Daily Civic, No longer due/ }),
  ).toBeVisible();
});
