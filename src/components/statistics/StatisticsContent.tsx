import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openHistory } from '@/components/history/historyNavigation';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { Card, EmptyState, Section, Stat, StatRow, Text, TruncatedList } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { Statistics } from '@/db/analytics/statistics';
import type { RecordCategory } from '@/domain/model';
import { ALL_TIME, type Period } from '@/domain/period';
import { sumSpend } from '@/domain/spendSeries';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { NoSpendState } from './NoSpendState';
import { ShareRow } from './ShareRow';
import { SpendChart } from './SpendChart';

interface StatisticsContentProps {
  statistics: Statistics;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

const CATEGORY_SERIES_INDEXES = {
  repair: 0,
  maintenance: 1,
  part_replacement: 2,
  inspection: 3,
  other: 4,
} as const satisfies Record<RecordCategory, number>;

export function StatisticsContent(props: StatisticsContentProps): ReactElement {
  const { statistics, period, onPeriodChange } = props;
  const { request, total, distance, rateMinor, series, categories, vehicles } = statistics;
  const { vehicleId, range, unit } = request;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();

  if (!statistics.hasRecordsInAnyPeriod) return <NoSpendState vehicleId={vehicleId} />;

  const garageSpendMinor = sumSpend(vehicles).spendMinor;
  return (
    <>
      <PeriodPicker value={period} onChange={onPeriodChange} />
      <Card>
        <Stat
          size="lead"
          label={t('vehicle.totalSpend')}
          value={formatter.formatMoney(total.spendMinor)}
        />
        <StatRow>
          <Stat
            label={t('statistics.distance')}
            value={distance === 0 ? '—' : formatter.formatDistance(distance, unit)}
          />
          <Stat label={t(`vehicle.costPer.${unit}`)} value={formatter.formatRate(rateMinor)} />
          <Stat
            label={t('statistics.records')}
            value={formatter.formatInteger(total.recordCount)}
          />
        </StatRow>
        {rateMinor === null && total.recordCount > 0 && (
          <Text variant="caption" tone="subtle">
            {t('statistics.noDistance')}
          </Text>
        )}
      </Card>
      {total.recordCount === 0 ? (
        <EmptyState
          isCompact
          icon="calendar-outline"
          title={t('statistics.emptyPeriod.title')}
          message={t('statistics.emptyPeriod.message')}
          action={{
            label: t('statistics.emptyPeriod.action'),
            onPress: () => onPeriodChange(ALL_TIME),
          }}
        />
      ) : (
        <>
          <Section title={t(`statistics.spendBy.${series.unit}`)}>
            <Card>
              <SpendChart key={JSON.stringify(request)} series={series} vehicleId={vehicleId} />
            </Card>
          </Section>
          <ShareSection title={t('statistics.byCategory')}>
            {categories.map(({ category, spendMinor }) => (
              <ShareRow
                key={category}
                label={t(`record.category.${category}`)}
                spendMinor={spendMinor}
                totalMinor={total.spendMinor}
                color={colors.series[CATEGORY_SERIES_INDEXES[category]]}
                onPress={() => openHistory({ vehicleId, range, category })}
              />
            ))}
          </ShareSection>
          <ShareSection
            title={t('statistics.byVehicle')}
            detail={formatter.formatMoney(garageSpendMinor)}
          >
            <TruncatedList
              items={vehicles}
              renderItem={(vehicle) => (
                <ShareRow
                  key={vehicle.vehicleId}
                  label={vehicle.name}
                  spendMinor={vehicle.spendMinor}
                  totalMinor={garageSpendMinor}
                  color={colors.series[0]}
                  onPress={() => openHistory({ vehicleId: vehicle.vehicleId, range })}
                />
              )}
            />
          </ShareSection>
        </>
      )}
    </>
  );
}

function ShareSection(props: {
  title: string;
  detail?: string;
  children: ReactNode;
}): ReactElement {
  const { children, ...labelProps } = props;
  return (
    <Section {...labelProps}>
      <Card style={styles.shares}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  shares: { gap: 0, paddingHorizontal: 0, paddingTop: spacing.md, paddingBottom: 0 },
});
