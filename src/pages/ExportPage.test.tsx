import { describe, expect, it } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { listVehicleSummaries } from '@/db/vehicles/vehicleQueries';

import { buildPickedFile } from '../../dev/fakes/fakeFilePicker';
import { importArchiveBytes } from '../../dev/testing/archiveFiles';
import {
  ARCHIVE_MANIFEST,
  ARCHIVE_PHOTO_NAME,
  ARCHIVE_VEHICLE,
  buildArchive,
} from '../../dev/testing/archiveFixtures';
import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { pressWhenEnabled } from '../../dev/testing/controls';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';
import { GERMAN_REGION } from '../../dev/testing/testServices';

const REPORT_PATH = `/vehicles/${ARCHIVE_VEHICLE.id}/report`;

/** One vehicle with one record of €102.50 and its photo. */
async function startAppWithLog(overrides = {}): Promise<TestApp> {
  const app = await startTestApp(overrides);
  await importArchiveBytes(app.account, buildArchive());
  return app;
}

async function waitForSharedFile({ services: { fileSharing } }: TestApp) {
  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
  const { name, content } = fileSharing.sharedFiles[0]!;
  return { name, content, getText: () => strFromU8(content) };
}

describe('Export', () => {
  it('opens from Settings, and offers to add a vehicle to an empty log', async () => {
    await (await startTestApp()).render('/settings');

    await pressWhenEnabled(/^Export/);

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a vehicle' })).toBeOnTheScreen();
  });

  it('shares the archive with its photo', async () => {
    const app = await startAppWithLog();
    await app.render('/export');
    expect(await screen.findByText('1 vehicle · 1 record · 1 photo')).toBeOnTheScreen();

    await pressWhenEnabled('Export archive');

    const { name, content } = await waitForSharedFile(app);
    expect(name).toBe('Odoledger-Family-Estate-2027-01-11.zip');
    expect(Object.keys(unzipSync(content))).toContain(ARCHIVE_PHOTO_NAME);
  });

  it('shares the CSV of the chosen vehicle and period', async () => {
    const app = await startAppWithLog();
    const { id } = await seedVehicle(app.database);
    await seedRecord(app.database, id, { notes: 'Recent work' });
    await seedRecord(app.database, id, { date: '2020-01-01', notes: 'Old work' });
    await app.render('/export');

    await pressWhenEnabled(/^Vehicle/);
    await pressWhenEnabled(/^Daily Civic/, 'radio');
    await pressWhenEnabled('All time');
    await pressWhenEnabled('12 months', 'radio');
    await pressWhenEnabled('Export CSV');

    const text = (await waitForSharedFile(app)).getText();
    expect(text).toContain('Recent work');
    expect(text).not.toMatch(/Old work|Family Estate/);
  });

  it("writes the CSV with the region's decimal mark", async () => {
    const app = await startAppWithLog({ region: GERMAN_REGION });
    await app.render('/export');

    await pressWhenEnabled('CSV exportieren');

    expect((await waitForSharedFile(app)).getText()).toContain(';102,50;EUR;');
  });

  it('asks before it shares an archive that lacks a photo', async () => {
    const app = await startAppWithLog();
    await app.account.photos.runQueue();
    app.services.photoFiles.files.clear();
    app.services.network.setOnline(false);
    await app.render('/export');

    await pressWhenEnabled('Export archive');

    expect(await screen.findByText('1 photo could not be loaded')).toBeOnTheScreen();
    expect(app.services.fileSharing.sharedFiles).toEqual([]);
    await pressWhenEnabled('Share without it');
    const { content } = await waitForSharedFile(app);
    expect(Object.keys(unzipSync(content))).not.toContain(ARCHIVE_PHOTO_NAME);
  });

  it('shows progress, and shares nothing after Cancel', async () => {
    const app = await startAppWithLog();
    let finishRead = () => {};
    app.account.photos.readBytes = () =>
      new Promise((resolve) => (finishRead = () => resolve(new Uint8Array(1))));
    await app.render('/export');
    await pressWhenEnabled('Export archive');
    expect(await screen.findByText('Preparing your file · 1%')).toBeOnTheScreen();

    await pressWhenEnabled('Cancel');
    finishRead();

    expect(await screen.findByRole('button', { name: 'Export archive' })).toBeOnTheScreen();
    expect(screen.queryByText(/could not be/)).toBeNull();
    expect(app.services.fileSharing.sharedFiles).toEqual([]);
  });

  it('reports a full storage, and succeeds on the next try', async () => {
    const app = await startAppWithLog();
    app.services.fileSharing.isStorageFull = true;
    await app.render('/export');

    await pressWhenEnabled('Export CSV');
    expect(await screen.findByText(/The file could not be created/)).toBeOnTheScreen();
    app.services.fileSharing.isStorageFull = false;
    await pressWhenEnabled('Export CSV');

    await waitForSharedFile(app);
    expect(screen.queryByText(/The file could not be created/)).toBeNull();
  });
});

