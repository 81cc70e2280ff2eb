import { and, asc, eq, isNull, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../bulk';
import type { Executor } from '../database';
import { localPhotos, photos } from '../schema';

export type UploadFailure = NonNullable<(typeof localPhotos.$inferSelect)['failure']>;

/** `onOtherPhone` means that the phone which has the file has not uploaded it yet. */
export type UploadState = 'pending' | 'uploaded' | 'failed' | 'onOtherPhone';

export interface PhotoReference {
  id: string;
  recordId: string;
  position: number;
}

export interface Photo extends PhotoReference {
  uploadState: UploadState;
  failure: UploadFailure | null;
}

export const IS_LIVE_PHOTO = isNull(photos.deletedAt);

/** Lists the live photos that match `condition`, each record's in gallery order. */
export async function listPhotos(executor: Executor, condition?: SQL): Promise<Photo[]> {
  const rows = await executor
    .select({
      id: photos.id,
      recordId: photos.recordId,
      position: photos.position,
      remoteKey: photos.remoteKey,
      state: localPhotos.state,
      failure: localPhotos.failure,
    })
    .from(photos)
    .leftJoin(localPhotos, eq(localPhotos.photoId, photos.id))
    .where(and(IS_LIVE_PHOTO, condition))
    .orderBy(asc(photos.recordId), asc(photos.position), asc(photos.id));

  return rows.map(({ remoteKey, state, ...photo }) => {
    const remoteState = remoteKey === null ? 'onOtherPhone' : 'uploaded';
    return { ...photo, uploadState: state === null || state === 'staged' ? remoteState : state };
  });
}

export function listRecordPhotos(executor: Executor, recordIds: string[]): Promise<Photo[]> {
  return listPhotos(executor, isAnyOf(photos.recordId, recordIds));
}
