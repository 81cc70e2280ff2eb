import { isNotNull } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import type { ItemKey } from '@/domain/model';

import { healthItemAggregate, vehicleAggregate } from '../aggregates';
import type { Executor } from '../database';
import { healthItems } from '../schema';
import { findRowsById, type RowByType, type TypedRow } from '../sync/rowTypes';
import { type Conflict, countConflicts, listConflicts } from './conflicts';
import { listDeletedParents, listOrphanGroups, type OrphanGroup } from './orphans';
import { countRejectedChanges, listRejectedChanges, type RejectedChange } from './rejections';

/** A server restore can cause thousands of entries. Later ones appear as earlier ones are settled. */
const MAX_ENTRIES_PER_KIND = 25;

/** The rows that the entries refer to, deleted ones included. */
export interface ReviewContext {
  vehiclesById: Record<string, RowByType['vehicle']>;
  recordsById: Record<string, RowByType['serviceRecord']>;
  customItemNames: Record<ItemKey, string>;
}

export interface Review {
  conflicts: Conflict[];
  orphanGroups: OrphanGroup[];
  rejectedChanges: RejectedChange[];
  /** Includes the entries beyond the limit of the lists. */
  entryCount: number;
  context: ReviewContext;
}

export async function countReviewEntries(executor: Executor): Promise<number> {
  return (
    (await countConflicts(executor)) +
    (await countRejectedChanges(executor)) +
    (await listDeletedParents(executor)).length
  );
}

export async function readReview(executor: Executor): Promise<Review> {
  const conflicts = await listConflicts(executor, MAX_ENTRIES_PER_KIND);
  const rejectedChanges = await listRejectedChanges(executor, MAX_ENTRIES_PER_KIND);
  const listedRows = [
    ...conflicts.map((conflict) => conflict.current),
    ...rejectedChanges.map((change) => change.local),
  ];
  return {
    conflicts,
    rejectedChanges,
    orphanGroups: await listOrphanGroups(executor, MAX_ENTRIES_PER_KIND),
    entryCount: await countReviewEntries(executor),
    context: await readContext(executor, listedRows),
  };
}

async function readContext(executor: Executor, listedRows: TypedRow[]): Promise<ReviewContext> {
  const recordIds = listedRows.flatMap(({ type, row }) => (type === 'photo' ? [row.recordId] : []));
  const records = await findRowsById(executor, 'serviceRecord', recordIds);
  const vehicles = await vehicleAggregate.findRows(executor, undefined);
  const customItems = await healthItemAggregate.findRows(executor, isNotNull(healthItems.name));
  return {
    vehiclesById: keyBy(vehicles, (row) => row.id),
    recordsById: keyBy(records, (row) => row.id),
    customItemNames: Object.fromEntries(customItems.map((item) => [item.key, item.name ?? ''])),
  };
}
