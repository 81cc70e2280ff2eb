import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PeriodChip } from '@/components/period/PeriodPicker';
import { ListGroup, ListRow, Text } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicle/VehiclePickerSheet';
import type { Vehicle } from '@/domain/model';
import { ALL_TIME, type Period } from '@/domain/period';
import { useArchiveCounts, useRecordCount } from '@/hooks/export/useExportQueries';
import { useArchiveExport, useCsvExport } from '@/hooks/export/useExports';
import { useFormatter } from '@/hooks/useFormatter';
import { MAX_ARCHIVE_GIGABYTES } from '@/services/export/archive/archiveFormat';
import { spacing } from '@/theme';

import { ExportCard } from './ExportCard';
import { ExportControls } from './ExportControls';

interface ScopeProps {
  /** Undefined selects all vehicles. */
  vehicle: Vehicle | undefined;
}

function ArchiveCard({ vehicle }: ScopeProps): ReactElement {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const { data: counts } = useArchiveCounts(vehicle?.id);
  const task = useArchiveExport(vehicle);
  const content =
    counts &&
    [
      t('export.counts.vehicles', getCountValues(counts.vehicle)),
      t('import.counts.records', getCountValues(counts.serviceRecord)),
      ...(counts.photo > 0 ? [t('export.counts.photos', getCountValues(counts.photo))] : []),
    ].join(' · ');
  return (
    <ExportCard
      icon="archive-outline"
      title={t('export.archive.title')}
      content={content}
      message={t('export.archive.message')}
    >
      <ExportControls
        task={task}
        label={t('export.archive.action')}
        limitMessage={t('export.archive.tooLarge', { gigabytes: MAX_ARCHIVE_GIGABYTES })}
      />
    </ExportCard>
  );
}

function CsvCard({ vehicle }: ScopeProps): ReactElement {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const [period, setPeriod] = useState<Period>(ALL_TIME);
  const { data: recordCount } = useRecordCount(vehicle?.id, period);
  const task = useCsvExport(vehicle, period);
  const describeCount = (count: number): string =>
    count === 0 ? t('export.noRecords') : t('import.counts.records', getCountValues(count));
  return (
    <ExportCard
      icon="grid-outline"
      title={t('export.csv.title')}
      content={recordCount === undefined ? undefined : describeCount(recordCount)}
      message={t('export.csv.message')}
    >
      <View style={styles.period}>
        <Text variant="label" tone="subtle">
          {t('period.label')}
        </Text>
        <PeriodChip value={period} onChange={setPeriod} />
      </View>
      <ExportControls task={task} variant="secondary" label={t('export.csv.action')} />
    </ExportCard>
  );
}

function ReportRow({ vehicle, vehicles }: ScopeProps & { vehicles: Vehicle[] }): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openReport = (vehicleId: string): void => router.push(`/vehicles/${vehicleId}/report`);
  return (
    <>
      <ListGroup>
        <ListRow
          hasChevron
          icon="document-text-outline"
          title={t('export.report.title')}
          subtitle={t('export.report.message')}
          onPress={() => (vehicle ? openReport(vehicle.id) : setIsPickerVisible(true))}
        />
      </ListGroup>
      <VehiclePickerSheet
        isVisible={isPickerVisible}
        title={t('export.report.chooseVehicle')}
        vehicles={vehicles}
        onSelect={openReport}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

export function ExportOptions({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  const { t } = useTranslation();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const vehicle = vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === vehicleId);
  return (
    <>
      {vehicles.length > 1 && (
        <ListGroup>
          <ListRow
            hasChevron
            icon="car-sport-outline"
            title={t('export.vehicle')}
            detail={vehicle?.name ?? t('vehicle.all')}
            onPress={() => setIsPickerVisible(true)}
          />
        </ListGroup>
      )}
      <ArchiveCard vehicle={vehicle} />
      <CsvCard vehicle={vehicle} />
      <ReportRow vehicle={vehicle} vehicles={vehicles} />
      <VehiclePickerSheet
        isVisible={isPickerVisible}
        title={t('export.vehicle')}
        vehicles={vehicles}
        selectedId={vehicle?.id ?? null}
        onSelect={setVehicleId}
        onSelectAll={() => setVehicleId(null)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
