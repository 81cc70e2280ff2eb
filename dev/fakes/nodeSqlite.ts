import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqliteFiles } from '@/db/connection';

export function openNodeConnection(path = ':memory:'): SqliteConnection {
  const database = new BetterSqlite(path);
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async query(sql, parameters) {
      const statement = database.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) {
        return statement.raw().all(parameters);
      }
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

export interface MemorySqliteFiles extends SqliteFiles {
  /** The files by name. Closing a connection leaves its file here, as on a disk. */
  connections: Map<string, SqliteConnection>;
}

export function createMemorySqliteFiles(): MemorySqliteFiles {
  const connections = new Map<string, SqliteConnection>();
  return {
    connections,
    async open(fileName) {
      const connection = connections.get(fileName) ?? openNodeConnection();
      connections.set(fileName, connection);
      return {
        execute: (sql) => connection.execute(sql),
        query: (sql, parameters) => connection.query(sql, parameters),
        close: () => Promise.resolve(),
      };
    },
    async delete(fileName) {
      await connections.get(fileName)?.close();
      connections.delete(fileName);
    },
  };
}
