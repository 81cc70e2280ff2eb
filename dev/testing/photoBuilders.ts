import { randomUUID } from 'node:crypto';

import { photoAggregate } from '@/db/aggregates';
import { listRecordPhotos, type UploadState } from '@/db/photos/photoQueries';
import { savePhotoChanges } from '@/db/photos/photoWrites';
import { saveRows } from '@/db/syncedRows';
import type { Account } from '@/services/account/account';

import { buildJpegBytes } from '../fakes/fakePhotoPicker';
import { TEST_EMAIL } from './testRuntime';
import type { TestServices } from './testServices';

/** Adds a photo as the record form does, and returns its id. */
export async function seedPhoto(
  account: Account,
  recordId: string,
  jpeg = buildJpegBytes(),
): Promise<string> {
  const photoId = randomUUID();
  await account.photos.stageFile(photoId, jpeg);
  await account.database.write((transaction) =>
    savePhotoChanges(transaction, recordId, { addedPhotoIds: [photoId], removedPhotoIds: [] }),
  );
  return photoId;
}

/** Adds the row of a photo that another phone took, and returns its id. */
export async function seedRemotePhoto(
  account: Account,
  recordId: string,
  { isUploaded = true, id = randomUUID() }: { isUploaded?: boolean; id?: string } = {},
): Promise<string> {
  if (isUploaded) getServerPhotos(account).set(id, new Blob([new Uint8Array(buildJpegBytes(7))]));
  const row = { id, recordId, position: 0, remoteKey: isUploaded ? id : null };
  await account.database.write((transaction) => saveRows(transaction, photoAggregate, [row]));
  return id;
}

export function getServerPhotos({ services }: Account): Map<string, Blob> {
  return (services as TestServices).server.accounts.getOrCreateAccount(TEST_EMAIL).photos;
}

export async function listUploadStates(account: Account, recordId: string): Promise<UploadState[]> {
  const photos = await account.database.read((executor) => listRecordPhotos(executor, [recordId]));
  return photos.map(({ uploadState }) => uploadState);
}
