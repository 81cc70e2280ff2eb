import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupChecklist } from '@/components/health/SetupChecklist';
import { QueryBoundary, Screen } from '@/components/ui';
import { useVehicleHealthSummary } from '@/hooks/health/useVehicleHealth';

import { NotFoundPage } from './NotFoundPage';

export function HealthSetupPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummary(useLocalSearchParams<{ vehicleId: string }>().vehicleId);
  if (query.data === null) return <NotFoundPage />;

  return (
    <Screen title={t('health.setup.title')} subtitle={query.data?.vehicle.name}>
      <QueryBoundary query={query}>
        {(summary) => summary && <SetupChecklist summary={summary} />}
      </QueryBoundary>
    </Screen>
  );
}
