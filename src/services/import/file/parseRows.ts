import { escapeRegExp } from 'es-toolkit';
import Papa from 'papaparse';

import type { Scheduler } from '@/services/tasks/scheduler';

import { ImportError, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../importError';
import type { Separator } from './separator';

/** A row with at least one non-empty cell. */
export interface Row {
  /** As a spreadsheet shows it: from 1, with empty rows counted. */
  rowNumber: number;
  cells: string[];
  /** A stray quote joined two cells, so the later ones are in the wrong columns. */
  hasJoinedCells: boolean;
}

const ROWS_PER_BATCH = 2000;

/** Bounds the work on one cell. No field accepts this much, so a cut cell still fails validation. */
const MAX_CELL_LENGTH = 20_000;

/** Titles, headers and section markers are not data, and are only told apart after parsing. */
const MAX_NON_DATA_ROW_COUNT = 1000;

/** The row count of an Excel sheet, which Excel pads with empty rows after whole-column formatting. */
const MAX_ROW_COUNT_WITH_EMPTY_ROWS = 1_048_576 + 1;

/** Spritmonitor escapes a quote with a backslash. */
const BACKSLASH_DIALECT_HEADER = /^(Date;Odometer|Datum;Km-Stand);/;

/** Rewrites the quoting of known writers that deviate from RFC 4180. */
function normalizeQuoting(text: string, separator: Separator): string {
  const escapedText = BACKSLASH_DIALECT_HEADER.test(text) ? text.replaceAll('\\"', '""') : text;
  if (!escapedText.includes(' "')) return escapedText;

  // Each match consumes a whole quoted cell, so that spaces inside one are kept.
  const quotedCell = new RegExp(`(^|${escapeRegExp(separator)}) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return escapedText.replace(quotedCell, '$1$2');
}

/** Drops the empty cells past the column limit, with which a spreadsheet may pad a row. */
function cleanCells(rawCells: string[]): string[] {
  if (rawCells.some((cell, index) => index >= MAX_COLUMN_COUNT && cell !== '')) {
    throw new ImportError({ code: 'tooManyColumns' });
  }
  return rawCells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH));
}

/** Throws an `ImportError` as soon as the row limit is passed or an unclosed quote spans later rows. */
export async function parseRows(
  text: string,
  separator: Separator,
  scheduler: Scheduler,
): Promise<Row[]> {
  const rows: Row[] = [];
  let remainingText = normalizeQuoting(text, separator);
  let rowNumber = 0;

  while (remainingText !== '') {
    const { data, errors, meta } = Papa.parse<string[]>(remainingText, {
      delimiter: separator,
      newline: '\n',
      preview: ROWS_PER_BATCH,
      // Fast mode splits all the remaining text for each batch.
      fastMode: false,
    });
    const misquotedRowIndexes = new Set(errors.map((error) => error.row));

    for (const [rowIndex, rawCells] of data.entries()) {
      rowNumber += 1;
      const isMisquoted = misquotedRowIndexes.has(rowIndex);
      if (isMisquoted && rawCells.some((cell) => cell.includes('\n'))) {
        throw new ImportError({ code: 'unclosedQuote', rowNumber });
      }
      const cells = cleanCells(rawCells);
      if (cells.every((cell) => cell === '')) continue;

      const hasJoinedCells = isMisquoted && cells.some((cell) => cell.includes(`${separator}"`));
      rows.push({ rowNumber, cells, hasJoinedCells });
    }

    if (
      rows.length > MAX_ROW_COUNT + MAX_NON_DATA_ROW_COUNT ||
      rowNumber > MAX_ROW_COUNT_WITH_EMPTY_ROWS
    ) {
      throw new ImportError({ code: 'tooManyRows' });
    }
    remainingText = meta.truncated ? remainingText.slice(meta.cursor) : '';
    await scheduler.yieldIfDue();
  }
  return rows;
}
