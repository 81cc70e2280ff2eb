import { describe, expect, it } from 'vitest';

import { rankEntries, type ComparisonFigure } from './comparison';

const CIVIC = { name: 'Civic', figures: { spend: 100_000, costPerDistance: 11, score: 80 } };
const VAN = { name: 'Van', figures: { spend: 400_000, costPerDistance: 9, score: 55 } };
const LEAF = { name: 'Leaf', figures: { spend: 20_000, costPerDistance: null, score: 80 } };
const SPEND_ORDER = { figure: 'spend', isBestFirst: true } as const;

describe('rankEntries', () => {
  it.each<[ComparisonFigure, boolean, string[]]>([
    ['spend', true, ['Leaf', 'Civic', 'Van']],
    ['spend', false, ['Van', 'Civic', 'Leaf']],
    ['costPerDistance', true, ['Van', 'Civic', 'Leaf']],
    ['costPerDistance', false, ['Civic', 'Van', 'Leaf']],
    ['score', true, ['Civic', 'Leaf', 'Van']],
    ['score', false, ['Van', 'Civic', 'Leaf']],
  ])('sorts by %s with isBestFirst %s, unknown figures last', (figure, isBestFirst, expected) => {
    const ranked = rankEntries([CIVIC, VAN, LEAF], { figure, isBestFirst });
    expect(ranked.map(({ entry }) => entry.name)).toEqual(expected);
  });

  it.each<[ComparisonFigure, string[]]>([
    ['spend', ['Leaf']],
    ['costPerDistance', ['Van']],
    ['score', ['Leaf', 'Civic']],
  ])('marks the best %s, ties included', (figure, expected) => {
    const ranked = rankEntries([CIVIC, VAN, LEAF], SPEND_ORDER);
    const best = ranked.filter(({ ranks }) => ranks[figure].isBest);
    expect(best.map(({ entry }) => entry.name)).toEqual(expected);
  });

  it('marks no best where the figures are equal or only one is known', () => {
    const [, civic] = rankEntries([CIVIC, LEAF], SPEND_ORDER);
    expect(civic?.ranks).toMatchObject({
      costPerDistance: { isBest: false },
      score: { isBest: false },
    });
  });

  it('gives each figure as a fraction of the largest', () => {
    const ranked = rankEntries([CIVIC, VAN, LEAF], SPEND_ORDER);
    expect(ranked.map(({ ranks }) => ranks.spend.fraction)).toEqual([0.05, 0.25, 1]);
  });
});
