import { expect, it } from 'vitest';

import type { Database } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listTrackedItems } from '@/db/health/healthQueries';
import { undoImportBatch } from '@/db/import/importBatches';

import { seedVehicle } from '../../../dev/testing/builders';
import { importContent } from '../../../dev/testing/importFiles';
import { openTestDatabase } from '../../../dev/testing/testDatabase';

function buildExport(date: string, itemName: string): string {
  return `Type,Date,Renewed items,Total,Paid by\nrecord,${date},custom: ${itemName},10.00,me`;
}

async function readCustomItems(database: Database) {
  return (await database.read(listTrackedItems)).filter(({ name }) => name !== null);
}

async function setUpImportedItem() {
  const database = await openTestDatabase();
  await seedVehicle(database);
  const batch = await importContent(database, buildExport('2025-01-15', 'Timing belt'));
  return { database, batch };
}

it('links an existing item whose name differs only in case', async () => {
  const { database } = await setUpImportedItem();

  await importContent(database, buildExport('2026-01-15', 'TIMING BELT'));

  expect(await readCustomItems(database)).toMatchObject([
    { name: 'Timing belt', lastService: { date: '2026-01-15' } },
  ]);
});

it('keeps the name and interval that an imported item was given since', async () => {
  const { database } = await setUpImportedItem();
  const editedItems = (await readCustomItems(database)).map(({ lastService, ...item }) => ({
    ...item,
    name: 'Cam belt',
    intervalDays: 1825,
  }));
  await database.write((transaction) => saveHealthItems(transaction, editedItems));

  await importContent(database, buildExport('2026-01-15', 'Timing belt'));

  expect(await readCustomItems(database)).toMatchObject([
    { name: 'Cam belt', intervalDays: 1825, lastService: { date: '2026-01-15' } },
  ]);
});

it('deletes a created item on undo', async () => {
  const { database, batch } = await setUpImportedItem();

  await database.write((transaction) => undoImportBatch(transaction, batch));

  expect(await readCustomItems(database)).toEqual([]);
});
