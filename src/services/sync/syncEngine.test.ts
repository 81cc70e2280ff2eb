import { beforeEach, expect, it, vi } from 'vitest';

import type { Database } from '@/db/database';
import { saveCurrency } from '@/db/preferences';
import { countWaitingRows } from '@/db/sync/outboxQueue';
import type { TypedRow } from '@/db/sync/rowTypes';
import { readSyncState } from '@/db/sync/syncState';

import { createTestEngine, listAllRows } from '../../../dev/sync/syncClient';
import { buildSyncResponse } from '../../../dev/sync/syncResponses';
import { seedVehicle } from '../../../dev/testing/builders';
import { failWrites } from '../../../dev/testing/databaseFaults';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { ApiError } from '../api/apiError';
import { createSyncEngine } from './syncEngine';
import type { SendSyncRequest } from './syncProtocol';

let database: Database;
let backupRows: TypedRow[];

const acceptAll: SendSyncRequest = async (request) => buildSyncResponse(request);

/** Answers with one row of a ten-row backup per page. */
const sendNextRow: SendSyncRequest = async (request) => {
  const cursor = request.cursor + 1;
  const rows = backupRows.slice(request.cursor, cursor);
  return buildSyncResponse(request, { rows, cursor, lastSequenceNumber: 10, hasMore: cursor < 10 });
};

function countLedgerRefreshes(): () => number {
  let refreshCount = 0;
  database.subscribe((topics) => (refreshCount += Number(topics.has('ledger'))));
  return () => refreshCount;
}

beforeEach(async () => {
  database = await openTestDatabase();
  const oldPhone = await openTestDatabase();
  await seedVehicle(oldPhone);
  await oldPhone.write((transaction) => saveCurrency(transaction, 'EUR'));
  backupRows = await listAllRows(oldPhone);
});

it('reports the progress of a restore, and refreshes the screens once', async () => {
  const engine = await createTestEngine(database, sendNextRow);
  const getRefreshCount = countLedgerRefreshes();
  const progressValues = new Set<number | null>();
  engine.status.subscribe(({ pullProgress }) => progressValues.add(pullProgress));

  await engine.runSync();

  expect([...progressValues]).toEqual([null, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
  expect(getRefreshCount()).toBe(1);
  expect(engine.status.getState()).toMatchObject({ isRestored: true, isRunning: false });
});

it('shows what an interrupted restore received, and resumes after it', async () => {
  const sendRequest = vi.fn(sendNextRow);
  sendRequest
    .mockImplementationOnce(sendNextRow)
    .mockRejectedValueOnce(new ApiError('timeout', null));
  const engine = await createTestEngine(database, sendRequest);
  const getRefreshCount = countLedgerRefreshes();

  await expect(engine.runSync()).rejects.toThrow('timeout');
  expect(getRefreshCount()).toBe(1);
  expect(engine.status.getState()).toMatchObject({ isRestored: false, lastSyncedAt: null });
  await engine.runSync();

  expect(sendRequest.mock.calls[2]?.[0].cursor).toBe(1);
  expect(engine.status.getState().failure).toBeNull();
  expect(await listAllRows(database)).toEqual(backupRows);
});

it.each([
  [new ApiError('unreachable', null), 'offline'],
  [new ApiError('service_unavailable', 503), 'server'],
  [new ApiError('unsupported_protocol_version', 426), 'updateRequired'],
])('keeps the outbox after %s', async (error, failure) => {
  await seedVehicle(database);
  const engine = await createTestEngine(database, () => Promise.reject(error));

  await expect(engine.runSync()).rejects.toBe(error);

  expect(engine.status.getState().failure).toBe(failure);
  expect(await database.read(countWaitingRows)).toBe(9);
});

it('does not advance the cursor past rows that a full disk refused', async () => {
  const engine = await createTestEngine(database, sendNextRow);
  await failWrites(database, 'health_items');

  await expect(engine.runSync()).rejects.toThrow();

  expect(engine.status.getState().failure).toBe('storage');
  expect(await database.read(readSyncState)).toMatchObject({ cursor: 1 });
});

it('has one request in flight, and merges the calls that arrive meanwhile', async () => {
  await database.write((transaction) => saveCurrency(transaction, 'EUR'));
  const laterRuns: Promise<void>[] = [];
  const events: string[] = [];
  const engine = await createTestEngine(database, async (request) => {
    events.push('request');
    if (events.length === 1) laterRuns.push(engine.runSync(), engine.runSync(), engine.runSync());
    await new Promise(setImmediate);
    events.push('response');
    return buildSyncResponse(request);
  });

  await engine.runSync();
  await Promise.all(laterRuns);

  expect(events).toEqual(['request', 'response', 'request', 'response']);
});

it('sends nothing while paused, also after a restart', async () => {
  const sendRequest = vi.fn(acceptAll);
  await (await createTestEngine(database, sendRequest)).setPaused(true);

  await (await createTestEngine(database, sendRequest)).runSync();

  expect(sendRequest).not.toHaveBeenCalled();
});

it('stores nothing of a response that arrives after the account has closed', async () => {
  const abortController = new AbortController();
  const engine = await createSyncEngine({
    database,
    defaultCurrency: 'USD',
    isSupported: true,
    signal: abortController.signal,
    sendRequest(request) {
      abortController.abort();
      return sendNextRow(request);
    },
  });

  await engine.runSync();

  expect(await listAllRows(database)).toEqual([]);
});
