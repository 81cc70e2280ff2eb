import { Agent } from 'node:http';

import type { Database } from '@/db/database';
import { getAggregate, ROW_TYPES_PARENTS_FIRST, type TypedRow } from '@/db/sync/rowTypes';
import { createPublicClient } from '@/services/api/apiClient';
import { createSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';
import type { ExchangeLimits } from '@/services/sync/syncExchange';
import { postSyncRequest, type SendSyncRequest } from '@/services/sync/syncProtocol';

/** Makes a small dataset take several requests. */
export const SMALL_LIMITS: ExchangeLimits = {
  maxEntryCount: 50,
  maxRowBytes: 1_000_000,
  pageSize: 50,
};

export function createSyncSender(apiUrl: string, accessToken: string): SendSyncRequest {
  const api = createPublicClient({ baseURL: apiUrl });
  api.defaults.headers.Authorization = `Bearer ${accessToken}`;
  // A busy test process would otherwise reuse connections that the server has closed as idle.
  api.defaults.httpAgent = new Agent({ keepAlive: false });
  return (request) => postSyncRequest(api, request);
}

/** The app's engine without its triggers, so that it runs only when a test says so. */
export function createTestEngine(
  database: Database,
  sendRequest: SendSyncRequest,
  limits?: ExchangeLimits,
): Promise<SyncEngine> {
  const { signal } = new AbortController();
  return createSyncEngine({
    database,
    sendRequest,
    limits,
    defaultCurrency: 'USD',
    isSupported: true,
    signal,
  });
}

/** Lists every synced row, tombstones included, in an order that is the same on every phone. */
export function listAllRows(database: Database): Promise<TypedRow[]> {
  return database.read(async (executor) => {
    const typedRows: TypedRow[][] = [];
    for (const type of ROW_TYPES_PARENTS_FIRST) {
      const rows = await getAggregate(type).findRows(executor, undefined);
      rows.sort((first, second) => (first.id < second.id ? -1 : 1));
      typedRows.push(rows.map((row) => ({ type, row }) as TypedRow));
    }
    return typedRows.flat();
  });
}

export async function listLiveRows(database: Database): Promise<TypedRow[]> {
  return (await listAllRows(database)).filter(({ row }) => row.deletedAt === null);
}
