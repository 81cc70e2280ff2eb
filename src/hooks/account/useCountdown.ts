import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  /** Starts again after the countdown has ended. */
  restart: () => void;
}

/** Compares with a deadline, because timers stop while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const deadline = Date.now() + durationSeconds * 1000;
    const intervalId = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [durationSeconds, isRunning]);

  return { remainingSeconds, restart: () => setRemainingSeconds(durationSeconds) };
}
