import path from 'node:path';

import type { SqliteConnection } from '@/db/connection';

import { openNodeConnection } from '../fakes/nodeSqlite';
import { runCommand } from '../tools/commands';
import { DEV_DIRECTORY } from '../tools/paths';

/** Runs a script of `dev/testing/killed/` in a child process. Rejects unless SIGKILL ends it. */
export async function runUntilKilled(scriptName: string, scriptArguments: string[]): Promise<void> {
  const script = path.join(DEV_DIRECTORY, 'testing/killed', scriptName);
  try {
    await runCommand({
      file: process.execPath,
      arguments: ['--import', 'tsx', script, ...scriptArguments],
    });
  } catch (error) {
    if (String(error).includes('SIGKILL')) return;
    throw error;
  }
  throw new Error(`${scriptName} exited without being killed`);
}

/** Opens `filePath`, and kills this process just before the first commit at which `shouldKill`. */
export async function openKillingConnection(
  filePath: string,
  shouldKill: () => boolean = () => true,
): Promise<SqliteConnection> {
  const connection = openNodeConnection(filePath);
  // A small page cache makes SQLite write uncommitted pages to the disk.
  await connection.execute('pragma cache_size = 10');
  return {
    ...connection,
    execute(sql) {
      if (sql === 'commit' && shouldKill()) process.kill(process.pid, 'SIGKILL');
      return connection.execute(sql);
    },
  };
}
