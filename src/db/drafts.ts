import { eq } from 'drizzle-orm';

import type { Executor, Transaction } from './database';
import { drafts } from './schema';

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
