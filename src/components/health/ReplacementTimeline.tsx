import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorState, Text } from '@/components/ui';
import type { ReplacementSubject } from '@/db/health/replacementQueries';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { calculateAverageLifespan } from '@/domain/partTimeline';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useReplacementTimeline } from '@/hooks/health/useReplacements';
import { spacing } from '@/theme';

import { TimelineRow } from './TimelineRow';

/** One replaced part alone would repeat its own row as the average. */
const MIN_ENTRY_COUNT_FOR_AVERAGE = 3;

interface ReplacementTimelineProps {
  summary: VehicleSummary;
  subject: ReplacementSubject;
}

/** Belongs inside a `ListGroup`. */
export function ReplacementTimeline({ summary, subject }: ReplacementTimelineProps): ReactElement {
  const { t } = useTranslation();
  const phrases = useHealthPhrases();
  const { query, loadMore } = useReplacementTimeline(summary, subject);
  if (query.isError) return <ErrorState isCompact onRetry={() => query.refetch()} />;

  const { unit } = summary.vehicle;
  const { rows = [], hasMore = false } = query.data ?? {};
  const average = rows.length < MIN_ENTRY_COUNT_FOR_AVERAGE ? null : calculateAverageLifespan(rows);
  return (
    <View style={styles.timeline}>
      {rows.map((entry, index) => (
        <TimelineRow
          key={entry.recordId}
          entry={entry}
          unit={unit}
          isLast={!hasMore && index === rows.length - 1}
        />
      ))}
      {query.data?.rows.length === 0 && (
        <Text variant="secondary" tone="subtle" style={styles.note}>
          {t('health.timeline.empty')}
        </Text>
      )}
      {average !== null && (
        <Text variant="secondary" tone="subtle" style={styles.note}>
          {t('health.timeline.average', { lifespan: phrases.describeLifespan(average, unit) })}
        </Text>
      )}
      {hasMore && (
        <Button label={t('health.timeline.showEarlier')} variant="text" onPress={loadMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { minHeight: 52, justifyContent: 'center', paddingVertical: spacing.xs },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
