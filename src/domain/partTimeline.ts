import { mean } from 'es-toolkit';

import { countDaysBetween } from './calendarDate';
import type { ItemService } from './itemHealth';
import type { CalendarDate } from './model';

export interface Lifespan {
  /** Null when an odometer at either end is unknown, or when the two contradict each other. */
  distance: number | null;
  days: number;
}

export interface TimelineEntry extends ItemService {
  /** Until the next replacement, or until now for the part in use. */
  lifespan: Lifespan;
  isInUse: boolean;
}

type LifespanBoundary = Pick<ItemService, 'date' | 'odometer'>;

function measureLifespan(start: LifespanBoundary, end: LifespanBoundary): Lifespan {
  const distance =
    start.odometer === null || end.odometer === null || end.odometer < start.odometer
      ? null
      : end.odometer - start.odometer;
  return { distance, days: Math.max(0, countDaysBetween(start.date, end.date)) };
}

/** `replacements` must be ordered newest first; the result keeps that order. */
export function buildPartTimeline(
  replacements: ItemService[],
  vehicle: { currentOdometer: number; soldDate: CalendarDate | null },
  currentDate: CalendarDate,
): TimelineEntry[] {
  const present = { date: vehicle.soldDate ?? currentDate, odometer: vehicle.currentOdometer };
  return replacements.map((replacement, index) => ({
    ...replacement,
    lifespan: measureLifespan(replacement, replacements[index - 1] ?? present),
    isInUse: index === 0,
  }));
}

/** Averages the parts that have been replaced again; null when there is none. */
export function calculateAverageLifespan(timeline: TimelineEntry[]): Lifespan | null {
  const lifespans = timeline.filter((entry) => !entry.isInUse).map((entry) => entry.lifespan);
  if (lifespans.length === 0) return null;
  const distances = lifespans.flatMap((lifespan) => lifespan.distance ?? []);
  return {
    distance: distances.length === 0 ? null : Math.round(mean(distances)),
    days: Math.round(mean(lifespans.map((lifespan) => lifespan.days))),
  };
}
