import '../tools/registerSqlLoader';

import { openAsBlob } from 'node:fs';
import { access } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';

import { toCalendarDate } from '@/domain/calendarDate';
import { isArchiveFile, openArchive } from '@/services/export/archive/openArchive';
import { planArchiveImport } from '@/services/export/archive/planArchiveImport';
import type { PickedFile } from '@/services/import/filePicker';
import { planImport } from '@/services/import/planImport';
import { readImportFile } from '@/services/import/readImportFile';

import { wrapBlob } from '../fakes/fakeFilePicker';
import { TEST_IMPORT_CONTEXT } from '../testing/importFiles';
import { openTestDatabase } from '../testing/testDatabase';
import { runScript } from '../tools/runScript';

async function previewTable(file: PickedFile): Promise<object> {
  const plan = await planImport(await readImportFile(file), {
    database: await openTestDatabase(),
    context: { ...TEST_IMPORT_CONTEXT, currentDate: toCalendarDate(new Date()) },
    choices: {},
  });
  return pick(plan, [
    'format',
    'recordCount',
    'totalMinor',
    'firstDate',
    'lastDate',
    'readingCount',
    'skippedRows',
    'ambiguities',
  ]);
}

async function previewArchive(file: PickedFile): Promise<object> {
  const plan = await planArchiveImport(await openArchive(file), await openTestDatabase());
  return {
    format: plan.archive.manifest.format,
    recordCount: plan.addedCounts.serviceRecord,
    ...pick(plan, ['totalMinor', 'firstDate', 'lastDate']),
    readingCount: plan.addedCounts.odometerReading,
    skippedRows: [],
    ambiguities: [],
  };
}

// Prints what the app would import from FILE into an empty US account, with the default choices.
runScript(async () => {
  const [fileArgument] = process.argv.slice(2);
  if (fileArgument === undefined) throw new Error('Usage: npm run -s import:preview -- FILE');

  // npm runs a script in the project root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  // Unlike `openAsBlob`, this names the path in its error.
  await access(filePath);
  const file = wrapBlob(await openAsBlob(filePath), path.basename(filePath));
  const preview = (await isArchiveFile(file))
    ? await previewArchive(file)
    : await previewTable(file);
  console.log(JSON.stringify(preview, null, 2));
});
