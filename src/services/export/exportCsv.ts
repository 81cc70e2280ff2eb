import Papa from 'papaparse';

import type { Database } from '@/db/database';
import { type ReadingRow, readReadingPage } from '@/db/export/readingPages';
import { type PageRequest, readHistoryPage } from '@/db/records/historyQueries';
import type { RecordView } from '@/db/records/recordQueries';
import { listVehicles } from '@/db/vehicles/vehicleQueries';
import { convertFromMeters } from '@/domain/distance';
import { isStandardItemKey, type Vehicle } from '@/domain/model';
import type { DateRange } from '@/domain/period';
import { createScheduler, type Scheduler } from '@/services/tasks/scheduler';

import type { DecimalMark } from '../import/values/numbers';
import {
  CSV_COLUMNS,
  CSV_KEYWORDS,
  type CsvField,
  escapeFormulas,
  formatAmountCell,
  formatItemsCell,
  formatPartsCell,
} from './csvFormat';

export interface CsvExportOptions {
  /** All vehicles when omitted. */
  vehicleId?: string;
  range: DateRange;
  currency: string;
  /** The user's own. A comma also selects semicolons between cells, as their spreadsheet expects. */
  decimalMark: DecimalMark;
  /** Receives the file piece by piece, to be stored as UTF-8. */
  appendText(text: string): void | Promise<void>;
  /** Receives the number of records in each piece. */
  onRecordsWritten?(recordCount: number): void;
  signal?: AbortSignal;
}

export interface CsvExportCounts {
  recordCount: number;
  readingCount: number;
}

type CsvRow = Partial<Record<CsvField, string | number | null>>;

/** Without it, Excel reads UTF-8 as its legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const FIELDS = Object.keys(CSV_COLUMNS) as CsvField[];

function formatRows(rows: CsvRow[], decimalMark: DecimalMark): string {
  const table = rows.map((row) => FIELDS.map((field) => escapeFormulas(String(row[field] ?? ''))));
  const delimiter = decimalMark === ',' ? ';' : ',';
  return Papa.unparse(table, { delimiter, newline: LINE_END }) + LINE_END;
}

/** Its date and odometer are those of the purchase. */
function buildVehicleRow(vehicle: Vehicle): CsvRow {
  const { make, model, year, plate, powertrain, hybridFuel, soldDate } = vehicle;
  return {
    type: CSV_KEYWORDS.vehicleRow,
    date: vehicle.purchaseDate,
    odometer: vehicle.purchaseOdometer,
    make,
    model,
    year,
    plate,
    powertrain,
    hybridFuel,
    soldDate,
  };
}

function buildRecordRow(
  { record, customItemNames }: RecordView,
  { currency, decimalMark }: CsvExportOptions,
): CsvRow {
  const { date, odometer, category, vendor, notes } = record;
  return {
    type: CSV_KEYWORDS.recordRow,
    date,
    odometer,
    category,
    items: formatItemsCell({
      standardItemKeys: record.itemKeys.filter(isStandardItemKey),
      customItemNames: record.itemKeys.flatMap((itemKey) => customItemNames[itemKey] ?? []),
    }),
    parts: formatPartsCell(record.parts, decimalMark),
    labor: formatAmountCell(record.laborMinor, decimalMark),
    total: formatAmountCell(record.totalMinor, decimalMark),
    currency,
    totalSource: record.isTotalOverridden
      ? CSV_KEYWORDS.enteredTotal
      : CSV_KEYWORDS.calculatedTotal,
    payer: record.isPaidByPreviousOwner ? CSV_KEYWORDS.previousOwner : CSV_KEYWORDS.owner,
    vendor,
    notes,
  };
}

function buildReadingRow({ date, valueMeters }: ReadingRow, vehicle: Vehicle): CsvRow {
  return {
    type: CSV_KEYWORDS.readingRow,
    date,
    odometer: convertFromMeters(valueMeters, vehicle.unit),
  };
}

async function exportVehicle(
  database: Database,
  vehicle: Vehicle,
  options: CsvExportOptions,
  scheduler: Scheduler,
): Promise<CsvExportCounts> {
  const filter = { ...options.range, vehicleId: vehicle.id };
  const counts = { recordCount: 0, readingCount: 0 };

  async function appendRows(rows: CsvRow[]): Promise<void> {
    if (rows.length === 0) return;
    const vehicleCells = { vehicle: vehicle.name, unit: vehicle.unit, vehicleId: vehicle.id };
    const completeRows = rows.map((row) => ({ ...row, ...vehicleCells }));
    await options.appendText(formatRows(completeRows, options.decimalMark));
    await scheduler.yieldIfDue();
  }

  await appendRows([buildVehicleRow(vehicle)]);

  let request: PageRequest | null = null;
  do {
    const page = await database.read((executor) => readHistoryPage(executor, filter, request));
    await appendRows(page.records.map((view) => buildRecordRow(view, options)));
    counts.recordCount += page.records.length;
    options.onRecordsWritten?.(page.records.length);
    request = page.olderPage;
  } while (request !== null);

  let readings: ReadingRow[] = [];
  do {
    readings = await database.read((executor) =>
      readReadingPage(executor, filter, readings.at(-1)),
    );
    await appendRows(readings.map((reading) => buildReadingRow(reading, vehicle)));
    counts.readingCount += readings.length;
  } while (readings.length > 0);

  return counts;
}

/** Writes each vehicle's row, then its records and its readings in `range`, newest first. */
export async function exportCsv(
  database: Database,
  options: CsvExportOptions,
): Promise<CsvExportCounts> {
  const { vehicleId, decimalMark } = options;
  await options.appendText(BYTE_ORDER_MARK + formatRows([CSV_COLUMNS], decimalMark));

  const scheduler = createScheduler(options.signal);
  const totals = { recordCount: 0, readingCount: 0 };
  for (const vehicle of await database.read(listVehicles)) {
    if (vehicleId !== undefined && vehicle.id !== vehicleId) continue;
    const { recordCount, readingCount } = await exportVehicle(
      database,
      vehicle,
      options,
      scheduler,
    );
    totals.recordCount += recordCount;
    totals.readingCount += readingCount;
  }
  return totals;
}
