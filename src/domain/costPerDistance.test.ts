import { describe, expect, it } from 'vitest';

import {
  calculateCostPerDistance,
  calculateCostSinceLoggingBegan,
  calculateCostSincePurchase,
  convertCostPerDistance,
} from './costPerDistance';

describe('calculateCostSincePurchase', () => {
  it('is 20 minor units for 200.00 over 1,000', () => {
    const vehicle = { spendMinor: 20_000, purchaseOdometer: 50_000, currentOdometer: 51_000 };
    expect(calculateCostSincePurchase(vehicle)).toBe(20);
  });

  it('is null without distance', () => {
    const vehicle = { spendMinor: 20_000, purchaseOdometer: 50_000, currentOdometer: 50_000 };
    expect(calculateCostSincePurchase(vehicle)).toBeNull();
  });
});

describe('calculateCostSinceLoggingBegan', () => {
  const vehicle = {
    spendMinor: 120_000,
    purchaseOdometer: 20_000,
    firstPaidOdometer: 92_000,
    currentOdometer: 104_000,
    unit: 'mi',
  } as const;

  it('is 0.10 where the rate since purchase is 0.01', () => {
    expect(calculateCostSincePurchase(vehicle)).toBeCloseTo(1.43);
    expect(calculateCostSinceLoggingBegan(vehicle)).toBe(10);
  });

  it.each([
    ['the log starts soon after the purchase', 25_000],
    ['little was driven since the first record', 103_900],
    ['no record is paid', null],
  ])('is null when %s', (_, firstPaidOdometer) => {
    expect(calculateCostSinceLoggingBegan({ ...vehicle, firstPaidOdometer })).toBeNull();
  });
});

describe('rates', () => {
  it('divides the spend of a period by its distance', () => {
    expect(calculateCostPerDistance(59_541, 1391)).toBeCloseTo(42.8, 1);
  });

  it('converts 0.67 per km to 1.08 per mi', () => {
    expect(convertCostPerDistance(67, 'km', 'mi')).toBe(107.826048);
  });
});
