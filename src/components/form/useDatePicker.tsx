import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/model';
import { useLocale } from '@/hooks/useLocale';

interface DatePickerOptions {
  title: string;
  date: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

interface DatePicker {
  openPicker: () => void;
  /** Render this anywhere in the form. */
  pickerSheet: ReactElement;
}

/** The platform's calendar: a dialog on Android, and inline in a bottom sheet on iOS. */
export function useDatePicker(options: DatePickerOptions): DatePicker {
  const { title, date, maximumDate, onSelect } = options;
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const locale = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const pickerProps = {
    value: toLocalDate(date),
    maximumDate: maximumDate === undefined ? undefined : toLocalDate(maximumDate),
    onValueChange: (_: unknown, value: Date) => onSelect(toCalendarDate(value)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetVisible(true);
  }

  function confirmDate(): void {
    setIsSheetVisible(false);
    onSelect(date);
  }

  // iOS also reports a change for each turn of the year wheel, so a change cannot close the sheet.
  const pickerSheet = (
    <BottomSheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={locale}
        themeVariant={scheme}
        accentColor={colors.primaryText}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={confirmDate} />
    </BottomSheet>
  );
  return { openPicker, pickerSheet };
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
