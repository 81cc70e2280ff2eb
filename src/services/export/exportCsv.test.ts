import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import type { Database } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listVehicleHealthSummaries } from '@/db/health/healthQueries';
import { listReadings } from '@/db/odometer/readingQueries';
import { saveReadings } from '@/db/odometer/readingWrites';
import { listRecordViews } from '@/db/records/recordQueries';
import { addDays } from '@/domain/calendarDate';
import { DISTANCE_UNITS, RECORD_CATEGORIES, STANDARD_ITEM_KEYS } from '@/domain/model';
import { calculateRecordTotal } from '@/domain/money';

import { seedReading, seedRecord, seedVehicle, TEST_DATE } from '../../../dev/testing/builders';
import { importContent, planContent } from '../../../dev/testing/importFiles';
import { FUELIO_CSV, generateSheet } from '../../../dev/testing/importFixtures';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { DECIMAL_MARKS } from '../import/values/numbers';
import { type CsvExportOptions, exportCsv } from './exportCsv';

async function exportText(
  database: Database,
  options: Partial<CsvExportOptions> = {},
): Promise<string> {
  const pieces: string[] = [];
  await exportCsv(database, {
    range: { startDate: null, endDate: null },
    currency: 'USD',
    decimalMark: '.',
    appendText: (text) => void pieces.push(text),
    ...options,
  });
  return pieces.join('');
}

/** Everything that the CSV promises to carry, without ids, in a fixed order. */
async function readLog(database: Database) {
  const sortByContent = <Value extends object>(values: Value[]) =>
    sortBy(values, [(value) => JSON.stringify(value)]);
  const summaries = await database.read((executor) =>
    listVehicleHealthSummaries(executor, TEST_DATE),
  );
  const views = await database.read((executor) =>
    listRecordViews(executor, { condition: undefined, limit: 1000 }),
  );
  const vehicles = summaries.map(async ({ vehicle, totalSpendMinor, currentOdometer, health }) => {
    const readings = await database.read((executor) =>
      listReadings(executor, vehicle.id, { limit: 1000 }),
    );
    const records = views
      .filter(({ record }) => record.vehicleId === vehicle.id)
      .map(({ record, customItemNames }) => ({
        ...omit(record, ['id', 'vehicleId', 'revision']),
        itemKeys: record.itemKeys.map((key) => customItemNames[key] ?? key).sort(),
      }));
    return {
      ...omit(vehicle, ['id', 'revision']),
      totalSpendMinor,
      currentOdometer,
      score: health.score,
      records: sortByContent(records),
      readings: readings.map(({ date, value }) => ({ date, value })),
    };
  });
  return sortByContent(await Promise.all(vehicles));
}

describe('the exported rows', () => {
  async function setUpGarage() {
    const database = await openTestDatabase();
    const { id } = await seedVehicle(database);
    const otherVehicle = await seedVehicle(database, { name: 'Van' });
    await seedRecord(database, otherVehicle.id, { date: '2026-05-01' });
    await seedRecord(database, id, { date: '2025-12-31' });
    await seedReading(database, id, 50_100, '2025-12-31');
    await seedReading(database, id, 52_000, '2026-12-31');
    await seedRecord(database, id, {
      date: '2026-01-01',
      odometer: 51_000,
      itemKeys: ['oil'],
      parts: [{ name: 'Oil', costMinor: 849, quantity: 4 }],
      laborMinor: 2500,
      totalMinor: 123_456,
      vendor: 'Corner Garage',
    });
    return { database, id };
  }

  it('cover one vehicle and one period', async () => {
    const { database, id } = await setUpGarage();

    const text = await exportText(database, {
      vehicleId: id,
      range: { startDate: '2026-01-01', endDate: '2026-12-31' },
    });

    expect(text.split('\r\n').slice(1)).toEqual([
      `vehicle,Daily Civic,,50000,km,,,,,,,,,,,Honda,Civic,2018,,petrol,,,${id}`,
      `record,Daily Civic,2026-01-01,51000,km,maintenance,oil,4 x Oil @ 8.49,25.00,1234.56,USD,entered,me,Corner Garage,,,,,,,,,${id}`,
      `odometer,Daily Civic,2026-12-31,52000,km,,,,,,,,,,,,,,,,,,${id}`,
      '',
    ]);
  });

  it('use semicolons with a decimal comma', async () => {
    const { database } = await setUpGarage();

    expect(await exportText(database, { decimalMark: ',' })).toContain(';25,00;1234,56;');
  });

  it('add nothing when they are imported into the same account', async () => {
    const { database } = await setUpGarage();

    expect(await planContent(await exportText(database), {}, database)).toMatchObject({
      format: 'odoledger',
      recordCount: 0,
      readingCount: 0,
    });
  });

  it('are complete across pages', async () => {
    const database = await openTestDatabase();
    await importContent(database, generateSheet(120).replace(/^Truck \d+/gm, 'Truck'));
    const { id: vehicleId } = await seedVehicle(database);
    const readings = Array.from({ length: 501 }, () => ({
      id: crypto.randomUUID(),
      vehicleId,
      date: TEST_DATE,
      value: 60_000,
    }));
    await database.write((transaction) => saveReadings(transaction, readings));

    expect(await planContent(await exportText(database))).toMatchObject({
      recordCount: 120,
      readingCount: 501,
    });
  });
});

