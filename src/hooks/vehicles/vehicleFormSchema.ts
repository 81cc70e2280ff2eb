import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import {
  MAX_MAKE_AND_MODEL_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_VEHICLE_NAME_LENGTH,
  MIN_VEHICLE_YEAR,
} from '@/domain/limits';
import {
  type CalendarDate,
  DISTANCE_UNITS,
  type DistanceUnit,
  HYBRID_FUELS,
  POWERTRAINS,
} from '@/domain/model';
import { getMaxVehicleYear } from '@/domain/vehicle';
import type { Formatter } from '@/i18n/formatter';

import { allowBlank, type FieldSchemas } from '../form/fieldSchemas';

type VehicleFormSchema = ReturnType<typeof createVehicleFormSchema>;
export type VehicleFormValues = z.input<VehicleFormSchema>;
export type ParsedVehicleForm = z.output<VehicleFormSchema>;

export function createVehicleFormSchema(
  schemas: FieldSchemas,
  t: TFunction,
  currentDate: CalendarDate,
) {
  const yearRange = { minimum: MIN_VEHICLE_YEAR, maximum: getMaxVehicleYear(currentDate) };
  const yearMessage = t('vehicle.form.yearRange', yearRange);
  return z
    .object({
      name: schemas.text(MAX_VEHICLE_NAME_LENGTH),
      make: allowBlank(schemas.text(MAX_MAKE_AND_MODEL_LENGTH)),
      model: allowBlank(schemas.text(MAX_MAKE_AND_MODEL_LENGTH)),
      year: allowBlank(
        schemas.integer({
          ...yearRange,
          messages: { negative: yearMessage, tooLarge: yearMessage },
        }),
      ),
      plate: allowBlank(schemas.text(MAX_PLATE_LENGTH)),
      powertrain: z.enum(POWERTRAINS),
      hybridFuel: z.enum(HYBRID_FUELS).nullable(),
      unit: z.enum(DISTANCE_UNITS),
      unitChangeMode: z.enum(['convert', 'relabel']),
      currentOdometer: schemas.odometer,
      purchaseDate: allowBlank(schemas.pastDate),
      purchaseOdometer: allowBlank(schemas.odometer),
    })
    .refine((values) => values.powertrain !== 'hybrid' || values.hybridFuel !== null, {
      path: ['hybridFuel'],
      error: t('vehicle.form.hybridFuelRequired'),
      // Also when another field is invalid, so that all errors show at once.
      when: () => true,
    })
    .refine((values) => (values.purchaseOdometer ?? 0) <= values.currentOdometer, {
      path: ['purchaseOdometer'],
      error: t('vehicle.form.purchaseAboveCurrent'),
    });
}

export function getBlankVehicleValues(unit: DistanceUnit): VehicleFormValues {
  return {
    name: '',
    make: '',
    model: '',
    year: '',
    plate: '',
    powertrain: 'petrol',
    hybridFuel: null,
    unit,
    unitChangeMode: 'convert',
    currentOdometer: '',
    purchaseDate: '',
    purchaseOdometer: '',
  };
}

export function formatVehicleValues(
  { vehicle, currentOdometer }: VehicleSummary,
  formatter: Formatter,
): VehicleFormValues {
  return {
    ...getBlankVehicleValues(vehicle.unit),
    name: vehicle.name,
    make: vehicle.make,
    model: vehicle.model,
    year: vehicle.year?.toString() ?? '',
    plate: vehicle.plate ?? '',
    powertrain: vehicle.powertrain,
    hybridFuel: vehicle.hybridFuel,
    currentOdometer: formatter.formatInteger(currentOdometer),
    purchaseDate: vehicle.purchaseDate ? formatter.formatDateInput(vehicle.purchaseDate) : '',
    purchaseOdometer: formatter.formatInteger(vehicle.purchaseOdometer),
  };
}
