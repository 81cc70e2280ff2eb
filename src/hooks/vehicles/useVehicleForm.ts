import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { Executor } from '@/db/database';
import { checkOdometerEntry } from '@/db/odometer/odometerWarnings';
import { submitVehicle, type VehicleSubmission } from '@/db/vehicles/vehicleFormWrites';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import type { OdometerWarning } from '@/domain/odometer';

import { useFieldSchemas } from '../form/useFieldSchemas';
import { type FormSave, useFormSave } from '../form/useFormSave';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';
import { useSetting } from '../useSetting';
import {
  createVehicleFormSchema,
  formatVehicleValues,
  getBlankVehicleValues,
  type ParsedVehicleForm,
  type VehicleFormValues,
} from './vehicleFormSchema';

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, ParsedVehicleForm>;

export function useVehicleForm(original: VehicleSummary | null): VehicleForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [defaultUnit] = useSetting('distanceUnit');
  return useForm({
    resolver: zodResolver(createVehicleFormSchema(useFieldSchemas(), t, useCurrentDate())),
    defaultValues: original
      ? formatVehicleValues(original, formatter)
      : getBlankVehicleValues(defaultUnit),
  });
}

/** `original` is the vehicle as the form was opened on it, or null for a new one. */
export function useVehicleSave(
  original: VehicleSummary | null,
  onSaved: (vehicleId: string) => void,
): FormSave<ParsedVehicleForm, OdometerWarning> {
  const currentDate = useCurrentDate();
  const [newVehicleId] = useState(useServices().createUuid);
  const base = original?.vehicle ?? {
    id: newVehicleId,
    soldDate: null,
    replacementMonthlyCostMinor: null,
  };

  function buildSubmission(values: ParsedVehicleForm): VehicleSubmission {
    const { currentOdometer, unitChangeMode, unit: targetUnit, ...fields } = values;
    // An existing vehicle's distances are typed in its stored unit.
    const sourceUnit = original?.vehicle.unit ?? targetUnit;
    return {
      vehicle: {
        ...base,
        ...fields,
        make: fields.make ?? '',
        model: fields.model ?? '',
        hybridFuel: fields.powertrain === 'hybrid' ? fields.hybridFuel : null,
        purchaseOdometer: fields.purchaseOdometer ?? currentOdometer,
        unit: sourceUnit,
      },
      currentOdometer: currentOdometer === original?.currentOdometer ? null : currentOdometer,
      unitChange:
        sourceUnit === targetUnit ? null : { sourceUnit, targetUnit, mode: unitChangeMode },
      currentDate,
    };
  }

  /** A lower value is a correction, and needs no confirmation. */
  async function findJumpWarning(
    executor: Executor,
    { currentOdometer: value }: ParsedVehicleForm,
  ): Promise<OdometerWarning | null> {
    if (original === null || value <= original.currentOdometer) return null;
    return checkOdometerEntry(executor, original.vehicle, { date: currentDate, value });
  }

  return useFormSave({
    write: (transaction, values) => submitVehicle(transaction, buildSubmission(values)),
    findWarning: findJumpWarning,
    onSaved: () => onSaved(base.id),
  });
}
