import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrencyChangeSheet } from '@/components/settings/CurrencyChangeSheet';
import {
  closeScreen,
  EmptyState,
  getRowPosition,
  ListGroup,
  OptionRow,
  Screen,
  SearchField,
  useContentPadding,
} from '@/components/ui';
import { useCurrency } from '@/hooks/useCurrency';
import { listCurrencies, searchCurrencies } from '@/i18n/currencies';
import { spacing } from '@/theme';

export function CurrencyPage(): ReactElement {
  const { t, i18n } = useTranslation();
  const currentCode = useCurrency();
  const padding = useContentPadding();
  const [query, setQuery] = useState('');
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const currencies = useMemo(() => listCurrencies(i18n.language), [i18n.language]);
  const matches = searchCurrencies(currencies, query, currentCode);

  return (
    <Screen title={t('settings.currency.title')} isScrollable={false}>
      <SearchField
        label={t('settings.currency.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={matches}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...padding, paddingTop: 0 }}
        renderItem={({ item: { code, name }, index }) => (
          <ListGroup position={getRowPosition(index, matches.length)}>
            <OptionRow
              title={name}
              detail={code}
              isSelected={code === currentCode}
              onPress={() => (code === currentCode ? closeScreen() : setSelectedCode(code))}
            />
          </ListGroup>
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search-outline"
            title={t('settings.currency.noResults')}
            message={t('settings.currency.noResultsHint')}
          />
        }
      />
      <CurrencyChangeSheet
        currency={selectedCode}
        onClose={() => setSelectedCode(null)}
        onSaved={closeScreen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.lg, marginBottom: spacing.md },
});
