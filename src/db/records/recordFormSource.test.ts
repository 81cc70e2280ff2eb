import { beforeEach, describe, expect, it } from 'vitest';

import { seedReading, seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from '../database';
import { deleteDraft, saveDraft } from '../drafts';
import { findRecordFormSource, type RecordFormTarget } from './recordFormSource';

let database: Database;
let vehicleId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ id: vehicleId } = await seedVehicle(database, { powertrain: 'electric' }));
});

const findSource = (target: RecordFormTarget = { kind: 'new', vehicleId }) =>
  database.read((executor) => findRecordFormSource(executor, target));

describe('findRecordFormSource', () => {
  it('dates the current odometer by its highest entry, not its latest', async () => {
    await seedReading(database, vehicleId, 52_000, '2026-05-01');
    await seedRecord(database, vehicleId, { date: '2026-06-01', odometer: 51_000 });

    expect(await findSource()).toMatchObject({
      currentOdometer: 52_000,
      currentOdometerDate: '2026-05-01',
    });
  });

  it('has no date for the odometer of an undated purchase', async () => {
    expect(await findSource()).toMatchObject({
      currentOdometer: 50_000,
      currentOdometerDate: null,
    });
  });

  it('presets only an item that applies to the vehicle', async () => {
    const findPreset = async (itemKey: string) =>
      (await findSource({ kind: 'new', vehicleId, itemKey }))?.preset;

    expect(await findPreset('tires')).toEqual({ itemKey: 'tires', latestRecord: null });
    expect(await findPreset('oil')).toBeNull();
  });

  it('offers an item that no longer applies while the edited record covers it', async () => {
    const { id: recordId } = await seedRecord(database, vehicleId, { itemKeys: ['oil'] });
    const source = await findSource({ kind: 'edit', recordId });

    expect(source?.items.map((item) => item.key)).toEqual([
      'oil',
      'brakes',
      'tires',
      'battery',
      'suspension',
      'air_filter',
      'coolant',
    ]);
  });

  it('returns the latest draft until it is deleted', async () => {
    const draftKey = `newRecord:${vehicleId}`;
    await database.write((transaction) => saveDraft(transaction, draftKey, { notes: 'first' }));
    await database.write((transaction) => saveDraft(transaction, draftKey, { notes: 'second' }));
    expect((await findSource())?.draft).toEqual({ notes: 'second' });

    await database.write((transaction) => deleteDraft(transaction, draftKey));
    expect((await findSource())?.draft).toBeNull();
  });

  it('is null for an unknown record', async () => {
    expect(await findSource({ kind: 'edit', recordId: 'unknown' })).toBeNull();
  });
});
