import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListItem, ProgressBar, Text } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { forecastDueDate, type VehicleUsage } from '@/domain/forecast';
import type { ItemHealth } from '@/domain/itemHealth';
import type { DistanceUnit } from '@/domain/model';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useFormatter } from '@/hooks/useFormatter';
import { getItemName } from '@/i18n/healthPhrases';
import { spacing } from '@/theme';

import { getItemIcon, STATUS_TONES } from './healthAppearance';
import { openItemGuide } from './healthNavigation';
import { StatusBadge } from './StatusBadge';

interface HealthItemRowProps {
  item: ItemHealth;
  unit: DistanceUnit;
  usage: VehicleUsage | null;
}

export function HealthItemRow({ item, unit, usage }: HealthItemRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const phrases = useHealthPhrases();
  const currentDate = useCurrentDate();
  const name = getItemName(item, t);
  const tone = STATUS_TONES[item.status];

  const details = [
    item.missingInput === 'service'
      ? t('health.page.notLogged', { intervals: phrases.describeIntervals(item, unit) })
      : phrases.describeRemaining(item, unit),
  ];
  // An item with a calendar interval already shows its remaining time.
  const forecast = item.calendar === null ? forecastDueDate(item, usage) : null;
  if (forecast !== null && forecast.date > currentDate) {
    details.push(
      t('health.forecast.short', { month: formatter.formatMonth(forecast.date, 'short') }),
    );
  }

  return (
    <ListItem
      aria-label={[name, phrases.getStatusLabel(item.status), ...details].join(', ')}
      onPress={() => openItemGuide(item)}
    >
      <IconTile icon={getItemIcon(item.key)} tone={tone} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text weight="medium" style={styles.name}>
            {name}
          </Text>
          <StatusBadge status={item.status} variant="plain" />
        </View>
        {item.status !== 'unknown' && <ProgressBar value={item.wear} tone={tone} />}
        <Text variant="caption" tone="subtle">
          {details.join(' · ')}
        </Text>
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
