import { asc, desc, isNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../bulk';
import type { Executor, Transaction } from '../database';
import { conflicts, syncState } from '../schema';
import { findTypedRows, getAggregate, type TypedRow } from '../sync/rowTypes';
import { deleteRows } from '../syncedRows';
import { deleteWithChildren, saveVersion } from './versionWrites';

export interface Conflict {
  id: string;
  /** The version that an edit replaced without having seen it. */
  replaced: TypedRow;
  current: TypedRow;
}

/**
 * No conflict is open in the middle of a pull: the version that replaced its row can be on a later
 * page, so the user would choose between the wrong two versions.
 */
const IS_OPEN = sql`${isNull(conflicts.deletedAt)}
  and not exists (select 1 from ${syncState} where ${syncState.hasMorePages})`;

export function countConflicts(executor: Executor): Promise<number> {
  return executor.$count(conflicts, IS_OPEN);
}

/** Lists the newest conflicts first. */
export async function listConflicts(executor: Executor, limit: number): Promise<Conflict[]> {
  const rows = await executor
    .select()
    .from(conflicts)
    .where(IS_OPEN)
    .orderBy(desc(conflicts.createdAt), asc(conflicts.id))
    .limit(limit);
  const keys = rows.map((row) => ({ type: row.replacedType, id: row.replacedId }));
  const currentRows = await findTypedRows(executor, keys);

  return rows.flatMap(({ id, replacedType, replacedId, replacedRow }) => {
    const current = currentRows.get(replacedId);
    const replaced = { type: replacedType, row: replacedRow } as TypedRow;
    return current ? [{ id, replaced, current }] : [];
  });
}

export function keepCurrentVersion(transaction: Transaction, conflict: Conflict): Promise<void> {
  return deleteRows(transaction, getAggregate('conflict'), isAnyOf(conflicts.id, [conflict.id]));
}

export function keepAllCurrentVersions(transaction: Transaction): Promise<void> {
  return deleteRows(transaction, getAggregate('conflict'), IS_OPEN);
}

/** Saves the replaced version as an edit of the current version that the user was shown. */
export async function restoreReplacedVersion(
  transaction: Transaction,
  conflict: Conflict,
): Promise<void> {
  const { replaced, current } = conflict;
  if (replaced.row.deletedAt === null) {
    await saveVersion(transaction, replaced, current.row.revision);
  } else {
    await deleteWithChildren(transaction, replaced);
  }
  await keepCurrentVersion(transaction, conflict);
}
