import { describe, expect, it } from 'vitest';

import { convertDurationToDays, getApproximateDuration, getExactDuration } from './duration';

describe('getExactDuration', () => {
  it.each([
    [365, 1, 'years'],
    [2190, 6, 'years'],
    [183, 6, 'months'],
    [548, 18, 'months'],
    [90, 90, 'days'],
    [1, 1, 'days'],
  ] as const)('maps %i days to %i %s and back', (dayCount, count, unit) => {
    expect(getExactDuration(dayCount)).toEqual({ count, unit });
    expect(convertDurationToDays({ count, unit })).toBe(dayCount);
  });
});

describe('getApproximateDuration', () => {
  it.each([
    [365, 365, 'days'],
    [366, 12, 'months'],
    [730, 24, 'months'],
    [1094, 35, 'months'],
    [1095, 3, 'years'],
    [1459, 3, 'years'],
  ])('rounds %i days down to %i %s', (dayCount, count, unit) => {
    expect(getApproximateDuration(dayCount)).toEqual({ count, unit });
  });
});
