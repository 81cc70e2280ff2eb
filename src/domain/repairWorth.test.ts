import { assert, describe, expect, it } from 'vitest';

import {
  assessAgainstReplacement,
  assessCostTrend,
  roundRatio,
  type BilledSpend,
} from './repairWorth';

function createSpend(spendMinor: number, largestBillMinor = 1): BilledSpend {
  const largestBill = { recordId: 'largest', date: '2026-03-03', totalMinor: largestBillMinor };
  return { spendMinor, largestBill };
}

describe('assessAgainstReplacement, at 400.00 a month or 4,800.00 a year', () => {
  const MONTHLY_COST_MINOR = 400_00;

  it.each([
    [1200_00, 0.25, 'keep'],
    [2400_00, 0.5, 'watch'],
    [3600_00, 0.75, 'watch'],
    [4800_00, 1, 'watch'],
    [6000_00, 1.25, 'replace'],
  ])('rates repairs of %d minor units as %d: %s', (spendMinor, ratio, verdict) => {
    const assessment = assessAgainstReplacement(createSpend(spendMinor), MONTHLY_COST_MINOR);
    expect(assessment).toMatchObject({ ratio, verdict });
  });

  it.each([
    [2399_99, 'keep'],
    [4800_01, 'replace'],
  ])('decides %d minor units, one cent from a threshold, as %s', (spendMinor, verdict) => {
    const assessment = assessAgainstReplacement(createSpend(spendMinor), MONTHLY_COST_MINOR);
    expect(assessment.verdict).toBe(verdict);
  });

  it('rates a year without repairs as keep', () => {
    const repairs = { spendMinor: 0, largestBill: null };
    expect(assessAgainstReplacement(repairs, MONTHLY_COST_MINOR)).toMatchObject({
      ratio: 0,
      verdict: 'keep',
      decisiveBill: null,
    });
  });

  it('names a 5,000.00 bill without which 6,000.00 would be 1,000.00', () => {
    const assessment = assessAgainstReplacement(createSpend(6000_00, 5000_00), MONTHLY_COST_MINOR);
    expect(assessment.decisiveBill).toMatchObject({ totalMinor: 5000_00, verdictWithout: 'keep' });
  });

  it('names no bill when 6,000.00 less the largest, 1,000.00, is still above 4,800.00', () => {
    const assessment = assessAgainstReplacement(createSpend(6000_00, 1000_00), MONTHLY_COST_MINOR);
    expect(assessment.decisiveBill).toBeNull();
  });
});

describe('assessCostTrend, after 2,000.00 over 20,000 miles or 0.10 a mile', () => {
  const EARLIER = { ...createSpend(2000_00), distance: 20_000 };

  it.each([
    [500_00, 0.5, 'steady'],
    [1490_00, 1.49, 'steady'],
    [1500_00, 1.5, 'rising'],
    [3000_00, 3, 'rising'],
  ])('rates %d minor units over 10,000 miles as %d times: %s', (spendMinor, ratio, verdict) => {
    const recent = { ...createSpend(spendMinor), distance: 10_000 };
    expect(assessCostTrend(recent, EARLIER)).toMatchObject({ ratio, verdict });
  });

  it('does not call twice the spend over twice the distance a rise', () => {
    const recent = { ...createSpend(4000_00), distance: 40_000 };
    expect(assessCostTrend(recent, EARLIER)).toMatchObject({ ratio: 1, verdict: 'steady' });
  });

  it('names a recent 2,000.00 bill without which 0.30 a mile would be 0.10', () => {
    const recent = { ...createSpend(3000_00, 2000_00), distance: 10_000 };
    expect(assessCostTrend(recent, EARLIER)).toMatchObject({
      decisiveBill: { totalMinor: 2000_00, verdictWithout: 'steady' },
    });
  });

  it('names an earlier 1,600.00 bill that hides a rise from 0.02 to 0.10 a mile', () => {
    const recent = { ...createSpend(1000_00), distance: 10_000 };
    const earlier = { ...createSpend(2000_00, 1600_00), distance: 20_000 };
    expect(assessCostTrend(recent, earlier)).toMatchObject({
      verdict: 'steady',
      decisiveBill: { totalMinor: 1600_00, verdictWithout: 'rising' },
    });
  });

  it('does not name the only earlier bill', () => {
    const recent = { ...createSpend(1000_00), distance: 10_000 };
    const earlier = { ...createSpend(2000_00, 2000_00), distance: 20_000 };
    expect(assessCostTrend(recent, earlier)).toMatchObject({ decisiveBill: null });
  });

  it('gives no verdict when the odometer has not moved', () => {
    const recent = { ...createSpend(1000_00), distance: 0 };
    expect(assessCostTrend(recent, EARLIER)).toEqual({ basis: 'none', missingInput: 'distance' });
  });
});

describe('roundRatio', () => {
  it.each([
    [1228_18, 0.26],
    [2399_99, 0.49],
    [2400_00, 0.5],
    [4800_01, 1.01],
  ])('shows %d minor units against 4,800.00 as %d', (spendMinor, expected) => {
    expect(roundRatio(assessAgainstReplacement(createSpend(spendMinor), 400_00))).toBe(expected);
  });

  it('keeps a steady ratio of 1.499 below 1.5', () => {
    const assessment = assessCostTrend(
      { ...createSpend(1499_00), distance: 10_000 },
      { ...createSpend(1000_00), distance: 10_000 },
    );
    assert(assessment.basis === 'trend');
    expect(roundRatio(assessment)).toBe(1.49);
  });
});
