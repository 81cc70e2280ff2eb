import { isStandardItemKey, type PartLine } from '@/domain/model';
import { AMOUNT_DECIMAL_COUNT, convertToMajorUnits, parseAmount } from '@/domain/money';

import type { DecimalMark } from '../import/values/numbers';

// The cell syntax of the CSV export, with the inverse of each rule for the importer.

/** The header of each column, in order. Headers and keywords are English in every language. */
export const CSV_COLUMNS = {
  type: 'Type',
  vehicle: 'Vehicle',
  date: 'Date',
  odometer: 'Odometer',
  unit: 'Unit',
  category: 'Category',
  items: 'Renewed items',
  parts: 'Parts',
  labor: 'Labor',
  total: 'Total',
  currency: 'Currency',
  totalSource: 'Total source',
  payer: 'Paid by',
  vendor: 'Vendor',
  notes: 'Notes',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  plate: 'Plate',
  powertrain: 'Powertrain',
  hybridFuel: 'Hybrid fuel',
  soldDate: 'Sold on',
  vehicleId: 'Vehicle ID',
} as const;
export type CsvField = keyof typeof CSV_COLUMNS;

export const CSV_KEYWORDS = {
  vehicleRow: 'vehicle',
  recordRow: 'record',
  readingRow: 'odometer',
  enteredTotal: 'entered',
  calculatedTotal: 'calculated',
  owner: 'me',
  previousOwner: 'previous owner',
} as const;

const CUSTOM_ITEM_PREFIX = 'custom: ';
const PART_LINE = /^(\d+) x (.+) @ (\S+)$/;

// A spreadsheet that splits the file at another separator starts a cell inside the text, so a
// formula is escaped after every possible separator and line break, and not only at the start.
const CELL_START = '(^|[,;\\t\\r\\n])';
const FORMULA_AHEAD = '(?=[\'" \\u00a0]*[=+\\-@＝＋－＠])';
const FORMULA_START = new RegExp(`${CELL_START}${FORMULA_AHEAD}`, 'g');
const ESCAPED_FORMULA_START = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, 'g');

/** Puts an apostrophe before anything that a spreadsheet could run as a formula. */
export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_FORMULA_START, '$1');
}

export function formatAmountCell(amountMinor: number, decimalMark: DecimalMark): string {
  return convertToMajorUnits(amountMinor).toFixed(AMOUNT_DECIMAL_COUNT).replace('.', decimalMark);
}

function joinLines(text: string): string {
  return text.replace(/[\r\n\u2028\u2029]+/g, ' ');
}

function splitLines(cell: string): string[] {
  return cell === '' ? [] : cell.split('\n').map((line) => line.trim());
}

/** One part a line: `4 x Spark plug @ 12.50`, where the amount is the cost per unit. */
export function formatPartsCell(parts: PartLine[], decimalMark: DecimalMark): string {
  return parts
    .map(
      ({ quantity, name, costMinor }) =>
        `${quantity} x ${joinLines(name)} @ ${formatAmountCell(costMinor, decimalMark)}`,
    )
    .join('\n');
}

/** Returns null when a line is not in the form that `formatPartsCell` writes. */
export function parsePartsCell(cell: string): PartLine[] | null {
  const parts: PartLine[] = [];
  for (const line of splitLines(cell)) {
    const [, quantity, name = '', costText = ''] = PART_LINE.exec(line) ?? [];
    const cost = parseAmount(costText);
    if (!cost.ok) return null;
    parts.push({ name, costMinor: cost.value, quantity: Number(quantity) });
  }
  return parts;
}

export interface ItemNames {
  standardItemKeys: string[];
  customItemNames: string[];
}

/** One item a line: the key of a standard item, or a prefix and the name of a custom one. */
export function formatItemsCell({ standardItemKeys, customItemNames }: ItemNames): string {
  const customLines = customItemNames.map((name) => CUSTOM_ITEM_PREFIX + joinLines(name));
  return [...standardItemKeys, ...customLines].join('\n');
}

export function parseItemsCell(cell: string): ItemNames {
  const lines = splitLines(cell);
  return {
    standardItemKeys: lines.map((line) => line.toLowerCase()).filter(isStandardItemKey),
    customItemNames: lines
      .filter((line) => line.startsWith(CUSTOM_ITEM_PREFIX))
      .map((line) => line.slice(CUSTOM_ITEM_PREFIX.length)),
  };
}
