import { isNull } from 'drizzle-orm';

import { preferencesAggregate } from './aggregates';
import type { Executor, Transaction } from './database';
import { preferences } from './schema';
import { saveRows } from './syncedRows';

/** The same on every phone, so that all of an account's phones edit one row. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-000000000001';

export async function findCurrency(executor: Executor): Promise<string | null> {
  const [row] = await preferencesAggregate.findRows(executor, isNull(preferences.deletedAt));
  return row?.currency ?? null;
}

export function saveCurrency(transaction: Transaction, currency: string): Promise<void> {
  return saveRows(transaction, preferencesAggregate, [{ id: PREFERENCES_ID, currency }]);
}

/** Stores the region's currency once, so that a later change of region relabels no amount. */
export async function saveCurrencyIfUnset(
  transaction: Transaction,
  currency: string,
): Promise<void> {
  if ((await findCurrency(transaction)) === null) {
    await saveCurrency(transaction, currency);
  }
}
