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
  /** The marker's text, as the file spells it. */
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
export function getLoneCell({ cells }: Row): string | null {
  return cells.every((cell, index) => index === 0 || cell === '') ? (cells[0] ?? null) : null;
}

/** Splits at rows whose lone cell matches `marker`. The row after a marker is its header. */
export function splitSections(rows: Row[], marker: RegExp): Section[] {
  const sections: Section[] = [];
  for (const row of rows) {
    const title = getLoneCell(row);
    const section = sections.at(-1);
    if (title !== null && marker.test(title)) sections.push({ title, header: [], rows: [] });
    else if (section?.header.length === 0) section.header = row.cells;
    else section?.rows.push(row);
  }
  return sections;
}

/** `pattern` is tested against the title after `normalizeLabel`. */
export function filterSections(sections: Section[], pattern: RegExp): Section[] {
  return sections.filter((section) => pattern.test(normalizeLabel(section.title)));
}
