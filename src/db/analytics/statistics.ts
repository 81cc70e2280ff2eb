import { calculateCostPerDistance } from '@/domain/costPerDistance';
import type { CalendarDate, DistanceUnit } from '@/domain/model';
import type { DateRange } from '@/domain/period';
import {
  buildSpendSeries,
  sumSpend,
  type SpendSeries,
  type SpendTotal,
} from '@/domain/spendSeries';

import type { Executor } from '../database';
import { sumDistanceDriven } from '../odometer/odometerEntries';
import {
  hasOwnRecords,
  listSpendByCategory,
  listSpendByDate,
  listSpendByVehicle,
  type CategorySpend,
  type SpendFilter,
  type VehicleSpendTotal,
} from './spendQueries';

export interface StatisticsRequest extends SpendFilter {
  range: DateRange;
  /** The unit of the result's distance and rate. */
  unit: DistanceUnit;
  currentDate: CalendarDate;
}

export interface Statistics {
  request: StatisticsRequest;
  total: SpendTotal;
  distance: number;
  rateMinor: number | null;
  series: SpendSeries;
  categories: CategorySpend[];
  /** Covers every vehicle, also when the request names one. */
  vehicles: VehicleSpendTotal[];
  hasRecordsInAnyPeriod: boolean;
}

export async function readStatistics(
  executor: Executor,
  request: StatisticsRequest,
): Promise<Statistics> {
  const { vehicleId, range, unit, currentDate } = request;
  const monthlySpend = await listSpendByDate(executor, request, 'month');
  const total = sumSpend(monthlySpend);
  const distance = await sumDistanceDriven(executor, range, unit, vehicleId);
  return {
    request,
    total,
    distance,
    rateMinor: calculateCostPerDistance(total.spendMinor, distance),
    series: buildSpendSeries(monthlySpend, range, currentDate),
    categories: await listSpendByCategory(executor, request),
    vehicles: await listSpendByVehicle(executor, range),
    hasRecordsInAnyPeriod: await hasOwnRecords(executor, { vehicleId }),
  };
}
