import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { getLimitingProgress, type ItemHealth } from '@/domain/itemHealth';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { spacing } from '@/theme';

import { getItemIcon, STATUS_TONES } from './healthAppearance';
import { openItemRecordForm } from './healthNavigation';
import { IntervalProgress } from './IntervalProgress';
import { SetupButtons } from './SetupButtons';
import { StatusBadge } from './StatusBadge';
import { useSetupSheet } from './useSetupSheet';

interface ItemStatusCardProps {
  summary: VehicleHealthSummary;
  item: ItemHealth;
}

export function ItemStatusCard({ summary, item }: ItemStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const phrases = useHealthPhrases();
  const { vehicle, usage } = summary;
  const { openSetup, setupSheet } = useSetupSheet(vehicle);
  const { missingInput, lastService, status } = item;
  const limit = getLimitingProgress(item);

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={getItemIcon(item.key)} tone={STATUS_TONES[status]} size={52} />
        <View style={styles.labels}>
          <StatusBadge status={status} variant="plain" />
          {limit !== null && (
            <Text variant="headline">
              {phrases.describeIntervalRemaining(limit.kind, limit.remaining, vehicle.unit)}
            </Text>
          )}
          {missingInput !== null && (
            <Text variant="heading">{t(`health.guide.missingTitle.${missingInput}`)}</Text>
          )}
        </View>
      </View>
      {missingInput === null ? (
        <IntervalProgress item={item} unit={vehicle.unit} usage={usage} />
      ) : (
        <Text variant="secondary" tone="subtle">
          {t(`health.guide.missingMessage.${missingInput}`)}
        </Text>
      )}
      {missingInput === 'service' && <SetupButtons item={item} openSetup={openSetup} />}
      {missingInput === 'service_odometer' && lastService !== null && (
        <Button
          label={t('health.guide.addOdometer')}
          onPress={() => router.push(`/records/${lastService.recordId}/edit`)}
        />
      )}
      <Button
        label={t('health.guide.logService')}
        icon="add"
        variant={missingInput === null ? 'primary' : 'secondary'}
        onPress={() => openItemRecordForm(item)}
      />
      {setupSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
