/**
 * Syncs a database file, and is killed just before it commits the second response:
 * `sync.ts FILE_PATH API_URL ACCESS_TOKEN`.
 */
import '../../tools/registerSqlLoader';

import { createSyncSender, createTestEngine, SMALL_LIMITS } from '../../sync/syncClient';
import { runScript } from '../../tools/runScript';
import { openKillingConnection } from '../killedProcess';
import { openTestDatabase } from '../testDatabase';

runScript(async () => {
  const [filePath = '', apiUrl = '', accessToken = ''] = process.argv.slice(2);
  const sendRequest = createSyncSender(apiUrl, accessToken);
  let requestCount = 0;

  const database = await openTestDatabase(
    await openKillingConnection(filePath, () => requestCount === 2),
  );
  const engine = await createTestEngine(
    database,
    (request) => {
      requestCount += 1;
      return sendRequest(request);
    },
    SMALL_LIMITS,
  );
  await engine.runSync();
});
