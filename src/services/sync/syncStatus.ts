import type { SyncState } from '@/db/sync/syncState';

import { ApiError } from '../api/apiError';

/** Why the last run stopped early. `storage` is a failure on the phone, such as a full disk. */
export type SyncFailure = 'offline' | 'server' | 'updateRequired' | 'storage';

export interface SyncStatus extends Pick<SyncState, 'isPaused' | 'isRestored' | 'lastSyncedAt'> {
  isRunning: boolean;
  failure: SyncFailure | null;
  /** The received share of the server's rows, from 0 to 1. Null before the first response. */
  pullProgress: number | null;
}

export function classifySyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  if (error.code === 'unsupported_protocol_version') return 'updateRequired';
  return error.status === null ? 'offline' : 'server';
}

/** True until this phone has received the account's whole backup, unless backup is paused. */
export function isRestorePending({ isRestored, isPaused }: SyncStatus): boolean {
  return !isRestored && !isPaused;
}
