import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodPicker } from '@/components/period/PeriodPicker';
import {
  FormScreen,
  ListGroup,
  Notice,
  QueryBoundary,
  Section,
  Stat,
  StatRow,
  SwitchRow,
} from '@/components/ui';
import type { ReportTotals } from '@/db/export/reportQueries';
import type { Vehicle } from '@/domain/model';
import { ALL_TIME } from '@/domain/period';
import { describeVehicle } from '@/domain/vehicle';
import { useReportTotals } from '@/hooks/export/useExportQueries';
import { useReportExport } from '@/hooks/export/useExports';
import { useFormatter } from '@/hooks/useFormatter';
import {
  findExceededLimit,
  REPORT_LIMITS,
  type ReportChoices,
} from '@/services/export/report/reportModel';

import { ExportCard } from './ExportCard';
import { ExportControls } from './ExportControls';

const DEFAULT_CHOICES: ReportChoices = {
  period: ALL_TIME,
  includesCosts: true,
  includesNotes: true,
  includesReceipts: true,
};

interface ContentProps {
  totals: ReportTotals;
  choices: ReportChoices;
}

function ReportFigures({ totals, choices }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatMoney } = useFormatter();
  return (
    <StatRow>
      <Stat label={t('export.records')} value={formatInteger(totals.recordCount)} />
      <Stat
        label={t('export.report.receipts')}
        value={choices.includesReceipts ? formatInteger(totals.receiptCount) : '—'}
      />
      <Stat
        label={t('export.report.costs')}
        value={choices.includesCosts ? formatMoney(totals.spendMinor) : '—'}
      />
    </StatRow>
  );
}

function ContentSwitches({
  totals,
  choices: { includesCosts, includesNotes, includesReceipts },
  onChange,
}: ContentProps & { onChange: (changes: Partial<ReportChoices>) => void }): ReactElement {
  const { t } = useTranslation();
  const hasReceipts = totals.receiptCount > 0;
  const showsReceipts = hasReceipts && includesReceipts;
  return (
    <Section title={t('export.report.include')}>
      <ListGroup>
        <SwitchRow
          icon="cash-outline"
          title={t('export.report.costs')}
          subtitle={t('export.report.costsHint')}
          value={includesCosts}
          // Receipts show prices, so hiding the costs hides them too until the user decides.
          onValueChange={(value) =>
            onChange({ includesCosts: value, includesReceipts: value && includesReceipts })
          }
        />
        <SwitchRow
          icon="reader-outline"
          title={t('export.report.notes')}
          subtitle={t('export.report.notesHint')}
          value={includesNotes}
          onValueChange={(value) => onChange({ includesNotes: value })}
        />
        <SwitchRow
          icon="receipt-outline"
          title={t('export.report.receipts')}
          subtitle={t(hasReceipts ? 'export.report.receiptsHint' : 'export.report.noReceipts')}
          disabled={!hasReceipts}
          value={showsReceipts}
          onValueChange={(value) => onChange({ includesReceipts: value })}
        />
      </ListGroup>
      {!includesCosts && (showsReceipts || includesNotes) && (
        <Notice message={t(`export.report.priceWarning.${showsReceipts ? 'receipts' : 'notes'}`)} />
      )}
    </Section>
  );
}

export function ReportScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const totalsQuery = useReportTotals(vehicle.id, choices.period);
  const task = useReportExport(vehicle, choices);
  const exceededLimit = totalsQuery.data ? findExceededLimit(totalsQuery.data, choices) : null;

  function changeChoices(changes: Partial<ReportChoices>): void {
    // A running export would otherwise share what the user has just turned off.
    task.cancel();
    setChoices({ ...choices, ...changes });
  }

  const footer = (
    <>
      {exceededLimit !== null && (
        <Notice
          tone="warning"
          message={t(`export.report.limit.${exceededLimit}`, {
            limit: formatInteger(REPORT_LIMITS[exceededLimit]),
          })}
        />
      )}
      <ExportControls
        task={task}
        label={t('export.report.action')}
        disabled={exceededLimit !== null}
      />
    </>
  );

  return (
    <FormScreen leading="back" title={t('export.report.title')} footer={footer}>
      <QueryBoundary query={totalsQuery}>
        {(totals) => (
          <>
            <ExportCard
              icon="document-text-outline"
              title={vehicle.name}
              content={describeVehicle(vehicle) || t(`vehicle.powertrain.${vehicle.powertrain}`)}
              message={t('export.report.intro')}
            >
              <ReportFigures totals={totals} choices={choices} />
            </ExportCard>
            <Section title={t('period.label')}>
              <PeriodPicker
                value={choices.period}
                onChange={(period) => changeChoices({ period })}
              />
            </Section>
            <ContentSwitches totals={totals} choices={choices} onChange={changeChoices} />
          </>
        )}
      </QueryBoundary>
    </FormScreen>
  );
}
