import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { findOdometerContext } from '@/db/odometer/odometerEntries';
import { checkOdometerEntry } from '@/db/odometer/odometerWarnings';
import { saveRecords } from '@/db/records/recordWrites';
import { getMonthStart, type CalendarMonth } from '@/domain/calendarDate';
import {
  buildSetupRecord,
  estimateSetupOdometer,
  suggestSetupMonth,
  type SetupRequest,
} from '@/domain/healthSetup';
import type { Vehicle } from '@/domain/model';
import type { OdometerWarning } from '@/domain/odometer';

import { allowBlank } from '../form/fieldSchemas';
import { useFieldSchemas } from '../form/useFieldSchemas';
import { useFormSave, type FormSave } from '../form/useFormSave';
import { useDatabaseQuery } from '../useDatabaseQuery';

interface SetupFormValues {
  /** Empty until a month is selected. */
  month: CalendarMonth;
  odometer: string;
}

interface SetupInput {
  month: CalendarMonth;
  odometer: number | null;
}

interface SetupForm {
  form: UseFormReturn<SetupFormValues, unknown, SetupInput>;
  formSave: FormSave<SetupInput, OdometerWarning>;
  /** For the selected month. */
  estimatedOdometer: number | null;
}

export function useSetupForm(
  vehicle: Vehicle,
  request: SetupRequest,
  onSaved: () => void,
): SetupForm {
  const { t } = useTranslation();
  const schemas = useFieldSchemas();
  const currentDate = useCurrentDate();
  const vehicleId = vehicle.id;
  const isOriginal = request.kind !== 'last_done';

  const form = useForm<SetupFormValues, unknown, SetupInput>({
    defaultValues: {
      month: suggestSetupMonth(request.kind, vehicle, currentDate) ?? '',
      odometer: isOriginal ? '0' : '',
    },
    resolver: zodResolver(
      z.object({
        month: z.string().min(1, t('health.setup.monthRequired')),
        odometer: allowBlank(schemas.odometer),
      }),
    ),
  });

  const formSave = useFormSave<SetupInput, OdometerWarning>({
    async findWarning(executor, { month, odometer }) {
      if (odometer === null) return null;
      return checkOdometerEntry(executor, vehicle, { date: getMonthStart(month), value: odometer });
    },
    write(transaction, input) {
      const notes = t(`health.setup.notes.${request.kind}`);
      const fields = { ...input, id: transaction.createUuid(), vehicleId, notes };
      return saveRecords(transaction, [buildSetupRecord(request, fields)]);
    },
    onSaved,
  });

  const month = useWatch({ control: form.control, name: 'month' });
  const { data: neighbors } = useDatabaseQuery({
    key: ['setupOdometerNeighbors', vehicleId, month],
    read: (executor) => findOdometerContext(executor, { vehicleId, date: getMonthStart(month) }),
    isEnabled: month !== '' && !isOriginal,
  });
  const estimatedOdometer = neighbors ? estimateSetupOdometer(month, vehicle, neighbors) : null;

  return { form, formSave, estimatedOdometer };
}
