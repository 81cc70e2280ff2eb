import { getMonth, getMonthStart, type CalendarMonth } from './calendarDate';
import type { CalendarDate, ItemKey, ServiceRecord, Vehicle } from './model';
import { interpolateOdometer, type OdometerNeighbors } from './odometer';

/** `original` and `bought_new` both date the items from the vehicle's first day, at odometer 0. */
export type SetupKind = 'last_done' | 'original' | 'bought_new';

export interface SetupRequest {
  kind: SetupKind;
  itemKeys: ItemKey[];
}

function getModelYearStart({ year }: Vehicle): CalendarDate | null {
  return year === null ? null : `${year}-01-01`;
}

/** Returns the month to preselect, which the owner confirms; null when nothing suggests one. */
export function suggestSetupMonth(
  kind: SetupKind,
  vehicle: Vehicle,
  currentDate: CalendarDate,
): CalendarMonth | null {
  if (kind === 'last_done') return null;
  const modelYearStart = getModelYearStart(vehicle);
  const date = kind === 'bought_new' ? (vehicle.purchaseDate ?? modelYearStart) : modelYearStart;
  if (date === null) return null;
  // A model year can begin after the purchase.
  const latestDate = vehicle.purchaseDate ?? currentDate;
  return getMonth(date < latestDate ? date : latestDate);
}

/** Without an earlier entry, assumes an even pace from the start of the model year. */
export function estimateSetupOdometer(
  month: CalendarMonth,
  vehicle: Vehicle,
  { previous, next }: OdometerNeighbors,
): number | null {
  const date = getMonthStart(month);
  const modelYearStart = getModelYearStart(vehicle);
  const firstDay =
    modelYearStart !== null && modelYearStart <= date ? { date: modelYearStart, value: 0 } : null;
  return interpolateOdometer(date, { previous: previous ?? firstDay, next });
}

/** Builds a record without a cost. It is dated the first of `month`, so no reminder comes late. */
export function buildSetupRecord(
  { kind, itemKeys }: SetupRequest,
  fields: Pick<ServiceRecord, 'id' | 'vehicleId' | 'odometer' | 'notes'> & { month: CalendarMonth },
): ServiceRecord {
  const { month, ...recordFields } = fields;
  return {
    ...recordFields,
    date: getMonthStart(month),
    category: kind === 'last_done' ? 'maintenance' : 'other',
    itemKeys,
    parts: [],
    laborMinor: 0,
    totalMinor: 0,
    isTotalOverridden: false,
    isPaidByPreviousOwner: false,
    vendor: null,
  };
}
