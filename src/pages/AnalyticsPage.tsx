import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalyticsContent } from '@/components/analytics/AnalyticsContent';
import { ProBadge } from '@/components/billing/ProBadge';
import { ProGate } from '@/components/billing/ProGate';
import { QueryBoundary, Screen } from '@/components/ui';
import { useAnalytics } from '@/hooks/analytics/useAnalyticsQueries';

import { NotFoundPage } from './NotFoundPage';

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
  if (query.data === null) return <NotFoundPage />;

  return (
    <Screen title={t('analytics.title')} badge={<ProBadge />} subtitle={query.data?.vehicle.name}>
      <QueryBoundary query={query}>
        {(analytics) => analytics && <AnalyticsContent analytics={analytics} />}
      </QueryBoundary>
    </Screen>
  );
}
