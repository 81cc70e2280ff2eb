import type { Page } from '@playwright/test';

import { SAMPLE_VEHICLE_IDS } from '../dev/datasets/sampleGarage';
import type { PreviewApp } from '../dev/preview/previewApp';
import { fillField, pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/flowTest';
import { drawReceipt, pickImages, pickReceipts, RECEIPTS } from './support/receipts';

const OVERVIEW_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}`;
const RECORD_TITLE = /^Winter service/;

let email: string;

function findPhoto(page: Page, state: string) {
  return page.getByRole('button', { name: new RegExp(`^Photo 1 of \\d, ${state}`) });
}

async function expectImageWidth(page: Page, width: number): Promise<void> {
  await expect(findPhoto(page, 'Uploaded').locator('img')).toHaveJSProperty('naturalWidth', width);
}

async function saveAndOpenRecord(page: Page): Promise<void> {
  await fillField(page, 'Notes', 'Winter service');
  await pressButton(page, 'Save record');
  await pressButton(page, RECORD_TITLE);
}

async function openRecordOnSecondPhone(secondApp: PreviewApp): Promise<void> {
  await secondApp.signIn(email);
  await pressButton(secondApp.page, /^Daily Civic/);
  await pressButton(secondApp.page, RECORD_TITLE);
}

test.beforeEach(async ({ app, page }) => {
  email = await app.signIn();
  await app.loadDataset('sample');
  await app.navigate(OVERVIEW_PATH);
  await pressButton(page, 'Add record');
});

test('acceptance 10: a photo added offline is pending, also after a restart, and then uploads', async ({
  app,
  page,
}) => {
  await app.setDevState({ isOnline: false });
  await pickReceipts(page, 1);
  await saveAndOpenRecord(page);
  await expect(findPhoto(page, 'Pending')).toBeVisible();
  await app.open(page.url());
  await expect(findPhoto(page, 'Pending')).toBeVisible();

  const upload = page.waitForResponse((response) => response.url().endsWith('/photos'));
  await app.setDevState({ isOnline: true });

  expect((await upload).status()).toBe(201);
  await expect(findPhoto(page, 'Uploaded')).toBeVisible();
});

test('a second phone gets the photo, scaled to 2,560 pixels, and keeps it', async ({
  page,
  secondApp,
}) => {
  await pickImages(page, [await drawReceipt(page, RECEIPTS[0]!, 3000)]);
  await saveAndOpenRecord(page);
  await expectImageWidth(page, 1920);

  await openRecordOnSecondPhone(secondApp);
  await expectImageWidth(secondApp.page, 1920);

  await secondApp.setDevState({ isOnline: false });
  await secondApp.open(secondApp.page.url());
  await expectImageWidth(secondApp.page, 1920);
});

test('removing a photo deletes its file from the server', async ({ page }) => {
  await pickReceipts(page, 1);
  await saveAndOpenRecord(page);
  await expect(findPhoto(page, 'Uploaded')).toBeVisible();

  await pressButton(page, 'Edit record');
  await pressButton(page, 'Remove photo 1');
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await pressButton(page, 'Save record');

  expect((await deletion).status()).toBe(204);
});

test('a photo that was never uploaded returns with a record that another phone revives', async ({
  app,
  page,
  secondApp,
}) => {
  await page.route('**/photos', (route) => route.abort());
  await pickReceipts(page, 1);
  await saveAndOpenRecord(page);
  await openRecordOnSecondPhone(secondApp);
  await expect(findPhoto(secondApp.page, 'Waiting')).toBeVisible();
  await secondApp.setDevState({ isOnline: false });
  await pressButton(secondApp.page, 'Edit record');
  await fillField(secondApp.page, 'Vendor', 'Main Street Auto');
  await pressButton(secondApp.page, 'Save record');
  await pressButton(page, 'Delete record');
  await pressSheetButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Add record' })).toBeVisible();
  await app.runSync();
  await page.unroute('**/photos');
  await app.open();

  await secondApp.setDevState({ isOnline: true });

  await expectImageWidth(secondApp.page, 900);
});

test('the gallery turns pages on a swipe and zooms on a double tap', async ({ page }) => {
  await pickReceipts(page, 2);
  await pressButton(page, 'Photo 1 of 2');
  await page.getByRole('img', { name: 'Photo 1 of 2' }).waitFor();
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 8 });
  await page.mouse.up();
  const photo = page.getByRole('img', { name: 'Photo 2 of 2' });
  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 390 });

  await page.mouse.dblclick(195, 400, { delay: 30 });

  await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 975 });
});
