import { randomUUID } from 'node:crypto';

import type { SqliteConnection } from '@/db/connection';
import { type Database, openDatabase } from '@/db/database';

import { openNodeConnection } from '../fakes/nodeSqlite';

/** Opens a migrated database, in memory unless `connection` is given. */
export function openTestDatabase(
  connection: SqliteConnection = openNodeConnection(),
): Promise<Database> {
  return openDatabase({ connection, getNow: () => new Date(), createUuid: randomUUID });
}
