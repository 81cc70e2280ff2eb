import type { Database } from '@/db/database';
import {
  MAX_MAKE_AND_MODEL_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_VEHICLE_NAME_LENGTH,
  MIN_VEHICLE_YEAR,
} from '@/domain/limits';
import type { DistanceUnit, Vehicle } from '@/domain/model';
import { getMaxVehicleYear } from '@/domain/vehicle';

import type { SourceVehicle } from '../formats/sourceFormat';
import { normalizeLabel } from '../text/normalizeLabel';
import { truncateText } from '../text/truncateText';
import { findEarlierTargetId } from './duplicates';
import { type ImportContext, NEW_VEHICLE, type VehiclePlan } from './planTypes';

interface TargetOptions {
  database: Database;
  existingVehicles: Vehicle[];
  /** Every vehicle of the file, including `source`. */
  sources: SourceVehicle[];
}

function listNameMatches(
  source: SourceVehicle,
  { existingVehicles, sources }: TargetOptions,
): Vehicle[] {
  if (source.name === '') return sources.length === 1 ? existingVehicles : [];

  const label = normalizeLabel(source.name) || source.name;
  const hasLabel = (name: string | null): boolean => (normalizeLabel(name ?? '') || name) === label;
  const isNameUnique = sources.filter(({ name }) => hasLabel(name)).length === 1;
  return isNameUnique
    ? existingVehicles.filter(({ name, plate }) => hasLabel(name) || hasLabel(plate))
    : [];
}

/** Proposes the id of the existing vehicle that `source` describes, or else `NEW_VEHICLE`. */
export async function proposeTarget(
  source: SourceVehicle,
  { records, readings }: Pick<VehiclePlan, 'records' | 'readings'>,
  options: TargetOptions,
): Promise<string> {
  const { database, existingVehicles } = options;
  const vehicleIds = existingVehicles.map(({ id }) => id);
  if (vehicleIds.length === 0) return NEW_VEHICLE;
  if (source.id !== undefined && vehicleIds.includes(source.id)) return source.id;

  const earlierTargetId =
    (await findEarlierTargetId(records, { database, table: 'records', vehicleIds })) ??
    (await findEarlierTargetId(readings, { database, table: 'readings', vehicleIds }));
  if (earlierTargetId !== undefined) return earlierTargetId;

  const [match, otherMatch] = listNameMatches(source, options);
  return match && !otherMatch ? match.id : NEW_VEHICLE;
}

/** Builds a vehicle that passes the vehicle form's rules. The caller sets its purchase. */
export function buildNewVehicle(
  source: SourceVehicle,
  { id, name, unit }: { id: string; name: string | undefined; unit: DistanceUnit },
  context: ImportContext,
): Vehicle {
  const year = Number(source.year);
  const isYearValid =
    Number.isInteger(year) &&
    year >= MIN_VEHICLE_YEAR &&
    year <= getMaxVehicleYear(context.currentDate);
  const powertrain = source.powertrain ?? 'petrol';
  return {
    id,
    name: truncateText(name ?? source.name, MAX_VEHICLE_NAME_LENGTH) || context.defaultVehicleName,
    make: truncateText(source.make ?? '', MAX_MAKE_AND_MODEL_LENGTH),
    model: truncateText(source.model ?? '', MAX_MAKE_AND_MODEL_LENGTH),
    plate: truncateText(source.plate ?? '', MAX_PLATE_LENGTH) || null,
    year: isYearValid ? year : null,
    powertrain,
    hybridFuel: powertrain === 'hybrid' ? (source.hybridFuel ?? 'petrol') : null,
    purchaseDate: null,
    purchaseOdometer: 0,
    unit,
    soldDate: source.soldDate ?? null,
    replacementMonthlyCostMinor: null,
  };
}
