import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';

/** Makes every later insert into `tableName` fail, as on a full disk. */
export async function failWrites(database: Database, tableName: string): Promise<void> {
  await database.write((transaction) =>
    transaction.run(
      sql.raw(`create temp trigger fail_${tableName} before insert on ${tableName}
        begin select raise(abort, 'database or disk is full'); end`),
    ),
  );
}
