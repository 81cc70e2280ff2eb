import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OdometerLog } from '@/components/odometer/OdometerLog';
import { QueryBoundary, Screen } from '@/components/ui';
import { useVehicleSummary } from '@/hooks/vehicles/useVehicles';

import { NotFoundPage } from './NotFoundPage';

export function OdometerPage(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useVehicleSummary(vehicleId);
  if (query.data === null) return <NotFoundPage />;

  return (
    <Screen
      title={t('odometer.update')}
      subtitle={query.data?.vehicle.name}
      leading="close"
      isScrollable={false}
    >
      <QueryBoundary query={query}>
        {(summary) => summary && <OdometerLog summary={summary} />}
      </QueryBoundary>
    </Screen>
  );
}
