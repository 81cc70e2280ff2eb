import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportControls } from '@/components/export/ExportControls';
import { StatisticsContent } from '@/components/statistics/StatisticsContent';
import { IconButton, QueryBoundary, Screen } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicle/VehiclePickerSheet';
import type { Vehicle } from '@/domain/model';
import { LAST_12_MONTHS } from '@/domain/period';
import { useStatistics } from '@/hooks/analytics/useAnalyticsQueries';
import { useCsvExport } from '@/hooks/export/useExports';
import { useSetting } from '@/hooks/useSetting';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

import { NotFoundPage } from './NotFoundPage';

/** Serves one vehicle, or all of them on the route without a `vehicleId`. */
export function StatisticsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicles();
  if (query.data) return <StatisticsScreen vehicles={query.data} />;
  return (
    <Screen title={t('statistics.title')}>
      <QueryBoundary query={query} />
    </Screen>
  );
}

function StatisticsScreen({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ vehicleId?: string }>();
  // State rather than navigation, so that the period stays when the vehicle changes.
  const [vehicleId, setVehicleId] = useState(params.vehicleId ?? null);
  const [period, setPeriod] = useState(LAST_12_MONTHS);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [garageUnit] = useSetting('distanceUnit');
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const query = useStatistics(vehicle?.id, period, vehicle?.unit ?? garageUnit);
  const csvExport = useCsvExport(vehicle, period);
  if (vehicleId !== null && vehicle === undefined) return <NotFoundPage />;

  return (
    <Screen
      title={t('statistics.title')}
      subtitle={vehicle?.name ?? t('vehicle.all')}
      actions={
        vehicles.length > 1 && (
          <IconButton
            icon="car-outline"
            label={t('statistics.chooseVehicle')}
            onPress={() => setIsSheetVisible(true)}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(statistics) => (
          <>
            <StatisticsContent statistics={statistics} period={period} onPeriodChange={setPeriod} />
            {statistics.total.recordCount > 0 && (
              <ExportControls
                task={csvExport}
                variant="secondary"
                label={t('statistics.exportPeriod')}
              />
            )}
          </>
        )}
      </QueryBoundary>
      <VehiclePickerSheet
        isVisible={isSheetVisible}
        title={t('statistics.chooseVehicle')}
        vehicles={vehicles}
        selectedId={vehicleId}
        onSelect={setVehicleId}
        onSelectAll={() => setVehicleId(null)}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
