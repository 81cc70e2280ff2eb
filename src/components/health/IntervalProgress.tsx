import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { forecastDueDate, getMonthlyDistance, type VehicleUsage } from '@/domain/forecast';
import { getWearStatus, type IntervalKind, type ItemHealth } from '@/domain/itemHealth';
import type { DistanceUnit } from '@/domain/model';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { STATUS_TONES } from './healthAppearance';

interface IntervalProgressProps {
  item: ItemHealth;
  unit: DistanceUnit;
  usage: VehicleUsage | null;
}

/** One wear bar for each of the item's intervals, and the estimated due date. */
export function IntervalProgress({ item, unit, usage }: IntervalProgressProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const phrases = useHealthPhrases();
  const currentDate = useCurrentDate();
  const { distance, calendar } = item;
  const forecast = forecastDueDate(item, usage);

  function renderBar(
    kind: IntervalKind,
    due: string,
    progress: { wear: number; remaining: number },
  ): ReactElement {
    const label = t(`health.guide.dueAt.${kind}`, { due });
    const isInHeadline = kind === item.limitingInterval;
    return (
      <View accessible style={styles.interval}>
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          <Text variant="secondary" tone="subtle">
            {isInHeadline
              ? t('health.guide.wear', { percent: formatter.formatPercent(progress.wear) })
              : phrases.describeIntervalRemaining(kind, progress.remaining, unit)}
          </Text>
        </View>
        <ProgressBar value={progress.wear} tone={STATUS_TONES[getWearStatus(progress.wear)]} />
      </View>
    );
  }

  return (
    <>
      {distance &&
        renderBar('distance', formatter.formatDistance(distance.dueOdometer, unit), distance)}
      {calendar && renderBar('calendar', formatter.formatDate(calendar.dueDate), calendar)}
      {forecast?.isEstimate && usage && (
        <View style={styles.forecast}>
          <Icon name="trending-up-outline" size={18} />
          <Text variant="secondary" tone="subtle" style={styles.forecastText}>
            {t(forecast.date > currentDate ? 'health.forecast.future' : 'health.forecast.past', {
              month: formatter.formatMonth(forecast.date),
              distance: formatter.formatDistance(getMonthlyDistance(usage), unit),
            })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  interval: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  forecast: { flexDirection: 'row', gap: spacing.sm },
  forecastText: { flex: 1 },
});
