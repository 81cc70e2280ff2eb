import { createContext, type ReactElement, type ReactNode, use, useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/model';
import type { Clock } from '@/services/clock/clock';

const CurrentDateContext = createContext<CalendarDate | null>(null);

interface CurrentDateProviderProps {
  clock: Clock;
  children: ReactNode;
}

export function CurrentDateProvider({ clock, children }: CurrentDateProviderProps): ReactElement {
  const currentDate = useSyncExternalStore(clock.subscribe, () => toCalendarDate(clock.getNow()));
  return <CurrentDateContext value={currentDate}>{children}</CurrentDateContext>;
}

/** Returns the date in the phone's time zone, and renders again when it changes. */
export function useCurrentDate(): CalendarDate {
  const currentDate = use(CurrentDateContext);
  if (currentDate === null) throw new Error('useCurrentDate requires a CurrentDateProvider');
  return currentDate;
}
