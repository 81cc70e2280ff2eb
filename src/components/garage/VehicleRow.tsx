import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/health/ScoreRing';
import { WorstItemBadge } from '@/components/health/WorstItemBadge';
import { IconTile, ListItem, Text } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { calculateVehicleRate } from '@/domain/garage';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

/** The compact form of `VehicleCard`, for a fleet and for sold vehicles. */
export const VehicleRow = memo(function VehicleRow({
  summary,
}: {
  summary: VehicleHealthSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatMoney, formatRate } = useFormatter();
  const { getScoreCaption } = useHealthPhrases();
  const { vehicle, health, currentOdometer, totalSpendMinor } = summary;
  const { unit, soldDate } = vehicle;
  const rate = calculateVehicleRate(summary);
  const details = [vehicle.plate, formatDistance(currentOdometer, unit)].filter(Boolean);
  const scoreCaption = getScoreCaption(health);

  return (
    <ListItem onPress={() => router.push(`/vehicles/${vehicle.id}`)}>
      {soldDate === null ? (
        <ScoreRing health={health} size="compact" isCaptionHidden />
      ) : (
        <IconTile icon="pricetag-outline" tone="subtle" size={40} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight="medium">{vehicle.name}</Text>
          <Text variant="bodyStrong">
            {rate === null
              ? formatRate(null)
              : t('vehicle.ratePerUnit', { rate: formatRate(rate), unit })}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="subtle">
            {soldDate === null
              ? details.join(' · ')
              : t('vehicle.soldOn', { date: formatDate(soldDate) })}
          </Text>
          <Text variant="caption" tone="subtle">
            {soldDate === null ? scoreCaption : formatMoney(totalSpendMinor)}
          </Text>
        </View>
        {soldDate === null && <WorstItemBadge health={health} unit={unit} variant="plain" />}
      </View>
    </ListItem>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
