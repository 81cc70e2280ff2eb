import { xor } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Section, Text } from '@/components/ui';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';
import { getItemName } from '@/i18n/healthPhrases';

export const ItemsSection = memo(function ItemsSection({
  form,
  session,
}: RecordSectionProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'itemKeys' });
  return (
    <Section title={t('record.form.items')}>
      <ChipGroup label={t('record.form.items')}>
        {session.items.map((item) => (
          <Chip
            key={item.key}
            role="checkbox"
            label={getItemName(item, t)}
            isSelected={field.value.includes(item.key)}
            onPress={() => field.onChange(xor(field.value, [item.key]))}
          />
        ))}
      </ChipGroup>
      {field.value.includes('tires') && (
        <Text variant="caption" tone="subtle">
          {t('record.form.itemsHint')}
        </Text>
      )}
    </Section>
  );
});
