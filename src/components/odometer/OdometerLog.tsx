import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  ErrorState,
  getRowPosition,
  ListGroup,
  ListRow,
  SectionLabel,
  useContentPadding,
  useDiscardConfirmation,
} from '@/components/ui';
import type { Stored } from '@/db/syncedRows';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { countDaysBetween } from '@/domain/calendarDate';
import type { OdometerReading } from '@/domain/model';
import { useReadingForm, useReadingSave } from '@/hooks/odometer/useReadingForm';
import { useReadings } from '@/hooks/odometer/useReadings';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { ReadingEditor } from './ReadingEditor';
import { ReadingFields } from './ReadingFields';

/** The form for a new reading, above the list of earlier ones. */
export function OdometerLog({ summary }: { summary: VehicleSummary }): ReactElement {
  const { vehicle, currentOdometer } = summary;
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const padding = useContentPadding();
  const { query, loadMore } = useReadings(vehicle.id);
  const readings = query.data?.rows ?? [];
  const [editedReading, setEditedReading] = useState<Stored<OdometerReading> | null>(null);
  const closeEditor = (): void => setEditedReading(null);

  const form = useReadingForm(vehicle, null);
  const { discardSheet, leaveForm } = useDiscardConfirmation(form.formState.isDirty);
  const formSave = useReadingSave(vehicle, null, () => leaveForm());

  function describeProgress(
    reading: OdometerReading,
    previous: OdometerReading | undefined,
  ): string | undefined {
    if (!previous || previous.value >= reading.value) return undefined;
    return t('odometer.progress', {
      distance: formatDistance(reading.value - previous.value, vehicle.unit),
      count: Math.max(1, countDaysBetween(previous.date, reading.date)),
    });
  }

  const header = (
    <View style={styles.header}>
      <ReadingFields
        autoFocus
        form={form}
        formSave={formSave}
        unit={vehicle.unit}
        hint={t('odometer.currentHint', { value: formatDistance(currentOdometer, vehicle.unit) })}
      />
      {readings.length > 0 && <SectionLabel title={t('odometer.readings')} />}
      {query.isError && <ErrorState isCompact onRetry={() => query.refetch()} />}
    </View>
  );

  return (
    <>
      <FlashList
        data={readings}
        keyExtractor={(reading) => reading.id}
        renderItem={({ item, index }) => (
          <ListGroup position={getRowPosition(index, readings.length)}>
            <ListRow
              hasChevron
              title={formatDistance(item.value, vehicle.unit)}
              subtitle={describeProgress(item, readings[index + 1])}
              detail={formatDate(item.date)}
              onPress={() => setEditedReading(item)}
            />
          </ListGroup>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={padding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadMore}
      />
      <BottomSheet
        isVisible={editedReading !== null}
        title={t('odometer.editReading')}
        onClose={closeEditor}
      >
        {editedReading && (
          <ReadingEditor
            key={editedReading.revision}
            vehicle={vehicle}
            reading={editedReading}
            onDone={closeEditor}
          />
        )}
      </BottomSheet>
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});
