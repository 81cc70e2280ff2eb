import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_ICONS, STATUS_TONES } from '@/components/health/healthAppearance';
import { Badge, Icon, ListGroup, ListItem, ListRow, Text } from '@/components/ui';
import type { Stored } from '@/db/syncedRows';
import { MIN_HISTORY_MONTH_COUNT } from '@/domain/costTrend';
import type { ItemStatus } from '@/domain/itemHealth';
import type { Vehicle } from '@/domain/model';
import {
  RISING_RATIO,
  WATCH_RATIO,
  type DecisiveBill,
  type RepairVerdict,
  type RepairWorth,
  type ReplacementAssessment,
  type TrendAssessment,
} from '@/domain/repairWorth';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { RepairArithmetic } from './RepairArithmetic';
import { ReplacementCostSheet } from './ReplacementCostSheet';
import { ZoneGauge } from './ZoneGauge';

interface RepairWorthCardProps {
  repairWorth: RepairWorth;
  vehicle: Stored<Vehicle>;
}

/** The status whose color and icon each verdict takes. */
const VERDICT_STATUSES: Record<RepairVerdict, ItemStatus> = {
  keep: 'ok',
  watch: 'due_soon',
  replace: 'overdue',
  steady: 'ok',
  rising: 'due_soon',
};

/** The thresholds of each basis are multiples of its `zoneRatio`. */
const GAUGES = {
  replacement: { verdicts: ['keep', 'watch', 'replace'], zoneRatio: WATCH_RATIO },
  trend: { verdicts: ['steady', 'rising'], zoneRatio: RISING_RATIO },
} as const;

export function RepairWorthCard({ repairWorth, vehicle }: RepairWorthCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasVerdict = repairWorth.basis !== 'none';
  const status = hasVerdict ? VERDICT_STATUSES[repairWorth.verdict] : 'unknown';
  const verdictKey = hasVerdict ? repairWorth.verdict : repairWorth.missingInput;

  return (
    <ListGroup>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="secondary" tone="subtle">
            {t('analytics.repairWorth.title')}
          </Text>
          <Badge
            label={t(`analytics.repairWorth.verdict.${verdictKey}`)}
            tone={STATUS_TONES[status]}
            icon={STATUS_ICONS[status]}
          />
        </View>
        {hasVerdict ? (
          <>
            <RepairArithmetic assessment={repairWorth} unit={vehicle.unit} />
            <VerdictGauge assessment={repairWorth} />
          </>
        ) : (
          <Text>
            {t(`analytics.repairWorth.missing.${repairWorth.missingInput}`, {
              monthCount: MIN_HISTORY_MONTH_COUNT,
            })}
          </Text>
        )}
      </View>
      {hasVerdict && repairWorth.decisiveBill && (
        <DecisiveBillRow bill={repairWorth.decisiveBill} />
      )}
      <ListRow
        hasChevron
        onPress={() => setIsSheetVisible(true)}
        {...(repairWorth.basis === 'replacement'
          ? {
              title: t('analytics.replacementCost.row'),
              subtitle: t('analytics.replacementCost.monthly', {
                amount: formatMoney(repairWorth.monthlyCostMinor),
              }),
            }
          : {
              title: t('analytics.replacementCost.prompt'),
              titleTone: 'primary',
              subtitle: t('analytics.replacementCost.promptReason'),
            })}
      />
      <ReplacementCostSheet
        vehicle={vehicle}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </ListGroup>
  );
}

function VerdictGauge({
  assessment,
}: {
  assessment: ReplacementAssessment | TrendAssessment;
}): ReactElement {
  const { t } = useTranslation();
  const { verdicts, zoneRatio } = GAUGES[assessment.basis];
  return (
    <ZoneGauge
      fraction={assessment.ratio / (zoneRatio * verdicts.length)}
      zones={verdicts.map((verdict) => ({
        label: t(`analytics.repairWorth.zone.${verdict}`),
        tone: STATUS_TONES[VERDICT_STATUSES[verdict]],
        isActive: verdict === assessment.verdict,
      }))}
    />
  );
}

function DecisiveBillRow({ bill }: { bill: DecisiveBill }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  return (
    <ListItem onPress={() => router.push(`/records/${bill.recordId}`)}>
      <Icon name="receipt-outline" tone="primary" />
      <Text variant="secondary" style={styles.explanation}>
        {t('analytics.repairWorth.decisiveBill', {
          amount: formatMoney(bill.totalMinor),
          date: formatDate(bill.date),
          verdict: t(`analytics.repairWorth.verdict.${bill.verdictWithout}`),
        })}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </ListItem>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  explanation: { flex: 1 },
});
