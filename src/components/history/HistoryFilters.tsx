import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PeriodChip } from '@/components/period/PeriodPicker';
import { useCategoryOptions } from '@/components/record/useCategoryOptions';
import { Chip, ChipGroup, OptionSheet, SearchField } from '@/components/ui';
import type { RecordCategory } from '@/domain/model';
import type { HistorySelection } from '@/hooks/records/useHistoryFilter';
import { spacing } from '@/theme';

interface HistoryFiltersProps {
  selection: HistorySelection;
  onChange: (changes: Partial<HistorySelection>) => void;
}

export function HistoryFilters({ selection, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { searchText, category, period } = selection;

  return (
    <View style={styles.filters}>
      <SearchField
        label={t('history.search')}
        value={searchText}
        onChangeText={(text) => onChange({ searchText: text })}
      />
      <ChipGroup>
        <Chip
          hasMenu
          label={category ? t(`record.category.${category}`) : t('history.allCategories')}
          isSelected={category !== null}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
        />
        <PeriodChip value={period} onChange={(value) => onChange({ period: value })} />
      </ChipGroup>
      <OptionSheet<RecordCategory | null>
        isVisible={isSheetVisible}
        title={t('record.field.category')}
        options={[
          { value: null, label: t('history.allCategories'), icon: 'albums-outline' },
          ...categoryOptions,
        ]}
        value={category}
        onSelect={(value) => onChange({ category: value })}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
