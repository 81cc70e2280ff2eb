import { and, eq, exists, isNotNull, sql } from 'drizzle-orm';

import type { Executor, Transaction } from './database';
import { drafts } from './schema';
import type { SyncedTable } from './syncedRows';

/** `ownerId` is the row whose deletion also deletes the draft. */
export function getDraftKey(formName: string, ownerId: string): string {
  return `${formName}:${ownerId}`;
}

/** The content is unknown because an earlier version of the app may have written it. */
export async function findDraft(executor: Executor, key: string): Promise<unknown> {
  const [draft] = await executor.select().from(drafts).where(eq(drafts.key, key));
  return draft?.content ?? null;
}

export async function saveDraft(
  transaction: Transaction,
  key: string,
  content: object,
): Promise<void> {
  await transaction
    .insert(drafts)
    .values({ key, content })
    .onConflictDoUpdate({ target: drafts.key, set: { content } });
}

export async function deleteDraft(transaction: Transaction, key: string): Promise<void> {
  await transaction.delete(drafts).where(eq(drafts.key, key));
}

/** Deletes the drafts whose owner is a tombstone in `table`. */
export async function deleteOrphanedDrafts(
  transaction: Transaction,
  table: SyncedTable,
): Promise<void> {
  const ownerId = sql`substr(${drafts.key}, instr(${drafts.key}, ':') + 1)`;
  const deletedOwner = transaction
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.id, ownerId), isNotNull(table.deletedAt)));
  await transaction.delete(drafts).where(exists(deletedOwner));
}
