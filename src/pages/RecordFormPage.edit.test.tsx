import { beforeEach, describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { findRecord } from '@/db/records/recordQueries';
import { saveRecords } from '@/db/records/recordWrites';
import { readReview } from '@/db/review/review';
import { drafts, outbox } from '@/db/schema';
import { changeVehicleUnit } from '@/db/vehicles/unitChange';
import { deleteVehicles } from '@/db/vehicles/vehicleWrites';
import type { DistanceUnit, Vehicle } from '@/domain/model';

import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { fillField, pressControl } from '../../dev/testing/controls';
import { fillTotal, listSavedRecords } from '../../dev/testing/recordForm';
import { launchTestApp, startTestApp, type TestApp } from '../../dev/testing/testApp';
import { GERMAN_REGION, US_REGION } from '../../dev/testing/testServices';

let app: TestApp;
let vehicle: Vehicle;

beforeEach(async () => {
  app = await startTestApp();
  vehicle = await seedVehicle(app.database);
});

const listRecords = () => listSavedRecords(app.database, vehicle.id);

function convertUnit(sourceUnit: DistanceUnit, targetUnit: DistanceUnit): Promise<void> {
  return app.database.write((transaction) =>
    changeVehicleUnit(transaction, vehicle.id, { sourceUnit, targetUnit, mode: 'convert' }),
  );
}

function deleteVehicle(): Promise<void> {
  return app.database.write((transaction) => deleteVehicles(transaction, [vehicle.id]));
}

describe('editing', () => {
  it('does not shift an untouched odometer that was entered in another unit', async () => {
    const record = await seedRecord(app.database, vehicle.id, { odometer: 60_002 });
    await convertUnit('km', 'mi');
    await app.render(`/records/${record.id}/edit`);
    await pressControl('Save record');
    await act(() => convertUnit('mi', 'km'));

    expect(await listRecords()).toMatchObject([{ odometer: 60_002 }]);
  });

  it('saves an untouched record unchanged in German', async () => {
    app = await startTestApp({ region: GERMAN_REGION });
    vehicle = await seedVehicle(app.database);
    const record = await seedRecord(app.database, vehicle.id, {
      date: '2026-03-04',
      odometer: 68_450,
      parts: [{ name: 'Kupplung', costMinor: 100_050, quantity: 1 }],
      laborMinor: 20_000,
      totalMinor: 123_456,
    });
    await app.render(`/records/${record.id}/edit`);
    expect(await screen.findByLabelText('Datum')).toHaveDisplayValue('04.03.2026');
    await pressControl('Speichern');

    expect(screen.queryByLabelText('Datum')).toBeNull();
    expect(await listRecords()).toMatchObject([{ ...record }]);
  });

  describe('an overridden total', () => {
    beforeEach(async () => {
      const fields = { laborMinor: 10_000, totalMinor: 10_825 };
      const record = await seedRecord(app.database, vehicle.id, fields);
      await app.render(`/records/${record.id}/edit`);
      await fillField('Labor', '120');
    });

    it('survives an edit of the labor', async () => {
      await pressControl('Save record');

      expect(await listRecords()).toMatchObject([
        { laborMinor: 12_000, totalMinor: 10_825, isTotalOverridden: true },
      ]);
    });

    it('ends with "Use calculated total"', async () => {
      await pressControl('Use calculated total');
      await pressControl('Save record');

      expect(await listRecords()).toMatchObject([{ totalMinor: 12_000, isTotalOverridden: false }]);
    });
  });

  it('bases the save on the revision that the form was opened on', async () => {
    const record = await seedRecord(app.database, vehicle.id);
    const opened = await app.database.read((executor) => findRecord(executor, record.id));
    await app.render(`/records/${record.id}/edit`);
    await fillField('Notes', 'From this phone');
    await act(() =>
      app.database.write((transaction) =>
        saveRecords(transaction, [{ ...record, notes: 'Other' }]),
      ),
    );
    await pressControl('Save record');

    const entries = await app.database.read((executor) => executor.select().from(outbox));
    expect(entries.at(-1)).toMatchObject({
      baseRevision: opened?.record.revision,
      row: { notes: 'From this phone' },
    });
  });
});

describe('a change from another phone while the form is open', () => {
  beforeEach(async () => {
    await app.render(`/records/new?vehicleId=${vehicle.id}`);
    await fillField('Odometer', '50500');
  });

  it('does not turn typed kilometers into miles', async () => {
    await act(() => convertUnit('km', 'mi'));
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([{ odometer: 31_379 }]);
  });

  it('leaves the record under Review if its vehicle was deleted', async () => {
    await act(deleteVehicle);
    await pressControl('Save record');

    expect(await app.database.read(readReview)).toMatchObject({
      orphanGroups: [{ orphanCount: 1 }],
    });
  });
});

describe('an unsaved record', () => {
  const openForm = () => app.render(`/records/new?vehicleId=${vehicle.id}`);

  async function restartApp(region = US_REGION): Promise<void> {
    screen.unmount();
    app = await launchTestApp({ ...app.services, region });
    await openForm();
  }

  beforeEach(async () => {
    await openForm();
    await fillField('Date', '03/04/2026');
    await fillField('Notes', 'Rattle at idle');
    await fillTotal('12.345');
  });

  it('survives a killed process as typed', async () => {
    await restartApp();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Rattle at idle');
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('12.345');
  });

  it('keeps its date when the locale has changed since', async () => {
    await restartApp(GERMAN_REGION);

    expect(await screen.findByLabelText('Datum')).toHaveDisplayValue('04.03.2026');
  });

  it("converts its odometer when the vehicle's unit has changed since", async () => {
    await fillField('Odometer', '50500');
    await act(() => convertUnit('km', 'mi'));
    await restartApp();

    expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue('31,379');
  });

  it('is deleted with its vehicle', async () => {
    await act(deleteVehicle);

    expect(await app.database.read((executor) => executor.$count(drafts))).toBe(0);
  });

  it('can be replaced by a blank form', async () => {
    await restartApp();
    await pressControl('Start over');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('stays when the discard question is declined', async () => {
    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rattle at idle');
  });

  it('leaves no draft once it is discarded', async () => {
    await pressControl('Close');
    await pressControl('Discard');
    await restartApp();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('leaves no draft once it is saved', async () => {
    await fillField('Total', '12.34');
    await pressControl('Save record');
    await restartApp();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });
});
