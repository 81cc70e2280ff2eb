import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalyticsContent } from '@/components/analytics/AnalyticsContent';
import { ProBadge } from '@/components/billing/ProBadge';
import { ProGate } from '@/components/billing/ProGate';
import { useAnalytics } from '@/hooks/analytics/useAnalyticsQueries';

import { VehicleScreen } from './VehicleScreen';

export function AnalyticsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('analytics.title')}>
      <AnalyticsScreen />
    </ProGate>
  );
}

function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useAnalytics(vehicleId);

  return (
    <VehicleScreen title={t('analytics.title')} badge={<ProBadge />} query={query}>
      {(analytics) => <AnalyticsContent analytics={analytics} />}
    </VehicleScreen>
  );
}
