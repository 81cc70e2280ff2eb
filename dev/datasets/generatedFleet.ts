import { range } from 'es-toolkit';

import { addDays } from '@/domain/calendarDate';
import type { CalendarDate, Vehicle } from '@/domain/model';

import type { Dataset } from './dataset';
import { createSeededRandom, type SeededRandom } from './seededRandom';
import { SERVICES } from './serviceTemplates';

export interface FleetSize {
  vehicleCount: number;
  recordCount: number;
  /** The first vehicle's share of `recordCount`. The others share the rest evenly. */
  firstVehicleRecordCount: number;
  ownershipDays: number;
}

const VAN_MODELS = [
  { make: 'Ford', model: 'Transit' },
  { make: 'Mercedes-Benz', model: 'Sprinter' },
  { make: 'Ram', model: 'ProMaster' },
  { make: 'Chevrolet', model: 'Express' },
];
const VENDORS = ['Depot Truck Service', 'Main Street Auto', 'Northside Tire', 'Garage Müller'];

/** Routine work is repeated, so that it is drawn more often than a repair. */
const WEIGHTED_SERVICES = [
  ...Object.values(SERVICES),
  ...range(4).flatMap(() => [SERVICES.dieselOil, SERVICES.airFilter]),
  SERVICES.brakes,
  SERVICES.tires,
];

function generateVehicle(
  random: SeededRandom,
  vehicleNumber: number,
  purchaseDate: CalendarDate,
): Vehicle {
  return {
    id: random.nextUuid(),
    name: `Van ${String(vehicleNumber).padStart(2, '0')}`,
    ...random.nextElement(VAN_MODELS),
    year: Number(purchaseDate.slice(0, 4)) - random.nextInteger(0, 3),
    plate: `FLT ${random.nextInteger(1000, 9999)}`,
    powertrain: 'diesel',
    hybridFuel: null,
    purchaseDate,
    purchaseOdometer: random.nextInteger(0, 40_000),
    unit: 'mi',
    soldDate: null,
    replacementMonthlyCostMinor: null,
  };
}

function getVehicleRecordCount(size: FleetSize, vehicleIndex: number): number {
  if (vehicleIndex === 0) return size.firstVehicleRecordCount;
  const remainingCount = size.recordCount - size.firstVehicleRecordCount;
  return Math.floor((remainingCount + vehicleIndex - 1) / (size.vehicleCount - 1));
}

/** The ids depend only on `size`; the dates also depend on `currentDate`. */
export function generateFleet(size: FleetSize, currentDate: CalendarDate): Dataset {
  const random = createSeededRandom(size.recordCount);
  const { ownershipDays } = size;
  const dates = range(ownershipDays + 1).map((dayIndex) =>
    addDays(currentDate, dayIndex - ownershipDays),
  );
  const dataset: Dataset = { vehicles: [], records: [], readings: [] };

  for (const vehicleIndex of range(size.vehicleCount)) {
    const vehicle = generateVehicle(random, vehicleIndex + 1, dates[0]!);
    const dailyDistance = random.nextInteger(25, 55);
    const getOdometer = (dayIndex: number) => vehicle.purchaseOdometer + dayIndex * dailyDistance;
    const recordCount = getVehicleRecordCount(size, vehicleIndex);

    dataset.vehicles.push(vehicle);
    dataset.readings.push({
      id: random.nextUuid(),
      vehicleId: vehicle.id,
      date: currentDate,
      value: getOdometer(ownershipDays),
    });
    for (const recordIndex of range(recordCount)) {
      const position = (recordIndex + random.nextInteger(0, 99) / 100) / recordCount;
      const dayIndex = Math.floor(position * ownershipDays);
      dataset.records.push({
        ...random.nextElement(WEIGHTED_SERVICES),
        id: random.nextUuid(),
        vehicleId: vehicle.id,
        date: dates[dayIndex]!,
        odometer: getOdometer(dayIndex),
        vendor: random.nextElement(VENDORS),
      });
    }
  }
  return dataset;
}
