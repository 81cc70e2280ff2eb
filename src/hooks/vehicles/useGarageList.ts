import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { type GarageSortKey, MAX_PERSONAL_VEHICLE_COUNT, sortGarage } from '@/domain/garage';
import { isOwned, searchVehicles } from '@/domain/vehicle';

export interface GarageList {
  isFleet: boolean;
  /** The vehicles that match the search, in display order. */
  owned: VehicleHealthSummary[];
  sold: VehicleHealthSummary[];
  search: string;
  setSearch: (search: string) => void;
  sortKey: GarageSortKey;
  setSortKey: (sortKey: GarageSortKey) => void;
}

export function useGarageList(summaries: VehicleHealthSummary[]): GarageList {
  const [search, setSearch] = useState('');
  const [sortKey, setSortKey] = useState<GarageSortKey>('name');
  const isFleet =
    summaries.filter(({ vehicle }) => isOwned(vehicle)).length > MAX_PERSONAL_VEHICLE_COUNT;

  const [owned, sold] = useMemo(() => {
    if (!isFleet) return partition(summaries, ({ vehicle }) => isOwned(vehicle));
    const matches = searchVehicles(
      sortGarage(summaries, sortKey),
      search,
      ({ vehicle }) => vehicle,
    );
    return partition(matches, ({ vehicle }) => isOwned(vehicle));
  }, [summaries, isFleet, search, sortKey]);

  return { isFleet, owned, sold, search, setSearch, sortKey, setSortKey };
}
