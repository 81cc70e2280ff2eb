/** Imports a generated sheet, and is killed just before the commit: `import.ts FILE_PATH ROW_COUNT`. */
import '../../tools/registerSqlLoader';

import { runScript } from '../../tools/runScript';
import { importContent } from '../importFiles';
import { generateSheet } from '../importFixtures';
import { openKillingConnection } from '../killedProcess';
import { openTestDatabase } from '../testDatabase';

runScript(async () => {
  const [filePath = '', rowCount] = process.argv.slice(2);
  const database = await openTestDatabase(await openKillingConnection(filePath));
  await importContent(database, generateSheet(Number(rowCount)));
});
