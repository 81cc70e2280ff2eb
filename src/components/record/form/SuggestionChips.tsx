import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui';
import { filterSuggestions } from '@/domain/suggestions';
import { spacing } from '@/theme';

interface SuggestionChipsProps {
  names: string[];
  /** What the field holds so far. */
  text: string;
  onSelect: (name: string) => void;
}

/** One scrolling line, so that it fits between a focused field and the keyboard. */
export function SuggestionChips({
  names,
  text,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = filterSuggestions(names, text);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          icon="time-outline"
          label={suggestion}
          aria-label={t('record.form.useSuggestion', { suggestion })}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends into the parent's padding, so that a chip is cut off at the edge and not before it.
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
