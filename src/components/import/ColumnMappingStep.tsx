import { omitBy } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type IconName,
  ListGroup,
  ListRow,
  OptionSheet,
  Section,
  Text,
} from '@/components/ui';
import {
  COLUMN_FIELDS,
  type ColumnField,
  type ColumnMapping,
  findSheetTable,
  proposeColumnMapping,
  sampleColumns,
} from '@/services/import/formats/columnMapping';
import type { ImportSource } from '@/services/import/readImportFile';
import { truncateText } from '@/services/import/text/truncateText';

import { ImportStep } from './ImportStep';

const MAIN_FIELD_COUNT = 4;
const MAX_LABEL_LENGTH = 40;

const FIELD_ICONS: Record<ColumnField, IconName> = {
  date: 'calendar-outline',
  odometer: 'speedometer-outline',
  description: 'build-outline',
  total: 'cash-outline',
  vehicle: 'car-outline',
  category: 'pricetag-outline',
  vendor: 'storefront-outline',
  notes: 'document-text-outline',
  partNames: 'cog-outline',
  partsCost: 'receipt-outline',
  labor: 'time-outline',
  currency: 'wallet-outline',
  fuelVolume: 'water-outline',
};

interface ColumnMappingStepProps {
  source: ImportSource;
  /** The app's proposal when undefined. */
  initialMapping: ColumnMapping | undefined;
  onConfirm: (mapping: ColumnMapping) => void;
  onBack: () => void;
}

export function ColumnMappingStep({
  source,
  initialMapping,
  onConfirm,
  onBack,
}: ColumnMappingStepProps): ReactElement {
  const { t } = useTranslation();
  const table = useMemo(() => findSheetTable(source.rows), [source]);
  const [mapping, setMapping] = useState(() => initialMapping ?? proposeColumnMapping(table));
  const [editedField, setEditedField] = useState<ColumnField | null>(null);

  const columns = sampleColumns(table).map(([firstCell = ''], index) => ({
    value: index,
    label:
      truncateText(table.header[index] ?? '', MAX_LABEL_LENGTH) ||
      t('import.columns.unnamed', { number: index + 1 }),
    description: truncateText(firstCell, MAX_LABEL_LENGTH),
  }));
  const usedColumns = columns.filter(
    ({ value, description }) => table.header[value] || description,
  );

  /** A column holds one field, so assigning it takes it away from any other. */
  function assignColumn(columnIndex: number | null): void {
    if (editedField === null) return;
    const others = omitBy(
      mapping,
      (index, field) => field === editedField || index === columnIndex,
    );
    setMapping(columnIndex === null ? others : { ...others, [editedField]: columnIndex });
  }

  function renderRow(field: ColumnField): ReactElement {
    const column = columns[mapping[field] ?? -1];
    return (
      <ListRow
        key={field}
        hasChevron
        icon={FIELD_ICONS[field]}
        iconTone={column ? 'primary' : 'subtle'}
        title={t(`import.columns.fields.${field}`)}
        subtitle={column?.description}
        detail={column?.label ?? t('import.columns.none')}
        onPress={() => setEditedField(field)}
      />
    );
  }

  const hasDate = mapping.date !== undefined;
  return (
    <ImportStep
      title={t('import.columns.title')}
      onBack={onBack}
      footer={
        <>
          {!hasDate && (
            <Text variant="secondary" tone="subtle" align="center">
              {t('import.columns.dateRequired')}
            </Text>
          )}
          <Button
            label={t('common.continue')}
            disabled={!hasDate}
            onPress={() => onConfirm(mapping)}
          />
        </>
      }
    >
      <Text tone="subtle">{t('import.columns.message')}</Text>
      <ListGroup>{COLUMN_FIELDS.slice(0, MAIN_FIELD_COUNT).map(renderRow)}</ListGroup>
      <Section title={t('import.columns.more')}>
        <ListGroup>{COLUMN_FIELDS.slice(MAIN_FIELD_COUNT).map(renderRow)}</ListGroup>
      </Section>
      <OptionSheet<number | null>
        isVisible={editedField !== null}
        title={editedField ? t(`import.columns.fields.${editedField}`) : ''}
        options={[{ value: null, label: t('import.columns.none') }, ...usedColumns]}
        value={editedField && (mapping[editedField] ?? null)}
        onSelect={assignColumn}
        onClose={() => setEditedField(null)}
      />
    </ImportStep>
  );
}
