import type { ApiClient } from '../api/apiClient';
import type { ApiSchemas } from '../api/apiTypes';

export type SyncRequest = ApiSchemas['SyncRequestRequest'];
export type SyncResponse = ApiSchemas['SyncResponse'];

export const PROTOCOL_VERSION = 1;

/** Longer than the usual timeout, because a full batch must also arrive over a slow network. */
const SYNC_TIMEOUT_MS = 60_000;

export type SendSyncRequest = (request: SyncRequest) => Promise<SyncResponse>;

export async function postSyncRequest(api: ApiClient, request: SyncRequest): Promise<SyncResponse> {
  const response = await api.post<SyncResponse>('/sync', request, { timeout: SYNC_TIMEOUT_MS });
  return response.data;
}
