import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import type { TypedRow } from '@/db/sync/rowTypes';
import type { ServiceRecord, Vehicle } from '@/domain/model';

import { exchangeOnce, readRow } from '../../dev/sync/scriptedSync';
import { buildConflict, reviseRow } from '../../dev/sync/syncResponses';
import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { failWrites } from '../../dev/testing/databaseFaults';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

const DELETION = { deletedAt: '2027-01-12T09:00:00.000Z' };

let app: TestApp;
let vehicle: Vehicle;
let record: ServiceRecord;

const readRecordRow = () => readRow(app.database, 'serviceRecord', record.id);
const readVehicleRow = () => readRow(app.database, 'vehicle', vehicle.id);
const receiveRows = (...rows: TypedRow[]) => exchangeOnce(app.database, { rows });

async function pressLastButton(name: string | RegExp): Promise<void> {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

beforeEach(async () => {
  app = await startTestApp();
  vehicle = await seedVehicle(app.database);
  record = await seedRecord(app.database, vehicle.id, { itemKeys: ['oil'], totalMinor: 6895 });
  await exchangeOnce(app.database);
});

it('says when there is nothing to review', async () => {
  await app.render('/review');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

describe('a record that was edited on two phones', () => {
  beforeEach(async () => {
    const replaced = reviseRow(await readRecordRow(), { totalMinor: 7200, vendor: 'Dealer' });
    await receiveRows(buildConflict(replaced));
  });

  it('is announced in Garage, which leads to the fields that differ', async () => {
    await app.render('/');
    expect(await screen.findByText('1 change needs your review')).toBeOnTheScreen();

    await pressLastButton('Review');

    expect(await screen.findByText('Daily Civic · Jan 11, 2027')).toBeOnTheScreen();
    for (const text of ['$68.95', '$72.00', 'Not set', 'Dealer']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Category')).toBeNull();
  });

  it.each([
    [/^Keep this/, 6895],
    [/^Use this/, 7200],
  ])('%s leaves a total of %d', async (buttonName, totalMinor) => {
    await app.render('/review');

    await pressLastButton(buttonName);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    expect((await readRecordRow()).row.totalMinor).toBe(totalMinor);
  });

  it('stays listed when the choice cannot be saved', async () => {
    await failWrites(app.database, 'outbox');
    await app.render('/review');

    await pressLastButton(/^Use this/);

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('$72.00')).toBeOnTheScreen();
  });

  it('can be settled together with the others', async () => {
    await receiveRows(buildConflict(reviseRow(await readVehicleRow(), { name: 'Other' })));
    await app.render('/review');

    await pressLastButton('Keep all current');
    await screen.findByText('Keep all current versions?');
    await pressLastButton('Keep all current');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

it('asks before it applies a deletion that was replaced', async () => {
  await receiveRows(buildConflict(reviseRow(await readVehicleRow(), DELETION)));
  await app.render('/review');
  expect(await screen.findByText('Deleted')).toBeOnTheScreen();

  await pressLastButton(/^Use this/);
  expect(await screen.findByText('Delete Daily Civic?')).toBeOnTheScreen();
  expect((await readVehicleRow()).row.deletedAt).toBeNull();
  await pressLastButton('Delete');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect((await readRecordRow()).row.deletedAt).not.toBeNull();
});

it('restores a deleted vehicle that still has entries, from an empty Garage', async () => {
  await receiveRows(reviseRow(await readVehicleRow(), DELETION));
  await app.render('/');

  await pressLastButton('Review');
  expect(await screen.findByText(/9 entries were saved for it/)).toBeOnTheScreen();
  await pressLastButton('Restore');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect((await readVehicleRow()).row.deletedAt).toBeNull();
});

describe('a rejected change', () => {
  beforeEach(async () => {
    const serverRow = await readRecordRow();
    await seedRecord(app.database, vehicle.id, { ...record, totalMinor: 100 });
    await exchangeOnce(app.database, {
      rows: [serverRow],
      findRejection: ({ id }) =>
        id === record.id ? { code: 'invalid_row', invalidFields: ['parts.0.name', 'notes'] } : null,
    });
  });

  it('names the fields and opens the form', async () => {
    const router = await app.render('/review');
    expect(await screen.findByText(/correct: Parts, Notes\./)).toBeOnTheScreen();

    await pressLastButton('Edit');

    expect(router.getPathname()).toBe(`/records/${record.id}/edit`);
  });

  it('returns to the backed-up version when discarded', async () => {
    await app.render('/review');

    await pressLastButton('Discard');
    await screen.findByText('Discard this change?');
    await pressLastButton('Discard');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    expect((await readRecordRow()).row.totalMinor).toBe(6895);
  });
});
