import type { TokenPair } from '../api/apiTypes';

export interface StoredTokens extends TokenPair {
  userId: string;
}

export interface TokenStore {
  /** Resolves to null when nothing is stored, and rejects when the store cannot be read. */
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}
