import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteFiles } from './connection';

export const deviceSqliteFiles: SqliteFiles = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (sql) => database.execAsync(sql),
      async query(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<unknown[]>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
