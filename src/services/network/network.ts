export interface Network {
  isOnline(): Promise<boolean>;
  /** May repeat the previous value. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
