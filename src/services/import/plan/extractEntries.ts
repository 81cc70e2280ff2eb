import { sumBy } from 'es-toolkit';

import type { Scheduler } from '@/services/tasks/scheduler';

import type { Row } from '../file/parseRows';
import { type ColumnMapping, findSheetTable, proposeColumnMapping } from '../formats/columnMapping';
import { FORMAT_ADAPTERS } from '../formats/detectFormat';
import type { SourceEntry, SourceLayout, SourceTable } from '../formats/sourceFormat';
import { readSheetLayout } from '../formats/spreadsheet';
import { ImportError, MAX_ROW_COUNT } from '../importError';
import type { ImportSource } from '../readImportFile';
import { normalizeLabel } from '../text/normalizeLabel';
import { findDistanceUnit } from '../values/units';
import type { SkippedRow } from './planTypes';

export interface NumberedEntry extends SourceEntry {
  rowNumber: number;
}

const TOTALS_LABEL =
  /^(grand |sub ?)?(totals?|sum|average|(gesamt|zwischen)?summe|(ins)?gesamt|durchschnitt|итого)( (\d{4}|costs?|spent|spend))?$/;

export function readLayout(source: ImportSource, mapping?: ColumnMapping): SourceLayout {
  if (source.format !== 'spreadsheet')
    return FORMAT_ADAPTERS[source.format].readLayout(source.rows);

  const table = findSheetTable(source.rows);
  return readSheetLayout(table, mapping ?? proposeColumnMapping(table));
}

/** Whether the row is part of the sheet's layout: totals, a repeated header, units or a rule. */
function isLayoutRow({ cells }: Row, entry: SourceEntry, table: SourceTable): boolean {
  if (entry.kind === 'vehicle' || /\d\D+\d|^\d{5}/.test(entry.date)) return false;

  const labels = cells.map(normalizeLabel);
  const isUnitsRow =
    cells === table.rows[0]?.cells &&
    !entry.description &&
    !/\d/.test(`${entry.odometer}${entry.total}`);
  return (
    isUnitsRow ||
    labels.some((label) => TOTALS_LABEL.test(label)) ||
    labels.every(
      (label, index) => label === '' || label === normalizeLabel(table.header[index] ?? ''),
    )
  );
}

/** An unquoted separator inside a cell shifts all later cells by one column. */
function hasMisplacedCells({ cells, hasJoinedCells }: Row, { header }: SourceTable): boolean {
  return hasJoinedCells || cells.slice(header.length).some((cell) => cell !== '');
}

/** `checksWidth` is off for apps' formats, whose rows may be longer than their header. */
export async function extractEntries(
  layout: SourceLayout,
  checksWidth: boolean,
  scheduler: Scheduler,
): Promise<{ entries: NumberedEntry[]; skippedRows: SkippedRow[] }> {
  if (sumBy(layout.tables, (table) => table.rows.length) > MAX_ROW_COUNT) {
    throw new ImportError({ code: 'tooManyRows' });
  }
  const entries: NumberedEntry[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const table of layout.tables) {
    let unitFromUnitsRow: SourceEntry['unit'];
    await scheduler.forEach(table.rows, (row) => {
      const { rowNumber, cells } = row;
      const entry = table.readEntry(cells);
      if (isLayoutRow(row, entry, table)) {
        unitFromUnitsRow ??= findDistanceUnit(entry.odometer);
      } else if (checksWidth ? hasMisplacedCells(row, table) : row.hasJoinedCells) {
        skippedRows.push({ rowNumber, reason: 'misplacedCells', text: cells.join(', ') });
      } else {
        entries.push(Object.assign(entry, { rowNumber, unit: entry.unit ?? unitFromUnitsRow }));
      }
    });
  }
  return { entries, skippedRows };
}
