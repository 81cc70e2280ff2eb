import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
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
import type { HistoryPages, HistorySummary } from '@/hooks/records/useHistory';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing, textStyles } from '@/theme';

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

interface HistoryListProps extends Pick<HistoryPages, 'loadPage' | 'isAtPageLimit'> {
  filter: HistoryFilter;
  pages: HistoryPage[];
  /** Undefined while the totals load; the rows do not wait for them. */
  summary: HistorySummary | undefined;
}

export function HistoryList(props: HistoryListProps): ReactElement {
  const { filter, pages, summary, loadPage, isAtPageLimit } = props;
  const { formatMoney, formatMonth } = useFormatter();
  const isOneVehicle = filter.vehicleId !== undefined;
  const padding = useContentPadding({ hasFloatingAction: isOneVehicle });
  const items = useMemo(() => buildItems(pages), [pages]);
  const list = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  // FlashList renders every row again when this function changes, as it would on each keystroke.
  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }): ReactElement => {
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
    },
    [formatMoney, formatMonth, isOneVehicle, summary],
  );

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
      // Only while pages are being evicted: otherwise it would scroll a new first record out of view.
      maintainVisibleContentPosition={{ disabled: !isAtPageLimit }}
      onEndReached={() => loadPage('older')}
      onEndReachedThreshold={2}
      onStartReached={() => loadPage('newer')}
      onStartReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  // Reserves the line of the totals, which arrive after the rows.
  header: { minHeight: textStyles.secondary.lineHeight },
  month: { paddingTop: spacing.sm },
});
