import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/health/ScoreRing';
import { Button, Card, Divider, Stat, StatRow, Text, Touchable } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { calculateVehicleRate } from '@/domain/garage';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

interface CostCardProps {
  summary: VehicleHealthSummary;
  rateSinceLoggingBegan: number | null;
}

export function CostCard({ summary, rateSinceLoggingBegan }: CostCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatRate } = useFormatter();
  const { vehicle, health, currentOdometer, totalSpendMinor } = summary;
  const rate = calculateVehicleRate(summary);
  return (
    <Card>
      <View style={styles.lead}>
        <View style={styles.rates}>
          <Stat
            size="lead"
            label={t(`vehicle.costPer.${vehicle.unit}`)}
            value={formatRate(rate)}
            caption={rate === null ? t('odometer.update') : t('vehicle.overview.sincePurchase')}
          />
          {rateSinceLoggingBegan !== null && (
            <Text variant="label" tone="primary">
              {t('vehicle.overview.sinceLoggingBegan', { rate: formatRate(rateSinceLoggingBegan) })}
            </Text>
          )}
        </View>
        <Touchable onPress={() => router.push(`/vehicles/${vehicle.id}/health`)}>
          <ScoreRing health={health} size="medium" />
        </Touchable>
      </View>
      <Divider />
      <StatRow>
        <Stat label={t('vehicle.totalSpend')} value={formatMoney(totalSpendMinor)} />
        <Stat label={t('odometer.label')} value={formatDistance(currentOdometer, vehicle.unit)} />
        <Button
          variant="tinted"
          size="small"
          label={t('vehicle.overview.update')}
          aria-label={t('odometer.update')}
          onPress={() => router.push(`/vehicles/${vehicle.id}/odometer`)}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  rates: { flex: 1, gap: spacing.xs },
});
