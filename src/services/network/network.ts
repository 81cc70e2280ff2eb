export interface Network {
  isOnline(): Promise<boolean>;
  /** Repeats `true` after a switch to another network. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
