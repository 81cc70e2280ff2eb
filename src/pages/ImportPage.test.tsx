import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { strToU8, zipSync } from 'fflate';

import { listVehicleSummaries } from '@/db/vehicles/vehicleQueries';

import { buildPickedFile } from '../../dev/fakes/fakeFilePicker';
import { seedVehicle } from '../../dev/testing/builders';
import { pressWhenEnabled } from '../../dev/testing/controls';
import { failWrites } from '../../dev/testing/databaseFaults';
import { importContent } from '../../dev/testing/importFiles';
import { AMBIGUOUS_SHEET_CSV, FUELIO_CSV, SHEET_CSV } from '../../dev/testing/importFixtures';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

async function pickFile(content: string | Uint8Array, startedApp?: TestApp): Promise<TestApp> {
  const app = startedApp ?? (await startTestApp());
  await app.render('/import');
  app.services.filePicker.nextFile = buildPickedFile(content);
  await pressWhenEnabled('Choose a file');
  return app;
}

function readGarage(app: TestApp) {
  return app.database.read(listVehicleSummaries);
}

it.each([
  ['the empty Garage', '/', /^Import/],
  ['Settings', '/settings', /Import history/],
])('opens from %s and names the supported apps', async (_, url, name) => {
  await (await startTestApp()).render(url);

  await pressWhenEnabled(name);

  expect(await screen.findByText('Bring your history')).toBeOnTheScreen();
  expect(screen.getByText('Fuelio')).toBeOnTheScreen();
});

