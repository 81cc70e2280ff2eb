import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getMonth, getYear, listMonths, type CalendarMonth } from '@/domain/calendarDate';
import { MIN_VEHICLE_YEAR } from '@/domain/limits';
import { useFormatter } from '@/hooks/useFormatter';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

const COLUMN_COUNT = 4;

interface MonthGridProps {
  label: string;
  /** Empty when no month is selected. */
  value: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

/** Selects a month up to the current one. The platforms' date pickers have no month-only mode. */
export function MonthGrid({ label, value, onChange }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const currentMonth = getMonth(useCurrentDate());
  const [year, setYear] = useState(getYear(value || currentMonth));

  function renderMonth(month: CalendarMonth): ReactElement {
    const isSelected = month === value;
    return (
      <Touchable
        key={month}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatter.formatMonth(month)}
        disabled={month > currentMonth}
        onPress={() => onChange(month)}
        style={[
          styles.month,
          isSelected
            ? { backgroundColor: colors.primaryTint, borderColor: colors.primaryText }
            : { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised },
        ]}
      >
        <Text variant="label" tone={isSelected ? 'primary' : 'default'} maxFontSizeMultiplier={1.5}>
          {formatter.formatMonthName(month, 'short')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('health.setup.previousYear')}
          disabled={year <= MIN_VEHICLE_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('health.setup.nextYear')}
          disabled={year >= getYear(currentMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {chunk(listMonths(`${year}-01-01`, `${year}-12-01`), COLUMN_COUNT).map((months) => (
          <View key={months[0]} style={styles.monthRow}>
            {months.map(renderMonth)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  monthRow: { flexDirection: 'row', gap: spacing.xs },
  month: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
