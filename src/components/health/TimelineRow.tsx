import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { DistanceUnit } from '@/domain/model';
import type { TimelineEntry } from '@/domain/partTimeline';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useFormatter } from '@/hooks/useFormatter';
import { radius, spacing } from '@/theme';

const MARKER_SIZE = 12;

interface TimelineRowProps {
  entry: TimelineEntry;
  unit: DistanceUnit;
  isLast: boolean;
}

export function TimelineRow({ entry, unit, isLast }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const lifespan = useHealthPhrases().describeLifespan(entry.lifespan, unit);
  const { date, odometer, isInUse, recordId } = entry;
  const lineStyle = { backgroundColor: colors.outlineStrong };
  const markerStyle = isInUse
    ? { borderColor: colors.primaryText, backgroundColor: colors.primaryText }
    : { borderColor: colors.textSubtle };

  return (
    <Touchable
      style={styles.row}
      pressedStyle={{ backgroundColor: colors.surfaceRaised }}
      onPress={() => router.push(`/records/${recordId}`)}
    >
      <View style={styles.rail}>
        <View style={[styles.upperLine, !isInUse && lineStyle]} />
        <View style={[styles.marker, markerStyle]} />
        <View style={[styles.lowerLine, !isLast && lineStyle]} />
      </View>
      <View style={styles.labels}>
        <Text weight="medium">
          {formatter.formatDate(date)}
          {odometer !== null && ` · ${formatter.formatDistance(odometer, unit)}`}
        </Text>
        <Text variant="secondary" tone="subtle">
          {t(isInUse ? 'health.timeline.inUse' : 'health.timeline.lasted', { lifespan })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // As wide as an IconTile, so that the rail hangs below the icon of the row above.
  rail: { width: 36, alignSelf: 'stretch', alignItems: 'center' },
  upperLine: { width: 2, height: 13 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 2, borderRadius: radius.pill },
  lowerLine: { width: 2, flex: 1 },
  labels: { flex: 1, paddingVertical: spacing.sm },
});
