import { beforeEach, expect, it } from 'vitest';

import type { Database } from '@/db/database';
import { PREFERENCES_ID, saveCurrency } from '@/db/preferences';
import { readReview } from '@/db/review/review';
import type { TypedRow } from '@/db/sync/rowTypes';
import type { Vehicle } from '@/domain/model';

import { readRow } from '../../dev/sync/scriptedSync';
import { listAllRows } from '../../dev/sync/syncClient';
import { reviseRow } from '../../dev/sync/syncResponses';
import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { openTestDatabase } from '../../dev/testing/testDatabase';
import { createFormatter } from './formatter';
import { createI18n } from './i18n';
import { createReviewPhrases, type ReviewPhrases } from './reviewPhrases';

let database: Database;
let vehicle: Vehicle;
let phrases: ReviewPhrases;

function listDifferences<Version extends TypedRow>(
  current: Version,
  changes: Partial<Version['row']>,
): string[] {
  return phrases
    .listDifferences(current, reviseRow(current, changes))
    .map((field) => Object.values(field).join(' | ').replaceAll('\u00a0', ' '));
}

beforeEach(async () => {
  database = await openTestDatabase();
  vehicle = await seedVehicle(database, { unit: 'mi' });
  const formatter = createFormatter({ locale: 'en-US', currency: 'USD' });
  const { context } = await database.read(readReview);
  phrases = createReviewPhrases(createI18n('en').t, formatter, context);
});

it("shows each vehicle version's distance in its own unit", async () => {
  expect(listDifferences(await readRow(database, 'vehicle', vehicle.id), { unit: 'km' })).toEqual([
    'Distance unit | Miles | Kilometers',
    'Odometer at purchase | 50,000 mi | 80,467 km',
  ]);
});

it("spells out a record's items and parts", async () => {
  const { id } = await seedRecord(database, vehicle.id, { itemKeys: ['oil'] });

  expect(
    listDifferences(await readRow(database, 'serviceRecord', id), {
      itemKeys: ['tires', 'oil'],
      parts: [{ name: 'Valve', costMinor: 249, quantity: 4 }],
    }),
  ).toEqual(['Renewed | Oil | Oil, Tires', 'Parts | Not set | Valve, 4 × $2.49']);
});

it('gives an interval in exact days', async () => {
  const item = (await listAllRows(database)).find(
    ({ type, row }) => type === 'healthItem' && row.key === 'oil',
  )!;

  expect(phrases.describeRow(item)).toEqual({
    title: 'Oil',
    subtitle: 'Daily Civic · Service interval',
  });
  expect(listDifferences(item, { intervalDays: 360 })).toEqual([
    'Time interval | 365 days | 360 days',
  ]);
});

it("shows a reading in its vehicle's unit", async () => {
  const { id } = await seedReading(database, vehicle.id, 68_450);

  expect(
    listDifferences(await readRow(database, 'odometerReading', id), { valueMeters: 0 }),
  ).toEqual(['Odometer | 68,450 mi | 0 mi']);
});

it('compares currencies by their codes', async () => {
  await database.write((transaction) => saveCurrency(transaction, 'EUR'));

  expect(
    listDifferences(await readRow(database, 'preferences', PREFERENCES_ID), { currency: 'CHF' }),
  ).toEqual(['Currency | EUR | CHF']);
});

it('names each rejected field once, and none that a user cannot edit', () => {
  expect(phrases.listFieldLabels(['parts.0.name', 'parts.1.name', 'createdAt'])).toEqual(['Parts']);
});
