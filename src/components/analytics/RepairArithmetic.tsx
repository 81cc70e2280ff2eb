import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { calculateCostPerDistance } from '@/domain/costPerDistance';
import type { DistanceUnit } from '@/domain/model';
import {
  PAYMENTS_PER_YEAR,
  roundRatio,
  type BilledDistance,
  type ReplacementAssessment,
  type TrendAssessment,
} from '@/domain/repairWorth';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/i18n/formatter';
import { spacing } from '@/theme';

interface RepairArithmeticProps {
  assessment: ReplacementAssessment | TrendAssessment;
  unit: DistanceUnit;
}

/** Splitting a sentence on this leaves its bold parts at the odd indexes. */
const BOLD_TAG = /<\/?bold>/;

function describeAssessment(
  { assessment, unit }: RepairArithmeticProps,
  t: TFunction,
  { formatDistance, formatMoney, formatPercent, formatRate }: Formatter,
): { sentence: string; arithmetic: string } {
  const percent = formatPercent(roundRatio(assessment));
  if (assessment.basis === 'replacement') {
    const payment = formatMoney(assessment.monthlyCostMinor);
    const repairs = formatMoney(assessment.repairSpendMinor);
    const monthlyRepairs = formatMoney(assessment.repairSpendMinor / PAYMENTS_PER_YEAR);
    return {
      sentence: t('analytics.repairWorth.sentence.replacement', {
        monthlyRepairs,
        percent,
        payment,
      }),
      arithmetic: t('analytics.repairWorth.arithmetic.replacement', { repairs, payment }),
    };
  }

  const { recent, earlier } = assessment;
  const formatQuotient = ({ spendMinor, distance }: BilledDistance): string =>
    formatRate(calculateCostPerDistance(spendMinor, distance));
  const formatDivision = ({ spendMinor, distance }: BilledDistance): string =>
    `${formatMoney(spendMinor)} ÷ ${formatDistance(distance, unit)}`;
  return {
    sentence: t('analytics.repairWorth.sentence.trend', {
      recent: formatQuotient(recent),
      earlier: formatQuotient(earlier),
      perUnit: t(`analytics.perUnit.${unit}`),
      percent,
    }),
    arithmetic: t('analytics.repairWorth.arithmetic.trend', {
      recent: formatDivision(recent),
      earlier: formatDivision(earlier),
    }),
  };
}

/** The assessment in one sentence, above the division that a reader can repeat. */
export function RepairArithmetic(props: RepairArithmeticProps): ReactElement {
  const { t } = useTranslation();
  const { sentence, arithmetic } = describeAssessment(props, t, useFormatter());
  return (
    <View style={styles.lines}>
      <Text>
        {sentence.split(BOLD_TAG).map((part, index) => (
          <Text key={index} weight={index % 2 === 1 ? 'bold' : undefined}>
            {part}
          </Text>
        ))}
      </Text>
      <Text variant="caption" tone="subtle">
        {arithmetic}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
});
