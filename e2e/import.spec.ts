import { strToU8, zipSync } from 'fflate';

import type { PreviewApp } from '../dev/preview/previewApp';
import { FUELIO_CSV } from '../dev/testing/importFixtures';
import { pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/flowTest';
import { pickImportFile } from './support/importFile';

/** Signs in to a new account, opens Import from the empty Garage and returns the address. */
async function openImport(app: PreviewApp): Promise<string> {
  await app.setDevState({ now: '2027-01-11T18:00:00.000Z' });
  const email = await app.signIn();
  await pressButton(app.page, /^Import/);
  return email;
}

test('a zipped Fuelio backup gives the right total and health, and adds nothing twice', async ({
  app,
  page,
}) => {
  await openImport(app);
  const backup = zipSync({ 'vehicle-1-sync.csv': strToU8(FUELIO_CSV) });
  await pickImportFile(page, 'backup.zip', backup);
  await pressButton(page, 'Import 3 records');

  await pressButton(page, 'Open Family Estate');
  await expect(page.getByText('$569.49').filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Health');
  await expect(
    page.getByRole('img', { name: 'Health score 100 of 100, 4 of 8 known' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Oil/ })).toContainText('5,600 km left');

  await app.open('/import');
  await pickImportFile(page, 'backup.zip', backup);
  await expect(page.getByText('Your log already has these rows.')).toBeVisible();
});

test('an import and its undo both reach a second phone', async ({ app, page, secondApp }) => {
  await secondApp.signIn(await openImport(app));
  const vehicleOnSecondPhone = secondApp.page.getByText('Family Estate');

  await pickImportFile(page, 'vehicle-1-sync.csv', FUELIO_CSV);
  await pressButton(page, 'Import 3 records');
  await expect(secondApp.page.getByText('$569.49')).toBeVisible();

  await pressButton(page, 'Undo import');
  await pressSheetButton(page, 'Undo import');
  await expect(vehicleOnSecondPhone).toBeHidden();
});
