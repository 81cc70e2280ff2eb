import { isCalendarDate } from './calendarDate';
import {
  MAX_AMOUNT_MINOR,
  MAX_NOTES_LENGTH,
  MAX_ODOMETER,
  MAX_PART_COUNT,
  MAX_PART_NAME_LENGTH,
  MAX_PART_QUANTITY,
  MAX_VENDOR_LENGTH,
} from './limits';
import type { CalendarDate, PartLine, ServiceRecord, Vehicle } from './model';

export type RecordError =
  | 'dateInvalid'
  | 'dateInFuture'
  | 'odometerOutOfRange'
  | 'tooManyParts'
  | 'partNameInvalid'
  | 'partCostOutOfRange'
  | 'partQuantityOutOfRange'
  | 'laborOutOfRange'
  | 'totalOutOfRange'
  | 'vendorTooLong'
  | 'notesTooLong';

export type ValidatedRecordFields = Pick<
  ServiceRecord,
  'date' | 'odometer' | 'parts' | 'laborMinor' | 'totalMinor' | 'vendor' | 'notes'
>;

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

function isAmount(amountMinor: number): boolean {
  return isIntegerInRange(amountMinor, 0, MAX_AMOUNT_MINOR);
}

function hasValidName(part: PartLine): boolean {
  return part.name.trim() !== '' && part.name.length <= MAX_PART_NAME_LENGTH;
}

/** Returns every rule that `record` breaks. The record form and the importer save only on `[]`. */
export function validateRecord(
  record: ValidatedRecordFields,
  currentDate: CalendarDate,
): RecordError[] {
  const { date, odometer, parts } = record;
  const errors: RecordError[] = [];

  if (!isCalendarDate(date)) errors.push('dateInvalid');
  else if (date > currentDate) errors.push('dateInFuture');
  if (odometer !== null && !isIntegerInRange(odometer, 0, MAX_ODOMETER)) {
    errors.push('odometerOutOfRange');
  }
  if (parts.length > MAX_PART_COUNT) errors.push('tooManyParts');
  if (!parts.every(hasValidName)) errors.push('partNameInvalid');
  if (!parts.every((part) => isAmount(part.costMinor))) errors.push('partCostOutOfRange');
  if (!parts.every((part) => isIntegerInRange(part.quantity, 1, MAX_PART_QUANTITY))) {
    errors.push('partQuantityOutOfRange');
  }
  if (!isAmount(record.laborMinor)) errors.push('laborOutOfRange');
  if (!isAmount(record.totalMinor)) errors.push('totalOutOfRange');
  if ((record.vendor?.length ?? 0) > MAX_VENDOR_LENGTH) errors.push('vendorTooLong');
  if (record.notes.length > MAX_NOTES_LENGTH) errors.push('notesTooLong');

  return errors;
}

type Purchase = Pick<Vehicle, 'purchaseDate' | 'purchaseOdometer'>;

/** Whether the record lies before the purchase date or below the purchase odometer. */
export function isBeforePurchase(
  { date, odometer }: Pick<ServiceRecord, 'date' | 'odometer'>,
  { purchaseDate, purchaseOdometer }: Purchase,
): boolean {
  return (
    (purchaseDate !== null && date < purchaseDate) ||
    (odometer !== null && odometer < purchaseOdometer)
  );
}

/** Whether the record has a cost and precedes the purchase, so a previous owner may have paid. */
export function isPayerAmbiguous(
  record: Pick<ServiceRecord, 'date' | 'odometer' | 'totalMinor'>,
  purchase: Purchase,
): boolean {
  return record.totalMinor > 0 && isBeforePurchase(record, purchase);
}
