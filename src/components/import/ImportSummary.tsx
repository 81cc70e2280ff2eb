import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Divider,
  EmptyState,
  Icon,
  type IconName,
  Stat,
  StatRow,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportPlan, SkipReason } from '@/services/import/plan/planTypes';
import { spacing } from '@/theme';

function getEmptyReason({
  skippedRows,
}: ImportPlan): 'noRows' | 'duplicate' | 'unselected' | 'unusable' {
  const hasReason = (...reasons: SkipReason[]): boolean =>
    skippedRows.some(({ reason }) => reasons.includes(reason));
  if (skippedRows.length === 0) return 'noRows';
  if (hasReason('duplicate')) return 'duplicate';
  return hasReason('typeNotSelected', 'vehicleNotSelected') ? 'unselected' : 'unusable';
}

export function SummaryNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} />
      <Text variant="secondary" tone="subtle" style={styles.flexibleText}>
        {text}
      </Text>
    </View>
  );
}

export function FileHeading({
  fileName,
  formatName,
}: {
  fileName: string;
  formatName: string;
}): ReactElement {
  return (
    <View style={styles.file}>
      <Text variant="secondary" weight="medium" numberOfLines={1} style={styles.flexibleText}>
        {fileName}
      </Text>
      <Badge tone="primary" label={formatName} />
    </View>
  );
}

interface ImportTotalProps {
  plan: Pick<ImportPlan, 'totalMinor' | 'firstDate' | 'lastDate'>;
  /** Defaults to the account's. */
  currency?: string;
}

export function ImportTotal({ plan, currency }: ImportTotalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter(currency);
  const { firstDate, lastDate } = plan;
  const dateRange =
    firstDate && lastDate
      ? [...new Set([firstDate, lastDate])].map(formatDate).join(' – ')
      : undefined;
  return (
    <>
      <Stat
        size="lead"
        label={t('import.preview.total')}
        value={formatMoney(plan.totalMinor)}
        caption={dateRange}
      />
      <Divider />
    </>
  );
}

function ImportFigures({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, getCountValues } = useFormatter();
  const notes = [
    { key: 'healthNote', icon: 'pulse-outline', count: plan.linkedRecordCount },
    { key: 'fuelNote', icon: 'speedometer-outline', count: plan.fuelReadingCount },
    { key: 'previousOwnerNote', icon: 'person-outline', count: plan.previousOwnerRecordCount },
  ] as const;

  return (
    <>
      <ImportTotal plan={plan} />
      <StatRow>
        <Stat label={t('import.preview.records')} value={formatInteger(plan.recordCount)} />
        <Stat label={t('import.preview.readings')} value={formatInteger(plan.readingCount)} />
        <Stat label={t('import.preview.skipped')} value={formatInteger(plan.skippedRows.length)} />
      </StatRow>
      {notes
        .filter(({ count }) => count > 0)
        .map(({ key, icon, count }) => (
          <SummaryNote
            key={key}
            icon={icon}
            text={t(`import.preview.${key}`, getCountValues(count))}
          />
        ))}
    </>
  );
}

export function ImportSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <FileHeading fileName={plan.fileName} formatName={t(`import.formats.${plan.format}`)} />
      {plan.recordCount + plan.readingCount > 0 ? (
        <ImportFigures plan={plan} />
      ) : (
        <EmptyState
          isCompact
          icon="file-tray-outline"
          title={t('import.nothing.title')}
          message={t(`import.nothing.${getEmptyReason(plan)}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { flexDirection: 'row', gap: spacing.sm },
  flexibleText: { flex: 1 },
});
