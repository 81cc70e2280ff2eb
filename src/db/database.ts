import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Timestamp } from '@/domain/model';

import { runInTransaction, type SqliteConnection, type SqlValue } from './connection';
import { migrateDatabase } from './migrate';

/**
 * A group of tables whose readers refresh together. `ledger` is every synced row, and `outbox`
 * means that a local save is waiting for sync.
 */
export type ChangeTopic =
  'ledger' | 'outbox' | 'sync' | 'notifications' | 'photoFiles' | 'entitlement';

export type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

export type Executor = SqliteRemoteDatabase;

export interface Transaction extends Executor {
  readonly startedAt: Timestamp;
  createUuid(): string;
  /** Reports `topic` to the subscribers after the commit. */
  markChanged(topic: ChangeTopic): void;
}

/** Operations run one at a time, so calling `read` or `write` inside an operation deadlocks. */
export interface Database {
  /** Rejects without running `operation` if `signal` aborts while it is queued. */
  read<Result>(
    operation: (executor: Executor) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
  /** With `deferredTopics`, the changed topics are added to it for a later `publish`. */
  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    deferredTopics?: Set<ChangeTopic>,
  ): Promise<Result>;
  /** Reports `topics` to the subscribers. */
  publish(topics: ReadonlySet<ChangeTopic>): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
  /** Closes the file after the operations that are already queued. */
  close(): Promise<void>;
}

interface DatabaseOptions {
  connection: SqliteConnection;
  getNow: () => Date;
  createUuid: () => string;
}

/** SQLite allocates it on demand. Its default of 2 MB does not hold the indexes of a fleet. */
const MAX_PAGE_CACHE_KIB = 64 * 1024;

export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { connection, getNow, createUuid } = options;
  try {
    await connection.execute('pragma journal_mode = wal');
    await connection.execute(`pragma cache_size = -${MAX_PAGE_CACHE_KIB}`);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const executor = createExecutor(connection);

  function publish(topics: ReadonlySet<ChangeTopic>): void {
    if (topics.size > 0) {
      listeners.forEach((listener) => listener(topics));
    }
  }

  return {
    read: (operation, signal) =>
      mutex.runExclusive(() => {
        if (signal?.aborted) throw new Error('The read was aborted while it was queued');
        return operation(executor);
      }),

    async write(operation, deferredTopics) {
      const topics = new Set<ChangeTopic>();
      const result = await mutex.runExclusive(() => {
        const transaction = Object.assign(createExecutor(connection), {
          startedAt: getNow().toISOString(),
          createUuid,
          markChanged: (topic: ChangeTopic) => topics.add(topic),
        });
        return runInTransaction(connection, () => operation(transaction));
      });
      if (deferredTopics) {
        topics.forEach((topic) => deferredTopics.add(topic));
      } else {
        publish(topics);
      }
      return result;
    },

    publish,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => mutex.runExclusive(() => connection.close()),
  };
}

function createExecutor(connection: SqliteConnection): Executor {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, drizzle expects the first row itself, or undefined, although its type has no such case.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}
