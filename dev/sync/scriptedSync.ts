import axios, { type AxiosAdapter } from 'axios';

import type { Database } from '@/db/database';
import { findTypedRows, type TypedRow } from '@/db/sync/rowTypes';
import { completeExchange, DEFAULT_LIMITS, prepareExchange } from '@/services/sync/syncExchange';
import type { SendSyncRequest, SyncRequest } from '@/services/sync/syncProtocol';

import { createTestServices, type TestServices } from '../testing/testServices';
import { buildSyncResponse, type ResponseOptions } from './syncResponses';

/** Sends the outbox once, stores the scripted answer, and returns the request. */
export async function exchangeOnce(
  database: Database,
  options?: ResponseOptions,
): Promise<SyncRequest> {
  const exchange = await database.read((executor) => prepareExchange(executor, DEFAULT_LIMITS));
  const response = buildSyncResponse(exchange.request, options);
  await database.write((transaction) => completeExchange(transaction, exchange, response, 'USD'));
  return exchange.request;
}

export async function readRow<Type extends TypedRow['type']>(
  database: Database,
  type: Type,
  id: string,
): Promise<Extract<TypedRow, { type: Type }>> {
  const rows = await database.read((executor) => findTypedRows(executor, [{ type, id }]));
  if (!rows.has(id)) throw new Error(`No ${type} has id ${id}`);
  return rows.get(id) as Extract<TypedRow, { type: Type }>;
}

/** Test services with backup on, whose `/sync` requests go to `respond`. */
export function createScriptedSyncServices(
  respond: SendSyncRequest,
  overrides: Partial<TestServices> = {},
): TestServices {
  const services = createTestServices({ isSyncSupported: true, ...overrides });
  const adapter: AxiosAdapter = async (config) => {
    if (config.url !== '/sync') return axios.request({ ...config, ...services.apiConfig });
    const data = await respond(JSON.parse(config.data));
    return { config, data, status: 200, statusText: 'OK', headers: {} };
  };
  return { ...services, apiConfig: { ...services.apiConfig, adapter } };
}
