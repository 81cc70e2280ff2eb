import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { FormTextField } from '@/components/form/FormTextField';
import { IntegerField } from '@/components/form/IntegerField';
import { Field, ListGroup, OptionRow, SegmentedControl } from '@/components/ui';
import { DURATION_UNITS } from '@/domain/duration';
import type { DistanceUnit } from '@/domain/model';
import type { ItemForm } from '@/hooks/health/useItemForm';
import { spacing } from '@/theme';

interface ItemFormFieldsProps {
  control: ItemForm['control'];
  unit: DistanceUnit;
  hasName: boolean;
  hasInitialDueDate: boolean;
}

export function ItemFormFields(props: ItemFormFieldsProps): ReactElement {
  const { control, unit, hasName, hasInitialDueDate } = props;
  const { t } = useTranslation();
  const { field: durationUnit } = useController({
    control,
    name: 'durationUnit',
    rules: { deps: 'durationCount' },
  });
  const durationCount = useWatch({ control, name: 'durationCount' });
  const { field: isFromManual } = useController({ control, name: 'isFromManual' });
  return (
    <>
      {hasName && <FormTextField control={control} name="name" label={t('health.form.name')} />}
      <IntegerField
        control={control}
        name="distance"
        label={t('health.form.distance')}
        placeholder={t('health.form.notSet')}
        suffix={unit}
      />
      <Field hint={t('health.form.intervalHint')} style={styles.time}>
        <IntegerField
          control={control}
          name="durationCount"
          label={t('health.form.time')}
          placeholder={t('health.form.notSet')}
          suffix={t(`health.form.durationUnits.${durationUnit.value}`, {
            count: Number(durationCount) || 0,
          })}
        />
        <SegmentedControl
          label={t('health.form.durationUnit')}
          options={DURATION_UNITS.map((value) => ({
            value,
            label: t(`health.form.durationUnitOptions.${value}`),
          }))}
          value={durationUnit.value}
          onChange={durationUnit.onChange}
        />
      </Field>
      <ListGroup>
        <OptionRow
          role="checkbox"
          title={t('health.form.fromManual')}
          subtitle={t('health.form.fromManualHint')}
          isSelected={isFromManual.value}
          onPress={() => isFromManual.onChange(!isFromManual.value)}
        />
      </ListGroup>
      {hasInitialDueDate && (
        <DateField
          allowsFuture
          control={control}
          name="initialDueDate"
          label={t('health.form.initialDueDate')}
          hint={t('health.form.initialDueDateHint')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { gap: spacing.sm },
});
