import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import { minBy } from 'es-toolkit';

import type { CalendarDate } from '@/domain/model';

/** The pixel bounds of the area inside the axes. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ValueAxis {
  ticks: number[];
  maxValue: number;
}

export interface BarGeometry {
  x: number;
  centerX: number;
  width: number;
}

export interface DatedValue {
  date: CalendarDate;
  value: number;
}

export type TimeTickUnit = 'day' | 'month' | 'year';

export interface LineGeometry {
  linePath: string;
  areaPath: string;
  positions: { x: number; y: number }[];
  ticks: { date: CalendarDate; x: number; unit: TimeTickUnit }[];
}

/** One major unit, as the `minTickStep` of an axis of amounts. */
export const AMOUNT_TICK_STEP = 100;

const VALUE_TICK_COUNT = 3;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 3;
const BAR_GAP_RATIO = 0.36;
const MIN_TIME_SPAN_MS = 28 * 24 * 60 * 60 * 1000;

/** Returns an axis from zero to a round value at or above the largest of `values`. */
export function createValueAxis(values: number[], minTickStep: number): ValueAxis {
  const maxValue = Math.max(minTickStep * VALUE_TICK_COUNT, ...values);
  const scale = scaleLinear().domain([0, maxValue]).nice(VALUE_TICK_COUNT);
  return { ticks: scale.ticks(VALUE_TICK_COUNT), maxValue: Math.max(...scale.domain()) };
}

export function getValueY(value: number, axis: ValueAxis, plot: PlotArea): number {
  return plot.bottom - (value / axis.maxValue) * (plot.bottom - plot.top);
}

/** A value above zero stays visible beside a much larger one. */
export function getBarHeight(value: number, axis: ValueAxis, plot: PlotArea): number {
  return value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, plot.bottom - getValueY(value, axis, plot));
}

export function layoutBars<Bar>(bars: Bar[], plot: PlotArea): (Bar & BarGeometry)[] {
  const step = (plot.right - plot.left) / bars.length;
  const width = Math.min(MAX_BAR_WIDTH, step * (1 - BAR_GAP_RATIO));
  return bars.map((bar, index) => {
    const centerX = plot.left + step * (index + 0.5);
    return { ...bar, x: centerX - width / 2, centerX, width };
  });
}

function getTimeTickUnit(tick: Date, ticks: Date[]): TimeTickUnit {
  if (ticks.some((otherTick) => otherTick.getUTCDate() !== 1)) return 'day';
  return tick.getUTCMonth() === 0 ? 'year' : 'month';
}

export interface LineLayoutOptions {
  /** In ascending date order. */
  points: DatedValue[];
  endDate: CalendarDate;
  /** A stepped line rises from zero at the first point and holds each value until the next. */
  isStepped: boolean;
  axis: ValueAxis;
  plot: PlotArea;
  tickCount: number;
}

/** Lays out `points` on a time axis that is true to scale and ends at `endDate`. */
export function layoutLine(options: LineLayoutOptions): LineGeometry {
  const { points, endDate, isStepped, axis, plot, tickCount } = options;
  const endTime = Math.max(Date.parse(endDate), Date.parse(points.at(-1)?.date ?? endDate));
  const startTime = Math.min(Date.parse(points[0]?.date ?? endDate), endTime - MIN_TIME_SPAN_MS);
  const timeScale = scaleUtc([startTime, endTime], [plot.left, plot.right]);

  const positions = points.map(({ date, value }) => ({
    x: timeScale(Date.parse(date)),
    y: getValueY(value, axis, plot),
  }));
  const vertices = positions.map(({ x, y }): [number, number] => [x, y]);
  const lastPosition = positions.at(-1);
  if (isStepped && lastPosition) {
    vertices.unshift([plot.left, plot.bottom]);
    vertices.push([plot.right, lastPosition.y]);
  }

  const curve = isStepped ? curveStepAfter : curveLinear;
  const tickDates = timeScale.ticks(tickCount);
  return {
    linePath: line().curve(curve)(vertices) ?? '',
    areaPath: area().curve(curve).y0(plot.bottom)(vertices) ?? '',
    positions,
    ticks: tickDates.map((tick) => ({
      date: tick.toISOString().slice(0, 10),
      x: timeScale(tick),
      unit: getTimeTickUnit(tick, tickDates),
    })),
  };
}

export function findNearestIndex(xPositions: number[], x: number): number {
  return minBy([...xPositions.entries()], ([, position]) => Math.abs(position - x))?.[0] ?? 0;
}

/** Keeps every nth label, with n as small as `minDistance` between their centers allows. */
export function thinLabels<Label extends { x: number }>(
  labels: Label[],
  minDistance: number,
): Label[] {
  const [first, second] = labels;
  if (!first || !second) return labels;
  const stride = Math.ceil(minDistance / (second.x - first.x));
  return labels.filter((_, index) => index % stride === 0);
}
