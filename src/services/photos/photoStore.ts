import { subDays } from 'date-fns/subDays';

import type { Transaction } from '@/db/database';
import {
  cancelRevivedDeletions,
  deleteLocalPhotos,
  insertStagedPhoto,
  listAbandonedIds,
  listObsoleteIds,
  listStagedIds,
  markDownloaded,
  queueRemoteDeletions,
} from '@/db/photos/localPhotos';

import type { AccountScope } from '../account/accountScope';
import { downloadPhoto } from './photoApi';
import { getPhotoFileName } from './photoFiles';

/** How long the server keeps a tombstone's content, and so how long a record can be revived. */
const TOMBSTONE_RETENTION_DAYS = 30;
const FILES_PER_TRANSACTION = 50;

/** The photo files of one account. */
export interface PhotoStore {
  /** Writes a JPEG for a later `attachPhotos`. Rejects unless `photoId` is a UUID. */
  stageFile(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Deletes the files among `photoIds` that were never attached. */
  discardStagedFiles(photoIds: string[]): Promise<void>;
  /**
   * Downloads and keeps the file if this phone lacks it. Resolves to null if the server lacks it
   * too, and rejects if the download fails.
   */
  resolveUri(photoId: string): Promise<string | null>;
  /** Like `resolveUri`, for the content. */
  readBytes(photoId: string): Promise<Uint8Array | null>;
  /** Deletes the staged files that no draft refers to. Must not run while a form is open. */
  deleteAbandonedFiles(): Promise<void>;
  /** Deletes the files of deleted photos, except the only copy of one that can be revived. */
  deleteObsoleteFiles(): Promise<void>;
}

export function createPhotoStore(scope: AccountScope): PhotoStore {
  const { services, storageId, database, api, signal } = scope;
  const directory = services.photoFiles.getDirectory(storageId);

  /** Runs inside the transaction that selected `photoIds`, so that none is attached meanwhile. */
  async function deleteFiles(transaction: Transaction, photoIds: string[]): Promise<void> {
    if (photoIds.length === 0) return;
    for (const photoId of photoIds) await directory.deleteFile(getPhotoFileName(photoId));
    await deleteLocalPhotos(transaction, photoIds);
  }

  async function stageFile(photoId: string, bytes: Uint8Array): Promise<void> {
    const fileName = getPhotoFileName(photoId);
    await database.write((transaction) => insertStagedPhoto(transaction, photoId));
    // A write after the account has been erased would create its directory again.
    if (signal.aborted) throw new Error(`The account closed before photo ${photoId} was written`);
    await directory.writeFile(fileName, bytes);
  }

  async function resolveUri(photoId: string): Promise<string | null> {
    const fileName = getPhotoFileName(photoId);
    const uri = await directory.findUri(fileName);
    if (uri !== null) return uri;

    const bytes = await downloadPhoto(api, photoId);
    if (bytes === null) return null;
    await stageFile(photoId, bytes);
    await database.write((transaction) => markDownloaded(transaction, photoId));
    return directory.findUri(fileName);
  }

  async function deleteObsoleteBatch(transaction: Transaction): Promise<number> {
    const expiredBefore = services.isSyncSupported
      ? subDays(transaction.startedAt, TOMBSTONE_RETENTION_DAYS).toISOString()
      : null;
    await cancelRevivedDeletions(transaction);
    const photoIds = await listObsoleteIds(transaction, expiredBefore, FILES_PER_TRANSACTION);
    await deleteFiles(transaction, photoIds);
    // A server without sync receives no tombstones, so it deletes nothing by itself.
    if (!services.isSyncSupported) await queueRemoteDeletions(transaction, photoIds);
    return photoIds.length;
  }

  return {
    stageFile,
    resolveUri,
    async readBytes(photoId) {
      const uri = await resolveUri(photoId);
      return uri === null ? null : directory.readBytes(getPhotoFileName(photoId));
    },
    discardStagedFiles: (photoIds) =>
      database.write(async (transaction) =>
        deleteFiles(transaction, await listStagedIds(transaction, photoIds)),
      ),
    deleteAbandonedFiles: () =>
      database.write(async (transaction) =>
        deleteFiles(transaction, await listAbandonedIds(transaction)),
      ),
    async deleteObsoleteFiles() {
      let deletedCount = FILES_PER_TRANSACTION;
      while (deletedCount === FILES_PER_TRANSACTION) {
        deletedCount = await database.write(deleteObsoleteBatch);
      }
    },
  };
}