describe('the preview', () => {
  it('shows the figures, the vehicle and the fuel note, and writes nothing', async () => {
    const app = await pickFile(FUELIO_CSV);

    expect(await screen.findByText('$569.49')).toBeOnTheScreen();
    expect(screen.getByText('Jun 2, 2025 – Aug 12, 2026')).toBeOnTheScreen();
    expect(screen.getByText('New vehicle · 3 records')).toBeOnTheScreen();
    expect(screen.getByText('81,000 km')).toBeOnTheScreen();
    expect(screen.getByText(/Fuel costs are left out/)).toBeOnTheScreen();
    expect(screen.getByText('Restarts: Oil, Air filter')).toBeOnTheScreen();
    expect(await readGarage(app)).toEqual([]);
  });

  it('adds a cost type when it is selected', async () => {
    await pickFile(FUELIO_CSV);

    await pressWhenEnabled(/Insurance/, 'checkbox');

    expect(await screen.findByText('$1,179.49')).toBeOnTheScreen();
  });

  it('lists the skipped rows of a reason', async () => {
    await pickFile(FUELIO_CSV);

    await pressWhenEnabled(/Cost type not selected/);

    expect(await screen.findByText('Row 20')).toBeOnTheScreen();
    expect(screen.getByText('Annual premium')).toBeOnTheScreen();
  });

  it('imports only once every question is answered', async () => {
    const app = await pickFile(AMBIGUOUS_SHEET_CSV);
    await pressWhenEnabled('Continue');
    expect(await screen.findByText('Answer the 3 questions above to import.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 3 records' })).toBeDisabled();

    await pressWhenEnabled(/Day first/, 'radio');
    await pressWhenEnabled(/All rows/, 'radio');
    await pressWhenEnabled(/Leave out the odometer/, 'radio');
    await pressWhenEnabled('Import 4 records');

    await screen.findByText('Import complete');
    expect(await readGarage(app)).toMatchObject([
      { vehicle: { name: 'Pool car' }, totalSpendMinor: 21_000 },
      { vehicle: { name: 'Work van' }, totalSpendMinor: 79_500, currentOdometer: 126_900 },
    ]);
  });

  it('asks who paid for records from before the purchase', async () => {
    const app = await startTestApp();
    await seedVehicle(app.database, { unit: 'mi', purchaseOdometer: 70_000 });
    await pickFile(SHEET_CSV, app);
    await pressWhenEnabled('Continue');

    await pressWhenEnabled(/A previous owner/, 'radio');

    expect(await screen.findByText('$96.25')).toBeOnTheScreen();
  });

  it('creates the vehicle with the entered name, unit and purchase odometer', async () => {
    const app = await pickFile(SHEET_CSV);
    await pressWhenEnabled('Continue');

    await pressWhenEnabled(/Distances in the file/);
    await pressWhenEnabled('Kilometers', 'radio');
    await pressWhenEnabled(/Purchase odometer/);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Wagon');
    fireEvent.changeText(screen.getByLabelText('Purchase odometer'), '60,000');
    await pressWhenEnabled('Done');
    await screen.findByText('60,000 km');
    await pressWhenEnabled('Import 4 records');

    await screen.findByText('Import complete');
    expect(await readGarage(app)).toMatchObject([
      { vehicle: { name: 'Wagon', unit: 'km', purchaseOdometer: 60_000 } },
    ]);
  });

  it('imports into the vehicle that the user picks', async () => {
    const app = await startTestApp();
    await seedVehicle(app.database);
    await pickFile(FUELIO_CSV, app);

    await pressWhenEnabled(/Import into/);
    await pressWhenEnabled('Daily Civic', 'radio');
    await screen.findByText(/In your garage/);
    await pressWhenEnabled('Import 3 records');

    await screen.findByText('Import complete');
    expect(await readGarage(app)).toMatchObject([
      { vehicle: { name: 'Daily Civic' }, totalSpendMinor: 56_949 },
    ]);
  });

  it('says why a file that was imported before has nothing to import', async () => {
    const app = await startTestApp();
    await importContent(app.database, FUELIO_CSV);

    await pickFile(FUELIO_CSV, app);

    expect(await screen.findByText('Your log already has these rows.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });
});

describe('the column mapping', () => {
  it('can be changed', async () => {
    await pickFile('Date,Work,Cost,Gross\n2026-01-15,Belt,30.00,36.00');

    await pressWhenEnabled(/Total cost/);
    await pressWhenEnabled(/Gross/, 'radio');
    await pressWhenEnabled('Continue');

    expect(await screen.findAllByText('$36.00')).not.toEqual([]);
  });

  it('needs a date column', async () => {
    await pickFile('Part,Price\nBelt,30.00');

    expect(await screen.findByText('Choose the column that holds the date.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it("is where the phone's back button leads from the preview", async () => {
    await pickFile(SHEET_CSV);
    await pressWhenEnabled('Continue');
    await screen.findByText('Spend to import');

    act(() => router.back());

    expect(await screen.findByText('Match columns')).toBeOnTheScreen();
  });
});

describe('after an import', () => {
  it("opens the vehicle, with the file's total", async () => {
    await pickFile(FUELIO_CSV);
    await pressWhenEnabled('Import 3 records');

    await pressWhenEnabled('Open Family Estate');

    expect(await screen.findByText('Recent records')).toBeOnTheScreen();
    expect(screen.getByText('$569.49')).toBeOnTheScreen();
  });

  it('undoes it from the result', async () => {
    const app = await pickFile(FUELIO_CSV);
    await pressWhenEnabled('Import 3 records');

    await pressWhenEnabled('Undo import');
    await screen.findByText('Undo this import?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Undo import' }).at(-1)!);

    expect(await screen.findByText('Bring your history')).toBeOnTheScreen();
    expect(await readGarage(app)).toEqual([]);
  });

  it('undoes it later, from the recent imports', async () => {
    const app = await startTestApp();
    await importContent(app.database, FUELIO_CSV);
    await app.render('/import');

    await pressWhenEnabled('Undo the import of log.csv');
    await pressWhenEnabled('Undo import');

    expect(await screen.findByText('Import undone')).toBeOnTheScreen();
    expect(await readGarage(app)).toEqual([]);
  });
});

describe('problems', () => {
  it('explains how to save a workbook as CSV', async () => {
    await pickFile(zipSync({ 'xl/workbook.xml': strToU8('') }));

    expect(await screen.findByText(/This is a workbook. Save its sheet as CSV/)).toBeOnTheScreen();
  });

  it('names the size limit', async () => {
    const app = await startTestApp();
    await app.render('/import');
    app.services.filePicker.nextFile = { ...buildPickedFile(''), byteCount: 30_000_000 };

    await pressWhenEnabled('Choose a file');

    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  });

  it('lets the user choose among the tables of a zip file', async () => {
    await pickFile(zipSync({ 'a.csv': strToU8(SHEET_CSV), 'b.csv': strToU8(FUELIO_CSV) }));

    await pressWhenEnabled(/b\.csv/);

    expect(await screen.findByText('$569.49')).toBeOnTheScreen();
  });

  it('keeps the preview and the garage when the write fails', async () => {
    const app = await startTestApp();
    await failWrites(app.database, 'service_records');
    await pickFile(FUELIO_CSV, app);

    await pressWhenEnabled('Import 3 records');

    expect(await screen.findByText(/That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('$569.49')).toBeOnTheScreen();
    expect(await readGarage(app)).toEqual([]);
  });
});
