import path from 'node:path';

import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import type { Database } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listTrackedItems, listVehicleHealthSummaries } from '@/db/health/healthQueries';
import { type ImportBatch, listImportBatches, undoImportBatch } from '@/db/import/importBatches';
import { listRecordViews } from '@/db/records/recordQueries';
import { saveRecords } from '@/db/records/recordWrites';
import { outbox } from '@/db/schema';
import { listVehicles, listVehicleSummaries } from '@/db/vehicles/vehicleQueries';
import { saveVehicles } from '@/db/vehicles/vehicleWrites';

import { openNodeConnection } from '../../../dev/fakes/nodeSqlite';
import { seedRecord, seedVehicle, TEST_DATE } from '../../../dev/testing/builders';
import { failWrites } from '../../../dev/testing/databaseFaults';
import { importContent, planContent } from '../../../dev/testing/importFiles';
import { FUELIO_CSV, generateSheet, SHEET_CSV } from '../../../dev/testing/importFixtures';
import { runUntilKilled } from '../../../dev/testing/killedProcess';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { createTemporaryDirectory } from '../../../dev/tools/paths';
import { writeImport } from './writeImport';

const IDENTICAL_ROWS = 'Date,Odometer,Work,Cost\n2026-01-15,100,Bulb,5\n2026-01-15,100,Bulb,5';

async function readRecords(database: Database) {
  const views = await database.read((executor) =>
    listRecordViews(executor, { condition: undefined, limit: 1000 }),
  );
  return views.map(({ record }) => record);
}

function readOutbox(database: Database) {
  return database.read((executor) => executor.select().from(outbox));
}

function undoImport(database: Database, batch: ImportBatch): Promise<void> {
  return database.write((transaction) => undoImportBatch(transaction, batch));
}

describe('an import', () => {
  it('gives the right total, odometer and health at once', async () => {
    const database = await openTestDatabase();

    await importContent(database, FUELIO_CSV);

    const [summary] = await database.read((executor) =>
      listVehicleHealthSummaries(executor, TEST_DATE),
    );
    const items = await database.read(listTrackedItems);
    expect(summary).toMatchObject({
      totalSpendMinor: 56_949,
      currentOdometer: 98_400,
      health: { score: 100 },
    });
    expect(
      Object.fromEntries(
        items.flatMap(({ key, lastService }) => (lastService ? [[key, lastService.odometer]] : [])),
      ),
    ).toEqual({
      oil: 94_000,
      air_filter: 94_000,
      brakes: 84_500,
      battery: 88_200,
    });
  });

  it('links a description to a custom item of that name', async () => {
    const database = await openTestDatabase();
    const { id: vehicleId } = await seedVehicle(database, { unit: 'mi' });
    const id = crypto.randomUUID();
    const item = { id, key: id, vehicleId, name: 'Tire Rotation', source: 'general' } as const;
    await database.write((transaction) =>
      saveHealthItems(transaction, [
        { ...item, intervalDistance: 6000, intervalDays: null, initialDueDate: null },
      ]),
    );

    await importContent(database, SHEET_CSV);

    expect((await readRecords(database))[0]).toMatchObject({
      notes: 'Tire rotation',
      itemKeys: [id],
    });
  });

  it('reports its progress up to 1', async () => {
    const database = await openTestDatabase();
    const plan = await planContent(FUELIO_CSV);
    const fractions: number[] = [];

    await database.write((transaction) =>
      writeImport(transaction, plan, { onProgress: (fraction) => fractions.push(fraction) }),
    );

    expect(fractions).toEqual([0.5, 1]);
  });
});

describe('importing again', () => {
  it('counts two identical rows of one file, once', async () => {
    const database = await openTestDatabase();
    await importContent(database, IDENTICAL_ROWS);

    const plan = await planContent(`${IDENTICAL_ROWS}\n2026-01-15,100,Bulb,5`, {}, database);

    expect(await readRecords(database)).toHaveLength(2);
    expect(plan).toMatchObject({
      recordCount: 1,
      skippedRows: [{ reason: 'duplicate' }, { reason: 'duplicate' }],
    });
  });

  it('adds nothing after the vehicle was renamed and a record was edited', async () => {
    const database = await openTestDatabase();
    await seedVehicle(database);
    await importContent(database, FUELIO_CSV);
    const vehicles = await database.read(listVehicles);
    const records = await readRecords(database);
    await database.write(async (transaction) => {
      await saveVehicles(
        transaction,
        vehicles.map((vehicle) => ({ ...vehicle, name: 'Renamed' })),
      );
      await saveRecords(
        transaction,
        records.map((record) => ({ ...record, totalMinor: 1, date: '2026-01-01' })),
      );
    });

    expect(await planContent(FUELIO_CSV, {}, database)).toMatchObject({
      recordCount: 0,
      readingCount: 0,
    });
  });

  it('recognizes a visit that was entered by hand', async () => {
    const database = await openTestDatabase();
    const { id } = await seedVehicle(database, { unit: 'mi' });
    await seedRecord(database, id, { date: '2025-03-14', odometer: 61_200, totalMinor: 6490 });

    expect(await planContent(SHEET_CSV, {}, database)).toMatchObject({
      recordCount: 3,
      skippedRows: [{ rowNumber: 2, reason: 'duplicate' }],
    });
  });

  it('gives the same ids on a second phone that has not synced', async () => {
    const phones = [await openTestDatabase(), await openTestDatabase()];

    const [firstIds, secondIds] = await Promise.all(
      phones.map(async (database) => {
        await importContent(database, FUELIO_CSV);
        return (await readOutbox(database)).map(({ rowId }) => rowId);
      }),
    );

    expect(firstIds).toHaveLength(15);
    expect(secondIds).toEqual(firstIds);
  });

  it.each([
    ['a new vehicle', false],
    ['an existing vehicle', true],
  ])('works after an undo, with %s', async (_, hasVehicle) => {
    const database = await openTestDatabase();
    if (hasVehicle) await seedVehicle(database, { unit: 'mi' });
    await undoImport(database, await importContent(database, SHEET_CSV));

    await importContent(database, SHEET_CSV);

    expect(await database.read(listVehicleSummaries)).toMatchObject([{ totalSpendMinor: 57_315 }]);
  });
});

