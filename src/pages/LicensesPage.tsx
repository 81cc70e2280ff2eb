import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomSheet,
  getRowPosition,
  ListGroup,
  ListRow,
  Screen,
  Text,
  useContentPadding,
} from '@/components/ui';
import { spacing } from '@/theme';

import licenses from '../../assets/generated/licenses.json';

const PACKAGES = licenses
  .flatMap(({ packages, text }) => packages.map((name) => ({ name, text })))
  .sort((first, second) => (first.name < second.name ? -1 : 1));

export function LicensesPage(): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const [selectedPackage, setSelectedPackage] = useState<(typeof PACKAGES)[number] | null>(null);
  return (
    <Screen title={t('legal.licenses.title')} isScrollable={false}>
      <FlashList
        data={PACKAGES}
        keyExtractor={(_item, index) => String(index)}
        contentContainerStyle={padding}
        ListHeaderComponent={<Text style={styles.summary}>{t('legal.licenses.summary')}</Text>}
        renderItem={({ item, index }) => (
          <ListGroup position={getRowPosition(index, PACKAGES.length)}>
            <ListRow hasChevron title={item.name} onPress={() => setSelectedPackage(item)} />
          </ListGroup>
        )}
      />
      <BottomSheet
        isVisible={selectedPackage !== null}
        title={selectedPackage?.name ?? ''}
        onClose={() => setSelectedPackage(null)}
      >
        <Text variant="secondary" tone="subtle">
          {selectedPackage?.text}
        </Text>
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.lg },
});
