import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

import { ChartCanvas, type ChartSelection } from './ChartCanvas';
import { getBarHeight, layoutBars } from './geometry';
import { useChartLayout, type ValueScale } from './useChartLayout';

export interface Bar {
  value: number;
  /** A part of `value`, drawn from the baseline in `partColor`. */
  partValue: number;
  axisLabel: string | null;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  scale: ValueScale;
  selection: ChartSelection;
  color: string;
  partColor: string;
}

const MAX_CORNER_RADIUS = 3;
const UNSELECTED_OPACITY = 0.55;
const SELECTION_MARK_HEIGHT = 2;

export function BarChart(props: BarChartProps): ReactElement {
  const { label, bars, scale, selection, color, partColor } = props;
  const { colors } = useTheme();
  const layout = useChartLayout(
    bars.map((bar) => bar.value),
    scale,
  );
  const { axis, plot } = layout;
  const placedBars = layoutBars(bars, plot);

  return (
    <ChartCanvas
      label={label}
      layout={layout}
      selection={selection}
      xPositions={placedBars.map((bar) => bar.centerX)}
      xLabels={placedBars.flatMap(({ centerX, axisLabel }) =>
        axisLabel === null ? [] : [{ x: centerX, text: axisLabel }],
      )}
    >
      {placedBars.map(({ x, width, value, partValue }, index) => {
        const isSelected = index === selection.index;
        const shape = { x, width, rx: Math.min(MAX_CORNER_RADIUS, width / 3) };
        const renderSegment = (segmentValue: number, fill: string) => {
          const height = getBarHeight(segmentValue, axis, plot);
          return (
            height > 0 && <Rect {...shape} y={plot.bottom - height} height={height} fill={fill} />
          );
        };
        return (
          <G key={index} opacity={isSelected ? 1 : UNSELECTED_OPACITY}>
            {partValue < value && renderSegment(value, color)}
            {renderSegment(partValue, partColor)}
            {isSelected && (
              <Rect
                {...shape}
                y={plot.bottom + SELECTION_MARK_HEIGHT}
                height={SELECTION_MARK_HEIGHT}
                fill={colors.text}
              />
            )}
          </G>
        );
      })}
    </ChartCanvas>
  );
}
