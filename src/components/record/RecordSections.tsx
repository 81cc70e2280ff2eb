import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemIcon } from '@/components/health/healthAppearance';
import { openItemGuide } from '@/components/health/healthNavigation';
import { Card, ListGroup, ListRow, Section, Text } from '@/components/ui';
import type { RecordView } from '@/db/records/recordQueries';
import { calculateTotalAdjustment } from '@/domain/money';
import { useFormatter } from '@/hooks/useFormatter';
import { listCoveredItems } from '@/i18n/recordPhrases';

import { PartRow } from './PartRow';

interface DetailSectionProps {
  view: RecordView;
}

/** Renders nothing for a record that has only a total. */
export function RecordCosts({ view: { record } }: DetailSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (record.parts.length === 0 && record.laborMinor === 0) return null;

  const adjustmentMinor = calculateTotalAdjustment(record);
  return (
    <Section title={t('record.field.partsAndLabor')}>
      <ListGroup>
        {record.parts.map((part, index) => (
          <PartRow key={index} part={part} />
        ))}
        {record.laborMinor > 0 && (
          <ListRow title={t('record.field.labor')} value={formatMoney(record.laborMinor)} />
        )}
        {adjustmentMinor !== 0 && (
          <ListRow title={t('record.field.adjustment')} value={formatMoney(adjustmentMinor)} />
        )}
      </ListGroup>
    </Section>
  );
}

export function RecordItems({ view }: DetailSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const items = listCoveredItems(t, view);
  if (items.length === 0) return null;

  return (
    <Section title={t('record.detail.renewed')}>
      <ListGroup>
        {items.map(({ key, name }) => (
          <ListRow
            key={key}
            hasChevron
            icon={getItemIcon(key)}
            title={name}
            onPress={() => openItemGuide({ vehicleId: view.record.vehicleId, key })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function RecordNotes({ view: { record } }: DetailSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (record.notes === '') return null;

  return (
    <Section title={t('record.field.notes')}>
      <Card>
        <Text selectable>{record.notes}</Text>
      </Card>
    </Section>
  );
}
