import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  convertDistance,
  convertEditToMeters,
  convertFromMeters,
  convertToMeters,
} from './distance';
import { getGeneralIntervals } from './generalGuidance';
import { MAX_ODOMETER } from './limits';
import { DISTANCE_UNITS } from './model';

it('reads back every stored odometer value unchanged', () => {
  fc.assert(
    fc.property(fc.nat(MAX_ODOMETER), fc.constantFrom(...DISTANCE_UNITS), (value, unit) => {
      expect(convertFromMeters(convertToMeters(value, unit), unit)).toBe(value);
    }),
    { seed: 1 },
  );
});

it('converts to the nearest whole unit', () => {
  expect(convertDistance(68_450, 'mi', 'km')).toBe(110_160);
});

it('keeps the stored meters when an edit leaves the shown number alone', () => {
  expect(convertEditToMeters(31_069, 'mi', 50_000_000)).toBe(50_000_000);
});

it('rounds a general interval to the mile', () => {
  expect(getGeneralIntervals('oil', 'mi')).toEqual({ intervalDistance: 6214, intervalDays: 365 });
});
