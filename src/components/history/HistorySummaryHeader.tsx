import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Stat, StatRow, Text } from '@/components/ui';
import { calculateCostPerDistance } from '@/domain/costPerDistance';
import type { HistorySummary } from '@/hooks/records/useHistory';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

/** The count and spend of the filter, and for a period its distance and rate too. */
export function HistorySummaryHeader({ summary }: { summary: HistorySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatRate, getCountValues } = useFormatter();
  const { recordCount, spendMinor, distance, unit } = summary;
  const countText = t('history.recordCount', getCountValues(recordCount));

  return (
    <View>
      {distance !== null && (
        <Card style={styles.card}>
          <StatRow>
            <Stat label={t('history.spend')} value={formatMoney(spendMinor)} />
            <Stat label={t('history.distance')} value={formatDistance(distance, unit)} />
            <Stat
              label={t(`vehicle.costPer.${unit}`)}
              value={formatRate(calculateCostPerDistance(spendMinor, distance))}
            />
          </StatRow>
        </Card>
      )}
      <Text aria-live="polite" variant="secondary" tone="subtle">
        {distance === null ? `${countText} · ${formatMoney(spendMinor)}` : countText}
      </Text>
      {summary.hasPreviousOwnerRecords && (
        <Text variant="caption" tone="subtle">
          {t('history.previousOwnerExcluded')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
