import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '@/components/health/healthAppearance';
import { Badge, ListItem, ProgressBar, Text } from '@/components/ui';
import type { ComparedVehicle } from '@/db/analytics/comparison';
import { COMPARISON_FIGURES, type RankedEntry } from '@/domain/comparison';
import type { DistanceUnit } from '@/domain/model';
import { isOwned } from '@/domain/vehicle';
import { useFigureText } from '@/hooks/analytics/useFigureText';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { columnStyles } from './columns';

interface ComparisonRowProps {
  ranked: RankedEntry<ComparedVehicle>;
  unit: DistanceUnit;
  /** Puts each figure on a labeled line of its own, for values too wide for their columns. */
  isStacked: boolean;
}

const MAX_SCORE = 100;

export function ComparisonRow({ ranked, unit, isStacked }: ComparisonRowProps): ReactElement {
  const { vehicle, distance, health, figures } = ranked.entry;
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { getScoreCaption } = useHealthPhrases();
  const { getLabel, formatValue } = useFigureText(unit);
  const distanceText = formatDistance(distance, unit);

  const scoreCaption = isOwned(vehicle) ? getScoreCaption(health) : t('analytics.compare.sold');
  const cells = COMPARISON_FIGURES.map((figure) => ({
    figure,
    text: formatValue(figure, figures[figure]),
    caption: figure === 'score' ? scoreCaption : null,
    bestLabel: ranked.ranks[figure].isBest ? t('analytics.compare.best') : null,
  }));
  const cellDescriptions = cells.map(({ figure, text, caption, bestLabel }) =>
    [getLabel(figure), text, caption, bestLabel].filter(Boolean).join(' '),
  );

  return (
    <ListItem
      aria-label={[vehicle.name, distanceText, ...cellDescriptions].join(', ')}
      onPress={() => router.push(`/vehicles/${vehicle.id}`)}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text weight="medium" numberOfLines={2} style={styles.name}>
            {vehicle.name}
          </Text>
          <Text variant="caption" tone="subtle">
            {distanceText}
          </Text>
        </View>
        <View style={isStacked ? styles.stack : columnStyles.row}>
          {cells.map(({ figure, text, bestLabel }) => (
            <View key={figure} style={[!isStacked && columnStyles[figure], styles.cell]}>
              <View style={styles.figure}>
                {isStacked && (
                  <Text variant="secondary" tone="subtle">
                    {getLabel(figure)}
                  </Text>
                )}
                <Text variant="bodyStrong" tone={bestLabel ? 'primary' : 'default'}>
                  {text}
                </Text>
              </View>
              {figure === 'score' ? (
                <ProgressBar
                  isAnimated={false}
                  value={(figures.score ?? 0) / MAX_SCORE}
                  tone={STATUS_TONES[health.scoreTone]}
                />
              ) : (
                <ProgressBar isAnimated={false} value={ranked.ranks[figure].fraction} />
              )}
              {bestLabel && (
                <Badge variant="plain" tone="primary" icon="trophy" label={bestLabel} />
              )}
            </View>
          ))}
        </View>
        {scoreCaption && (
          <Text variant="caption" tone="subtle" align="right">
            {scoreCaption}
          </Text>
        )}
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingVertical: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  stack: { gap: spacing.sm },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  cell: { gap: spacing.xs },
});
