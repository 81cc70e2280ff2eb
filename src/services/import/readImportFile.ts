import { createScheduler, type Scheduler } from '@/services/tasks/scheduler';

import { decodeText } from './file/decodeText';
import { detectFileKind } from './file/fileKind';
import { parseRows, type Row } from './file/parseRows';
import { detectSeparators, type Separator } from './file/separator';
import { extractTable } from './file/zip';
import type { PickedFile } from './filePicker';
import { detectFormat } from './formats/detectFormat';
import type { ImportFormat } from './formats/sourceFormat';
import { ImportError, MAX_FILE_BYTES } from './importError';

export interface ReadOptions {
  /** The table to read from a zip file that holds several. */
  entryName?: string;
  separator?: Separator;
  signal?: AbortSignal;
}

/** A file that is within the limits, split into cells. */
export interface ImportSource {
  fileName: string;
  format: ImportFormat;
  rows: Row[];
  /** More than one when the file does not decide between them. */
  separators: Separator[];
}

/** A table is small enough to be read whole. */
type TableFile = Omit<PickedFile, 'readRange'>;

type ParsedTable = Pick<ImportSource, 'rows' | 'separators'>;

async function readText(
  file: TableFile,
  entryName: string | undefined,
  scheduler: Scheduler,
): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTES) throw new ImportError({ code: 'tooLarge' });

  const bytes = await file.readBytes();
  switch (detectFileKind(bytes)) {
    case 'workbook':
      throw new ImportError({ code: 'workbook' });
    case 'binary':
      throw new ImportError({ code: 'notText' });
    case 'zip':
      return decodeText(await extractTable(bytes, entryName, scheduler));
    case 'text':
      return decodeText(bytes);
  }
}

async function parseTable(
  text: string,
  separator: Separator | undefined,
  scheduler: Scheduler,
): Promise<ParsedTable> {
  const separators = detectSeparators(text);
  return { separators, rows: await parseRows(text, separator ?? separators[0], scheduler) };
}

/** A spreadsheet that opened a CSV with the wrong separator saves each line as one quoted cell. */
function isWrappedInOneColumn(rows: Row[]): boolean {
  return rows.every(({ cells }) => cells.length === 1);
}

/** The entry point of every import. Throws an `ImportError` for a file that cannot be read. */
export async function readImportFile(
  file: TableFile,
  { entryName, separator, signal }: ReadOptions = {},
): Promise<ImportSource> {
  const scheduler = createScheduler(signal);
  const text = await readText(file, entryName, scheduler);
  await scheduler.yieldIfDue();

  let table = await parseTable(text, separator, scheduler);
  if (table.rows.length === 0) throw new ImportError({ code: 'empty' });
  if (isWrappedInOneColumn(table.rows)) {
    const unwrappedText = table.rows.map(({ cells }) => cells[0]).join('\n');
    table = await parseTable(unwrappedText, separator, scheduler);
  }
  return { ...table, fileName: entryName ?? file.name, format: detectFormat(table.rows) };
}
