import { useDeferredValue } from 'react';

/** More than fill a phone's screen. */
const INITIAL_ROW_COUNT = 15;

/**
 * Returns how many rows to render in a list that cannot be virtualized: a screenful on mount, and
 * all of them in a background render directly afterwards.
 */
export function useInitialRowLimit(): number {
  return useDeferredValue(Infinity, INITIAL_ROW_COUNT);
}
