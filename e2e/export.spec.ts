import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import type { PreviewApp } from '../dev/preview/previewApp';
import { ARCHIVE_PHOTO_NAME, buildArchive } from '../dev/testing/archiveFixtures';
import { FUELIO_CSV } from '../dev/testing/importFixtures';
import { expect, test } from './support/flowTest';
import { pickImportFile } from './support/importFile';

async function importFile(app: PreviewApp, name: string, content: string | Uint8Array) {
  await app.navigate('/import');
  await pickImportFile(app.page, name, content);
  await app.page.getByRole('button', { name: /^Import (archive|\d+ records)$/ }).click();
  await app.page.getByRole('button', { name: 'Open Family Estate' }).click();
}

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Starts on Overview. Returns the text of the health checklist. */
async function checkTotalAndHealth(page: Page): Promise<string[]> {
  await expect(page.getByText('$569.49').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/98,400\skm/).filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'Health', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Oil, OK/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Coolant, Unknown/ })).toBeVisible();
  return page.getByRole('button', { name: /, (OK|Due soon|Overdue|Unknown)/ }).allInnerTexts();
}

for (const buttonName of ['Export archive', 'Export CSV']) {
  test(`"${buttonName}" carries an imported log into an empty account`, async ({
    app,
    secondApp,
  }) => {
    await app.setDevState({ now: '2027-01-11T18:00:00Z' });
    await secondApp.setDevState({ now: '2027-01-11T18:00:00Z' });
    await app.signIn();
    await importFile(app, 'vehicle-1-sync.csv', FUELIO_CSV);
    const expectedHealth = await checkTotalAndHealth(app.page);

    await app.navigate('/export');
    const { name, content } = await downloadFile(app.page, buttonName);
    await secondApp.signIn();
    await importFile(secondApp, name, content);

    expect(await checkTotalAndHealth(secondApp.page)).toEqual(expectedHealth);
  });
}

test("an archive's photo is backed up, and a second phone exports it", async ({
  app,
  secondApp,
}) => {
  const email = await app.signIn();
  const jpeg = await app.page.screenshot({ type: 'jpeg' });
  const upload = app.page.waitForResponse(
    (response) => response.url().endsWith('/photos') && response.status() === 201,
  );
  await importFile(app, 'archive.zip', buildArchive({ [ARCHIVE_PHOTO_NAME]: jpeg }));
  await upload;

  await secondApp.signIn(email);
  await secondApp.navigate('/export');
  await expect(secondApp.page.getByText('1 vehicle · 1 record · 1 photo')).toBeVisible();
  const archive = await downloadFile(secondApp.page, 'Export archive');
  expect(Object.keys(unzipSync(archive.content))).toContain(ARCHIVE_PHOTO_NAME);

  await secondApp.page.getByRole('button', { name: /^Service report/ }).click();
  const report = await downloadFile(secondApp.page, 'Share PDF');
  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(report.content.toString());
  await expect(reportPage.getByRole('heading', { name: 'Family Estate' })).toBeVisible();
  await expect(reportPage.getByRole('img', { name: 'Receipt 1' })).toHaveJSProperty(
    'naturalHeight',
    844,
  );
});
