import { deviceLifecycle } from '../lifecycle/deviceLifecycle';
import type { Clock } from './clock';

const TICK_INTERVAL_MS = 60_000;

export const deviceClock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    const interval = setInterval(listener, TICK_INTERVAL_MS);
    const unsubscribeFromForeground = deviceLifecycle.subscribeToForeground(listener);
    return () => {
      clearInterval(interval);
      unsubscribeFromForeground();
    };
  },
};
