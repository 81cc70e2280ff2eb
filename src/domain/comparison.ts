export const COMPARISON_FIGURES = ['spend', 'costPerDistance', 'score'] as const;
export type ComparisonFigure = (typeof COMPARISON_FIGURES)[number];

export const MIN_COMPARED_VEHICLE_COUNT = 2;

/** A figure is null when it is unknown for the vehicle. All figures share one distance unit. */
export interface Comparable {
  figures: Record<ComparisonFigure, number | null>;
}

export interface ComparisonOrder {
  figure: ComparisonFigure;
  isBestFirst: boolean;
}

export interface RankedFigure {
  isBest: boolean;
  /** The value as a fraction of the largest compared value. */
  fraction: number;
}

export interface RankedEntry<Entry extends Comparable> {
  entry: Entry;
  ranks: Record<ComparisonFigure, RankedFigure>;
}

export function isHigherBetter(figure: ComparisonFigure): boolean {
  return figure === 'score';
}

/** Tied vehicles share the mark. No vehicle has it unless another one's known figure is worse. */
function createRanker(
  entries: Comparable[],
  figure: ComparisonFigure,
): (entry: Comparable) => RankedFigure {
  const values = entries.flatMap((entry) => entry.figures[figure] ?? []);
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const bestValue = isHigherBetter(figure) ? maxValue : minValue;
  return ({ figures }) => ({
    isBest: minValue < maxValue && figures[figure] === bestValue,
    fraction: maxValue > 0 ? (figures[figure] ?? 0) / maxValue : 0,
  });
}

/** Unknown figures sort last in both directions. */
function compareEntries(left: Comparable, right: Comparable, order: ComparisonOrder): number {
  const leftValue = left.figures[order.figure];
  const rightValue = right.figures[order.figure];
  if (leftValue === null || rightValue === null) {
    return Number(leftValue === null) - Number(rightValue === null);
  }
  return isAscending(order) ? leftValue - rightValue : rightValue - leftValue;
}

export function isAscending(order: ComparisonOrder): boolean {
  return order.isBestFirst !== isHigherBetter(order.figure);
}

export function rankEntries<Entry extends Comparable>(
  entries: Entry[],
  order: ComparisonOrder,
): RankedEntry<Entry>[] {
  const rankSpend = createRanker(entries, 'spend');
  const rankCostPerDistance = createRanker(entries, 'costPerDistance');
  const rankScore = createRanker(entries, 'score');
  return [...entries]
    .sort((left, right) => compareEntries(left, right, order))
    .map((entry) => ({
      entry,
      ranks: {
        spend: rankSpend(entry),
        costPerDistance: rankCostPerDistance(entry),
        score: rankScore(entry),
      },
    }));
}
