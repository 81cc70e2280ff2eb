import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AMOUNT_TICK_STEP } from '@/components/chart/geometry';
import { LineChartCard } from '@/components/chart/LineChartCard';
import { NoSpendState } from '@/components/statistics/NoSpendState';
import { SpendChart } from '@/components/statistics/SpendChart';
import { Button, Card, Section, Text } from '@/components/ui';
import type { Analytics } from '@/db/analytics/analytics';
import { MIN_WINDOW_MONTH_COUNT } from '@/domain/costTrend';
import { useFormatter } from '@/hooks/useFormatter';

import { ExpectedServicesSection } from './ExpectedServicesSection';
import { RecurringIssuesSection } from './RecurringIssuesSection';
import { RepairWorthCard } from './RepairWorthCard';

export function AnalyticsContent({ analytics }: { analytics: Analytics }): ReactElement {
  const { vehicle, endDate, outlook, cumulativeSpend, spendSeries, costTrend } = analytics;
  const { id: vehicleId, unit } = vehicle;
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatMoney, formatRate } = useFormatter();

  if (spendSeries.buckets.every((bucket) => bucket.recordCount === 0)) {
    return <NoSpendState vehicleId={vehicleId} />;
  }

  return (
    <>
      {outlook && <RepairWorthCard repairWorth={outlook.repairWorth} vehicle={vehicle} />}
      <LineChartCard
        isStepped
        title={t('analytics.cumulative.title')}
        points={cumulativeSpend.map(({ date, totalMinor }) => ({ date, value: totalMinor }))}
        endDate={endDate}
        minTickStep={AMOUNT_TICK_STEP}
        describePoint={({ date, value }) => ({
          value: formatMoney(value),
          caption: t('analytics.cumulative.through', { date: formatDate(date) }),
        })}
        emptyMessage={t('analytics.cumulative.empty')}
      />
      <RecurringIssuesSection issues={analytics.recurringIssues} scope={{ vehicleId, endDate }} />
      {outlook && <ExpectedServicesSection vehicleId={vehicleId} outlook={outlook} />}
      <Section title={t('analytics.trends.title')}>
        <Card>
          <Text variant="secondary" tone="subtle">
            {t(`statistics.spendBy.${spendSeries.unit}`)}
          </Text>
          <SpendChart separatesRepairs series={spendSeries} vehicleId={vehicleId} />
        </Card>
        <LineChartCard
          title={t(`analytics.trends.costPer.${unit}`)}
          points={costTrend.map((point) => ({
            ...point,
            date: point.endDate,
            value: point.rateMinor,
          }))}
          endDate={endDate}
          minTickStep={1}
          describePoint={(point) => ({
            value: formatRate(point.rateMinor),
            caption: t('analytics.trends.window', {
              spend: formatMoney(point.spendMinor),
              distance: formatDistance(point.distance, unit),
              startDate: formatDate(point.startDate),
              endDate: formatDate(point.endDate),
            }),
          })}
          emptyMessage={t('analytics.trends.empty', { monthCount: MIN_WINDOW_MONTH_COUNT })}
        />
      </Section>
      <Button
        variant="secondary"
        icon="git-compare-outline"
        label={t('analytics.compare.open')}
        onPress={() => router.push('/compare')}
      />
    </>
  );
}
