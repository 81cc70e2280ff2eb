import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openRecordForm } from '@/components/record/recordNavigation';
import {
  EmptyState,
  getRowPosition,
  ListGroup,
  ListRow,
  QueryBoundary,
  SearchField,
  Section,
  SectionLabel,
  useContentPadding,
} from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { hasInterval } from '@/domain/itemHealth';
import { usePartGroups } from '@/hooks/health/useReplacements';
import { getItemName } from '@/i18n/healthPhrases';
import { spacing } from '@/theme';

import { getItemIcon } from './healthAppearance';
import { openItemGuide } from './healthNavigation';
import { PartGroupRow } from './PartGroupRow';
import { ReplacementTimeline } from './ReplacementTimeline';

export function PartTimelineList({ summary }: { summary: VehicleHealthSummary }): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const vehicleId = summary.vehicle.id;
  const [search, setSearch] = useState('');
  const [expandedName, setExpandedName] = useState<string | null>(null);
  const { query, loadMore } = usePartGroups(vehicleId, search);
  const itemsWithoutInterval = summary.health.items.filter((item) => !hasInterval(item));

  const itemTimelines = itemsWithoutInterval.length > 0 && (
    <Section title={t('health.parts.withoutInterval')}>
      {itemsWithoutInterval.map((item) => (
        <ListGroup key={item.id}>
          <ListRow
            title={getItemName(item, t)}
            icon={getItemIcon(item.key)}
            hasChevron
            onPress={() => openItemGuide(item)}
          />
          <ReplacementTimeline summary={summary} subject={{ itemKey: item.key }} />
        </ListGroup>
      ))}
    </Section>
  );
  const emptyState =
    search === '' ? (
      <EmptyState
        isCompact={itemsWithoutInterval.length > 0}
        icon="cog-outline"
        title={t('health.parts.emptyTitle')}
        message={t('health.parts.emptyMessage')}
        action={{
          label: t('record.add'),
          icon: 'add',
          onPress: () => openRecordForm(vehicleId),
        }}
      />
    ) : (
      <EmptyState
        isCompact
        icon="search-outline"
        title={t('health.parts.noMatchTitle')}
        message={t('health.parts.noMatchMessage')}
      />
    );

  return (
    <QueryBoundary query={query}>
      {({ rows }) => (
        <FlashList
          data={rows}
          extraData={expandedName}
          keyExtractor={(group) => group.normalizedName}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[styles.content, padding]}
          onEndReached={loadMore}
          ListHeaderComponent={
            <View style={styles.header}>
              {(rows.length > 0 || search !== '' || query.isPlaceholderData) && (
                <SearchField
                  label={t('health.parts.search')}
                  value={search}
                  onChangeText={setSearch}
                />
              )}
              {search === '' && itemTimelines}
              {rows.length > 0 && <SectionLabel title={t('health.parts.replaced')} />}
            </View>
          }
          ListEmptyComponent={emptyState}
          renderItem={({ item: group, index }) => (
            <PartGroupRow
              summary={summary}
              group={group}
              position={getRowPosition(index, rows.length)}
              isExpanded={group.normalizedName === expandedName}
              onToggle={() =>
                setExpandedName(group.normalizedName === expandedName ? null : group.normalizedName)
              }
            />
          )}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.md },
});
