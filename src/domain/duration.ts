import { DAYS_PER_YEAR } from './generalGuidance';

export const DURATION_UNITS = ['days', 'months', 'years'] as const;
export type DurationUnit = (typeof DURATION_UNITS)[number];

export interface Duration {
  count: number;
  unit: DurationUnit;
}

const DAYS_PER_UNIT: Record<DurationUnit, number> = {
  days: 1,
  months: DAYS_PER_YEAR / 12,
  years: DAYS_PER_YEAR,
};

export function convertDurationToDays({ count, unit }: Duration): number {
  return Math.round(count * DAYS_PER_UNIT[unit]);
}

/** Returns `dayCount` in the largest unit that converts back to exactly `dayCount`. */
export function getExactDuration(dayCount: number): Duration {
  for (const unit of ['years', 'months'] as const) {
    const duration = { count: Math.round(dayCount / DAYS_PER_UNIT[unit]), unit };
    if (convertDurationToDays(duration) === dayCount) return duration;
  }
  return { count: dayCount, unit: 'days' };
}

/** Days up to one year, whole months below three years, then whole years. Rounds down. */
export function getApproximateDuration(dayCount: number): Duration {
  if (dayCount <= DAYS_PER_YEAR) return { count: dayCount, unit: 'days' };
  const unit = dayCount < 3 * DAYS_PER_YEAR ? 'months' : 'years';
  return { count: Math.floor(dayCount / DAYS_PER_UNIT[unit]), unit };
}
