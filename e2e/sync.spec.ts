import { SAMPLE_VEHICLE_IDS } from '../dev/datasets/sampleGarage';
import type { PreviewApp } from '../dev/preview/previewApp';
import { fillField, findVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/flowTest';

const CIVIC_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}`;

async function renameCivic(app: PreviewApp, name: string): Promise<void> {
  await app.navigate(`${CIVIC_PATH}/edit`);
  await fillField(app.page, 'Name', name);
  await pressButton(app.page, 'Save vehicle');
  await expect(app.page.getByRole('textbox', { name: 'Name' })).toBeHidden();
}

test.beforeEach(async ({ app, secondApp }) => {
  const email = await app.signIn();
  await app.loadDataset('sample');
  await app.runSync();
  await secondApp.signIn(email);
  await expect(findVisibleText(secondApp.page, 'Daily Civic')).toBeVisible();
});

test('a second phone shows the same vehicles, costs and health', async ({ page, secondApp }) => {
  const cardName = /^(Daily Civic|Work van|Leaf)/;
  const cardTexts = await page.getByRole('button', { name: cardName }).allTextContents();

  expect(cardTexts).toHaveLength(3);
  await expect(secondApp.page.getByRole('button', { name: cardName })).toHaveText(cardTexts);
});

test('an edit appears on the other phone without a reload', async ({ app, secondApp }) => {
  await renameCivic(app, 'Weekend Civic');

  await expect(findVisibleText(secondApp.page, 'Weekend Civic')).toBeVisible();
});

test('offline edits on both phones end in Review, where either can win', async ({
  app,
  page,
  secondApp,
}) => {
  await secondApp.setDevState({ isOnline: false });
  await renameCivic(secondApp, 'Offline name');
  await renameCivic(app, 'Online name');
  await app.runSync();

  await secondApp.setDevState({ isOnline: true });

  await expect(findVisibleText(page, '1 change needs your review')).toBeVisible();
  await pressButton(page, 'Review');
  await expect(findVisibleText(page, 'Online name')).toBeVisible();
  await pressButton(page, /^Use this/);
  await expect(findVisibleText(secondApp.page, 'Online name')).toBeVisible();
  await expect(secondApp.page.getByText('1 change needs your review')).toBeHidden();
});

test('a record saved offline for a deleted vehicle can bring the vehicle back', async ({
  app,
  page,
  secondApp,
}) => {
  await secondApp.setDevState({ isOnline: false });
  await secondApp.navigate(`/records/new?vehicleId=${SAMPLE_VEHICLE_IDS.civic}&itemKey=oil`);
  await pressButton(secondApp.page, 'Save record');
  await expect(secondApp.page.getByRole('button', { name: 'Save record' })).toBeHidden();
  const civicCard = secondApp.page.getByRole('button', { name: /^Daily Civic/ });
  await expect(civicCard).not.toContainText('Oil overdue');
  const cardText = await civicCard.textContent();
  await page.evaluate(() => devControls.deleteAllVehicles());
  await app.runSync();

  await secondApp.setDevState({ isOnline: true });
  await pressButton(page, 'Review');
  await pressButton(page, 'Restore');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Daily Civic/ })).toHaveText(cardText ?? '');
});

test('a paused phone keeps its changes until backup is on again', async ({
  app,
  page,
  secondApp,
}) => {
  await app.navigate('/settings');
  await expect(findVisibleText(page, 'Backed up just now')).toBeVisible();
  await page.getByRole('switch', { name: /^Back up/ }).click();
  await renameCivic(app, 'Paused Civic');
  await expect(findVisibleText(page, '1 change waiting')).toBeVisible();

  await page.getByRole('switch', { name: /^Back up/ }).click();

  await expect(findVisibleText(secondApp.page, 'Paused Civic')).toBeVisible();
});
