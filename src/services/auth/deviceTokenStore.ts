import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { StoredTokens, TokenStore } from './tokenStore';

const KEY = 'tokens';

// The background task reads the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  async load() {
    const json = await getItemAsync(KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredTokens);
  },
  save: (tokens) => setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
