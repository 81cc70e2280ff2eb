import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Stat, StatRow } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportPlan, SkipReason } from '@/services/import/plan/planTypes';

import { FileHeading, ImportTotal, SummaryNote } from './SummaryParts';

function getEmptyReason({
  skippedRows,
}: ImportPlan): 'noRows' | 'duplicate' | 'unselected' | 'unusable' {
  const hasReason = (...reasons: SkipReason[]): boolean =>
    skippedRows.some(({ reason }) => reasons.includes(reason));
  if (skippedRows.length === 0) return 'noRows';
  if (hasReason('duplicate')) return 'duplicate';
  return hasReason('typeNotSelected', 'vehicleNotSelected') ? 'unselected' : 'unusable';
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
