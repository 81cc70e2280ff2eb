import '../tools/registerSqlLoader';

import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';

import { toCalendarDate } from '@/domain/calendarDate';
import { planImport } from '@/services/import/planImport';
import { readImportFile } from '@/services/import/readImportFile';

import { TEST_IMPORT_CONTEXT } from '../testing/importFiles';
import { openTestDatabase } from '../testing/testDatabase';
import { runScript } from '../tools/runScript';

// Prints what the app would import from FILE into an empty US account, with the default choices.
runScript(async () => {
  const [fileArgument] = process.argv.slice(2);
  if (fileArgument === undefined) throw new Error('Usage: npm run -s import:preview -- FILE');

  // npm runs a script in the project root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  const source = await readImportFile({
    name: path.basename(filePath),
    byteCount: statSync(filePath).size,
    readBytes: () => readFile(filePath),
  });
  const plan = await planImport(source, {
    database: await openTestDatabase(),
    context: { ...TEST_IMPORT_CONTEXT, currentDate: toCalendarDate(new Date()) },
    choices: {},
  });
  const preview = pick(plan, [
    'format',
    'recordCount',
    'totalMinor',
    'firstDate',
    'lastDate',
    'readingCount',
    'skippedRows',
    'ambiguities',
  ]);
  console.log(JSON.stringify(preview, null, 2));
});
