import type { CalendarDate } from '@/domain/model';

import type { Dataset } from './dataset';
import { generateFleet, type FleetSize } from './generatedFleet';
import { createSampleGarage } from './sampleGarage';

const FLEET_SIZES = {
  vans: { vehicleCount: 30, recordCount: 600, firstVehicleRecordCount: 20, ownershipDays: 1095 },
  small: { vehicleCount: 2, recordCount: 200, firstVehicleRecordCount: 100, ownershipDays: 3650 },
  fleet: {
    vehicleCount: 50,
    recordCount: 20_000,
    firstVehicleRecordCount: 5000,
    ownershipDays: 3650,
  },
  fleet10x: {
    vehicleCount: 500,
    recordCount: 200_000,
    firstVehicleRecordCount: 50_000,
    ownershipDays: 3650,
  },
} satisfies Record<string, FleetSize>;

export const BENCHMARK_DATASET_NAMES = ['small', 'fleet', 'fleet10x'] as const;
export const DATASET_NAMES = ['sample', 'vans', ...BENCHMARK_DATASET_NAMES] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

/** In a benchmark dataset, `vehicles[0]` has the most records. */
export function createDataset(name: DatasetName, currentDate: CalendarDate): Dataset {
  return name === 'sample'
    ? createSampleGarage(currentDate)
    : generateFleet(FLEET_SIZES[name], currentDate);
}
