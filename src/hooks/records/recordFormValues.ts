import { z } from 'zod';

import type { RecordFormSource } from '@/db/records/recordFormSource';
import { MAX_PART_QUANTITY } from '@/domain/limits';
import {
  RECORD_CATEGORIES,
  type CalendarDate,
  type PartLine,
  type ServiceRecord,
} from '@/domain/model';
import { calculateRecordTotal, calculateTotalAdjustment, parseAmount } from '@/domain/money';
import { parseInteger } from '@/domain/numberText';
import { isPayerAmbiguous } from '@/domain/recordValidation';
import type { Formatter } from '@/i18n/formatter';

/** The form as typed. The schema checks a stored draft; it does not validate the record. */
export const recordFormValuesSchema = z.object({
  date: z.string(),
  odometer: z.string(),
  /** While true, the odometer follows the date: the current value today, and blank before. */
  isOdometerAutomatic: z.boolean(),
  category: z.enum(RECORD_CATEGORIES),
  itemKeys: z.array(z.string()),
  parts: z.array(z.object({ name: z.string(), quantity: z.string(), cost: z.string() })),
  labor: z.string(),
  /** Overrides the calculated total unless it is blank. */
  total: z.string(),
  /** Null until the user has been asked. */
  payer: z.enum(['owner', 'previousOwner']).nullable(),
  vendor: z.string(),
  notes: z.string(),
  addedPhotoIds: z.array(z.string()),
  removedPhotoIds: z.array(z.string()),
});

export type RecordFormValues = z.infer<typeof recordFormValuesSchema>;
export type PartFormValues = RecordFormValues['parts'][number];
export type Payer = NonNullable<RecordFormValues['payer']>;

/** What "Save and add another" keeps for the next record. */
export interface CarriedFields extends Pick<ServiceRecord, 'date' | 'vendor'> {
  payer: Payer | null;
}

interface ValueContext {
  source: RecordFormSource;
  formatter: Formatter;
  currentDate: CalendarDate;
}

export const BLANK_PART: PartFormValues = { name: '', quantity: '1', cost: '' };

export function formatPartValues(part: PartLine, formatter: Formatter): PartFormValues {
  return {
    name: part.name,
    quantity: String(part.quantity),
    cost: formatOptionalAmount(part.costMinor, formatter),
  };
}

function formatOptionalAmount(amountMinor: number, formatter: Formatter): string {
  return amountMinor === 0 ? '' : formatter.formatAmountInput(amountMinor);
}

export function formatAutomaticOdometer(date: CalendarDate, context: ValueContext): string {
  const { source, formatter, currentDate } = context;
  return date < currentDate ? '' : formatter.formatInteger(source.currentOdometer);
}

function createNewValues(context: ValueContext, carried: CarriedFields | null): RecordFormValues {
  const { source, formatter, currentDate } = context;
  const preset = carried ? null : source.preset;
  const latestRecord = preset?.latestRecord;
  // The parts of a record with several items cannot be attributed to one of them.
  const presetParts = latestRecord?.itemKeys.length === 1 ? latestRecord.parts : [];
  const date = carried?.date ?? currentDate;
  return {
    date: formatter.formatDateInput(date),
    odometer: formatAutomaticOdometer(date, context),
    isOdometerAutomatic: true,
    category: 'maintenance',
    itemKeys: preset ? [preset.itemKey] : [],
    parts: presetParts.map((part) => formatPartValues(part, formatter)),
    labor: '',
    total: '',
    payer: carried?.payer ?? null,
    vendor: carried?.vendor ?? latestRecord?.vendor ?? '',
    notes: '',
    addedPhotoIds: [],
    removedPhotoIds: [],
  };
}

function createEditValues(context: ValueContext, record: ServiceRecord): RecordFormValues {
  const { source, formatter } = context;
  const keepsTotal = record.isTotalOverridden || calculateTotalAdjustment(record) !== 0;
  const ownPayer = isPayerAmbiguous(record, source.vehicle) ? 'owner' : null;
  return {
    date: formatter.formatDateInput(record.date),
    odometer: record.odometer === null ? '' : formatter.formatInteger(record.odometer),
    isOdometerAutomatic: false,
    category: record.category,
    itemKeys: record.itemKeys,
    parts: record.parts.map((part) => formatPartValues(part, formatter)),
    labor: formatOptionalAmount(record.laborMinor, formatter),
    total: keepsTotal ? formatter.formatAmountInput(record.totalMinor) : '',
    payer: record.isPaidByPreviousOwner ? 'previousOwner' : ownPayer,
    vendor: record.vendor ?? '',
    notes: record.notes,
    addedPhotoIds: [],
    removedPhotoIds: [],
  };
}

/** The values of the form before the user changes anything. */
export function createPristineValues(
  context: ValueContext,
  carried: CarriedFields | null,
): RecordFormValues {
  const { original } = context.source;
  return original ? createEditValues(context, original) : createNewValues(context, carried);
}

/** The amount in `text`, or null while it is blank or invalid. */
export function previewAmount(text: string): number | null {
  const amount = parseAmount(text);
  return amount.ok ? amount.value : null;
}

/** The total of the parts and labor typed so far. A field that does not parse adds nothing. */
export function previewCalculatedTotal(values: Pick<RecordFormValues, 'parts' | 'labor'>): number {
  const parts = values.parts.map((part) => {
    const quantity = parseInteger(part.quantity, MAX_PART_QUANTITY);
    return {
      name: part.name,
      costMinor: previewAmount(part.cost) ?? 0,
      quantity: quantity.ok ? quantity.value : 0,
    };
  });
  return calculateRecordTotal(parts, previewAmount(values.labor) ?? 0);
}
