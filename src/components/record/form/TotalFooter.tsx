import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/form/AmountField';
import { Field, Text, Touchable, useIsTextLarge } from '@/components/ui';
import { previewAmount, previewCalculatedTotal } from '@/hooks/records/recordFormValues';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';
import { useFormatter } from '@/hooks/useFormatter';
import { CONTROL_HEIGHT, spacing } from '@/theme';

interface TotalFooterProps extends Pick<RecordSectionProps, 'form'> {
  /** The Save button. */
  children: ReactNode;
}

/** The total beside the Save button. A tap turns it into a field; a typed amount overrides it. */
export function TotalFooter({ form: { control }, children }: TotalFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const [isFocused, setIsFocused] = useState(false);
  const [parts, labor, total] = useWatch({ control, name: ['parts', 'labor', 'total'] });
  const error = useFormState({ control, name: 'total' }).errors.total?.message;

  const calculatedMinor = previewCalculatedTotal({ parts, labor });
  const totalMinor = total.trim() === '' ? calculatedMinor : previewAmount(total);

  return (
    // The message is below the whole row, because the field is too narrow for it.
    <Field error={error}>
      <View style={styles.row}>
        {isFocused || totalMinor === null ? (
          <AmountField
            selectTextOnFocus
            autoFocus={isFocused}
            control={control}
            name="total"
            label={t('record.field.total')}
            placeholder={formatAmountInput(calculatedMinor)}
            error={undefined}
            aria-invalid={error !== undefined}
            style={isTextLarge ? styles.fullWidthField : styles.totalField}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        ) : (
          <Touchable
            aria-label={t('record.form.editTotal', { amount: formatMoney(totalMinor) })}
            style={styles.totalButton}
            onPress={() => setIsFocused(true)}
          >
            <Text variant="caption" tone="subtle">
              {t('record.form.totalHint')}
            </Text>
            <Text variant="title">{formatMoney(totalMinor)}</Text>
          </Touchable>
        )}
        <View style={styles.action}>{children}</View>
      </View>
    </Field>
  );
}

const COLUMN_WIDTH = 130;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
  totalField: { flexGrow: 1, flexBasis: COLUMN_WIDTH },
  fullWidthField: { width: '100%' },
  totalButton: {
    flexGrow: 1,
    minWidth: COLUMN_WIDTH,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
  },
  action: { flexGrow: 1, minWidth: COLUMN_WIDTH },
});
