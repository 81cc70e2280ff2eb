import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { useIsTextLarge } from '@/components/ui';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';
import { spacing } from '@/theme';

import { SuggestionChips } from './SuggestionChips';

interface VendorSectionProps extends RecordSectionProps {
  /** A narrow field that shares the row, and wraps below it when the row is too narrow. */
  trailing: ReactNode;
}

export function VendorSection({ form, session, trailing }: VendorSectionProps): ReactElement {
  const { t } = useTranslation();
  const vendor = useWatch({ control: form.control, name: 'vendor' });
  const isTextLarge = useIsTextLarge();
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.vendor, isTextLarge && styles.fullWidthVendor]}>
          <FormTextField
            control={form.control}
            name="vendor"
            label={t('record.field.vendor')}
            placeholder={t('record.form.vendorPlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
        {trailing}
      </View>
      <SuggestionChips
        names={session.suggestions.vendors}
        text={vendor}
        onSelect={(name) => form.setValue('vendor', name, { shouldValidate: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  vendor: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  fullWidthVendor: { flexBasis: '100%' },
});
