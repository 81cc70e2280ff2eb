import { memo, useMemo, useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountField } from '@/components/form/AmountField';
import { Button, Icon, ListGroup, ListItem, ListRow, Section, Text } from '@/components/ui';
import { MAX_PART_COUNT } from '@/domain/limits';
import { sumAmounts } from '@/domain/money';
import { useFieldSchemas } from '@/hooks/form/useFieldSchemas';
import { createPartSchema } from '@/hooks/records/recordFormSchema';
import {
  BLANK_PART,
  previewAmount,
  previewCalculatedTotal,
} from '@/hooks/records/recordFormValues';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { PartEditor } from './PartEditor';

export const CostsSection = memo(function CostsSection({
  form,
  session,
}: RecordSectionProps): ReactElement {
  const { t } = useTranslation();
  const { fields: parts, append, remove } = useFieldArray({ control: form.control, name: 'parts' });
  const schemas = useFieldSchemas();
  const partSchema = useMemo(() => createPartSchema(schemas, t), [schemas, t]);
  const [activeIndex, setActiveIndex] = useState<number | null>(null);

  function addPart(): void {
    setActiveIndex(parts.length);
    append(BLANK_PART, { focusName: `parts.${parts.length}.name` });
  }

  function removePart(index: number): void {
    setActiveIndex(null);
    remove(index);
  }

  return (
    <Section title={t('record.field.partsAndLabor')}>
      <ListGroup>
        {parts.map(({ id }, index) => (
          <PartEditor
            key={id}
            form={form}
            session={session}
            schema={partSchema}
            index={index}
            isActive={index === activeIndex}
            onActivate={() => setActiveIndex(index)}
            onDeactivate={() => setActiveIndex(null)}
            onRemove={() => removePart(index)}
          />
        ))}
        {parts.length < MAX_PART_COUNT ? (
          <ListItem style={styles.addRow} onPress={addPart}>
            <Icon name="add" tone="primary" />
            <Text weight="medium" tone="primary">
              {t('record.part.add')}
            </Text>
          </ListItem>
        ) : (
          <ListRow
            title={t('record.part.limitReached', { limit: MAX_PART_COUNT })}
            titleTone="subtle"
          />
        )}
        <ListItem style={styles.laborRow}>
          <Text weight="medium" style={styles.laborLabel}>
            {t('record.field.labor')}
          </Text>
          <AmountField
            isLabelHidden
            control={form.control}
            name="labor"
            label={t('record.field.labor')}
            style={styles.laborField}
          />
        </ListItem>
        <AdjustmentRow form={form} />
      </ListGroup>
    </Section>
  );
});

/** While the total is overridden: its difference from parts and labor, and the way to undo it. */
function AdjustmentRow({ form }: Pick<RecordSectionProps, 'form'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [parts, labor, total] = useWatch({
    control: form.control,
    name: ['parts', 'labor', 'total'],
  });
  const totalMinor = previewAmount(total);
  const calculatedMinor = previewCalculatedTotal({ parts, labor });
  if (totalMinor === null || calculatedMinor === 0) return null;

  return (
    <ListRow
      title={t('record.field.adjustment')}
      subtitle={t('record.form.totalOverridden', { amount: formatMoney(calculatedMinor) })}
      value={formatMoney(sumAmounts([totalMinor, -calculatedMinor]))}
    >
      <Button
        variant="outline"
        size="small"
        label={t('record.form.useCalculatedTotal')}
        style={styles.resetButton}
        onPress={() => form.setValue('total', '', { shouldValidate: true })}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  addRow: { gap: spacing.sm },
  laborRow: { alignItems: 'flex-start' },
  laborLabel: { flex: 1, paddingTop: 13 },
  laborField: { flex: 1 },
  resetButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
