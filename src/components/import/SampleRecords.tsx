import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/record/categoryIcons';
import { ListGroup, ListRow, Section, Text } from '@/components/ui';
import type { DistanceUnit } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { formatRecordTitle, listCoveredItems } from '@/i18n/recordPhrases';
import type { ImportPlan, RecordDraft } from '@/services/import/plan/planTypes';

const SAMPLE_COUNT = 3;

function SampleRow({ record, unit }: { record: RecordDraft; unit: DistanceUnit }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatMoney } = useFormatter();
  const namedRecord = { record, customItemNames: {} };
  const itemNames = [
    ...listCoveredItems(t, namedRecord).map(({ name }) => name),
    ...record.customItemNames,
  ];
  const facts = [
    formatDate(record.date),
    ...(record.odometer === null ? [] : [formatDistance(record.odometer, unit)]),
  ];
  return (
    <ListRow
      icon={CATEGORY_ICONS[record.category]}
      title={record.description || formatRecordTitle(t, namedRecord)}
      titleLineCount={2}
      subtitle={facts.join(' · ')}
      value={formatMoney(record.totalMinor)}
    >
      {itemNames.length > 0 && (
        <Text variant="caption" tone="primary">
          {t('import.preview.restarts', { items: itemNames.join(', ') })}
        </Text>
      )}
    </ListRow>
  );
}

/** Shows how the file was understood, on rows that the user can compare with it. */
export function SampleRecords({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  const samples = plan.vehicles
    .flatMap(({ records, vehicle }) =>
      records.slice(0, SAMPLE_COUNT).map((record) => ({ record, unit: vehicle.unit })),
    )
    .sort((first, second) => first.record.rowNumber - second.record.rowNumber)
    .slice(0, SAMPLE_COUNT);
  if (samples.length === 0) return null;

  return (
    <Section title={t('import.preview.sample')}>
      <ListGroup>
        {samples.map((sample) => (
          <SampleRow key={sample.record.rowNumber} {...sample} />
        ))}
      </ListGroup>
    </Section>
  );
}
