import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipGroup, OptionSheet } from '@/components/ui';
import type { RecordCategory } from '@/domain/model';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';

import { useCategoryOptions } from '../useCategoryOptions';

const COMMON_CATEGORIES: RecordCategory[] = ['maintenance', 'repair'];

export const CategorySection = memo(function CategorySection({
  form,
}: Pick<RecordSectionProps, 'form'>): ReactElement {
  const { t } = useTranslation();
  const options = useCategoryOptions();
  const { field } = useController({ control: form.control, name: 'category' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCommon = COMMON_CATEGORIES.includes(field.value);

  return (
    <>
      <ChipGroup label={t('record.field.category')}>
        {COMMON_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`record.category.${category}`)}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
        <Chip
          hasMenu
          label={isCommon ? t('record.form.moreCategories') : t(`record.category.${field.value}`)}
          isSelected={!isCommon}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
        />
      </ChipGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('record.field.category')}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
