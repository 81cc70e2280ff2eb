import { maxBy, sumBy } from 'es-toolkit';

import type { Row } from '../file/parseRows';
import { normalizeLabel } from '../text/normalizeLabel';
import { isDateCell } from '../values/dates';
import { isBlankCell, parseAmountCell, parseOdometerCell } from '../values/numbers';
import { countFilledCells, LEADING_ROW_COUNT, type Table } from './tables';

export const COLUMN_FIELDS = [
  'date',
  'odometer',
  'description',
  'total',
  'vehicle',
  'category',
  'vendor',
  'notes',
  'partNames',
  'partsCost',
  'labor',
  'currency',
  'fuelVolume',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The column index of each field that the sheet has. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

const SAMPLE_ROW_COUNT = 200;
const RUNNING_TOTAL_ROW_COUNT = 10;

/** Headers after `normalizeLabel`, from the most specific pattern to the least. */
const HEADER_PATTERNS: Record<ColumnField, RegExp[]> = {
  date: [
    /^(service )?(date|datum|data|fecha|tanggal|дата)$/,
    /\b(date|\w*datum|fecha)\b/,
    /^(day|when|wann|tag|timestamp)$/,
  ],
  odometer: [
    /\b(odo|odometer|odometro|km ?stand|kilometerstand|tachostand)\b|^(пробег|одометр)/,
    /\b(mileage|milage|laufleistung|kilometrage|kilometraje)\b/,
    /^(total )?(km|kms|miles|kilometers?|kilometres)\b/,
  ],
  description: [
    /\b(description|beschreibung|descricao|descripcion)\b|^описание/,
    /^(work|job|task|services?|repairs?|maintenance)( (done|performed|completed))?$/,
    /^(\w+ )?(arbeit|arbeiten|leistung|tatigkeit|massnahme|bezeichnung|wartung|reparatur)$/,
    /^(issue|item|items|what|was|title|titel|action|activity|jenis servis|what was done)$/,
    /^((maintenance|service|repair|work) type|type of (maintenance|service|repair|work))$/,
  ],
  total: [
    /^(grand )?(total|gesamt(betrag|kosten|preis|summe)?|summe|brutto)( (cost|price|amount|paid|[a-z]{3}))*$/,
    /^(cost|costs|price|amount|paid|spent|kosten|preis|betrag|biaya|costo|cout|prix|valor|precio|стоимость)( in)?( [a-z]{3,4})?$/,
    /\b(costs?|price|amount|\w*kosten|\w*preis|\w*betrag)\b|^(usd|eur|euro|gbp|chf)$/,
  ],
  vehicle: [
    /^(vehicle|car|truck|van|fahrzeug|auto|vehiculo|veiculo)( name)?$/,
    /^((license |number )?plate|registration|reg|kennzeichen|plat nomor|vehicle (id|no|number))$/,
  ],
  category: [
    /\b(category|kategorie|kostenart|(cost|expense) type)\b/,
    /^((maintenance|service|repair|work) )?(type|typ|art|kind)$/,
  ],
  vendor: [
    /\b(vendor|shop|garage|workshop|mechanic|dealer|provider|werkstatt|handler|bengkel)\b/,
    /^(who|where|location|place|(performed|done|serviced) by|service cent(er|re)|wer|wo|ort)$/,
  ],
  notes: [
    /\b(notes?|remarks?|comments?|memo|details|notiz(en)?|\w+merkung(en)?|kommentar|keterangan)\b/,
  ],
  partNames: [/^(parts?( (used|names?|replaced))?|(ersatz)?teile?|material)$/],
  partsCost: [
    /^(parts?|materials?|(ersatz)?teile)(kosten|preis| cost| costs| price| total)?( [a-z]{3})?$/,
  ],
  labor: [
    /^(labou?r|arbeits(lohn|kosten)|lohn(kosten)?)( cost| costs| price| total)?( [a-z]{3})?$/,
  ],
  currency: [/^(currency|wahrung|waehrung)( code)?$/],
  fuelVolume: [
    /^(fuel )?(lit(er|re)s?|gallons?|gal|kwh|volume|spritmenge|tankmenge)( [a-z]+)?$|^(fuel|gas|petrol|diesel|benzin) (l|gal|amount)$/,
    /^(quantity|menge)$/,
  ],
};

/** Columns that resemble a field and hold something else, such as `next_due_date`. */
const DECOY_HEADER =
  /\b(next|due|interval|intervall|reminder|nachste\w*|fallig\w*|trip|teil km|per|pro|since|driven|gefahren\w*|added|created|updated|running|cumulative|estimated?|unit|tax|vat|mwst)\b|\b(cost|price|preis) (l|lit(er|re)|gal|gallon|km|mile)\b/;

/** Amount fields come first, so that "Parts" with amounts is their cost and not their names. */
const ASSIGNMENT_ORDER: ColumnField[] = [
  'date',
  'partsCost',
  'labor',
  'odometer',
  'fuelVolume',
  'currency',
  'description',
  'category',
  'total',
  'vehicle',
  'vendor',
  'partNames',
  'notes',
];

const NUMERIC_FIELDS: ColumnField[] = ['partsCost', 'labor', 'fuelVolume'];

function isAmountCell(text: string): boolean {
  return parseAmountCell(text, null) !== null;
}

function countFieldHeaders(cells: string[]): number {
  const labels = cells.map(normalizeLabel);
  return COLUMN_FIELDS.filter((field) =>
    HEADER_PATTERNS[field].some((pattern) => labels.some((label) => pattern.test(label))),
  ).length;
}

/** Finds the header below any title rows. A sheet without one gets empty column names. */
export function findSheetTable(rows: Row[]): Table {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const columnCount = Math.max(0, ...leadingRows.map(countFilledCells));
  const isWide = (row: Row): boolean => countFilledCells(row) > columnCount / 2;

  const firstDataIndex = leadingRows.findIndex((row) => isWide(row) && row.cells.some(isDateCell));
  const candidates = leadingRows.filter(
    (row, index) =>
      !row.cells.some(isDateCell) &&
      (firstDataIndex < 0 || index < firstDataIndex || countFieldHeaders(row.cells) > 2),
  );
  const headerRow = maxBy(
    candidates,
    (row) => countFieldHeaders(row.cells) + countFilledCells(row) / (columnCount + 1),
  );
  if (headerRow && (isWide(headerRow) || countFieldHeaders(headerRow.cells) > 1)) {
    return { header: headerRow.cells, rows: rows.slice(rows.indexOf(headerRow) + 1) };
  }
  const cellCount = Math.max(0, ...leadingRows.map(({ cells }) => cells.length));
  return {
    header: Array<string>(cellCount).fill(''),
    rows: rows.slice(Math.max(0, firstDataIndex)),
  };
}

/** The non-blank cells at the top of each column. */
export function sampleColumns({ header, rows }: Table): string[][] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return header.map((_, columnIndex) =>
    sampleRows.map(({ cells }) => cells[columnIndex] ?? '').filter((cell) => !isBlankCell(cell)),
  );
}

