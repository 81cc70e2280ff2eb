import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/chart/BarChart';
import { AMOUNT_TICK_STEP } from '@/components/chart/geometry';
import { openHistory } from '@/components/history/historyNavigation';
import { Icon, Text, Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { getYear } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/model';
import type { SpendBucket, SpendSeries } from '@/domain/spendSeries';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/i18n/formatter';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

interface SpendChartProps {
  series: SpendSeries;
  vehicleId: string | undefined;
  /** Draws the repairs' part of each bar in a color of its own, with a legend. */
  separatesRepairs?: boolean;
}

const MAX_NAMED_MONTH_COUNT = 6;
const MAX_LABELED_MONTH_COUNT = 13;

function getAxisLabel(
  series: SpendSeries,
  date: CalendarDate,
  formatter: Formatter,
): string | null {
  const year = String(getYear(date));
  if (series.unit === 'year') return year;
  const monthCount = series.buckets.length;
  if (monthCount <= MAX_NAMED_MONTH_COUNT) return formatter.formatMonthName(date, 'short');
  if (monthCount <= MAX_LABELED_MONTH_COUNT) return formatter.formatMonthName(date, 'narrow');
  if (date.startsWith(`${year}-01`)) return year;
  return date.startsWith(`${year}-07`) ? formatter.formatMonthName(date, 'short') : null;
}

function findDefaultBucket(buckets: SpendBucket[]): SpendBucket | undefined {
  return buckets.findLast((bucket) => bucket.spendMinor > 0) ?? buckets.at(-1);
}

/** Bars by month or year, above the exact figure of the selected one, which opens its records. */
export function SpendChart(props: SpendChartProps): ReactElement | null {
  const { series, vehicleId, separatesRepairs = false } = props;
  const { buckets, unit } = series;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const bucket =
    buckets.find(({ startDate }) => startDate === selectedDate) ?? findDefaultBucket(buckets);
  if (bucket === undefined) return null;

  const { startDate, recordCount, spendMinor, repairSpendMinor } = bucket;
  const name = unit === 'year' ? String(getYear(startDate)) : formatter.formatMonth(startDate);
  const amount = formatter.formatMoney(spendMinor);
  const countText = t('history.recordCount', formatter.getCountValues(recordCount));
  const openRecords = (): void => openHistory({ vehicleId, range: bucket });
  const otherColor = separatesRepairs ? colors.series[4] : colors.primaryText;

  return (
    <>
      <BarChart
        label={t(`statistics.spendBy.${unit}`)}
        bars={buckets.map((barBucket) => ({
          value: barBucket.spendMinor,
          partValue: separatesRepairs ? barBucket.repairSpendMinor : 0,
          axisLabel: getAxisLabel(series, barBucket.startDate, formatter),
        }))}
        scale={{ minTickStep: AMOUNT_TICK_STEP, formatTick: formatter.formatCompactMoney }}
        selection={{
          index: buckets.indexOf(bucket),
          description: `${name}, ${amount}, ${countText}`,
          onChange: (index) => setSelectedDate(buckets[index]?.startDate),
          onActivate: recordCount > 0 ? openRecords : undefined,
        }}
        color={otherColor}
        partColor={colors.primaryText}
      />
      <Touchable
        accessibilityHint={t('statistics.opensHistory')}
        onPress={openRecords}
        style={[styles.readout, { backgroundColor: colors.surfaceRaised }]}
      >
        <View style={styles.line}>
          <View style={styles.name}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" tone="subtle">
              {recordCount === 0 ? t('statistics.noRecords') : countText}
            </Text>
          </View>
          <View style={styles.amount}>
            <Text variant="bodyStrong">{amount}</Text>
            <Icon name="chevron-forward" size={16} />
          </View>
        </View>
        {separatesRepairs && (
          <>
            <LegendLine
              color={colors.primaryText}
              label={t('statistics.repairs')}
              amount={formatter.formatMoney(repairSpendMinor)}
            />
            <LegendLine
              color={otherColor}
              label={t('statistics.otherSpend')}
              amount={formatter.formatMoney(spendMinor - repairSpendMinor)}
            />
          </>
        )}
      </Touchable>
    </>
  );
}

function LegendLine(props: { color: string; label: string; amount: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.swatch, { backgroundColor: props.color }]} />
      <Text variant="caption" tone="subtle" style={styles.name}>
        {props.label}
      </Text>
      <Text variant="caption" style={styles.legendAmount}>
        {props.amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '30%' },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: 2 },
  // Aligns with the amount above, which a chevron follows.
  legendAmount: { marginRight: spacing.lg + spacing.xs },
});
