import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { checkOdometerEntry } from '@/db/odometer/odometerWarnings';
import { addReading, saveReadings } from '@/db/odometer/readingWrites';
import type { Stored } from '@/db/syncedRows';
import type { OdometerReading, Vehicle } from '@/domain/model';
import type { OdometerEntry, OdometerWarning } from '@/domain/odometer';

import { useFieldSchemas } from '../form/useFieldSchemas';
import { type FormSave, useFormSave } from '../form/useFormSave';
import { useFormatter } from '../useFormatter';

export type ReadingForm = UseFormReturn<{ value: string; date: string }, unknown, OdometerEntry>;

/** `original` is the reading to edit, or null for a new one. */
export function useReadingForm(vehicle: Vehicle, original: OdometerReading | null): ReadingForm {
  const { t } = useTranslation();
  const schemas = useFieldSchemas();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const schema = z
    .object({ value: schemas.odometer, date: schemas.pastDate })
    // An older reading may be a previous owner's. Today's would be saved without any effect.
    .refine(({ value, date }) => date < currentDate || value >= vehicle.purchaseOdometer, {
      path: ['value'],
      error: t('odometer.belowPurchase', {
        value: formatter.formatDistance(vehicle.purchaseOdometer, vehicle.unit),
      }),
    });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      value: original ? formatter.formatInteger(original.value) : '',
      date: formatter.formatDateInput(original?.date ?? currentDate),
    },
  });
}

export function useReadingSave(
  vehicle: Vehicle,
  original: Stored<OdometerReading> | null,
  onSaved: () => void,
): FormSave<OdometerEntry, OdometerWarning> {
  return useFormSave({
    write: (transaction, entry) =>
      original
        ? saveReadings(transaction, [{ ...original, ...entry }])
        : addReading(transaction, { vehicleId: vehicle.id, ...entry }),
    findWarning: (executor, entry) =>
      checkOdometerEntry(executor, vehicle, { ...entry, id: original?.id }),
    onSaved,
  });
}
