import { addMonths, countDaysBetween } from './calendarDate';
import { forecastDueDate, type VehicleUsage } from './forecast';
import type { ItemHealth } from './itemHealth';
import type { CalendarDate } from './model';
import { getLaterDate } from './spendSeries';

/** A paid record that covered an item, among `itemCount` items in all. */
export interface ItemBill {
  date: CalendarDate;
  totalMinor: number;
  itemCount: number;
}

export interface ServiceProjection {
  item: ItemHealth;
  /** The current date for an item that is due already. */
  firstDate: CalendarDate;
  occurrenceCount: number;
}

export interface ExpectedService extends ServiceProjection {
  /** Null when the owner never paid for the item. */
  price: { bill: ItemBill; totalMinor: number } | null;
}

const HORIZON_MONTH_COUNT = 12;

function findFirstDate(
  item: ItemHealth,
  usage: VehicleUsage | null,
  currentDate: CalendarDate,
): CalendarDate | null {
  const isDueAtUnknownPace =
    usage === null && item.status === 'due_soon' && item.limitingInterval === 'distance';
  if (item.status === 'overdue' || isDueAtUnknownPace) return currentDate;
  const forecast = forecastDueDate(item, usage);
  return forecast && getLaterDate(forecast.date, currentDate);
}

/** The days until the first interval ends again; infinite for an item that does not repeat. */
function calculateRepeatDays(item: ItemHealth, usage: VehicleUsage | null): number {
  const distanceDays = (item.intervalDistance ?? Infinity) / (usage?.dailyDistance ?? 0);
  return Math.max(1, Math.min(item.intervalDays ?? Infinity, distanceDays));
}

/** Lists the items that fall due in the next 12 months, soonest first. */
export function projectServices(
  items: ItemHealth[],
  usage: VehicleUsage | null,
  currentDate: CalendarDate,
): ServiceProjection[] {
  const horizonDate = addMonths(currentDate, HORIZON_MONTH_COUNT);
  return items
    .flatMap((item) => {
      const firstDate = findFirstDate(item, usage, currentDate);
      if (firstDate === null || firstDate > horizonDate) return [];
      const remainingDays = countDaysBetween(firstDate, horizonDate);
      const cycleCount = Math.ceil(remainingDays / calculateRepeatDays(item, usage));
      return [{ item, firstDate, occurrenceCount: Math.max(1, cycleCount) }];
    })
    .sort((left, right) => countDaysBetween(right.firstDate, left.firstDate));
}

/** Counts the items that may fall due unseen, for lack of a last service or a daily distance. */
export function countUnforecastItems(
  items: ItemHealth[],
  usage: VehicleUsage | null,
  currentDate: CalendarDate,
): number {
  return items.filter(
    (item) => item.missingInput !== 'interval' && findFirstDate(item, usage, currentDate) === null,
  ).length;
}

/** A bill for several items is split evenly, so that it is not counted once for each of them. */
export function priceService(
  projection: ServiceProjection,
  bill: ItemBill | null,
): ExpectedService {
  if (bill === null) return { ...projection, price: null };
  const eachMinor = Math.round(bill.totalMinor / bill.itemCount);
  const totalMinor = eachMinor * projection.occurrenceCount;
  return { ...projection, price: { bill, totalMinor } };
}
