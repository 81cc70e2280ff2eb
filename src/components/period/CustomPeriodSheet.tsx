import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { BottomSheet, Button } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { identifyPeriod, resolvePeriod, type Period } from '@/domain/period';
import { allowBlank } from '@/hooks/form/fieldSchemas';
import { useFieldSchemas } from '@/hooks/form/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';

export interface PeriodSheetProps {
  isVisible: boolean;
  value: Period;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export function CustomPeriodSheet({ isVisible, ...props }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={t('period.chooseDates')} onClose={props.onClose}>
      <CustomPeriodForm {...props} />
    </BottomSheet>
  );
}

/** A blank date leaves that end of the period open. */
function CustomPeriodForm({
  value,
  onChange,
  onClose,
}: Omit<PeriodSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateInput } = useFormatter();
  const currentDate = useCurrentDate();
  const schemas = useFieldSchemas();
  const initialRange = resolvePeriod(value, currentDate);

  const schema = z
    .object({ startDate: allowBlank(schemas.pastDate), endDate: allowBlank(schemas.date) })
    .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ['endDate'],
      error: t('validation.date.beforeStart'),
    });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      startDate: initialRange.startDate ? formatDateInput(initialRange.startDate) : '',
      endDate: formatDateInput(initialRange.endDate ?? currentDate),
    },
  });
  const applyRange = handleSubmit((range) => {
    onClose();
    onChange(identifyPeriod(range, currentDate));
  });

  return (
    <>
      <FieldRow>
        <DateField control={control} name="startDate" label={t('period.startDate')} />
        <DateField control={control} name="endDate" label={t('period.endDate')} />
      </FieldRow>
      <Button label={t('period.apply')} onPress={() => applyRange()} />
    </>
  );
}
