import { describe, expect, it } from 'vitest';

import { buildItemService } from '../../dev/testing/trackedItems';
import { buildPartTimeline, calculateAverageLifespan } from './partTimeline';

const CURRENT_DATE = '2027-01-11';
const VEHICLE = { currentOdometer: 70_000, soldDate: null };
const REPLACEMENTS = [
  buildItemService('2027-01-01', 69_000),
  buildItemService('2026-01-01', 57_000),
  buildItemService('2025-07-01', 49_000),
  buildItemService('2025-01-01', null),
];

describe('buildPartTimeline', () => {
  it('measures each part until its successor, and the newest until now', () => {
    const timeline = buildPartTimeline(REPLACEMENTS, VEHICLE, CURRENT_DATE);

    expect(timeline.map(({ lifespan, isInUse }) => ({ ...lifespan, isInUse }))).toEqual([
      { distance: 1000, days: 10, isInUse: true },
      { distance: 12_000, days: 365, isInUse: false },
      { distance: 8000, days: 184, isInUse: false },
      { distance: null, days: 181, isInUse: false },
    ]);
  });

  it('stops counting days at the sale', () => {
    const soldVehicle = { ...VEHICLE, soldDate: '2027-01-04' };

    expect(buildPartTimeline(REPLACEMENTS, soldVehicle, CURRENT_DATE)[0]?.lifespan.days).toBe(3);
  });

  it('gives no distance between contradictory odometers', () => {
    const replacements = [buildItemService('2026-06-01', 100), buildItemService('2026-01-01', 900)];

    expect(buildPartTimeline(replacements, VEHICLE, CURRENT_DATE)[1]?.lifespan.distance).toBeNull();
  });
});

describe('calculateAverageLifespan', () => {
  it('leaves out the part in use and unknown distances', () => {
    const timeline = buildPartTimeline(REPLACEMENTS, VEHICLE, CURRENT_DATE);

    expect(calculateAverageLifespan(timeline)).toEqual({ distance: 10_000, days: 243 });
  });

  it('is null after a single replacement', () => {
    const timeline = buildPartTimeline(REPLACEMENTS.slice(0, 1), VEHICLE, CURRENT_DATE);

    expect(calculateAverageLifespan(timeline)).toBeNull();
  });
});
