/**
 * Syncs a database file, and is killed just before it commits the second response:
 * `killedSyncProcess.ts FILE_PATH API_URL ACCESS_TOKEN`.
 */
import '../tools/registerSqlLoader';

import { openNodeConnection } from '../fakes/nodeSqlite';
import { openTestDatabase } from '../testing/testDatabase';
import { runScript } from '../tools/runScript';
import { createSyncSender, createTestEngine, SMALL_LIMITS } from './syncClient';

runScript(async () => {
  const [filePath = '', apiUrl = '', accessToken = ''] = process.argv.slice(2);
  const sendRequest = createSyncSender(apiUrl, accessToken);
  const connection = openNodeConnection(filePath);
  let requestCount = 0;

  const database = await openTestDatabase({
    ...connection,
    execute(sql) {
      if (sql === 'commit' && requestCount === 2) process.kill(process.pid, 'SIGKILL');
      return connection.execute(sql);
    },
  });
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