it("gives another app's history the same total and health in an empty account", async () => {
  const [database, emptyDatabase] = [await openTestDatabase(), await openTestDatabase()];
  await importContent(database, FUELIO_CSV);

  await importContent(emptyDatabase, await exportText(database));

  expect(await readLog(emptyDatabase)).toEqual(await readLog(database));
});

describe('any garage', () => {
  const FRAGMENTS = [
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ',',
    ';',
    '|',
    ' ',
    '\\',
    ' x ',
    ' @ ',
    'Oil',
    'Total',
    'custom: ',
    '1',
    'ä',
    '🚗',
  ];

  /** Trimmed and not empty, as the forms store text. */
  function generateText(maxLength: number, extraFragments: string[] = []): fc.Arbitrary<string> {
    return fc
      .array(fc.constantFrom(...FRAGMENTS, ...extraFragments), { minLength: 1, maxLength })
      .map((fragments) => fragments.join('').trim() || 'x');
  }

  const name = generateText(4).map((text) => text.replace(/ +/g, ' '));
  const date = fc.integer({ min: -9000, max: 0 }).map((offset) => addDays(TEST_DATE, offset));
  const odometer = fc.integer({ min: 0, max: 9_999_999 });
  const amountMinor = fc.integer({ min: 0, max: 99_999_999 });
  const record = fc.record({
    date,
    odometer: fc.option(odometer),
    category: fc.constantFrom(...RECORD_CATEGORIES),
    itemKeys: fc.subarray([...STANDARD_ITEM_KEYS]),
    hasCustomItem: fc.boolean(),
    parts: fc.array(
      fc.record({
        name: generateText(8),
        costMinor: amountMinor,
        quantity: fc.integer({ min: 1, max: 99 }),
      }),
      { maxLength: 3 },
    ),
    laborMinor: amountMinor,
    enteredTotalMinor: fc.option(amountMinor, { freq: 2 }),
    isPaidByPreviousOwner: fc.boolean(),
    vendor: fc.option(generateText(8)),
    notes: fc.oneof(fc.constant(''), generateText(20, ['\n', '\t'])),
  });
  const vehicle = fc.record({
    fields: fc.record({
      name: fc.oneof(fc.constant('Van'), name),
      make: name,
      plate: fc.option(name),
      unit: fc.constantFrom(...DISTANCE_UNITS),
      powertrain: fc.constantFrom('petrol', 'diesel', 'electric'),
      purchaseDate: fc.option(date),
      purchaseOdometer: odometer,
      soldDate: fc.option(date),
    }),
    customItemName: name,
    records: fc.array(record, { maxLength: 5 }),
    readings: fc.array(fc.tuple(odometer, date), { maxLength: 3 }),
  });
  const garage = fc.array(vehicle, { minLength: 1, maxLength: 3 });
  const decimalMark = fc.constantFrom(...DECIMAL_MARKS);
  const RUN_OPTIONS = { seed: 20_270_111, numRuns: 100 };

  type GeneratedVehicle = typeof vehicle extends fc.Arbitrary<infer Value> ? Value : never;

  async function seedGarage(vehicles: GeneratedVehicle[]): Promise<Database> {
    const database = await openTestDatabase();
    for (const { fields, customItemName, records, readings } of vehicles) {
      const { id: vehicleId } = await seedVehicle(database, fields);
      const id = crypto.randomUUID();
      const item = { id, key: id, vehicleId, name: customItemName, source: 'general' } as const;
      await database.write((transaction) =>
        saveHealthItems(transaction, [
          { ...item, intervalDistance: null, intervalDays: null, initialDueDate: null },
        ]),
      );
      for (const { hasCustomItem, enteredTotalMinor, ...values } of records) {
        await seedRecord(database, vehicleId, {
          ...values,
          itemKeys: [...values.itemKeys, ...(hasCustomItem ? [id] : [])],
          totalMinor: enteredTotalMinor ?? calculateRecordTotal(values.parts, values.laborMinor),
          isTotalOverridden: enteredTotalMinor !== null,
        });
      }
      for (const reading of readings) await seedReading(database, vehicleId, ...reading);
    }
    return database;
  }

  it('imports back into an empty account unchanged', { timeout: 60_000 }, () =>
    fc.assert(
      fc.asyncProperty(garage, decimalMark, async (vehicles, mark) => {
        const database = await seedGarage(vehicles);
        const emptyDatabase = await openTestDatabase();
        const text = await exportText(database, { decimalMark: mark });

        expect(await planContent(text)).toMatchObject({ ambiguities: [], skippedRows: [] });
        await importContent(emptyDatabase, text);

        expect(await readLog(emptyDatabase)).toEqual(await readLog(database));
      }),
      RUN_OPTIONS,
    ),
  );

  it(
    'exports no cell that starts a formula, whichever separator opens the file',
    { timeout: 60_000 },
    () =>
      fc.assert(
        fc.asyncProperty(garage, decimalMark, async (vehicles, mark) => {
          const text = await exportText(await seedGarage(vehicles), { decimalMark: mark });

          const cells = [',', ';', '\t'].flatMap((delimiter) =>
            (['\n', '\r\n'] as const).flatMap((newline) =>
              Papa.parse<string[]>(text, { delimiter, newline }).data.flat(),
            ),
          );
          expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
        }),
        RUN_OPTIONS,
      ),
  );
});
