import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { countWaitingRows } from '@/db/sync/outboxQueue';
import { countRejectedRows } from '@/db/review/rejections';
import { isRestorePending, type SyncStatus } from '@/services/sync/syncStatus';

import { useDatabaseQuery } from '../useDatabaseQuery';

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().sync.status);
}

/** Renders again only when the answer changes, not for each page of a restore. */
export function useIsRestorePending(): boolean {
  return useStore(useAccount().sync.status, isRestorePending);
}

export interface UnsyncedCounts {
  waitingCount: number;
  rejectedCount: number;
}

/** Counts the rows whose latest version exists only on this phone. Undefined until it is known. */
export function useUnsyncedCounts(): UnsyncedCounts | undefined {
  return useDatabaseQuery({
    key: ['unsyncedCounts'],
    topics: ['outbox', 'sync'],
    read: async (executor) => ({
      waitingCount: await countWaitingRows(executor),
      rejectedCount: await countRejectedRows(executor),
    }),
  }).data;
}
