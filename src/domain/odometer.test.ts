import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from './calendarDate';
import {
  estimateEdgeOdometer,
  findOdometerWarning,
  interpolateOdometer,
  type OdometerContext,
  type OdometerEntry,
} from './odometer';

const previous = { date: '2026-01-01', value: 70_000 };
const next = { date: '2026-04-11', value: 80_000 };

function createContext(
  earlier: OdometerEntry | null,
  later: OdometerEntry | null,
): OdometerContext {
  return { previous: earlier, highestEarlier: earlier, next: later, lowestLater: later };
}

describe('interpolateOdometer', () => {
  it('is linear in calendar days', () => {
    expect(interpolateOdometer('2026-01-26', { previous, next })).toBe(72_500);
  });

  it('takes the value of an entry on the date itself', () => {
    expect(interpolateOdometer('2026-01-01', { previous, next: null })).toBe(70_000);
  });

  it('does not extrapolate', () => {
    expect(interpolateOdometer('2026-02-01', { previous, next: null })).toBeNull();
    expect(interpolateOdometer('2026-02-01', { previous: null, next })).toBeNull();
  });

  it('never gives an estimate below or above its neighbors', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99 }), fc.nat(100_000), (dayOffset, distance) => {
        const neighbors = { previous, next: { ...next, value: previous.value + distance } };
        const estimate = interpolateOdometer(addDays(previous.date, dayOffset), neighbors);
        expect(estimate).toBeGreaterThanOrEqual(previous.value);
        expect(estimate).toBeLessThanOrEqual(neighbors.next.value);
      }),
      { seed: 1 },
    );
  });
});

describe('estimateEdgeOdometer', () => {
  it('takes the nearest entry outside the logged span', () => {
    expect(estimateEdgeOdometer('2025-01-01', { previous: null, next })).toBe(80_000);
    expect(estimateEdgeOdometer('2027-01-01', { previous, next: null })).toBe(70_000);
  });

  it('is null without entries', () => {
    expect(estimateEdgeOdometer('2026-01-01', { previous: null, next: null })).toBeNull();
  });
});

describe('findOdometerWarning', () => {
  it.each([
    [69_999, { kind: 'belowEarlier', value: 69_999, reference: previous }],
    [70_000, null],
    [78_000, null],
    [80_000, null],
    [87_000, { kind: 'aboveLater', value: 87_000, reference: next }],
  ])('checks %i against an earlier and a later entry', (value, expected) => {
    const entry = { date: '2026-03-20', value };
    expect(findOdometerWarning(entry, createContext(previous, next), 'mi')).toEqual(expected);
  });

  it('warns of 1,999,105 typed for 199,105', () => {
    const reference = { date: '2015-01-01', value: 198_000 };
    const entry = { date: '2026-01-01', value: 1_999_105 };
    expect(findOdometerWarning(entry, createContext(reference, null), 'km')).toEqual({
      kind: 'largeJump',
      value: 1_999_105,
      reference,
    });
  });

  it.each([
    ['2026-01-01', 71_600, 'km', undefined],
    ['2026-01-01', 71_601, 'km', 'largeJump'],
    ['2026-01-03', 72_000, 'mi', undefined],
    ['2026-01-03', 72_001, 'mi', 'largeJump'],
    ['2036-01-01', 170_000, 'mi', undefined],
    ['2036-01-01', 170_001, 'mi', 'largeJump'],
  ] as const)('on %s, %i %s gives the warning %s', (date, value, unit, kind) => {
    expect(findOdometerWarning({ date, value }, createContext(previous, null), unit)?.kind).toBe(
      kind,
    );
  });

  it('accepts any first entry', () => {
    const entry = { date: '2026-01-01', value: 500_000 };
    expect(findOdometerWarning(entry, createContext(null, null), 'km')).toBeNull();
  });
});
