export interface Lifecycle {
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}
