import type { DistanceUnit, PartLine, RecordCategory, Vehicle } from '@/domain/model';

import type { ItemNames } from '../../export/csvFormat';
import type { Row } from '../file/parseRows';
import type { DateOrder } from '../values/dates';
import type { DecimalMark } from '../values/numbers';

export type AppFormat =
  | 'odoledger'
  | 'fuelio'
  | 'drivvo'
  | 'fuellyWeb'
  | 'fuellyApp'
  | 'acar'
  | 'lubeLogger'
  | 'roadTrip';

export type ImportFormat = AppFormat | 'spreadsheet';

/** A group of cost rows that is imported or left out as a whole. */
export interface CostType {
  /** The source's own name for it. Null is plain service rows, and empty is unnamed expenses. */
  name: string | null;
  /** Service types are selected by default. */
  isService: boolean;
}

export const SERVICE_COST_TYPE: CostType = { name: null, isService: true };

/** What only our own export states. For other sources it is inferred from the description. */
export interface StatedDetails extends ItemNames {
  category: RecordCategory;
  /** Null when the cell cannot be read. */
  parts: PartLine[] | null;
  isTotalOverridden: boolean;
  isPaidByPreviousOwner: boolean;
}

/**
 * One row in the pipeline's vocabulary. Dates and numbers are still text, because their spelling
 * is decided over the whole file.
 */
export interface SourceEntry {
  /**
   * `vehicle` is like `purchase`, but has no price and needs no date. `other` is a row that is
   * neither a cost nor an odometer value: a note, a sale, a reminder.
   */
  kind: 'cost' | 'fuel' | 'reading' | 'purchase' | 'vehicle' | 'other';
  /** The `key` of a `SourceVehicle`, or else the vehicle's name. Empty when the file has none. */
  vehicle?: string;
  /** Set when `vehicle` is not the name. */
  vehicleName?: string;
  date: string;
  odometer?: string;
  unit?: DistanceUnit;
  total?: string;
  labor?: string;
  partsCost?: string;
  currency?: string;
  /** Defaults to `SERVICE_COST_TYPE`. */
  costType?: CostType;
  /** The source's own category, from which the record's category is inferred. */
  categoryName?: string;
  description?: string;
  partNames?: string;
  notes?: string;
  vendor?: string;
  /** Rows with the same vehicle, date text and odometer are the line items of one record. */
  isLineItem?: boolean;
  details?: StatedDetails;
}

export interface SourceVehicle extends Partial<
  Pick<
    Vehicle,
    'id' | 'make' | 'model' | 'plate' | 'powertrain' | 'hybridFuel' | 'unit' | 'soldDate'
  >
> {
  key: string;
  name: string;
  year?: string;
}

export interface SourceTable {
  header: string[];
  rows: Row[];
  readEntry(cells: string[]): SourceEntry;
}

export interface SourceLayout {
  tables: SourceTable[];
  vehicles?: SourceVehicle[];
  /** What the format declares or always uses. Values in the file that contradict it prevail. */
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Every odometer value was confirmed in this app, so zero is a value and none is questioned. */
  hasConfirmedOdometers?: boolean;
}

export interface FormatAdapter {
  /** `leadingRows` are the first rows of the file. */
  matchesRows(leadingRows: Row[]): boolean;
  readLayout(rows: Row[]): SourceLayout;
}
