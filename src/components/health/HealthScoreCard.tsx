import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';
import { listAttentionItems, type VehicleHealth } from '@/domain/vehicleHealth';
import { spacing } from '@/theme';

import { ScoreRing } from './ScoreRing';

export function HealthScoreCard({ health }: { health: VehicleHealth }): ReactElement {
  const { t } = useTranslation();
  const { score, knownCount, applicableCount, scheduleSource } = health;
  const count = listAttentionItems(health).length;

  function getHeadline(): string {
    if (score === null) return t('health.score.notEnoughData');
    return count === 0 ? t('health.attention.nothingDue') : t('health.page.attention', { count });
  }

  return (
    <Card style={styles.card}>
      <ScoreRing health={health} size="large" isCaptionHidden />
      <View style={styles.labels}>
        <Text variant="heading">{getHeadline()}</Text>
        <Text variant="secondary" tone="subtle">
          {t('health.score.knownCount', { knownCount, applicableCount })}
        </Text>
        <Badge
          label={t(`health.source.${scheduleSource}`)}
          icon={scheduleSource === 'general' ? 'information-circle-outline' : 'book-outline'}
          tone="primary"
          style={styles.source}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1 },
  source: { marginTop: spacing.sm },
});
