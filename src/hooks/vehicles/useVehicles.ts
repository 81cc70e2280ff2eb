import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { Stored } from '@/db/syncedRows';
import {
  findVehicleSummary,
  listVehicles,
  type VehicleSummary,
} from '@/db/vehicles/vehicleQueries';
import { findVehicleOverview, type VehicleOverview } from '@/db/vehicles/vehicleOverview';
import type { Vehicle } from '@/domain/model';

import { useDatabaseQuery } from '../useDatabaseQuery';

export function useVehicles(): UseQueryResult<Stored<Vehicle>[]> {
  return useDatabaseQuery({ key: ['vehicles'], read: listVehicles });
}

/** The result is null for an unknown or deleted vehicle. */
export function useVehicleSummary(vehicleId: string): UseQueryResult<VehicleSummary | null> {
  return useDatabaseQuery({
    key: ['vehicleSummary', vehicleId],
    read: (executor) => findVehicleSummary(executor, vehicleId),
  });
}

/** The result is null for an unknown or deleted vehicle. */
export function useVehicleOverview(vehicleId: string): UseQueryResult<VehicleOverview | null> {
  const currentDate = useCurrentDate();
  return useDatabaseQuery({
    key: ['vehicleOverview', vehicleId, currentDate],
    read: (executor) => findVehicleOverview(executor, currentDate, vehicleId),
    keepsPreviousResult: true,
  });
}
