import { runInTransaction, type SqliteConnection } from './connection';
import migrationBundle from './migrations/migrations';

/** The scripts in order. A file's `user_version` is the number of scripts applied to it. */
const MIGRATION_SCRIPTS: string[] = Object.values(migrationBundle.migrations);

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(fileVersion: number, supportedVersion: number) {
    super(`Database version ${fileVersion} exceeds the supported version ${supportedVersion}`);
  }
}

/** Applies each missing script in a transaction of its own. */
export async function migrateDatabase(
  connection: SqliteConnection,
  scripts: string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  const versionRows = await connection.query('pragma user_version', []);
  const fileVersion = Number(versionRows[0]?.[0]);
  if (fileVersion > scripts.length) {
    throw new NewerDatabaseError(fileVersion, scripts.length);
  }
  for (const [offset, script] of scripts.slice(fileVersion).entries()) {
    await runInTransaction(connection, async () => {
      await connection.execute(script);
      await connection.execute(`pragma user_version = ${fileVersion + offset + 1}`);
    });
  }
}
