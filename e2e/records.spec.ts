import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createDataset } from '../dev/datasets/datasets';
import { toCalendarDate } from '../src/domain/calendarDate';
import { fillField, fillTotal, findVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/flowTest';
import { requestCode } from './support/signInForm';

/** Fewer rows than FlashList renders beyond the center of the viewport. */
const STEP_ROW_COUNT = 6;

const SERVICES = [
  { date: '05/18/2009', odometer: '30,500', total: '$100.00', vendor: 'Town C Toyota' },
  { date: '07/09/2009', odometer: '33434', total: '52.70', vendor: 'Town B Express Lube' },
  { date: '09/01/2009', odometer: '37389', total: '15', vendor: 'Town A' },
  { date: '12/21/2009', odometer: '40746', total: '20,00', vendor: 'Town A' },
];

async function expectVisibleText(page: Page, text: string): Promise<void> {
  await expect(findVisibleText(page, text)).toBeVisible();
}

test('a new user logs four services, and the total survives a reload without the API', async ({
  app,
  page,
  server,
}) => {
  const email = 'four-services@example.com';
  await requestCode(page, email);
  await fillField(page, 'Code', await server.receiveCode(email));

  await pressButton(page, 'Add your first vehicle');
  await fillField(page, 'Name', '4 Runner');
  await fillField(page, 'Current odometer', '40746');
  await fillField(page, 'Purchase odometer', '30500');
  await pressButton(page, 'Save vehicle');

  await pressButton(page, 'Add record');
  for (const service of SERVICES) {
    await fillField(page, 'Date', service.date);
    await fillField(page, 'Odometer', service.odometer);
    await page.getByRole('checkbox', { name: 'Oil' }).click();
    await fillField(page, 'Vendor', service.vendor);
    await fillTotal(page, service.total);
    await pressButton(page, 'Save and add another');
    await expect(page.getByRole('button', { name: 'Edit total, $0.00' })).toBeVisible();
  }
  await pressButton(page, 'Done');
  await expectVisibleText(page, '$187.70');
  await expectVisibleText(page, '$0.02');

  await app.setServerReachable(false);
  await app.open();
  await expectVisibleText(page, '$187.70');
});

test('a due oil change is logged in four taps from Garage', async ({ app, page }) => {
  await app.signIn();
  await app.loadDataset('sample');

  await pressButton(page, /^Daily Civic/);
  await pressButton(page, /^Log.*Oil/i);
  await expect(page.getByRole('textbox', { name: 'Odometer' })).toBeFocused();
  await page.keyboard.type('68500');
  await pressButton(page, /^Edit total/);
  await page.keyboard.type('71.20');
  await pressButton(page, 'Save record');

  await expect(page.getByRole('button', { name: /^Oil.*68,500\smi.*\$71\.20/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Log.*Oil/i })).toHaveCount(0);
});

test('History keeps its scroll position while it evicts and reloads pages', async ({
  app,
  page,
}) => {
  test.slow();
  const dataset = createDataset('vans', toCalendarDate(new Date()));
  // One month, so that every page has the same number of list items.
  const records = dataset.records.map((record, index) => ({
    ...record,
    date: '2020-01-01',
    odometer: index,
    itemKeys: [],
    parts: [],
    notes: `Job ${index + 1}`,
  }));
  await app.signIn();
  await app.loadDataset({ ...dataset, records });
  await app.navigate('/history');

  // Rows are virtualized, so after a jump in the scroll position the next row is not in the DOM.
  const jobNumbers = [...range(600, 0, -STEP_ROW_COUNT), ...range(1, 601, STEP_ROW_COUNT)];
  for (const jobNumber of jobNumbers) {
    await page
      .getByText(`Job ${jobNumber}`, { exact: true })
      .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  }
  await expect(page.getByText('Job 600')).toBeInViewport();
});
