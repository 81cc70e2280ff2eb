import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';

import { SuggestionChips } from './SuggestionChips';

export function VendorSection({ form, session }: RecordSectionProps): ReactElement {
  const { t } = useTranslation();
  const vendor = useWatch({ control: form.control, name: 'vendor' });
  return (
    <View>
      <FormTextField
        control={form.control}
        name="vendor"
        label={t('record.field.vendor')}
        placeholder={t('record.form.vendorPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SuggestionChips
        names={session.suggestions.vendors}
        text={vendor}
        onSelect={(name) => form.setValue('vendor', name, { shouldValidate: true })}
      />
    </View>
  );
}
