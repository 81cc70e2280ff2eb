import { HttpStatusCode } from 'axios';

import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { ApiSchemas } from '../api/apiTypes';
import type { FormFile } from './photoFiles';

/** Allows a 2 MB photo at 140 kbit/s, where the default timeout would need 1.6 Mbit/s. */
export const TRANSFER_TIMEOUT_MS = 120_000;

/** Resolves to the remote key. Repeating an upload stores one file. */
export async function uploadPhoto(
  api: ApiClient,
  photo: { id: string; recordId: string },
  file: FormFile,
): Promise<string> {
  const form = new FormData();
  form.append('photoId', photo.id);
  form.append('recordId', photo.recordId);
  form.append('file', file as Blob);
  const { data } = await api.post<ApiSchemas['StoredPhoto']>('/photos', form, {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data.remoteKey;
}

/** Resolves to null if the server does not have the file. */
export async function downloadPhoto(api: ApiClient, photoId: string): Promise<Uint8Array | null> {
  const response = await api
    .get<ArrayBuffer>(`/photos/${photoId}`, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    })
    .catch(ignoreNotFound);
  return response && new Uint8Array(response.data);
}

export async function hasRemotePhoto(api: ApiClient, photoId: string): Promise<boolean> {
  return (await api.head(`/photos/${photoId}`).catch(ignoreNotFound)) !== null;
}

/** Also succeeds if the server does not have the file. */
export async function deleteRemotePhoto(api: ApiClient, photoId: string): Promise<void> {
  await api.delete(`/photos/${photoId}`).catch(ignoreNotFound);
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.status === HttpStatusCode.NotFound) return null;
  throw error;
}
