/** Migrates a file, and is killed just before the commit: `migration.ts FILE_PATH SCRIPT...`. */
import '../../tools/registerSqlLoader';

import { migrateDatabase } from '@/db/migrate';

import { runScript } from '../../tools/runScript';
import { openKillingConnection } from '../killedProcess';

runScript(async () => {
  const [filePath = '', ...scripts] = process.argv.slice(2);
  await migrateDatabase(await openKillingConnection(filePath), scripts);
});
