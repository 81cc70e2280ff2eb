export type SqlValue = string | number | null;

/** One open SQLite file. `Database` serializes the calls. */
export interface SqliteConnection {
  /** Runs statements that have no parameters and no result. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteFiles {
  /** Opens the file, and creates it if it is missing. */
  open(fileName: string): Promise<SqliteConnection>;
  delete(fileName: string): Promise<void>;
}

/** Commits when `operation` resolves, and rolls back when it or the commit rejects. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await operation();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and this statement fails.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}
