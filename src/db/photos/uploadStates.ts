import { and, asc, count, eq, inArray, isNull, max, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { photoAggregate } from '../aggregates';
import type { Executor, Transaction } from '../database';
import { localPhotos, photos } from '../schema';
import { updateRows } from '../syncedRows';
import { IS_LIVE_PHOTO, type UploadFailure } from './photoQueries';

export interface PendingUpload {
  id: string;
  recordId: string;
  remoteKey: string | null;
}

export interface UploadSummary {
  pendingCount: number;
  failedCount: number;
  /** The failed uploads that ran out of retries. */
  interruptedCount: number;
  /** One of the records that have a failed upload. */
  failedRecordId: string | null;
}

/** For a cross join of `localPhotos` with `photos`. */
const BELONGS_TO_LIVE_PHOTO = and(eq(photos.id, localPhotos.photoId), IS_LIVE_PHOTO);

/** Finds the oldest pending upload, or with `photoId` that photo's. */
export async function findPendingUpload(
  executor: Executor,
  photoId?: string,
): Promise<PendingUpload | null> {
  const [upload] = await executor
    .select({ id: photos.id, recordId: photos.recordId, remoteKey: photos.remoteKey })
    .from(localPhotos)
    .crossJoin(photos)
    .where(
      and(
        eq(localPhotos.state, 'pending'),
        BELONGS_TO_LIVE_PHOTO,
        photoId === undefined ? undefined : eq(localPhotos.photoId, photoId),
      ),
    )
    .orderBy(asc(sql`${localPhotos}.rowid`))
    .limit(1);
  return upload ?? null;
}

export async function readUploadSummary(executor: Executor): Promise<UploadSummary> {
  const groups = await executor
    .select({ failure: localPhotos.failure, photoCount: count(), recordId: max(photos.recordId) })
    .from(localPhotos)
    .crossJoin(photos)
    .where(and(inArray(localPhotos.state, ['pending', 'failed']), BELONGS_TO_LIVE_PHOTO))
    .groupBy(localPhotos.failure);
  const failedGroups = groups.filter(({ failure }) => failure !== null);
  const getCount = (failure: UploadFailure | null): number =>
    groups.find((group) => group.failure === failure)?.photoCount ?? 0;
  return {
    pendingCount: getCount(null),
    failedCount: sumBy(failedGroups, ({ photoCount }) => photoCount),
    interruptedCount: getCount('connection'),
    failedRecordId: failedGroups[0]?.recordId ?? null,
  };
}

/** A photo that was deleted during its upload stays pending, so that reviving it stores its key. */
export async function markUploaded(
  transaction: Transaction,
  photoId: string,
  remoteKey: string,
): Promise<void> {
  if ((await findPendingUpload(transaction, photoId)) === null) return;
  await updateStates(transaction, eq(localPhotos.photoId, photoId), 'uploaded');
  await updateRows(
    transaction,
    photoAggregate,
    and(eq(photos.id, photoId), isNull(photos.remoteKey)),
    (row) => ({ ...row, remoteKey }),
  );
}

export function markFailed(
  transaction: Transaction,
  photoId: string,
  failure: UploadFailure,
): Promise<void> {
  return updateStates(transaction, eq(localPhotos.photoId, photoId), 'failed', failure);
}

/** Queues the failed uploads again: those of `recordId`, or all. */
export function retryFailedUploads(transaction: Transaction, recordId?: string): Promise<void> {
  const photoIds = transaction
    .select({ id: photos.id })
    .from(photos)
    .where(recordId === undefined ? undefined : eq(photos.recordId, recordId));
  const condition = and(eq(localPhotos.state, 'failed'), inArray(localPhotos.photoId, photoIds));
  return updateStates(transaction, condition, 'pending');
}

/** For a server that has lost data. The queue sends only the files that the server lacks. */
export function requeueUploadedPhotos(transaction: Transaction): Promise<void> {
  return updateStates(transaction, eq(localPhotos.state, 'uploaded'), 'pending');
}

async function updateStates(
  transaction: Transaction,
  condition: SQL | undefined,
  state: 'pending' | 'uploaded' | 'failed',
  failure: UploadFailure | null = null,
): Promise<void> {
  await transaction.update(localPhotos).set({ state, failure }).where(condition);
  transaction.markChanged('photoFiles');
}
