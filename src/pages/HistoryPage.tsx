import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { HistoryFilters } from '@/components/history/HistoryFilters';
import { HistoryList } from '@/components/history/HistoryList';
import { useAddRecordAction } from '@/components/record/useAddRecordAction';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useHistoryPages, useHistorySummary } from '@/hooks/records/useHistory';
import { EMPTY_SELECTION, useHistoryFilter } from '@/hooks/records/useHistoryFilter';
import { useSetting } from '@/hooks/useSetting';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

import { NotFoundPage } from './NotFoundPage';

/** Serves `/vehicles/[vehicleId]/history`, and `/history` for all vehicles. */
export function HistoryPage(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const [defaultUnit] = useSetting('distanceUnit');
  const vehicles = useVehicles().data;
  const vehicle = vehicles?.find(({ id }) => id === vehicleId);
  const { selection, updateSelection, filter, isFiltered } = useHistoryFilter(vehicleId);
  const { query: pagesQuery, ...paging } = useHistoryPages(filter);
  const summaryQuery = useHistorySummary(filter, vehicle?.unit ?? defaultUnit);
  const { addRecordAction, vehiclePicker } = useAddRecordAction(vehicles ?? [], vehicleId);
  if (vehicleId !== undefined && vehicles && !vehicle) return <NotFoundPage />;

  const pages = pagesQuery.data?.pages;
  const hasRecords = pages?.some((page) => page.records.length > 0) ?? false;
  const hasError = pagesQuery.isError || summaryQuery.isError;
  // While a changed filter loads, `pages` is the result of the previous one.
  const isLogEmpty =
    pagesQuery.isSuccess && !pagesQuery.isPlaceholderData && !hasRecords && !isFiltered;

  function renderPlaceholder(): ReactElement {
    if (hasError) {
      return (
        <ErrorState onRetry={() => Promise.all([pagesQuery.refetch(), summaryQuery.refetch()])} />
      );
    }
    if (pages === undefined) return <LoadingState />;
    return isLogEmpty ? (
      <EmptyState
        icon="receipt-outline"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={addRecordAction}
      />
    ) : (
      <EmptyState
        isCompact
        icon="search-outline"
        title={t('history.noResults.title')}
        message={t('history.noResults.message')}
        action={{
          label: t('history.noResults.action'),
          onPress: () => updateSelection(EMPTY_SELECTION),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('history.title')}
      subtitle={vehicleId === undefined ? t('vehicle.all') : vehicle?.name}
      isScrollable={false}
      floatingAction={hasRecords ? addRecordAction : undefined}
    >
      {!isLogEmpty && <HistoryFilters selection={selection} onChange={updateSelection} />}
      {pages && hasRecords && !hasError ? (
        <HistoryList filter={filter} pages={pages} summary={summaryQuery.data} {...paging} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ScrollView>
      )}
      {vehiclePicker}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
});
