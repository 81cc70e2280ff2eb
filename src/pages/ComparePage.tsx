import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/billing/ProBadge';
import { ProGate } from '@/components/billing/ProGate';
import { ComparisonList } from '@/components/compare/ComparisonList';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { EmptyState, QueryBoundary, Screen } from '@/components/ui';
import { MIN_COMPARED_VEHICLE_COUNT } from '@/domain/comparison';
import { ALL_TIME } from '@/domain/period';
import { useComparedVehicles } from '@/hooks/analytics/useAnalyticsQueries';
import { useSetting } from '@/hooks/useSetting';

export function ComparePage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('analytics.compare.title')}>
      <CompareScreen />
    </ProGate>
  );
}

function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const [unit] = useSetting('distanceUnit');
  const [period, setPeriod] = useState(ALL_TIME);
  const query = useComparedVehicles(period, unit);

  return (
    <Screen title={t('analytics.compare.title')} badge={<ProBadge />} isScrollable={false}>
      <QueryBoundary query={query}>
        {(entries) =>
          entries.length < MIN_COMPARED_VEHICLE_COUNT ? (
            <EmptyState
              icon="git-compare-outline"
              title={t('analytics.compare.empty.title')}
              message={t('analytics.compare.empty.message')}
              action={{
                label: t('garage.addVehicle'),
                icon: 'add',
                onPress: () => router.push('/vehicles/new'),
              }}
            />
          ) : (
            <ComparisonList
              entries={entries}
              unit={unit}
              periodPicker={<PeriodPicker value={period} onChange={setPeriod} />}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
