import { useState, type ReactElement } from 'react';

import { Card, Stat, Text } from '@/components/ui';
import type { CalendarDate } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';

import type { DatedValue } from './geometry';
import { LineChart } from './LineChart';

interface LineChartCardProps<Point extends DatedValue> {
  title: string;
  /** Values are in minor units. */
  points: Point[];
  endDate: CalendarDate;
  isStepped?: boolean;
  minTickStep: number;
  describePoint: (point: Point) => { value: string; caption: string };
  /** Shown instead of the chart when there is no point. */
  emptyMessage: string;
}

/** A line of money values under the exact figure of the selected point, at first the last one. */
export function LineChartCard<Point extends DatedValue>({
  title,
  points,
  endDate,
  isStepped = false,
  minTickStep,
  describePoint,
  emptyMessage,
}: LineChartCardProps<Point>): ReactElement {
  const { formatCompactMoney } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const selectedPoint = points.find(({ date }) => date === selectedDate) ?? points.at(-1);

  if (selectedPoint === undefined) {
    return (
      <Card>
        <Stat size="large" label={title} value="—" />
        <Text variant="secondary" tone="subtle">
          {emptyMessage}
        </Text>
      </Card>
    );
  }

  const { value, caption } = describePoint(selectedPoint);
  return (
    <Card>
      <Stat size="large" label={title} value={value} caption={caption} />
      <LineChart
        label={title}
        points={points}
        endDate={endDate}
        isStepped={isStepped}
        scale={{ minTickStep, formatTick: formatCompactMoney }}
        selection={{
          index: points.indexOf(selectedPoint),
          description: `${value}, ${caption}`,
          onChange: (index) => setSelectedDate(points[index]?.date),
        }}
      />
    </Card>
  );
}
