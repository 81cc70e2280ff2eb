import { randomUUID } from 'node:crypto';

import type { Database } from '@/db/database';
import { saveReadings } from '@/db/odometer/readingWrites';
import { saveRecords } from '@/db/records/recordWrites';
import { createVehicles } from '@/db/vehicles/vehicleWrites';
import type { OdometerReading, ServiceRecord, Vehicle } from '@/domain/model';

/** The current date of screen tests, and the default date of the builders. */
export const TEST_DATE = '2027-01-11';

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    name: 'Daily Civic',
    make: 'Honda',
    model: 'Civic',
    year: 2018,
    plate: null,
    powertrain: 'petrol',
    hybridFuel: null,
    purchaseDate: null,
    purchaseOdometer: 50_000,
    unit: 'km',
    soldDate: null,
    replacementMonthlyCostMinor: null,
    ...overrides,
  };
}

export function buildRecord(
  vehicleId: string,
  overrides: Partial<ServiceRecord> = {},
): ServiceRecord {
  return {
    id: randomUUID(),
    vehicleId,
    date: TEST_DATE,
    odometer: null,
    category: 'maintenance',
    itemKeys: [],
    parts: [],
    laborMinor: 0,
    totalMinor: 0,
    isTotalOverridden: overrides.totalMinor !== undefined,
    isPaidByPreviousOwner: false,
    vendor: null,
    notes: '',
    ...overrides,
  };
}

export async function seedVehicle(
  database: Database,
  overrides: Partial<Vehicle> = {},
): Promise<Vehicle> {
  const vehicle = buildVehicle(overrides);
  await database.write((transaction) => createVehicles(transaction, [vehicle]));
  return vehicle;
}

export async function seedRecord(
  database: Database,
  vehicleId: string,
  overrides: Partial<ServiceRecord> = {},
): Promise<ServiceRecord> {
  const record = buildRecord(vehicleId, overrides);
  await database.write((transaction) => saveRecords(transaction, [record]));
  return record;
}

export async function seedReading(
  database: Database,
  vehicleId: string,
  value: number,
  date = TEST_DATE,
): Promise<OdometerReading> {
  const reading = { id: randomUUID(), vehicleId, date, value };
  await database.write((transaction) => saveReadings(transaction, [reading]));
  return reading;
}
