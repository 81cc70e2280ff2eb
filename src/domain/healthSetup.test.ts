import { describe, expect, it } from 'vitest';

import { buildVehicle, TEST_DATE } from '../../dev/testing/builders';
import { buildSetupRecord, estimateSetupOdometer, suggestSetupMonth } from './healthSetup';

describe('suggestSetupMonth', () => {
  it.each([
    ['last_done', 2018, '2020-05-20', null],
    ['original', 2018, '2020-05-20', '2018-01'],
    ['original', 2021, '2020-10-20', '2020-10'],
    ['original', 2028, null, '2027-01'],
    ['original', null, '2020-05-20', null],
    ['bought_new', 2020, '2020-05-20', '2020-05'],
    ['bought_new', 2020, null, '2020-01'],
  ] as const)('for %s, year %s and purchase %s is %s', (kind, year, purchaseDate, month) => {
    expect(suggestSetupMonth(kind, buildVehicle({ year, purchaseDate }), TEST_DATE)).toBe(month);
  });
});

describe('estimateSetupOdometer', () => {
  const next = { date: '2027-01-01', value: 73_000 };

  it('interpolates between the neighboring entries', () => {
    const previous = { date: '2026-10-31', value: 66_800 };

    expect(estimateSetupOdometer('2026-12', buildVehicle(), { previous, next })).toBe(69_900);
  });

  it.each([
    [2025, 36_500],
    [2027, null],
    [null, null],
  ])('without an earlier entry, for the model year %s is %s', (year, odometer) => {
    const neighbors = { previous: null, next };

    expect(estimateSetupOdometer('2026-01', buildVehicle({ year }), neighbors)).toBe(odometer);
  });
});

describe('buildSetupRecord', () => {
  it.each([
    ['last_done', 'maintenance'],
    ['original', 'other'],
  ] as const)('files %s under %s, without a cost', (kind, category) => {
    const fields = { id: 'record', vehicleId: 'vehicle', month: '2026-03', odometer: 0, notes: '' };

    expect(buildSetupRecord({ kind, itemKeys: ['oil'] }, fields)).toMatchObject({
      date: '2026-03-01',
      category,
      totalMinor: 0,
    });
  });
});
