import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface ShareRowProps {
  label: string;
  spendMinor: number;
  totalMinor: number;
  color: string;
  onPress: () => void;
}

const ONE_PERCENT = 0.01;

/** One part of a total, as an amount, a percentage and a bar. It opens its records. */
export function ShareRow(props: ShareRowProps): ReactElement {
  const { label, spendMinor, totalMinor, color, onPress } = props;
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const share = totalMinor === 0 ? 0 : spendMinor / totalMinor;
  const isBelowOnePercent = share > 0 && share < ONE_PERCENT;

  return (
    <Touchable
      accessibilityHint={t('statistics.opensHistory')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="label" style={styles.name}>
          {label}
        </Text>
        <View style={styles.figures}>
          <Text variant="caption" tone="subtle">
            {isBelowOnePercent ? `<${formatPercent(ONE_PERCENT)}` : formatPercent(share)}
          </Text>
          <Text variant="label" weight="semibold">
            {formatMoney(spendMinor)}
          </Text>
        </View>
      </View>
      <ProgressBar value={isBelowOnePercent ? ONE_PERCENT : share} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
