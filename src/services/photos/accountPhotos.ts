import { noop } from 'es-toolkit';

import type { ChangeTopic } from '@/db/database';
import { coalesceRuns } from '@/services/tasks/coalesceRuns';

import { type AccountScope, runOnAbort } from '../account/accountScope';
import type { SyncEngine } from '../sync/syncEngine';
import { createPhotoStore, type PhotoStore } from './photoStore';
import { processUploadQueue } from './uploadQueue';

const TRIGGER_TOPICS: ChangeTopic[] = ['ledger', 'photoFiles', 'sync'];

export interface AccountPhotos extends PhotoStore {
  /** Deletes obsolete files and works through the upload queue, after the run in progress. */
  runQueue(): Promise<void>;
}

/** Whether the user has paused backup. A server without sync still takes photos. */
export function areUploadsPaused(isSyncPaused: boolean, isSyncSupported: boolean): boolean {
  return isSyncPaused && isSyncSupported;
}

/** Runs the queue after a save or sync, on foreground, on reconnect and when backup resumes. */
export function startAccountPhotos(scope: AccountScope, sync: SyncEngine): AccountPhotos {
  const { services, database, signal } = scope;
  const store = createPhotoStore(scope);
  const deleteObsoleteFiles = coalesceRuns(store.deleteObsoleteFiles);
  const processQueue = coalesceRuns(() => processUploadQueue(scope, canTransfer));

  async function canTransfer(): Promise<boolean> {
    const isPaused = areUploadsPaused(sync.status.getState().isPaused, services.isSyncSupported);
    return !signal.aborted && !isPaused && services.network.isOnline();
  }

  async function runQueue(): Promise<void> {
    // A file that cannot be deleted must not stop the uploads.
    await deleteObsoleteFiles().catch(noop);
    await processQueue();
  }

  function requestRun(): void {
    // Whatever a failed run leaves stays in the database for the next one.
    runQueue().catch(noop);
  }

  runOnAbort(
    signal,
    services.lifecycle.subscribeToForeground(requestRun),
    services.network.subscribe((isOnline) => isOnline && requestRun()),
    database.subscribe((topics) => {
      if (TRIGGER_TOPICS.some((topic) => topics.has(topic))) requestRun();
    }),
    sync.status.subscribe(({ isPaused }, previous) => {
      if (previous.isPaused && !isPaused) requestRun();
    }),
  );
  store.deleteAbandonedFiles().catch(noop);
  requestRun();

  return { ...store, runQueue };
}
