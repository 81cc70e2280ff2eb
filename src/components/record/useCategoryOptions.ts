import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import { RECORD_CATEGORIES, type RecordCategory } from '@/domain/model';

import { CATEGORY_ICONS } from './categoryIcons';

/** The categories as options of an `OptionSheet`. */
export function useCategoryOptions(): { value: RecordCategory; label: string; icon: IconName }[] {
  const { t } = useTranslation();
  return RECORD_CATEGORIES.map((category) => ({
    value: category,
    label: t(`record.category.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
}
