import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupChecklist } from '@/components/health/SetupChecklist';
import { useVehicleHealthSummary } from '@/hooks/health/useVehicleHealth';

import { VehicleScreen } from './VehicleScreen';

export function HealthSetupPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummary(useLocalSearchParams<{ vehicleId: string }>().vehicleId);

  return (
    <VehicleScreen title={t('health.setup.title')} query={query}>
      {(summary) => <SetupChecklist summary={summary} />}
    </VehicleScreen>
  );
}
