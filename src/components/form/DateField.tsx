import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { parseDateText } from '@/domain/dateText';
import { useFormatter } from '@/hooks/useFormatter';

import { FormTextField, type FormFieldProps } from './FormTextField';
import { createDateMask } from './inputMasks';
import { useDatePicker } from './useDatePicker';

interface DateFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  /** Lets the calendar offer dates after the current one. */
  allowsFuture?: boolean;
}

/** For the `date` and `pastDate` schemas. Fill it with `formatDateInput`. */
export function DateField<Values extends FieldValues, Output>({
  allowsFuture = false,
  ...props
}: DateFieldProps<Values, Output>): ReactElement {
  const { control, name, label, onChangeText } = props;
  const { t } = useTranslation();
  const { datePattern, formatDateInput } = useFormatter();
  const currentDate = useCurrentDate();
  const { field } = useController({ control, name });

  const typedDate = parseDateText(field.value, datePattern.order);
  const isSelectable = typedDate.ok && (allowsFuture || typedDate.value <= currentDate);
  const { openPicker, pickerSheet } = useDatePicker({
    title: label,
    date: isSelectable ? typedDate.value : currentDate,
    maximumDate: allowsFuture ? undefined : currentDate,
    onSelect(date) {
      const text = formatDateInput(date);
      field.onChange(text);
      onChangeText?.(text);
    },
  });

  return (
    <>
      <FormTextField
        inputMode="numeric"
        selectTextOnFocus
        mask={(text) => createDateMask(datePattern, text)}
        placeholder={datePattern.order
          .map((part) => t(`validation.dateField.placeholder.${part}`))
          .join(datePattern.separator)}
        action={
          <IconButton
            icon="calendar-outline"
            size={20}
            label={t('validation.dateField.openCalendar', { label })}
            onPress={openPicker}
          />
        }
        {...props}
      />
      {pickerSheet}
    </>
  );
}
