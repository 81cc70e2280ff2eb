import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportScreen } from '@/components/export/ReportScreen';
import { QueryBoundary, Screen } from '@/components/ui';
import { useVehicleSummary } from '@/hooks/vehicles/useVehicles';

import { NotFoundPage } from './NotFoundPage';

export function ReportPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleSummary(useLocalSearchParams<{ vehicleId: string }>().vehicleId);
  if (query.data === null) return <NotFoundPage />;
  if (query.data) return <ReportScreen vehicle={query.data.vehicle} />;

  return (
    <Screen title={t('export.report.title')}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
