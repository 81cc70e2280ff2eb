export interface Clock {
  getNow(): Date;
  /** Calls `listener` when the calendar date may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
