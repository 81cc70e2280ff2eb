import type { CachedEntitlement, Entitlement } from '@/domain/entitlement';

import type { Executor, Transaction } from './database';
import { entitlement } from './schema';

export async function findCachedEntitlement(executor: Executor): Promise<CachedEntitlement | null> {
  const [row] = await executor.select().from(entitlement);
  return row ?? null;
}

export async function saveVerifiedEntitlement(
  transaction: Transaction,
  { isPro, expiresAt }: Entitlement,
): Promise<void> {
  await transaction.delete(entitlement);
  await transaction
    .insert(entitlement)
    .values({ isPro, expiresAt, lastVerifiedAt: transaction.startedAt });
  transaction.markChanged('entitlement');
}