describe('undo', () => {
  it('deletes everything that the import created, and queues the deletions for sync', async () => {
    const database = await openTestDatabase();

    await undoImport(database, await importContent(database, FUELIO_CSV));

    const deletions = (await readOutbox(database)).slice(15);
    expect(await database.read(listVehicles)).toEqual([]);
    expect(await database.read(listImportBatches)).toEqual([]);
    expect(deletions.map(({ row }) => row)).toEqual(
      Array(15).fill(expect.objectContaining({ deletedAt: expect.any(String) })),
    );
  });

  it('keeps a created vehicle for which something else was logged', async () => {
    const database = await openTestDatabase();
    const batch = await importContent(database, FUELIO_CSV);
    const [vehicle] = await database.read(listVehicles);
    await seedRecord(database, vehicle!.id, { totalMinor: 700 });

    await undoImport(database, batch);

    expect(await database.read(listVehicleSummaries)).toMatchObject([{ totalSpendMinor: 700 }]);
  });

  it('restores the purchase that the import moved', async () => {
    const database = await openTestDatabase();
    const purchase = { purchaseDate: '2026-12-01', purchaseOdometer: 75_000 };
    await seedVehicle(database, { ...purchase, unit: 'mi' });
    const batch = await importContent(database, SHEET_CSV, { earlierPayer: 'owner' });
    expect(await database.read(listVehicles)).toMatchObject([{ purchaseOdometer: 61_200 }]);

    await undoImport(database, batch);

    expect(await database.read(listVehicles)).toMatchObject([purchase]);
  });

  it('is offered for the last five imports', async () => {
    const database = await openTestDatabase();

    for (const cost of [1, 2, 3, 4, 5, 6])
      await importContent(database, `Date,Cost\n2026-01-15,${cost}`);

    const batches = await database.read(listImportBatches);
    expect(batches.map(({ totalMinor }) => totalMinor)).toEqual([600, 500, 400, 300, 200]);
  });
});

describe('an import that does not finish', () => {
  it('writes nothing on a full disk', async () => {
    const database = await openTestDatabase();
    await failWrites(database, 'odometer_readings');

    await expect(importContent(database, FUELIO_CSV)).rejects.toThrow();

    expect(await readOutbox(database)).toEqual([]);
    expect(await database.read(listVehicles)).toEqual([]);
  });

  it('writes nothing when it is canceled', async () => {
    const database = await openTestDatabase();
    const plan = await planContent(FUELIO_CSV);
    const controller = new AbortController();

    await expect(
      database.write((transaction) =>
        writeImport(transaction, plan, {
          signal: controller.signal,
          onProgress: () => controller.abort(),
        }),
      ),
    ).rejects.toThrow('aborted');

    expect(await readOutbox(database)).toEqual([]);
  });

  it('leaves the earlier data intact when the process is killed', { timeout: 60_000 }, async () => {
    using directory = createTemporaryDirectory();
    const databasePath = path.join(directory.path, 'account.db');
    const earlierDatabase = await openTestDatabase(openNodeConnection(databasePath));
    await importContent(earlierDatabase, FUELIO_CSV);
    await earlierDatabase.close();
    const content = generateSheet(2000);

    await runUntilKilled('import.ts', [databasePath, '2000']);

    const database = await openTestDatabase(openNodeConnection(databasePath));
    expect(await database.read((executor) => executor.all(sql`pragma integrity_check`))).toEqual([
      ['ok'],
    ]);
    expect(await database.read(listVehicleSummaries)).toMatchObject([{ totalSpendMinor: 56_949 }]);
    expect(await readOutbox(database)).toHaveLength(15);
    expect(await importContent(database, content)).toMatchObject({ recordCount: 2000 });
    await database.close();
  });
});
