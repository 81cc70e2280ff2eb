import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { Executor, Transaction } from '@/db/database';
import { checkOdometerEntry } from '@/db/odometer/odometerWarnings';
import { addReading } from '@/db/odometer/readingWrites';
import type { Vehicle } from '@/domain/model';
import type { OdometerEntry, OdometerWarning } from '@/domain/odometer';

import { allowBlank } from '../form/fieldSchemas';
import { useFieldSchemas } from '../form/useFieldSchemas';
import { type FormSave, useFormSave } from '../form/useFormSave';

/** By vehicle id. Null leaves a vehicle as it is. */
type ValuesByVehicleId = Record<string, number | null>;

export type FleetReadingsForm = UseFormReturn<Record<string, string>, unknown, ValuesByVehicleId>;

export interface VehicleWarning extends OdometerWarning {
  vehicle: Vehicle;
}

export function useFleetReadingsForm(vehicles: Vehicle[]): FleetReadingsForm {
  const { odometer } = useFieldSchemas();
  return useForm({
    resolver: zodResolver(z.record(z.string(), allowBlank(odometer))),
    defaultValues: Object.fromEntries(vehicles.map((vehicle) => [vehicle.id, ''])),
  });
}

export function useFleetReadingsSave(
  vehicles: Vehicle[],
  onSaved: (readingCount: number) => void,
): FormSave<ValuesByVehicleId, VehicleWarning[]> {
  const date = useCurrentDate();

  function listEntries(values: ValuesByVehicleId): [Vehicle, OdometerEntry][] {
    return vehicles.flatMap((vehicle) => {
      const value = values[vehicle.id] ?? null;
      return value === null ? [] : [[vehicle, { date, value }]];
    });
  }

  async function findWarnings(
    executor: Executor,
    values: ValuesByVehicleId,
  ): Promise<VehicleWarning[] | null> {
    const warnings: VehicleWarning[] = [];
    for (const [vehicle, entry] of listEntries(values)) {
      const warning = await checkOdometerEntry(executor, vehicle, entry);
      if (warning) warnings.push({ ...warning, vehicle });
    }
    return warnings.length > 0 ? warnings : null;
  }

  async function addReadings(transaction: Transaction, values: ValuesByVehicleId): Promise<void> {
    for (const [vehicle, entry] of listEntries(values)) {
      await addReading(transaction, { vehicleId: vehicle.id, ...entry });
    }
  }

  return useFormSave({
    write: addReadings,
    findWarning: findWarnings,
    onSaved: (values) => onSaved(listEntries(values).length),
  });
}
