import { HttpStatusCode } from 'axios';
import { noop, retry } from 'es-toolkit';

import { completeRemoteDeletion, listRemoteDeletions } from '@/db/photos/localPhotos';
import type { UploadFailure } from '@/db/photos/photoQueries';
import {
  findPendingUpload,
  markFailed,
  markUploaded,
  type PendingUpload,
} from '@/db/photos/uploadStates';

import type { AccountScope } from '../account/accountScope';
import { ApiError } from '../api/apiError';
import { deleteRemotePhoto, hasRemotePhoto, uploadPhoto } from './photoApi';
import { getPhotoFileName } from './photoFiles';

const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 2000;
const RETRY_DELAY_FACTOR = 3;

/** Any error without a request is a file that could not be read. */
function classifyFailure(error: unknown): UploadFailure {
  if (!(error instanceof ApiError)) return 'fileMissing';
  if (error.status === null || error.status >= HttpStatusCode.InternalServerError) {
    return 'connection';
  }
  return error.code === 'photo_quota_exceeded' ? 'quota' : 'refused';
}

function isSessionOver(error: unknown): boolean {
  return error instanceof ApiError && ['cancelled', 'session_ended'].includes(error.code);
}

/**
 * Sends the queued deletions and then the pending uploads, one at a time, until none is left or
 * `canTransfer` is false. The queue is the database, so an interrupted run loses nothing.
 */
export async function processUploadQueue(
  scope: AccountScope,
  canTransfer: () => Promise<boolean>,
): Promise<void> {
  const { services, storageId, database, api, signal } = scope;
  const directory = services.photoFiles.getDirectory(storageId);

  async function sendDeletions(): Promise<void> {
    const photoIds = await database.read((executor) =>
      listRemoteDeletions(executor, services.isSyncSupported),
    );
    for (const photoId of photoIds) {
      if (!(await canTransfer())) return;
      await deleteRemotePhoto(api, photoId);
      await database.write((transaction) => completeRemoteDeletion(transaction, photoId));
    }
  }

  async function sendFile(upload: PendingUpload): Promise<string> {
    const fileName = getPhotoFileName(upload.id);
    const hasFile = (await directory.findUri(fileName)) !== null;
    const mayBeUploaded = upload.remoteKey !== null || !hasFile;
    if (mayBeUploaded && (await hasRemotePhoto(api, upload.id))) return upload.id;
    if (!hasFile) throw new Error(`The file ${fileName} does not exist`);
    return uploadPhoto(api, upload, await directory.openFormFile(fileName));
  }

  /** Resolves to null, which uses no attempt, if the phone is offline or the photo is deleted. */
  async function attemptUpload(photoId: string): Promise<string | null> {
    const upload = await database.read((executor) => findPendingUpload(executor, photoId));
    if (upload === null || !(await canTransfer())) return null;
    try {
      return await sendFile(upload);
    } catch (error) {
      if (await canTransfer()) throw error;
      return null;
    }
  }

  async function uploadWithRetries(photoId: string): Promise<void> {
    let remoteKey: string | null;
    try {
      remoteKey = await retry(() => attemptUpload(photoId), {
        retries: RETRY_COUNT,
        delay: (attemptIndex) => FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** attemptIndex,
        shouldRetry: (error) => classifyFailure(error) === 'connection',
        signal,
      });
    } catch (error) {
      if (signal.aborted || isSessionOver(error)) throw error;
      const failure = classifyFailure(error);
      return database.write((transaction) => markFailed(transaction, photoId, failure));
    }
    if (remoteKey === null) return;
    await database.write((transaction) => markUploaded(transaction, photoId, remoteKey));
  }

  // Deletions free quota, so they go first. A failed one stays queued and delays no upload.
  await sendDeletions().catch(noop);
  while (await canTransfer()) {
    const upload = await database.read(findPendingUpload);
    if (upload === null) return;
    await uploadWithRetries(upload.id);
  }
}
