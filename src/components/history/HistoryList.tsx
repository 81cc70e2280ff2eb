import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordRow } from '@/components/record/RecordRow';
import {
  getRowPosition,
  ListGroup,
  SectionLabel,
  useContentPadding,
  type RowPosition,
} from '@/components/ui';
import type { HistoryFilter } from '@/db/records/historyFilter';
import type { HistoryPage } from '@/db/records/historyQueries';
import type { RecordView } from '@/db/records/recordQueries';
import { getMonth, type CalendarMonth } from '@/domain/calendarDate';
import {
  MAX_LOADED_PAGE_COUNT,
  type HistoryPagesQuery,
  type HistorySummary,
} from '@/hooks/records/useHistory';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { HistorySummaryHeader } from './HistorySummaryHeader';

type HistoryItem =
  | { type: 'month'; key: CalendarMonth }
  | { type: 'record'; key: string; view: RecordView; position: RowPosition };

function buildItems(pages: HistoryPage[]): HistoryItem[] {
  const views = pages.flatMap((page) => page.records);
  const viewsByMonth = groupBy(views, (view) => getMonth(view.record.date));
  return Object.entries(viewsByMonth).flatMap(([month, monthViews]): HistoryItem[] => [
    { type: 'month', key: month },
    ...monthViews.map((view, index) => ({
      type: 'record' as const,
      key: view.record.id,
      view,
      position: getRowPosition(index, monthViews.length),
    })),
  ]);
}

interface HistoryListProps {
  filter: HistoryFilter;
  query: HistoryPagesQuery;
  pages: HistoryPage[];
  /** Undefined while the totals load; the rows do not wait for them. */
  summary: HistorySummary | undefined;
}

export function HistoryList({ filter, query, pages, summary }: HistoryListProps): ReactElement {
  const { formatMoney, formatMonth } = useFormatter();
  const isOneVehicle = filter.vehicleId !== undefined;
  const padding = useContentPadding({ hasFloatingAction: isOneVehicle });
  const items = useMemo(() => buildItems(pages), [pages]);
  const list = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'record') {
      return (
        <ListGroup position={item.position}>
          <RecordRow isYearHidden view={item.view} showsVehicle={!isOneVehicle} />
        </ListGroup>
      );
    }
    const spendMinor = summary?.spendMinorByMonth[item.key];
    return (
      <View style={styles.month}>
        <SectionLabel
          title={formatMonth(item.key)}
          detail={spendMinor === undefined ? undefined : formatMoney(spendMinor)}
        />
      </View>
    );
  }

  // A page request would cancel a refetch that is under way, and leave outdated rows.
  const fetchOptions = { cancelRefetch: false };
  return (
    <FlashList
      ref={list}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <View style={styles.header}>{summary && <HistorySummaryHeader summary={summary} />}</View>
      }
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Only while pages are being dropped: otherwise it would scroll a new first record out of view.
      maintainVisibleContentPosition={{ disabled: pages.length < MAX_LOADED_PAGE_COUNT }}
      onEndReached={() => query.hasNextPage && query.fetchNextPage(fetchOptions)}
      onEndReachedThreshold={2}
      onStartReached={() => query.hasPreviousPage && query.fetchPreviousPage(fetchOptions)}
      onStartReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  // Reserves the line of the totals, which arrive after the rows.
  header: { minHeight: spacing.md },
  month: { paddingTop: spacing.sm },
});
