import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import {
  findVehicleHealthSummary,
  listVehicleHealthSummaries,
  type VehicleHealthSummary,
} from '@/db/health/healthQueries';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** Includes sold vehicles. */
export function useVehicleHealthSummaries(): UseQueryResult<VehicleHealthSummary[]> {
  const currentDate = useCurrentDate();
  return useDatabaseQuery({
    key: ['vehicleHealthSummaries', currentDate],
    read: (executor) => listVehicleHealthSummaries(executor, currentDate),
    keepsPreviousResult: true,
  });
}

/** The result is null for an unknown or deleted vehicle. */
export function useVehicleHealthSummary(
  vehicleId: string,
): UseQueryResult<VehicleHealthSummary | null> {
  const currentDate = useCurrentDate();
  return useDatabaseQuery({
    key: ['vehicleHealthSummary', vehicleId, currentDate],
    read: (executor) => findVehicleHealthSummary(executor, currentDate, vehicleId),
    // A form stays mounted, with its input, when the date changes at midnight.
    keepsPreviousResult: true,
  });
}

/** The vehicles from which `vehicleId` can copy intervals. Empty until they have loaded. */
export function useOtherVehicleSummaries(vehicleId: string): VehicleHealthSummary[] {
  const { data: summaries = [] } = useVehicleHealthSummaries();
  return summaries.filter(({ vehicle }) => vehicle.id !== vehicleId);
}
