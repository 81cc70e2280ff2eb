import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme';

import { createValueAxis, type PlotArea, type ValueAxis } from './geometry';

export interface ValueScale {
  /** The smallest distance between two ticks, in the unit of the values. */
  minTickStep: number;
  formatTick: (value: number) => string;
}

export interface ChartLayout {
  /** Zero until the chart has been measured. */
  width: number;
  height: number;
  fontSize: number;
  axis: ValueAxis;
  plot: PlotArea;
  formatTick: ValueScale['formatTick'];
  estimateTextWidth: (text: string) => number;
  onLayout: (event: LayoutChangeEvent) => void;
}

const HEIGHT = 164;
const FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.3;
/** The mean glyph width of Noto Sans, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

export function useChartLayout(values: number[], scale: ValueScale): ChartLayout {
  const [width, setWidth] = useState(0);
  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const estimateTextWidth = (text: string): number => text.length * fontSize * GLYPH_WIDTH_RATIO;

  const axis = createValueAxis(values, scale.minTickStep);
  const tickWidths = axis.ticks.map((tick) => estimateTextWidth(scale.formatTick(tick)));
  const left = Math.max(...tickWidths) + spacing.sm;
  return {
    width,
    height: HEIGHT,
    fontSize,
    axis,
    plot: {
      left,
      right: Math.max(left + 1, width - spacing.sm),
      top: spacing.sm,
      bottom: HEIGHT - fontSize - spacing.md,
    },
    formatTick: scale.formatTick,
    estimateTextWidth,
    onLayout: (event) => setWidth(event.nativeEvent.layout.width),
  };
}
