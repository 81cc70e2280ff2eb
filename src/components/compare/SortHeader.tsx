import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { COMPARISON_FIGURES, isAscending, type ComparisonOrder } from '@/domain/comparison';
import type { DistanceUnit } from '@/domain/model';
import { useFigureText } from '@/hooks/analytics/useFigureText';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { columnStyles } from './columns';

interface SortHeaderProps {
  order: ComparisonOrder;
  unit: DistanceUnit;
  onChange: (order: ComparisonOrder) => void;
}

/** A column sorts best first, and reverses on the next press. */
export function SortHeader({ order, unit, onChange }: SortHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getLabel } = useFigureText(unit);
  const direction = isAscending(order) ? 'ascending' : 'descending';
  const directionIcon = isAscending(order) ? 'arrow-up' : 'arrow-down';

  return (
    <View style={[columnStyles.row, styles.header, { backgroundColor: colors.background }]}>
      {COMPARISON_FIGURES.map((figure) => {
        const isActive = figure === order.figure;
        const tone = isActive ? 'primary' : 'subtle';
        const label = getLabel(figure);
        return (
          <Touchable
            key={figure}
            aria-label={t(`analytics.compare.sort.${isActive ? direction : 'inactive'}`, { label })}
            onPress={() => onChange({ figure, isBestFirst: !isActive || !order.isBestFirst })}
            style={[columnStyles[figure], styles.button]}
          >
            <Text
              variant="caption"
              weight="semibold"
              tone={tone}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
            <Icon name={isActive ? directionIcon : 'swap-vertical'} size={14} tone={tone} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg + 1 },
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
