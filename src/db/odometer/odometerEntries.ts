import { eq, isNull, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { addDays } from '@/domain/calendarDate';
import { convertDistance, convertFromMeters } from '@/domain/distance';
import type { CalendarDate, DistanceUnit } from '@/domain/model';
import {
  estimateEdgeOdometer,
  type OdometerContext,
  type OdometerEntry,
  type OdometerNeighbors,
} from '@/domain/odometer';
import type { DateRange } from '@/domain/period';

import type { Executor } from '../database';
import { odometerReadings, serviceRecords, vehicles } from '../schema';
import { listVehicleSummaries } from '../vehicles/vehicleQueries';

export interface VehicleDistances {
  vehicleId: string;
  unit: DistanceUnit;
  /** The distance driven in each range, in `unit` and in the order of the ranges. */
  distances: number[];
}

/**
 * Each search selects the first entry in `order` that passes `comparison` with the target date.
 * A unary plus keeps SQLite from using that column's index. With the two below, a search visits
 * only the entries after the target date, and a new entry has few of those.
 */
const ENTRY_SEARCHES = {
  previous: { comparison: 'date <=', order: 'date desc, meters desc' },
  next: { comparison: 'date >', order: 'date, meters' },
  highestEarlier: { comparison: '+date <', order: 'meters desc, date desc' },
  lowestLater: { comparison: 'date >', order: '+meters, date' },
} satisfies Record<keyof OdometerContext, { comparison: string; order: string }>;

/**
 * A subquery that is correlated with `vehicles` and returns `[date, meters]` as JSON, or null.
 * Each source is limited to one row before the union, so that each is one index seek.
 */
function selectEntry(
  search: keyof OdometerContext,
  date: SQL,
  excludedId = '',
): SQL<string | null> {
  const condition = sql`${sql.raw(ENTRY_SEARCHES[search].comparison)} ${date}`;
  const order = sql.raw(ENTRY_SEARCHES[search].order);
  const loggedSources = [
    { table: serviceRecords, meters: serviceRecords.odometerMeters },
    { table: odometerReadings, meters: odometerReadings.valueMeters },
  ].map(
    ({ table, meters }) => sql`select * from (
      select ${table.date} as date, ${meters} as meters from ${table}
      where ${table.vehicleId} = ${vehicles.id} and ${isNull(table.deletedAt)}
        and ${condition} and ${meters} is not null
        and ${table.id} != ${excludedId}
      order by ${order} limit 1)`,
  );
  const purchaseSource = sql`select ${vehicles.purchaseDate} as date, ${vehicles.purchaseOdometerMeters}
    where ${condition}`;
  const sources = sql.join([...loggedSources, purchaseSource], sql` union all `);
  return sql`(select json_array(date, meters) from (${sources}) order by ${order} limit 1)`;
}

function parseEntry(json: string | null, unit: DistanceUnit): OdometerEntry | null {
  if (json === null) return null;
  const [date, meters] = JSON.parse(json) as [CalendarDate, number];
  return { date, value: convertFromMeters(meters, unit) };
}

/**
 * Finds the readings, records and purchase that a value on `date` is checked against.
 * `excludedId` is the record or reading that is being edited.
 */
export async function findOdometerContext(
  executor: Executor,
  target: { vehicleId: string; date: CalendarDate; excludedId?: string },
): Promise<OdometerContext> {
  const selectTargetEntry = (search: keyof OdometerContext): SQL<string | null> =>
    selectEntry(search, sql`${target.date}`, target.excludedId);
  const [row] = await executor
    .select({
      unit: vehicles.unit,
      previous: selectTargetEntry('previous'),
      next: selectTargetEntry('next'),
      highestEarlier: selectTargetEntry('highestEarlier'),
      lowestLater: selectTargetEntry('lowestLater'),
    })
    .from(vehicles)
    .where(eq(vehicles.id, target.vehicleId));
  const getEntry = (search: keyof OdometerContext): OdometerEntry | null =>
    row ? parseEntry(row[search], row.unit) : null;

  return {
    previous: getEntry('previous'),
    next: getEntry('next'),
    highestEarlier: getEntry('highestEarlier'),
    lowestLater: getEntry('lowestLater'),
  };
}

/** Returns a lookup of the estimated odometer at the end of each of `dates`, for each vehicle. */
async function estimateOdometers(
  executor: Executor,
  dates: CalendarDate[],
  vehicleId: string | undefined,
): Promise<(vehicleId: string, date: CalendarDate) => number | null> {
  const date = sql<CalendarDate>`edge.value`;
  const rows = await executor
    .select({
      id: vehicles.id,
      unit: vehicles.unit,
      date,
      previous: selectEntry('previous', date),
      next: selectEntry('next', date),
    })
    .from(vehicles)
    .crossJoin(sql`json_each(${JSON.stringify(dates)}) as edge`)
    .where(vehicleId === undefined ? undefined : eq(vehicles.id, vehicleId));

  const estimates = new Map(
    rows.map((row) => {
      const neighbors: OdometerNeighbors = {
        previous: parseEntry(row.previous, row.unit),
        next: parseEntry(row.next, row.unit),
      };
      return [`${row.id} ${row.date}`, estimateEdgeOdometer(row.date, neighbors)];
    }),
  );
  return (id, edgeDate) => estimates.get(`${id} ${edgeDate}`) ?? null;
}

/**
 * Lists the distance that the owner drove in each range, for one vehicle or for all, sold ones
 * included. A range starts where the day before it ends, so adjacent ranges add up. An open start
 * is the purchase odometer, and an open end the current odometer.
 */
export async function listDistancesDriven(
  executor: Executor,
  ranges: DateRange[],
  vehicleId?: string,
): Promise<VehicleDistances[]> {
  const edges = ranges.map(({ startDate, endDate }) => ({
    start: startDate === null ? null : addDays(startDate, -1),
    end: endDate,
  }));
  const edgeDates = edges.flatMap(({ start, end }) => [start, end]).filter((date) => date !== null);
  const getOdometer = await estimateOdometers(executor, edgeDates, vehicleId);
  const summaries = await listVehicleSummaries(executor, vehicleId);

  return summaries.map(({ vehicle: { id, unit, purchaseOdometer }, currentOdometer }) => {
    // Entries below the purchase odometer are a previous owner's distance.
    const getOwnOdometer = (date: CalendarDate): number =>
      Math.max(getOdometer(id, date) ?? 0, purchaseOdometer);
    const distances = edges.map(({ start, end }) => {
      const startOdometer = start === null ? purchaseOdometer : getOwnOdometer(start);
      const endOdometer = end === null ? currentOdometer : getOwnOdometer(end);
      return Math.max(0, endOdometer - startOdometer);
    });
    return { vehicleId: id, unit, distances };
  });
}

/** The distance driven in `range` by one vehicle or by all, in `unit`. */
export async function sumDistanceDriven(
  executor: Executor,
  range: DateRange,
  unit: DistanceUnit,
  vehicleId?: string,
): Promise<number> {
  return sumBy(await listDistancesDriven(executor, [range], vehicleId), (vehicle) =>
    convertDistance(vehicle.distances[0] ?? 0, vehicle.unit, unit),
  );
}
