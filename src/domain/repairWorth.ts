import BigNumber from 'bignumber.js';

import type { CalendarDate } from './model';

export type ReplacementVerdict = 'keep' | 'watch' | 'replace';
export type TrendVerdict = 'steady' | 'rising';
export type RepairVerdict = ReplacementVerdict | TrendVerdict;

export interface Bill {
  recordId: string;
  date: CalendarDate;
  totalMinor: number;
}

export interface BilledSpend {
  spendMinor: number;
  largestBill: Bill | null;
}

export interface BilledDistance extends BilledSpend {
  distance: number;
}

/** A bill without which the verdict would be `verdictWithout`. */
export interface DecisiveBill extends Bill {
  verdictWithout: RepairVerdict;
}

export interface ReplacementAssessment {
  basis: 'replacement';
  verdict: ReplacementVerdict;
  repairSpendMinor: number;
  monthlyCostMinor: number;
  /** `repairSpendMinor` over twelve times `monthlyCostMinor`. */
  ratio: number;
  decisiveBill: DecisiveBill | null;
}

export interface TrendAssessment {
  basis: 'trend';
  verdict: TrendVerdict;
  recent: BilledDistance;
  earlier: BilledDistance;
  /** The recent cost per distance over the earlier one. */
  ratio: number;
  decisiveBill: DecisiveBill | null;
}

export interface MissingAssessment {
  basis: 'none';
  missingInput: 'history' | 'distance';
}

export type RepairWorth = ReplacementAssessment | TrendAssessment | MissingAssessment;

export const PAYMENTS_PER_YEAR = 12;
export const WATCH_RATIO = 0.5;
const REPLACE_RATIO = 1;
export const RISING_RATIO = 1.5;

function getReplacementVerdict(ratio: number): ReplacementVerdict {
  if (ratio < WATCH_RATIO) return 'keep';
  return ratio <= REPLACE_RATIO ? 'watch' : 'replace';
}

function getTrendVerdict(ratio: number): TrendVerdict {
  return ratio >= RISING_RATIO ? 'rising' : 'steady';
}

/** Rounds the ratio to a whole percent, but never across a threshold of its verdict. */
export function roundRatio({ ratio, verdict }: ReplacementAssessment | TrendAssessment): number {
  const percent = Math.round(ratio * 100);
  if (verdict === 'keep') return Math.min(percent, WATCH_RATIO * 100 - 1) / 100;
  if (verdict === 'steady') return Math.min(percent, RISING_RATIO * 100 - 1) / 100;
  if (verdict === 'replace') return Math.max(percent, REPLACE_RATIO * 100 + 1) / 100;
  return percent / 100;
}

function findDecisiveBill(
  { spendMinor, largestBill }: BilledSpend,
  getVerdict: (spendMinor: number) => RepairVerdict,
): DecisiveBill | null {
  if (largestBill === null) return null;
  const verdictWithout = getVerdict(spendMinor - largestBill.totalMinor);
  return verdictWithout === getVerdict(spendMinor) ? null : { ...largestBill, verdictWithout };
}

/** `repairs` covers the last 12 months. `monthlyCostMinor` must be above zero. */
export function assessAgainstReplacement(
  repairs: BilledSpend,
  monthlyCostMinor: number,
): ReplacementAssessment {
  const calculateRatio = (spendMinor: number): number =>
    spendMinor / (PAYMENTS_PER_YEAR * monthlyCostMinor);
  const getVerdict = (spendMinor: number) => getReplacementVerdict(calculateRatio(spendMinor));
  return {
    basis: 'replacement',
    verdict: getVerdict(repairs.spendMinor),
    repairSpendMinor: repairs.spendMinor,
    monthlyCostMinor,
    ratio: calculateRatio(repairs.spendMinor),
    decisiveBill: findDecisiveBill(repairs, getVerdict),
  };
}

/** Compares the last 12 months with the log before them, which has spend by definition. */
export function assessCostTrend(
  recent: BilledDistance,
  earlier: BilledDistance,
): TrendAssessment | MissingAssessment {
  if (recent.distance <= 0 || earlier.distance <= 0) {
    return { basis: 'none', missingInput: 'distance' };
  }
  // One division of exact products, so that a ratio of exactly RISING_RATIO is not missed.
  const calculateRatio = (recentMinor: number, earlierMinor: number): number =>
    new BigNumber(recentMinor)
      .times(earlier.distance)
      .dividedBy(new BigNumber(earlierMinor).times(recent.distance))
      .toNumber();
  const ratio = calculateRatio(recent.spendMinor, earlier.spendMinor);
  const verdict = getTrendVerdict(ratio);

  // A large earlier bill can hide a rise, unless it is the only earlier bill to compare with.
  const decisiveBill =
    findDecisiveBill(recent, (spendMinor) =>
      getTrendVerdict(calculateRatio(spendMinor, earlier.spendMinor)),
    ) ??
    findDecisiveBill(earlier, (spendMinor) =>
      spendMinor === 0 ? verdict : getTrendVerdict(calculateRatio(recent.spendMinor, spendMinor)),
    );
  return { basis: 'trend', verdict, recent, earlier, ratio, decisiveBill };
}
