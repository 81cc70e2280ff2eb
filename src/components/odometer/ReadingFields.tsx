import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { IntegerField } from '@/components/form/IntegerField';
import { OdometerWarningSheet } from '@/components/form/OdometerWarningSheet';
import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { Button } from '@/components/ui';
import type { DistanceUnit } from '@/domain/model';
import type { OdometerEntry, OdometerWarning } from '@/domain/odometer';
import type { FormSave } from '@/hooks/form/useFormSave';
import type { ReadingForm } from '@/hooks/odometer/useReadingForm';

interface ReadingFieldsProps {
  form: ReadingForm;
  formSave: FormSave<OdometerEntry, OdometerWarning>;
  unit: DistanceUnit;
  hint?: string;
  autoFocus?: boolean;
}

/** The fields and the Save button of a new or an edited reading. */
export function ReadingFields({
  form,
  formSave,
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
      {formSave.error !== null && <SaveFailureNotice />}
      <Button
        label={t('odometer.save')}
        isLoading={formSave.isSaving}
        onPress={() => handleSubmit(formSave.save)()}
      />
      <OdometerWarningSheet
        warning={formSave.warning}
        unit={unit}
        onConfirm={formSave.confirmWarning}
        onClose={formSave.dismissWarning}
      />
    </>
  );
}
