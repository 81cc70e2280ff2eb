import {
  and,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  notExists,
  or,
  sql,
} from 'drizzle-orm';

import type { Timestamp } from '@/domain/model';

import { isAnyOf, upsertRows } from '../bulk';
import type { Executor, Transaction } from '../database';
import { conflicts, drafts, localPhotos, photos, remotePhotoDeletions } from '../schema';
import { hasNoOutboxEntry } from '../sync/outboxQueue';

const IS_STAGED = eq(localPhotos.state, 'staged');

/** Keeps the state of a file that is already known. */
export async function insertStagedPhoto(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.insert(localPhotos).values({ photoId, state: 'staged' }).onConflictDoNothing();
}

export async function markDownloaded(transaction: Transaction, photoId: string): Promise<void> {
  await transaction
    .update(localPhotos)
    .set({ state: 'uploaded' })
    .where(and(eq(localPhotos.photoId, photoId), IS_STAGED));
}

export async function deleteLocalPhotos(
  transaction: Transaction,
  photoIds: string[],
): Promise<void> {
  await transaction.delete(localPhotos).where(isAnyOf(localPhotos.photoId, photoIds));
}

/** Lists the staged files among `photoIds`. */
export async function listStagedIds(executor: Executor, photoIds: string[]): Promise<string[]> {
  const rows = await executor
    .select({ id: localPhotos.photoId })
    .from(localPhotos)
    .where(and(IS_STAGED, isAnyOf(localPhotos.photoId, photoIds)));
  return rows.map(({ id }) => id);
}

/** Lists the staged files that no draft refers to. */
export async function listAbandonedIds(executor: Executor): Promise<string[]> {
  const referringDrafts = executor
    .select({ key: drafts.key })
    .from(drafts)
    .where(sql`instr(${drafts.content}, ${localPhotos.photoId}) > 0`);
  const rows = await executor
    .select({ id: localPhotos.photoId })
    .from(localPhotos)
    .where(and(IS_STAGED, notExists(referringDrafts)));
  return rows.map(({ id }) => id);
}

/**
 * Lists the files of deleted photos that this phone can delete without losing a photo that a revived
 * record needs: the server has the file, the user removed the photo itself, or the deletion is older
 * than `expiredBefore` and Review is empty. With null, no record can be revived.
 */
export async function listObsoleteIds(
  executor: Executor,
  expiredBefore: Timestamp | null,
  limit: number,
): Promise<string[]> {
  const removedIds = executor
    .select({ id: remotePhotoDeletions.photoId })
    .from(remotePhotoDeletions);
  const openConflicts = executor
    .select({ id: conflicts.id })
    .from(conflicts)
    .where(isNull(conflicts.deletedAt));
  const isDeletable =
    expiredBefore === null
      ? undefined
      : or(
          eq(localPhotos.state, 'uploaded'),
          inArray(photos.id, removedIds),
          and(lt(photos.deletedAt, expiredBefore), notExists(openConflicts)),
        );
  const rows = await executor
    .select({ id: photos.id })
    .from(photos)
    // A cross join fixes the loop order, so that only tombstones are visited.
    .crossJoin(localPhotos)
    .where(
      and(
        isNotNull(photos.deletedAt),
        eq(localPhotos.photoId, photos.id),
        ne(localPhotos.state, 'staged'),
        isDeletable,
      ),
    )
    .limit(limit);
  return rows.map(({ id }) => id);
}

export function queueRemoteDeletions(transaction: Transaction, photoIds: string[]): Promise<void> {
  const rows = photoIds.map((photoId) => ({ photoId }));
  return upsertRows(transaction, remotePhotoDeletions, rows);
}

/** Drops the queued deletions of photos that are live again. */
export async function cancelRevivedDeletions(transaction: Transaction): Promise<void> {
  const livePhoto = transaction
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.id, remotePhotoDeletions.photoId), isNull(photos.deletedAt)));
  await transaction.delete(remotePhotoDeletions).where(exists(livePhoto));
}

/**
 * Lists the queued deletions that are final: the file has left this phone, the server has accepted
 * the tombstone if `isSyncSupported`, and Review does not offer to restore the photo.
 */
export async function listRemoteDeletions(
  executor: Executor,
  isSyncSupported: boolean,
): Promise<string[]> {
  const openConflicts = executor
    .select({ id: conflicts.id })
    .from(conflicts)
    .where(and(eq(conflicts.replacedId, photos.id), isNull(conflicts.deletedAt)));
  const rows = await executor
    .select({ id: remotePhotoDeletions.photoId })
    .from(remotePhotoDeletions)
    .innerJoin(photos, eq(photos.id, remotePhotoDeletions.photoId))
    .leftJoin(localPhotos, eq(localPhotos.photoId, photos.id))
    .where(
      and(
        isNotNull(photos.deletedAt),
        isNull(localPhotos.photoId),
        isSyncSupported ? hasNoOutboxEntry(executor, photos.id) : undefined,
        notExists(openConflicts),
      ),
    );
  return rows.map(({ id }) => id);
}

export async function completeRemoteDeletion(
  transaction: Transaction,
  photoId: string,
): Promise<void> {
  await transaction.delete(remotePhotoDeletions).where(eq(remotePhotoDeletions.photoId, photoId));
}
