import type { StoredTokens, TokenStore } from '@/services/auth/tokenStore';
import type { KeyValueStore } from '@/services/storage/keyValueStore';

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Keeps the tokens unencrypted in `store`. */
export function createFakeTokenStore(store: KeyValueStore): TokenStore {
  const key = 'tokens';
  return {
    load: async () => JSON.parse((await store.getItem(key)) ?? 'null') as StoredTokens | null,
    save: (tokens) => store.setItem(key, JSON.stringify(tokens)),
    clear: () => store.removeItem(key),
  };
}
