import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, OptionSheet, SearchField, Text } from '@/components/ui';
import { GARAGE_SORT_KEYS } from '@/domain/garage';
import type { GarageList } from '@/hooks/vehicles/useGarageList';
import { spacing } from '@/theme';

export function FleetControls({ list }: { list: GarageList }): ReactElement {
  const { t } = useTranslation();
  const [isSortVisible, setIsSortVisible] = useState(false);
  return (
    <>
      <SearchField label={t('garage.search')} value={list.search} onChangeText={list.setSearch} />
      <View style={styles.row}>
        <Text variant="secondary" tone="subtle">
          {t('garage.vehicleCount', { count: list.owned.length })}
        </Text>
        <Chip
          hasMenu
          icon="swap-vertical"
          label={t(`garage.sort.${list.sortKey}`)}
          aria-label={`${t('garage.sort.title')}: ${t(`garage.sort.${list.sortKey}`)}`}
          onPress={() => setIsSortVisible(true)}
        />
      </View>
      <OptionSheet
        isVisible={isSortVisible}
        title={t('garage.sort.title')}
        options={GARAGE_SORT_KEYS.map((value) => ({ value, label: t(`garage.sort.${value}`) }))}
        value={list.sortKey}
        onSelect={list.setSortKey}
        onClose={() => setIsSortVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
