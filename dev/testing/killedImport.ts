import '../tools/registerSqlLoader';

import { text } from 'node:stream/consumers';

import { writeImport } from '@/services/import/writeImport';

import { openNodeConnection } from '../fakes/nodeSqlite';
import { runScript } from '../tools/runScript';
import { planContent } from './importFiles';
import { openTestDatabase } from './testDatabase';

// A child process for tests. It imports its standard input into the database file that its
// argument names, and kills itself when half of the rows are written.
runScript(async () => {
  const connection = openNodeConnection(process.argv[2]);
  const database = await openTestDatabase(connection);
  // A small page cache makes SQLite write uncommitted pages to the disk.
  await connection.execute('pragma cache_size = 10');
  const plan = await planContent(await text(process.stdin), {}, database);

  await database.write((transaction) =>
    writeImport(transaction, plan, {
      onProgress: (fraction) => fraction >= 0.5 && process.kill(process.pid, 'SIGKILL'),
    }),
  );
});
