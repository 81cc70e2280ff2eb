/** Saves a record, and is killed just before the commit: `save.ts FILE_PATH RECORD_JSON`. */
import '../../tools/registerSqlLoader';

import { saveRecords } from '@/db/records/recordWrites';

import { runScript } from '../../tools/runScript';
import { openKillingConnection } from '../killedProcess';
import { openTestDatabase } from '../testDatabase';

runScript(async () => {
  const [filePath = '', recordJson = ''] = process.argv.slice(2);
  const database = await openTestDatabase(await openKillingConnection(filePath));
  await database.write((transaction) => saveRecords(transaction, [JSON.parse(recordJson)]));
});
