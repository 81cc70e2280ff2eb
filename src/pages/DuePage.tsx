import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueList } from '@/components/health/DueList';
import { QueryBoundary, Screen } from '@/components/ui';
import { useVehicleHealthSummaries } from '@/hooks/health/useVehicleHealth';

export function DuePage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummaries();
  return (
    <Screen title={t('health.due.title')} subtitle={t('vehicle.all')} isScrollable={false}>
      <QueryBoundary query={query}>
        {(summaries) => <DueList summaries={summaries} />}
      </QueryBoundary>
    </Screen>
  );
}
