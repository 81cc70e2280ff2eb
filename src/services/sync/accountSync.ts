import { debounce, noop, retry } from 'es-toolkit';

import { type AccountScope, runOnAbort } from '../account/accountScope';
import { createSyncEngine, type SyncEngine } from './syncEngine';
import { postSyncRequest } from './syncProtocol';
import { createSyncSocket } from './syncSocket';
import { classifySyncFailure } from './syncStatus';

/** Batches a burst of saves into one request. */
const SAVE_DEBOUNCE_MS = 500;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface AccountSync extends SyncEngine {
  /** Starts a run without waiting for it, and retries it with growing delays if it fails. */
  requestSync(): void;
}

/** Keeps the account in sync: after a save, on foreground, on reconnect and when the server says so. */
export async function startAccountSync(scope: AccountScope): Promise<AccountSync> {
  const { services, database, api, tokens, signal } = scope;
  const engine = await createSyncEngine({
    database,
    sendRequest: (request) => postSyncRequest(api, request),
    defaultCurrency: services.region.currency,
    isSupported: services.isSyncSupported,
    signal,
  });
  const socket = createSyncSocket({
    apiUrl: services.apiConfig.baseURL,
    webSocketClass: services.webSocketClass,
    tokens,
    onChangesAvailable: requestSync,
  });
  const requestSyncAfterSaves = debounce(requestSync, SAVE_DEBOUNCE_MS);
  let retryController = new AbortController();

  function requestSync(): void {
    retryController.abort();
    retryController = new AbortController();
    // The failure is shown through `engine.status`.
    retry(engine.runSync, {
      delay: getRetryDelay,
      shouldRetry: (error) => !signal.aborted && classifySyncFailure(error) !== 'updateRequired',
      signal: retryController.signal,
    }).catch(noop);
  }

  function connect(): void {
    if (engine.status.getState().isPaused) return;
    socket.reconnect();
    requestSync();
  }

  function disconnect(): void {
    socket.close();
    requestSyncAfterSaves.cancel();
    retryController.abort();
  }

  runOnAbort(
    signal,
    disconnect,
    services.lifecycle.subscribeToForeground(connect),
    services.network.subscribe((isOnline) => isOnline && connect()),
    database.subscribe((topics) => {
      if (topics.has('outbox') && !engine.status.getState().isPaused) requestSyncAfterSaves();
    }),
    engine.status.subscribe(({ isPaused }, previous) => {
      if (isPaused !== previous.isPaused) (isPaused ? disconnect : connect)();
    }),
  );
  connect();

  return { ...engine, requestSync };
}

/** The jitter spreads out the phones that return after an outage. */
function getRetryDelay(attemptIndex: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
