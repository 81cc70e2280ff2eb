import type {
  CalendarDate,
  DistanceUnit,
  RecordCategory,
  ServiceRecord,
  Vehicle,
} from '@/domain/model';
import type { RecordError } from '@/domain/recordValidation';

import type { Separator } from '../file/separator';
import type { ColumnMapping } from '../formats/columnMapping';
import type { CostType, ImportFormat, SourceVehicle } from '../formats/sourceFormat';
import type { DateOrder, DatesByOrder } from '../values/dates';
import type { DecimalMark } from '../values/numbers';

/** What the account and the phone supply where a file is silent. */
export interface ImportContext {
  currentDate: CalendarDate;
  currency: string;
  unit: DistanceUnit;
  dateOrder: DateOrder;
  /** For a file that names no vehicle, in the user's language. */
  defaultVehicleName: string;
}

export const NEW_VEHICLE = 'new';
export const SKIP_VEHICLE = 'skip';
export const ALL_CURRENCIES = 'all';

export interface VehicleChoice {
  /** `NEW_VEHICLE`, `SKIP_VEHICLE` or the id of an existing vehicle. */
  target?: string;

  /** Applies to a new vehicle only, like `purchaseOdometer`. */
  name?: string;
  purchaseOdometer?: number;
}

/** The user's answers. `{}` is the default choices. */
export interface ImportChoices {
  mapping?: ColumnMapping;
  separator?: Separator;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** The unit of the odometer values, where the file states none. */
  unit?: DistanceUnit;
  /** The only currency to import, or `ALL_CURRENCIES`. */
  currency?: string;
  /** Who paid for the records that precede a vehicle's purchase. */
  earlierPayer?: 'owner' | 'previousOwner';
  implausibleOdometers?: 'keep' | 'omit';
  /** For records whose text states no category. */
  category?: RecordCategory;
  /** By `CostTypeSummary.key`. */
  selectedCostTypes?: Record<string, boolean>;
  /** By `VehiclePlan.key`. */
  vehicles?: Record<string, VehicleChoice>;
}

/** A question about the file. Its answer is the `ImportChoices` property that `kind` names. */
export type Ambiguity =
  | { kind: 'separator'; options: Separator[] }
  | { kind: 'dateOrder'; options: DateOrder[]; example: string; datesByOrder: DatesByOrder }
  | { kind: 'decimalMark'; options: DecimalMark[]; example: string }
  | { kind: 'currency'; options: { currency: string; rowCount: number }[] }
  | { kind: 'earlierPayer'; recordCount: number }
  | { kind: 'implausibleOdometers'; count: number; example: { rowNumber: number; value: number } };

export type SkipReason =
  | RecordError
  | 'dateMissing'
  | 'odometerInvalid'
  | 'odometerMissing'
  | 'odometerImplausible'
  | 'amountInvalid'
  | 'partsInvalid'
  | 'refund'
  | 'purchase'
  | 'notACost'
  | 'misplacedCells'
  | 'typeNotSelected'
  | 'vehicleNotSelected'
  | 'otherCurrency'
  | 'duplicate';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The cell that caused it, or else what the row describes. */
  text: string;
}

interface DraftPosition {
  rowNumber: number;
  vehicleKey: string;
  date: CalendarDate;
  /** Set when the file states the unit of this row. */
  unit: DistanceUnit | undefined;
}

export interface ReadingDraft extends DraftPosition {
  odometer: number;
  isFuel: boolean;
}

export interface PurchaseDraft extends Omit<DraftPosition, 'date'> {
  date: CalendarDate | null;
  odometer: number | null;
}

export interface RecordDraft extends DraftPosition, Omit<ServiceRecord, 'id' | 'vehicleId'> {
  description: string;
  customItemNames: string[];
  costType: CostType;
  /** Null when the row states none. */
  currency: string | null;
  /** Shared by the line items of one record. */
  visitKey: string | null;
  isPayerStated: boolean;
}

/** Everything that the file says about one vehicle. */
export interface VehicleDrafts {
  key: string;
  source: SourceVehicle;
  purchase: PurchaseDraft | null;
  records: RecordDraft[];
  readings: ReadingDraft[];
}

/** `identity` is the same whenever the same row is imported, and its id is derived from it. */
export type Identified<Draft> = Draft & { identity: string };

export interface VehiclePlan {
  key: string;
  /** Empty when the file names no vehicle. */
  sourceName: string;
  target: string;
  sourceUnit: DistanceUnit;
  isUnitStated: boolean;
  /** False when the import neither creates the vehicle nor adds to it. */
  isAffected: boolean;
  /** The vehicle as it will be after the import. */
  vehicle: Vehicle;
  purchaseSource: 'purchaseRow' | 'lowestOdometer' | 'entered' | 'unchanged' | 'moved';
  /** Odometer values are in the vehicle's unit. */
  records: Identified<RecordDraft>[];
  readings: Identified<ReadingDraft>[];
}

export interface CostTypeSummary extends CostType {
  key: string;
  isSelected: boolean;
  rowCount: number;
  totalMinor: number;
}

export interface ImportTotals {
  recordCount: number;
  /** Excludes what a previous owner paid. */
  totalMinor: number;
  previousOwnerRecordCount: number;
  firstDate: CalendarDate | null;
  lastDate: CalendarDate | null;
  readingCount: number;
  fuelReadingCount: number;
  /** How many records restart the interval of a health item. */
  linkedRecordCount: number;
}

/** What an import would write. Building it changes nothing. */
export interface ImportPlan extends ImportTotals {
  fileName: string;
  format: ImportFormat;
  vehicles: VehiclePlan[];
  costTypes: CostTypeSummary[];
  /** The stated currencies of the imported amounts, other than the account's. */
  foreignCurrencies: string[];
  skippedRows: SkippedRow[];
  /** Includes the questions that `ImportChoices` has answered. */
  ambiguities: Ambiguity[];
}
