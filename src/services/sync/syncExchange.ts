import type { Executor, Transaction } from '@/db/database';
import { saveCurrencyIfUnset } from '@/db/preferences';
import { storeChangeResults } from '@/db/sync/changeResults';
import { resetToEpoch } from '@/db/sync/epochReset';
import {
  type BatchLimits,
  hasOutboxEntries,
  type OutboxEntry,
  readOutboxBatch,
} from '@/db/sync/outboxQueue';
import { storePulledRows } from '@/db/sync/pulledRows';
import { readSyncState, storePullPosition, updateSyncState } from '@/db/sync/syncState';

import { PROTOCOL_VERSION, type SyncRequest, type SyncResponse } from './syncProtocol';

export interface ExchangeLimits extends BatchLimits {
  pageSize: number;
}

/** The server accepts 500 changes and 5 MB. Smaller requests waste less when a connection drops. */
export const DEFAULT_LIMITS: ExchangeLimits = {
  maxEntryCount: 500,
  maxRowBytes: 1_000_000,
  pageSize: 1000,
};

/** A request, and the outbox entries that it carries. */
export interface Exchange {
  request: SyncRequest;
  entries: OutboxEntry[];
}

export async function prepareExchange(
  executor: Executor,
  { pageSize, ...batchLimits }: ExchangeLimits,
): Promise<Exchange> {
  const { epoch, cursor } = await readSyncState(executor);
  const entries = await readOutboxBatch(executor, batchLimits);
  const changes = entries.map(({ type, baseRevision, row }) => ({
    type,
    id: row.id,
    revision: row.revision,
    baseRevision,
    row: { ...row },
  }));
  return {
    request: { protocolVersion: PROTOCOL_VERSION, epoch, cursor, pageSize, changes },
    entries,
  };
}

/** Stores everything that `response` says. Resolves to true when no further request is needed. */
export async function completeExchange(
  transaction: Transaction,
  { request, entries }: Exchange,
  response: SyncResponse,
  defaultCurrency: string,
): Promise<boolean> {
  const { epoch, cursor, hasMore, results } = response;
  if (request.epoch !== null && request.epoch !== epoch) {
    await resetToEpoch(transaction, epoch);
    return false;
  }

  const entryResults = entries.map((entry, index) => {
    const result = results[index];
    if (result?.revision !== entry.row.revision) {
      throw new Error(`The sync response has no result for revision ${entry.row.revision}`);
    }
    return { entry, rejection: result.rejection };
  });
  await storeChangeResults(transaction, entryResults);
  await storePulledRows(transaction, response);
  await storePullPosition(transaction, { epoch, cursor, hasMorePages: hasMore });
  if (hasMore) return false;

  // Only now is it known whether the account has a currency.
  await saveCurrencyIfUnset(transaction, defaultCurrency);
  const isComplete = !(await hasOutboxEntries(transaction));
  await updateSyncState(transaction, {
    isRestored: true,
    ...(isComplete && { lastSyncedAt: transaction.startedAt }),
  });
  return isComplete;
}
