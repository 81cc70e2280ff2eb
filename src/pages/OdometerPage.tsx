import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OdometerLog } from '@/components/odometer/OdometerLog';
import { useVehicleSummary } from '@/hooks/vehicles/useVehicles';

import { VehicleScreen } from './VehicleScreen';

export function OdometerPage(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useVehicleSummary(vehicleId);

  return (
    <VehicleScreen title={t('odometer.update')} leading="close" isScrollable={false} query={query}>
      {(summary) => <OdometerLog summary={summary} />}
    </VehicleScreen>
  );
}
