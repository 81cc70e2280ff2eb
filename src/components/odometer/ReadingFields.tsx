import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { IntegerField } from '@/components/form/IntegerField';
import { OdometerWarningSheet } from '@/components/form/OdometerWarningSheet';
import { Button, Notice } from '@/components/ui';
import type { DistanceUnit } from '@/domain/model';
import type { OdometerEntry, OdometerWarning } from '@/domain/odometer';
import type { FormSave } from '@/hooks/form/useFormSave';
import type { ReadingForm } from '@/hooks/odometer/useReadingForm';

interface ReadingFieldsProps {
  form: ReadingForm;
  saver: FormSave<OdometerEntry, OdometerWarning>;
  unit: DistanceUnit;
  hint?: string;
  autoFocus?: boolean;
}

/** The fields and the Save button of a new or an edited reading. */
export function ReadingFields({
  form,
  saver,
  unit,
  ...valueProps
}: ReadingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = form;
  return (
    <>
      <FieldRow>
        <IntegerField
          {...valueProps}
          control={control}
          name="value"
          label={t('odometer.label')}
          suffix={unit}
        />
        <DateField control={control} name="date" label={t('odometer.date')} />
      </FieldRow>
      {saver.error !== null && <Notice tone="danger" message={t('common.saveFailed')} />}
      <Button
        label={t('odometer.save')}
        isLoading={saver.isSaving}
        onPress={() => handleSubmit(saver.save)()}
      />
      <OdometerWarningSheet
        warning={saver.warning}
        unit={unit}
        onConfirm={saver.confirmWarning}
        onClose={saver.dismissWarning}
      />
    </>
  );
}
