import type { CalendarDate, Vehicle } from '@/domain/model';

import type { Transaction } from '../database';
import { setCurrentOdometer } from '../odometer/currentOdometer';
import type { Edit } from '../syncedRows';
import { changeVehicleUnit, type UnitChange } from './unitChange';
import { createVehicles, saveVehicles } from './vehicleWrites';

export interface VehicleSubmission {
  /** Has a `revision` unless it is new. Its distances and `unit` predate `unitChange`. */
  vehicle: Edit<Vehicle>;
  /** Null when the owner left it unchanged. */
  currentOdometer: number | null;
  unitChange: UnitChange | null;
  currentDate: CalendarDate;
}

/** Saves the vehicle form. A new vehicle gets its health items and its first reading. */
export async function submitVehicle(
  transaction: Transaction,
  { vehicle, currentOdometer, unitChange, currentDate }: VehicleSubmission,
): Promise<void> {
  const writeVehicles = vehicle.revision === undefined ? createVehicles : saveVehicles;
  await writeVehicles(transaction, [vehicle]);
  if (currentOdometer !== null) {
    await setCurrentOdometer(transaction, vehicle, currentOdometer, currentDate);
  }
  if (unitChange !== null) await changeVehicleUnit(transaction, vehicle.id, unitChange);
}
