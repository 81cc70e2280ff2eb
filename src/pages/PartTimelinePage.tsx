import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartTimelineList } from '@/components/health/PartTimelineList';
import { useVehicleHealthSummary } from '@/hooks/health/useVehicleHealth';

import { VehicleScreen } from './VehicleScreen';

export function PartTimelinePage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummary(useLocalSearchParams<{ vehicleId: string }>().vehicleId);

  return (
    <VehicleScreen title={t('health.parts.title')} isScrollable={false} query={query}>
      {(summary) => <PartTimelineList summary={summary} />}
    </VehicleScreen>
  );
}