function isMostly(cells: string[], predicate: (cell: string) => boolean): boolean {
  return cells.filter(predicate).length > cells.length / 2;
}

/** Whether each of `sums` exceeds its neighbor by the amount in its own row, in either order. */
function isRunningTotal(sums: number[], amounts: number[]): boolean {
  const isRunningTotal = (step: number): boolean =>
    sums.every((sum, index) => {
      const previousSum = sums[index - step];
      return previousSum === undefined || sum - previousSum === amounts[index];
    });
  return new Set(sums).size > 2 && (isRunningTotal(1) || isRunningTotal(-1));
}

/** A sheet's "Total" is often the sum of all rows so far, which must not be read as each row's. */
function listRunningTotalColumns({ header, rows }: Table): number[] {
  const datedRows = rows
    .slice(0, RUNNING_TOTAL_ROW_COUNT)
    .filter(({ cells }) => cells.some(isDateCell));
  const columns = header.map((_, columnIndex) =>
    datedRows.map(({ cells }) => parseAmountCell(cells[columnIndex] ?? '', null)?.amountMinor ?? 0),
  );
  return columns.flatMap((sums, columnIndex) =>
    columns.some((amounts) => isRunningTotal(sums, amounts)) ? columnIndex : [],
  );
}

/** Tests of a column's content, for the main fields when the headers are unknown or missing. */
const CONTENT_TESTS: [ColumnField, (cell: string) => boolean][] = [
  ['date', isDateCell],
  ['odometer', (cell) => (parseOdometerCell(cell)?.value ?? 0) >= 3000 && !/[.,]\d\d$/.test(cell)],
  ['total', (cell) => isAmountCell(cell) && /\D/.test(cell)],
  ['description', (cell) => /\p{L}{3}/u.test(cell) && !isDateCell(cell)],
];

/** Proposes a column for each field: by its header, or else by its content. */
export function proposeColumnMapping(table: Table): ColumnMapping {
  const mapping: ColumnMapping = {};
  const samples = sampleColumns(table);
  const runningTotalIndexes = listRunningTotalColumns(table);
  let freeColumns = table.header
    .map((name, index) => ({ index, label: normalizeLabel(name), cells: samples[index] ?? [] }))
    .filter(({ label }) => !DECOY_HEADER.test(label) || /^total\b.*\b(tax|vat)$/.test(label));

  function assignColumn(field: ColumnField, columnIndex: number | undefined): void {
    if (columnIndex === undefined || field in mapping) return;
    mapping[field] = columnIndex;
    freeColumns = freeColumns.filter(({ index }) => index !== columnIndex);
  }

  for (const field of ASSIGNMENT_ORDER) {
    for (const pattern of HEADER_PATTERNS[field]) {
      const column = freeColumns.find(
        ({ index, label, cells }) =>
          pattern.test(label) &&
          !(field === 'total' && runningTotalIndexes.includes(index)) &&
          (!NUMERIC_FIELDS.includes(field) || isMostly(cells, isAmountCell)),
      );
      assignColumn(field, column?.index);
    }
  }

  // Where headers were understood, a field without one is absent, and its content would mislead.
  const isHeaderKnown = Object.keys(mapping).length > 2;
  for (const [field, matchesCell] of isHeaderKnown ? CONTENT_TESTS.slice(0, 1) : CONTENT_TESTS) {
    const columns = freeColumns.filter(({ cells }) => isMostly(cells, matchesCell));
    const column = maxBy(columns, ({ cells }) => sumBy([...new Set(cells)], (cell) => cell.length));
    assignColumn(field, column?.index);
  }
  return mapping;
}
