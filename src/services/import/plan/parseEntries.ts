import { memoize } from 'es-toolkit';

import { MAX_ODOMETER } from '@/domain/limits';
import type { CalendarDate, RecordCategory } from '@/domain/model';
import type { Scheduler } from '@/services/tasks/scheduler';

import { SERVICE_COST_TYPE, type SourceLayout } from '../formats/sourceFormat';
import { findCategory } from '../text/classification';
import { findRenewedItems } from '../text/itemLinks';
import { resolveCurrency } from '../values/currencies';
import { parseOdometerCell } from '../values/numbers';
import type { FileConventions } from './decideConventions';
import type { NumberedEntry } from './extractEntries';
import { parseAmounts } from './parseAmounts';
import type {
  ImportChoices,
  ImportContext,
  PurchaseDraft,
  ReadingDraft,
  RecordDraft,
  SkippedRow,
  SkipReason,
} from './planTypes';

export interface ParsedEntries {
  records: RecordDraft[];
  readings: ReadingDraft[];
  purchases: PurchaseDraft[];
  skippedRows: SkippedRow[];
}

interface ParseOptions {
  layout: SourceLayout;
  conventions: FileConventions;
  choices: ImportChoices;
  context: ImportContext;
  scheduler: Scheduler;
  getVehicleKey(entry: NumberedEntry): string;
}

type Position = Omit<PurchaseDraft, 'date'>;

/** Converts the text of each entry to a draft, or to the reason that its row is skipped. */
export async function parseEntries(
  entries: NumberedEntry[],
  { layout, conventions, choices, context, scheduler, getVehicleKey }: ParseOptions,
): Promise<ParsedEntries> {
  const parsed: ParsedEntries = { records: [], readings: [], purchases: [], skippedRows: [] };
  const findCachedItems = memoize(findRenewedItems);
  const findCachedCategory = memoize(findCategory);

  function skipEntry(entry: NumberedEntry, reason: SkipReason, causingText?: string): void {
    const text = causingText || entry.description || entry.notes || entry.date;
    parsed.skippedRows.push({ rowNumber: entry.rowNumber, reason, text });
  }

  function inferCategory(entry: NumberedEntry): RecordCategory {
    const { categoryName = '', description = '', costType = SERVICE_COST_TYPE } = entry;
    const fallback = costType.isService ? (choices.category ?? 'maintenance') : 'other';
    return findCachedCategory(categoryName) ?? findCachedCategory(description) ?? fallback;
  }

  function addRecord(entry: NumberedEntry, position: Position, date: CalendarDate): void {
    const amounts = parseAmounts(entry, conventions.decimalMark);
    if (!amounts.ok) {
      const amountText = [entry.total, entry.partsCost, entry.labor].filter(Boolean).join(', ');
      return skipEntry(entry, amounts.error, amounts.error === 'partsInvalid' ? '' : amountText);
    }
    const { parts, laborMinor, totalMinor, isTotalOverridden, currencyText } = amounts.value;
    const { rowNumber, vehicleKey, odometer, unit } = position;
    const { details, partNames = '', notes = '' } = entry;
    const description = entry.description || (entry.categoryName ?? '');
    // Notes often mention work that is still to do, so they are read only when nothing else is.
    const workText =
      entry.description || partNames ? `${description}\n${partNames}` : `${description}\n${notes}`;

    // Spreading into this literal doubles the time and memory of a large file.
    parsed.records.push({
      rowNumber,
      vehicleKey,
      date,
      odometer,
      unit,
      parts,
      laborMinor,
      totalMinor,
      isTotalOverridden,
      description,
      notes: [description, partNames, notes].filter(Boolean).join('\n'),
      vendor: entry.vendor || null,
      category: details?.category ?? inferCategory(entry),
      itemKeys: details?.standardItemKeys ?? findCachedItems(workText),
      customItemNames: details?.customItemNames ?? [],
      isPaidByPreviousOwner: details?.isPaidByPreviousOwner ?? false,
      isPayerStated: details !== undefined,
      costType: entry.costType ?? SERVICE_COST_TYPE,
      currency: currencyText
        ? (resolveCurrency(currencyText, context.currency) ?? currencyText)
        : null,
      visitKey: entry.isLineItem ? `${vehicleKey} ${entry.date} ${odometer}` : null,
    });
  }

  function addEntry(entry: NumberedEntry): void {
    if (entry.kind === 'other') return skipEntry(entry, 'notACost');

    const odometerCell = parseOdometerCell(entry.odometer ?? '');
    if (odometerCell === null) return skipEntry(entry, 'odometerInvalid', entry.odometer);
    if ((odometerCell.value ?? 0) > MAX_ODOMETER) {
      return skipEntry(entry, 'odometerOutOfRange', entry.odometer);
    }
    // Other apps write zero for an unknown odometer.
    const odometer = layout.hasConfirmedOdometers ? odometerCell.value : odometerCell.value || null;
    const date = conventions.getDate(entry.date);
    const isFuture = date !== null && date > context.currentDate;
    const position = {
      rowNumber: entry.rowNumber,
      vehicleKey: getVehicleKey(entry),
      odometer,
      unit: odometerCell.unit ?? entry.unit,
    };

    if (entry.kind === 'purchase' || entry.kind === 'vehicle') {
      parsed.purchases.push({ ...position, date: isFuture ? null : date });
      if (entry.kind === 'purchase') skipEntry(entry, 'purchase', entry.total);
    } else if (date === null) {
      skipEntry(entry, entry.date === '' ? 'dateMissing' : 'dateInvalid', entry.date);
    } else if (isFuture) {
      skipEntry(entry, 'dateInFuture', entry.date);
    } else if (entry.kind === 'cost') {
      addRecord(entry, position, date);
    } else if (odometer === null) {
      skipEntry(entry, 'odometerMissing');
    } else {
      parsed.readings.push({ ...position, date, odometer, isFuel: entry.kind === 'fuel' });
    }
  }

  await scheduler.forEach(entries, addEntry);
  return parsed;
}
