import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { findCurrency } from '@/db/preferences';

/** Mirrors the stored currency in memory, so that no amount renders before it is known. */
export async function loadCurrencyStore(
  database: Database,
  defaultCurrency: string,
): Promise<StoreApi<string>> {
  const store = createStore(() => defaultCurrency);

  async function reloadCurrency(): Promise<void> {
    store.setState((await database.read(findCurrency)) ?? defaultCurrency);
  }

  await reloadCurrency();
  database.subscribe((topics) => {
    if (topics.has('ledger')) void reloadCurrency();
  });
  return store;
}
