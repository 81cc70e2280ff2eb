import { and, eq, isNotNull, max, or } from 'drizzle-orm';

import type { Timestamp } from '@/domain/model';

import { photoAggregate } from '../aggregates';
import { isAnyOf, upsertRows } from '../bulk';
import type { Transaction } from '../database';
import { localPhotos, photos } from '../schema';
import { deleteRows, saveRows } from '../syncedRows';
import { queueRemoteDeletions } from './localPhotos';
import { listPhotos, type PhotoReference } from './photoQueries';

/** What a form changed. Photos that another phone added meanwhile are in neither list. */
export interface PhotoChanges {
  addedPhotoIds: string[];
  removedPhotoIds: string[];
}

/** Saves photos whose files are staged, and queues their uploads. A live photo keeps its row. */
export async function attachPhotos(
  transaction: Transaction,
  references: (PhotoReference & { createdAt?: Timestamp })[],
): Promise<void> {
  if (references.length === 0) return;
  const photoIds = references.map(({ id }) => id);
  const livePhotos = await listPhotos(transaction, isAnyOf(photos.id, photoIds));
  const liveIds = new Set(livePhotos.map(({ id }) => id));
  const newRows = references
    .filter(({ id }) => !liveIds.has(id))
    .map(({ id, recordId, position, createdAt }) => ({
      id,
      recordId,
      position,
      createdAt,
      remoteKey: null,
    }));

  await saveRows(transaction, photoAggregate, newRows);
  await upsertRows(
    transaction,
    localPhotos,
    photoIds.map((photoId) => ({ photoId, state: 'pending' as const })),
  );
  transaction.markChanged('photoFiles');
}

export async function savePhotoChanges(
  transaction: Transaction,
  recordId: string,
  { addedPhotoIds, removedPhotoIds }: PhotoChanges,
): Promise<void> {
  if (removedPhotoIds.length > 0) await removePhotos(transaction, removedPhotoIds);
  if (addedPhotoIds.length === 0) return;

  const [lastPhoto] = await transaction
    .select({ position: max(photos.position) })
    .from(photos)
    .where(eq(photos.recordId, recordId));
  const firstPosition = (lastPhoto?.position ?? -1) + 1;
  await attachPhotos(
    transaction,
    addedPhotoIds.map((id, index) => ({ id, recordId, position: firstPosition + index })),
  );
}

/**
 * Deletes photos on their own, which no revived record brings back, and queues the deletion of their
 * files. A file that another phone is uploading is exempt, because that upload revives its photo.
 */
async function removePhotos(transaction: Transaction, photoIds: string[]): Promise<void> {
  const deletions = await transaction
    .select({ photoId: photos.id })
    .from(photos)
    .leftJoin(localPhotos, eq(localPhotos.photoId, photos.id))
    .where(
      and(
        isAnyOf(photos.id, photoIds),
        or(isNotNull(photos.remoteKey), isNotNull(localPhotos.photoId)),
      ),
    );
  await queueRemoteDeletions(
    transaction,
    deletions.map(({ photoId }) => photoId),
  );
  await deleteRows(transaction, photoAggregate, isAnyOf(photos.id, photoIds));
}
