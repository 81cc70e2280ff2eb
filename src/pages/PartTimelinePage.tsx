import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartTimelineList } from '@/components/health/PartTimelineList';
import { QueryBoundary, Screen } from '@/components/ui';
import { useVehicleHealthSummary } from '@/hooks/health/useVehicleHealth';

import { NotFoundPage } from './NotFoundPage';

export function PartTimelinePage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummary(useLocalSearchParams<{ vehicleId: string }>().vehicleId);
  if (query.data === null) return <NotFoundPage />;

  return (
    <Screen
      title={t('health.parts.title')}
      subtitle={query.data?.vehicle.name}
      isScrollable={false}
    >
      <QueryBoundary query={query}>
        {(summary) => summary && <PartTimelineList summary={summary} />}
      </QueryBoundary>
    </Screen>
  );
}
