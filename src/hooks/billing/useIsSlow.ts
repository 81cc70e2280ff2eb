import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 10_000;

/** Returns whether `isPending` has been true for at least `SLOW_THRESHOLD_MS`. */
export function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) return;
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsSlow(false);
    };
  }, [isPending]);
  return isSlow;
}
