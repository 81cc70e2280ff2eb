import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { getYear } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';

import { ChartCanvas, type ChartSelection } from './ChartCanvas';
import { layoutLine, type DatedValue, type TimeTickUnit } from './geometry';
import { useChartLayout, type ValueScale } from './useChartLayout';

interface LineChartProps {
  label: string;
  /** At least one, in ascending date order. */
  points: DatedValue[];
  endDate: CalendarDate;
  isStepped: boolean;
  scale: ValueScale;
  selection: ChartSelection;
}

const TIME_TICK_COUNT = 4;

export function LineChart(props: LineChartProps): ReactElement {
  const { label, points, endDate, isStepped, scale, selection } = props;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const layout = useChartLayout(
    points.map((point) => point.value),
    scale,
  );
  const { axis, plot } = layout;
  const line = layoutLine({ points, endDate, isStepped, axis, plot, tickCount: TIME_TICK_COUNT });
  const selected = line.positions[selection.index];

  const tickFormatters: Record<TimeTickUnit, (date: CalendarDate) => string> = {
    day: formatter.formatDayAndMonth,
    month: (date) => formatter.formatMonthName(date, 'short'),
    year: (date) => String(getYear(date)),
  };

  return (
    <ChartCanvas
      label={label}
      layout={layout}
      selection={selection}
      xPositions={line.positions.map(({ x }) => x)}
      xLabels={line.ticks.map(({ x, date, unit }) => ({ x, text: tickFormatters[unit](date) }))}
    >
      <Path d={line.areaPath} fill={colors.primaryTint} />
      <Path
        d={line.linePath}
        fill="none"
        stroke={colors.primaryText}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {selected && (
        <>
          <Line
            x1={selected.x}
            x2={selected.x}
            y1={selected.y}
            y2={plot.bottom}
            stroke={colors.primaryText}
            strokeDasharray="2 3"
          />
          <Circle
            cx={selected.x}
            cy={selected.y}
            r={5}
            fill={colors.primaryText}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </>
      )}
    </ChartCanvas>
  );
}
