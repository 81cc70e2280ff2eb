import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyGarage } from '@/components/garage/EmptyGarage';
import { FleetReadingsScreen } from '@/components/odometer/FleetReadingsScreen';
import { FormScreen, QueryBoundary } from '@/components/ui';
import { sortGarage } from '@/domain/garage';
import { isOwned } from '@/domain/vehicle';
import { useVehicleHealthSummaries } from '@/hooks/health/useVehicleHealth';

export function FleetOdometersPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummaries();
  const summaries = sortGarage(query.data?.filter(({ vehicle }) => isOwned(vehicle)) ?? [], 'name');
  if (summaries.length > 0) return <FleetReadingsScreen summaries={summaries} />;

  return (
    <FormScreen title={t('odometer.all.title')}>
      <QueryBoundary query={query}>{() => <EmptyGarage />}</QueryBoundary>
    </FormScreen>
  );
}
