import { pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChangeTopic, Database } from '@/db/database';
import { readSyncState, updateSyncState } from '@/db/sync/syncState';
import { coalesceRuns } from '@/services/tasks/coalesceRuns';

import {
  completeExchange,
  DEFAULT_LIMITS,
  type ExchangeLimits,
  prepareExchange,
} from './syncExchange';
import type { SendSyncRequest } from './syncProtocol';
import { classifySyncFailure, type SyncStatus } from './syncStatus';

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /**
   * Sends the waiting changes and receives the new rows, after the run in progress if there is one.
   * Does nothing while paused. A failure rejects, and also shows in `status`.
   */
  runSync(): Promise<void>;
  setPaused(isPaused: boolean): Promise<void>;
}

interface SyncEngineOptions {
  database: Database;
  sendRequest: SendSyncRequest;
  /** Becomes the account's currency if its backup has none. */
  defaultCurrency: string;
  /** False keeps the engine paused. */
  isSupported: boolean;
  signal: AbortSignal;
  limits?: ExchangeLimits;
}

export async function createSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const {
    database,
    sendRequest,
    defaultCurrency,
    isSupported,
    signal,
    limits = DEFAULT_LIMITS,
  } = options;
  const { isPaused, isRestored, lastSyncedAt } = await database.read(readSyncState);
  const status = createStore<SyncStatus>(() => ({
    isPaused: isPaused || !isSupported,
    isRestored,
    lastSyncedAt,
    isRunning: false,
    failure: null,
    pullProgress: null,
  }));
  /** The topics of pages in the middle of a long pull, so that screens refresh once at its end. */
  const deferredTopics = new Set<ChangeTopic>();

  const canSync = (): boolean => !signal.aborted && !status.getState().isPaused;

  async function runExchange(): Promise<boolean> {
    const exchange = await database.read((executor) => prepareExchange(executor, limits));
    const response = await sendRequest(exchange.request);
    if (signal.aborted) return true;

    const { isComplete, state } = await database.write(
      async (transaction) => ({
        isComplete: await completeExchange(transaction, exchange, response, defaultCurrency),
        state: await readSyncState(transaction),
      }),
      deferredTopics,
    );
    if (!response.hasMore) publishDeferredTopics();
    status.setState({
      ...pick(state, ['isRestored', 'lastSyncedAt']),
      failure: null,
      pullProgress: response.hasMore ? response.cursor / response.lastSequenceNumber : 1,
    });
    return isComplete;
  }

  function publishDeferredTopics(): void {
    if (!signal.aborted) database.publish(new Set(deferredTopics));
    deferredTopics.clear();
  }

  async function runUntilComplete(): Promise<void> {
    if (!canSync()) return;
    status.setState({ isRunning: true });
    try {
      let isComplete = false;
      while (!isComplete && canSync()) {
        isComplete = await runExchange();
      }
    } catch (error) {
      status.setState({ failure: classifySyncFailure(error) });
      throw error;
    } finally {
      publishDeferredTopics();
      status.setState({ isRunning: false });
    }
  }

  return {
    status,

    runSync: coalesceRuns(runUntilComplete),

    async setPaused(nextIsPaused) {
      await database.write((transaction) =>
        updateSyncState(transaction, { isPaused: nextIsPaused }),
      );
      status.setState({ isPaused: nextIsPaused || !isSupported, failure: null });
    },
  };
}
