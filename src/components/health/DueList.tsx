import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  EmptyState,
  getRowPosition,
  ListGroup,
  SectionLabel,
  useContentPadding,
} from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { listDueItems } from '@/domain/dueItems';
import { useFormatter } from '@/hooks/useFormatter';

import { AttentionRow } from './AttentionRow';
import { StaleOdometerPrompt } from './StaleOdometerPrompt';

export function DueList({ summaries }: { summaries: VehicleHealthSummary[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const padding = useContentPadding();
  const dueItems = listDueItems(summaries);
  const rows = (['overdue', 'due_soon'] as const).flatMap((status) =>
    dueItems
      .filter(({ item }) => item.status === status)
      .map((dueItem, index, section) => ({ ...dueItem, index, sectionSize: section.length })),
  );

  const prompt = <StaleOdometerPrompt summaries={summaries} />;

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.empty, padding]}>
        {prompt}
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('health.attention.nothingDue')}
          message={t('health.due.emptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => item.id}
      getItemType={({ index }) => (index === 0 ? 'sectionStart' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={prompt}
      renderItem={({ item: { vehicle, item, index, sectionSize } }) => (
        <>
          {index === 0 && (
            <SectionLabel
              title={t(`health.status.${item.status}`)}
              detail={formatter.formatInteger(sectionSize)}
            />
          )}
          <ListGroup position={getRowPosition(index, sectionSize)}>
            <AttentionRow item={item} unit={vehicle.unit} vehicleName={vehicle.name} />
          </ListGroup>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
