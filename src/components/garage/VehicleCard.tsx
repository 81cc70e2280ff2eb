import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/health/ScoreRing';
import { WorstItemBadge } from '@/components/health/WorstItemBadge';
import { Card, Stat, StatRow, Text } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { calculateVehicleRate } from '@/domain/garage';
import { describeVehicle } from '@/domain/vehicle';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

export function VehicleCard({ summary }: { summary: VehicleHealthSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatRate } = useFormatter();
  const { vehicle, health, currentOdometer, totalSpendMinor } = summary;

  return (
    <Card style={styles.card} onPress={() => router.push(`/vehicles/${vehicle.id}`)}>
      <View style={styles.row}>
        <View style={styles.names}>
          <Text variant="heading">{vehicle.name}</Text>
          <Text variant="secondary" tone="subtle">
            {describeVehicle(vehicle) || t(`vehicle.powertrain.${vehicle.powertrain}`)}
          </Text>
        </View>
        <ScoreRing health={health} />
      </View>
      <StatRow>
        <Stat
          style={styles.stat}
          label={t('odometer.label')}
          value={formatDistance(currentOdometer, vehicle.unit)}
        />
        <Stat
          style={styles.stat}
          label={t(`vehicle.costPer.${vehicle.unit}`)}
          value={formatRate(calculateVehicleRate(summary))}
        />
        <Stat
          style={styles.stat}
          label={t('vehicle.totalSpend')}
          value={formatMoney(totalSpendMinor)}
        />
      </StatRow>
      <WorstItemBadge health={health} unit={vehicle.unit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', columnGap: spacing.md },
  names: { flex: 1, paddingTop: spacing.xs },
  // Equal columns, so that the figures line up from card to card.
  stat: { minWidth: '30%' },
});