describe('the service report', () => {
  it("opens from Overview's menu, and is shared with costs and receipts", async () => {
    const app = await startAppWithLog();
    await app.render(`/vehicles/${ARCHIVE_VEHICLE.id}`);

    await pressWhenEnabled('More actions');
    await pressWhenEnabled('Service report');
    await pressWhenEnabled('Share PDF');

    const file = await waitForSharedFile(app);
    expect(file.name).toMatch(/^Service-report-Family-Estate-2027-01-11\./);
    expect(file.getText()).toMatch(/612pt 792pt.*€102\.50.*<img /s);
  });

  it('opens from Export, which asks for the vehicle', async () => {
    const app = await startAppWithLog();
    await seedVehicle(app.database);
    await app.render('/export');

    await pressWhenEnabled(/^Service report/);
    await userEvent.press(await screen.findByText('Family Estate'));

    expect(await screen.findByText('€102.50')).toBeOnTheScreen();
  });

  it('hides the receipts together with the costs', async () => {
    const app = await startAppWithLog();
    await app.render(REPORT_PATH);

    await pressWhenEnabled(/^Costs/, 'switch');
    await pressWhenEnabled('Share PDF');

    expect((await waitForSharedFile(app)).getText()).not.toMatch(/€|<img /);
  });

  it('warns that receipts show prices when they are turned on without costs', async () => {
    await (await startAppWithLog()).render(REPORT_PATH);

    await pressWhenEnabled(/^Costs/, 'switch');
    await pressWhenEnabled(/^Receipts/, 'switch');

    expect(await screen.findByText(/Receipts and notes can still show prices/)).toBeOnTheScreen();
  });

  it('is not found for an unknown vehicle', async () => {
    await (await startTestApp()).render(REPORT_PATH);

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('importing an archive', () => {
  async function pickArchive(app: TestApp, bytes = buildArchive()): Promise<void> {
    await app.render('/import');
    app.services.filePicker.nextFile = buildPickedFile(bytes, 'archive.zip');
    await pressWhenEnabled('Choose a file');
  }

  it('previews, imports and undoes', async () => {
    const app = await startTestApp();
    await pickArchive(app);

    expect(await screen.findByText('€102.50')).toBeOnTheScreen();
    expect(screen.getByText('Your currency changes to the archive’s, EUR.')).toBeOnTheScreen();
    expect(await app.database.read(listVehicleSummaries)).toEqual([]);

    await pressWhenEnabled('Import archive');
    expect(await screen.findByText('1 record and 1 odometer reading added.')).toBeOnTheScreen();

    await pressWhenEnabled('Undo import');
    await userEvent.press((await screen.findAllByRole('button', { name: 'Undo import' })).at(-1)!);
    expect(await screen.findByText('Import undone')).toBeOnTheScreen();
    expect(await app.database.read(listVehicleSummaries)).toEqual([]);
  });

  it('has nothing to import the second time', async () => {
    await pickArchive(await startAppWithLog());

    expect(await screen.findByText(/already has everything/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import archive' })).toBeNull();
  });

  it('asks for an update when the archive is newer', async () => {
    const manifest = { ...ARCHIVE_MANIFEST, version: 2 };

    await pickArchive(await startTestApp(), buildArchive({ 'odoledger.json': manifest }));

    expect(await screen.findByText(/Update the app to import it/)).toBeOnTheScreen();
  });

  it('reports a damaged photo that is found during the import', async () => {
    await pickArchive(await startTestApp(), buildArchive({ [ARCHIVE_PHOTO_NAME]: 'text' }));

    await pressWhenEnabled('Import archive');

    expect(await screen.findByText(/The archive is damaged/)).toBeOnTheScreen();
  });
});
