import { mapValues } from 'es-toolkit';

import type { Row } from '../file/parseRows';
import { normalizeLabel } from '../text/normalizeLabel';
import type { FormatAdapter, SourceEntry, SourceLayout, SourceTable } from './sourceFormat';

/** How far down a header or the first section marker may be. */
export const LEADING_ROW_COUNT = 40;

export interface Table {
  header: string[];
  rows: Row[];
}

export interface Section extends Table {
  /** The marker's text, without leading number signs. */
  title: string;
}

/** Header names after `normalizeLabel`. Of several matching columns, the first one is read. */
type ColumnPatterns<Field extends string> = Record<Field, string | RegExp>;

export function findColumnIndex(header: string[], pattern: string | RegExp): number {
  return header
    .map(normalizeLabel)
    .findIndex((name) => (typeof pattern === 'string' ? name === pattern : pattern.test(name)));
}

export function hasColumns(header: string[], patterns: (string | RegExp)[]): boolean {
  return patterns.every((pattern) => findColumnIndex(header, pattern) >= 0);
}

/** Returns a function that reads a row's cells by field. A missing cell is the empty string. */
export function createCellReader<Field extends string>(
  header: string[],
  patterns: ColumnPatterns<Field>,
): (cells: string[]) => Record<Field, string> {
  const columnIndexes = mapValues(patterns, (pattern) => findColumnIndex(header, pattern));
  return (cells) => mapValues(columnIndexes, (columnIndex) => cells[columnIndex] ?? '');
}

export function readTableRows<Field extends string>(
  table: Table | undefined,
  patterns: ColumnPatterns<Field>,
): Record<Field, string>[] {
  const readCells = createCellReader(table?.header ?? [], patterns);
  return table?.rows.map((row) => readCells(row.cells)) ?? [];
}

export function defineSourceTable<Field extends string>(
  { header, rows }: Table,
  patterns: ColumnPatterns<Field>,
  convertCells: (fields: Record<Field, string>, cells: string[]) => SourceEntry,
): SourceTable {
  const readCells = createCellReader(header, patterns);
  return { header, rows, readEntry: (cells) => convertCells(readCells(cells), cells) };
}

/** Returns the table below the first header that `isHeader` accepts, skipping any title rows. */
export function findTable(rows: Row[], isHeader: (cells: string[]) => boolean): Table | undefined {
  const headerIndex = rows.slice(0, LEADING_ROW_COUNT).findIndex((row) => isHeader(row.cells));
  const header = rows[headerIndex]?.cells;
  return header && { header, rows: rows.slice(headerIndex + 1) };
}

/** Defines the adapter of a format whose files are one table, which its header identifies. */
export function defineSingleTableAdapter(
  isHeader: (cells: string[]) => boolean,
  readTableLayout: (table: Table) => SourceLayout,
): FormatAdapter {
  return {
    matchesRows: (rows) => findTable(rows, isHeader) !== undefined,
    readLayout: (rows) => readTableLayout(findTable(rows, isHeader) ?? { header: [], rows: [] }),
  };
}

/** The text of a row whose only non-empty cell is its first. Spreadsheets pad such rows. */
function getLoneCell({ cells }: Row): string | null {
  return cells.every((cell, index) => index === 0 || cell === '') ? (cells[0] ?? null) : null;
}

export function countFilledCells({ cells }: Row): number {
  return cells.filter((cell) => cell !== '').length;
}

/** The header is the first row that is about as wide as the table, which a title row is not. */
function buildSection(title: string, rows: Row[]): Section {
  const cellCounts = rows.slice(0, LEADING_ROW_COUNT).map(countFilledCells);
  const headerIndex = cellCounts.findIndex((count) => count > Math.max(...cellCounts) / 2);
  return { title, header: rows[headerIndex]?.cells ?? [], rows: rows.slice(headerIndex + 1) };
}

/** Splits at rows whose lone cell matches `marker`. */
export function splitSections(rows: Row[], marker: RegExp): Section[] {
  const groups: { title: string; rows: Row[] }[] = [];
  for (const row of rows) {
    const title = getLoneCell(row);
    if (title !== null && marker.test(title)) groups.push({ title, rows: [] });
    else groups.at(-1)?.rows.push(row);
  }
  return groups.map((group) => buildSection(group.title.replace(/^#+\s*/, ''), group.rows));
}

/** Lists the rows of a section that holds neither costs nor readings as skipped. */
export function defineSkippedTable({ title, header, rows }: Section): SourceTable {
  return { header, rows, readEntry: () => ({ kind: 'other', date: '', description: title }) };
}

/** `pattern` is tested against the title after `normalizeLabel`. */
export function filterSections(sections: Section[], pattern: RegExp): Section[] {
  return sections.filter((section) => pattern.test(normalizeLabel(section.title)));
}
