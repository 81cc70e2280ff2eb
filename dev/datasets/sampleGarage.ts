import { addDays } from '@/domain/calendarDate';
import type { CalendarDate, Vehicle } from '@/domain/model';

import type { Dataset } from './dataset';
import { createSeededRandom } from './seededRandom';
import { SERVICES } from './serviceTemplates';

export const SAMPLE_VEHICLE_IDS = {
  civic: '5a3c1e00-0000-4000-8000-000000000001',
  van: '5a3c1e00-0000-4000-8000-000000000002',
  leaf: '5a3c1e00-0000-4000-8000-000000000003',
};

type LogEntry = [ageDays: number, odometer: number, service: keyof typeof SERVICES, vendor: string];

interface SampleVehicle {
  vehicle: Omit<Vehicle, 'purchaseDate' | 'hybridFuel' | 'unit' | 'soldDate'>;
  ownershipDays: number;
  currentOdometer: number;
  log: LogEntry[];
}

const WORKSHOP = 'Main Street Auto';
const DEALER = 'Riverside Motors';
const TIRE_SHOP = 'Northside Tire';
const TRUCK_SHOP = 'Depot Truck Service';

const SAMPLE_VEHICLES: SampleVehicle[] = [
  {
    // Oil is overdue, brakes and tires are due soon, and suspension is unknown.
    vehicle: {
      id: SAMPLE_VEHICLE_IDS.civic,
      name: 'Daily Civic',
      make: 'Honda',
      model: 'Civic',
      year: 2018,
      plate: '7KLM482',
      powertrain: 'petrol',
      purchaseOdometer: 30_000,
      replacementMonthlyCostMinor: 38_000,
    },
    ownershipDays: 1280,
    currentOdometer: 68_450,
    log: [
      [1255, 30_620, 'oil', WORKSHOP],
      [1135, 34_150, 'inspection', WORKSHOP],
      [1060, 36_480, 'oil', WORKSHOP],
      [985, 38_700, 'wipers', WORKSHOP],
      [900, 41_260, 'tires', TIRE_SHOP],
      [860, 42_510, 'oil', WORKSHOP],
      [770, 45_200, 'inspection', WORKSHOP],
      [715, 46_900, 'brakes', WORKSHOP],
      [655, 48_730, 'oil', WORKSHOP],
      [570, 51_300, 'airConditioning', DEALER],
      [470, 54_380, 'battery', WORKSHOP],
      [440, 55_240, 'oil', WORKSHOP],
      [405, 56_310, 'inspection', WORKSHOP],
      [330, 58_560, 'coolant', DEALER],
      [290, 59_770, 'sparkPlugs', DEALER],
      [255, 60_820, 'airFilter', WORKSHOP],
      [220, 61_900, 'oil', WORKSHOP],
      [160, 63_690, 'tireRotation', TIRE_SHOP],
      [125, 64_740, 'detailing', DEALER],
      [85, 65_930, 'wipers', WORKSHOP],
      [40, 67_280, 'inspection', WORKSHOP],
      [30, 67_610, 'alternator', WORKSHOP],
    ],
  },
  {
    // Two items are overdue, and repairs recur.
    vehicle: {
      id: SAMPLE_VEHICLE_IDS.van,
      name: 'Work van',
      make: 'Ford',
      model: 'Transit',
      year: 2016,
      plate: '4TRV915',
      powertrain: 'diesel',
      purchaseOdometer: 80_000,
      replacementMonthlyCostMinor: 52_000,
    },
    ownershipDays: 1100,
    currentOdometer: 142_310,
    log: [
      [1080, 81_100, 'dieselOil', TRUCK_SHOP],
      [1010, 85_050, 'coolant', TRUCK_SHOP],
      [930, 89_600, 'dieselOil', TRUCK_SHOP],
      [850, 94_150, 'doorRoller', TRUCK_SHOP],
      [780, 98_100, 'dieselOil', TRUCK_SHOP],
      [720, 101_500, 'inspection', WORKSHOP],
      [660, 104_900, 'battery', WORKSHOP],
      [630, 106_600, 'dieselOil', TRUCK_SHOP],
      [540, 111_700, 'tires', TIRE_SHOP],
      [500, 114_000, 'brakes', TRUCK_SHOP],
      [480, 115_100, 'dieselOil', TRUCK_SHOP],
      [420, 118_500, 'airFilter', TRUCK_SHOP],
      [355, 122_200, 'inspection', WORKSHOP],
      [330, 123_600, 'dieselOil', TRUCK_SHOP],
      [300, 125_300, 'egrValve', DEALER],
      [245, 128_400, 'suspension', TRUCK_SHOP],
      [200, 131_000, 'dieselOil', TRUCK_SHOP],
      [170, 132_700, 'airConditioning', DEALER],
      [130, 134_950, 'doorRoller', TRUCK_SHOP],
      [95, 136_900, 'turbocharger', DEALER],
      [60, 138_900, 'dieselOil', TRUCK_SHOP],
      [18, 141_300, 'egrValve', DEALER],
    ],
  },
  {
    // Nothing is due.
    vehicle: {
      id: SAMPLE_VEHICLE_IDS.leaf,
      name: 'Leaf',
      make: 'Nissan',
      model: 'Leaf',
      year: 2021,
      plate: null,
      powertrain: 'electric',
      purchaseOdometer: 4000,
      replacementMonthlyCostMinor: null,
    },
    ownershipDays: 820,
    currentOdometer: 24_120,
    log: [
      [590, 9600, 'tireRotation', TIRE_SHOP],
      [450, 13_050, 'inspection', DEALER],
      [310, 16_500, 'battery', DEALER],
      [190, 19_450, 'coolant', DEALER],
      [85, 22_050, 'inspection', DEALER],
      [52, 22_850, 'tires', TIRE_SHOP],
    ],
  },
];

const LATEST_READING_AGE_DAYS = 2;

/** Three vehicles whose statuses are the same on any `currentDate`. Records are oldest first. */
export function createSampleGarage(currentDate: CalendarDate): Dataset {
  const random = createSeededRandom(1);
  return {
    vehicles: SAMPLE_VEHICLES.map(({ vehicle, ownershipDays }) => ({
      ...vehicle,
      purchaseDate: addDays(currentDate, -ownershipDays),
      hybridFuel: null,
      unit: 'mi',
      soldDate: null,
    })),
    records: SAMPLE_VEHICLES.flatMap(({ vehicle, log }) =>
      log.map(([ageDays, odometer, service, vendor]) => ({
        ...SERVICES[service],
        id: random.nextUuid(),
        vehicleId: vehicle.id,
        date: addDays(currentDate, -ageDays),
        odometer,
        vendor,
      })),
    ),
    readings: SAMPLE_VEHICLES.map(({ vehicle, currentOdometer }) => ({
      id: random.nextUuid(),
      vehicleId: vehicle.id,
      date: addDays(currentDate, -LATEST_READING_AGE_DAYS),
      value: currentOdometer,
    })),
  };
}
