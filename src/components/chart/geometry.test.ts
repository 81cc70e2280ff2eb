import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createValueAxis,
  findNearestIndex,
  getBarHeight,
  layoutBars,
  layoutLine,
  thinLabels,
  type LineLayoutOptions,
} from './geometry';

const PLOT = { left: 0, right: 300, top: 0, bottom: 100 };
const AXIS = { ticks: [0, 50, 100], maxValue: 100 };

function layoutTestLine(options: Pick<LineLayoutOptions, 'points' | 'endDate' | 'isStepped'>) {
  return layoutLine({ ...options, axis: AXIS, plot: PLOT, tickCount: 4 });
}

describe('createValueAxis', () => {
  it('runs from zero to a round value', () => {
    expect(createValueAxis([52_120, 4000], 100).ticks).toEqual([0, 20_000, 40_000, 60_000]);
  });

  it('has distinct ticks when every value is zero', () => {
    expect(createValueAxis([0, 0], 100).ticks).toEqual([0, 100, 200, 300]);
  });

  it('covers any value with at most six ticks from zero', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999_999_999_999 }), (value) => {
        const { ticks, maxValue } = createValueAxis([value], 100);
        expect(maxValue).toBeGreaterThanOrEqual(value);
        expect(ticks[0]).toBe(0);
        expect(ticks.length).toBeLessThanOrEqual(6);
      }),
      { seed: 6 },
    );
  });
});

describe('getBarHeight', () => {
  it.each([
    [0, 0],
    [0.001, 3],
    [25, 25],
    [100, 100],
  ])('draws a value of %d as %d pixels', (value, expected) => {
    expect(getBarHeight(value, AXIS, PLOT)).toBe(expected);
  });
});

describe('layoutBars', () => {
  it('centers a single bar and limits its width', () => {
    expect(layoutBars([{}], PLOT)).toEqual([{ x: 136, centerX: 150, width: 28 }]);
  });

  it('spaces bars evenly', () => {
    expect(layoutBars([{}, {}, {}], PLOT).map((bar) => bar.centerX)).toEqual([50, 150, 250]);
  });
});

describe('layoutLine', () => {
  const points = [
    { date: '2026-04-01', value: 20 },
    { date: '2026-04-04', value: 50 },
  ];

  it('positions points by elapsed time and joins them without smoothing', () => {
    const { linePath } = layoutTestLine({ points, endDate: '2026-05-01', isStepped: false });
    expect(linePath).toBe('M0,80L30,50');
  });

  it('raises a stepped line from zero and holds its last value until the end date', () => {
    const { linePath } = layoutTestLine({ points, endDate: '2026-05-01', isStepped: true });
    expect(linePath).toBe('M0,100L0,100L0,80L30,80L30,50L300,50L300,50');
  });

  it('positions a single point on the end date at the right edge', () => {
    const { positions } = layoutTestLine({
      points: [{ date: '2026-05-01', value: 50 }],
      endDate: '2026-05-01',
      isStepped: true,
    });
    expect(positions).toEqual([{ x: 300, y: 50 }]);
  });

  it('draws nothing without points', () => {
    const geometry = layoutTestLine({ points: [], endDate: '2026-05-01', isStepped: true });
    expect(geometry).toMatchObject({ linePath: '', areaPath: '', positions: [] });
  });

  it.each([
    ['2026-04-03', ['day', 'day', 'day', 'day']],
    ['2025-05-15', ['month', 'month', 'year', 'month']],
    ['2006-05-01', ['year', 'year', 'year', 'year']],
  ])('labels an axis from %s to 1 May 2026 with %j', (date, expected) => {
    const { ticks } = layoutTestLine({
      points: [{ date, value: 1 }],
      endDate: '2026-05-01',
      isStepped: false,
    });
    expect(ticks.map((tick) => tick.unit)).toEqual(expected);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-20, 0],
    [110, 1],
    [900, 2],
  ])('maps x = %d to index %d', (x, expected) => {
    expect(findNearestIndex([50, 150, 250], x)).toBe(expected);
  });
});

describe('thinLabels', () => {
  it('drops labels that would overlap', () => {
    const labels = [0, 12, 24, 36, 48].map((x) => ({ x }));
    expect(thinLabels(labels, 30)).toEqual([{ x: 0 }, { x: 36 }]);
  });
});
