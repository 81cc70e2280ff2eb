import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import type { Scheduler } from '@/services/tasks/scheduler';

import { ImportError, MAX_FILE_BYTES } from '../importError';

/** Deflate expands at most about 1,000 times, which bounds the output of one slice. */
const SLICE_BYTE_COUNT = 8192;

const TABLE_NAME = /\.(csv|tsv|txt)$/i;
const MACOS_METADATA_NAME = /(^|\/)(__MACOSX\/|\._)/;

/** Entries that identify Excel, OpenDocument and Numbers workbooks, all of which are zip files. */
const WORKBOOK_ENTRY_NAME = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

/** Reads the central directory only, and inflates nothing. */
export function listZipEntries(zipBytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(zipBytes, {
      filter: (entry) => {
        entries.push(entry);
        return false;
      },
    });
  } catch (error) {
    throw new ImportError({ code: 'damagedZip' }, { cause: error });
  }
  return entries;
}

function selectTableEntry(entries: UnzipFileInfo[], entryName?: string): UnzipFileInfo {
  if (entries.some((entry) => WORKBOOK_ENTRY_NAME.test(entry.name))) {
    throw new ImportError({ code: 'workbook' });
  }
  const tables = entries.filter(({ name }) =>
    entryName === undefined
      ? TABLE_NAME.test(name) && !MACOS_METADATA_NAME.test(name)
      : name === entryName,
  );
  const [table] = tables;
  if (table === undefined) throw new ImportError({ code: 'noTableInZip' });
  if (tables.length > 1 && entryName === undefined) {
    throw new ImportError({ code: 'severalTables', entryNames: tables.map(({ name }) => name) });
  }
  return table;
}

/** Inflates in slices, so that an entry that exceeds its declared size fails at once. */
async function inflateEntry(
  zipBytes: Uint8Array,
  entry: UnzipFileInfo,
  scheduler: Scheduler,
): Promise<Uint8Array> {
  const content = new Uint8Array(entry.originalSize);
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (file.name !== entry.name) return;
    file.ondata = (error, bytes) => {
      if (error) throw error;
      content.set(bytes, byteCount);
      byteCount += bytes.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < zipBytes.length; offset += SLICE_BYTE_COUNT) {
    const endOffset = offset + SLICE_BYTE_COUNT;
    try {
      unzip.push(zipBytes.subarray(offset, endOffset), endOffset >= zipBytes.length);
    } catch (error) {
      throw new ImportError({ code: 'damagedZip' }, { cause: error });
    }
    await scheduler.yieldIfDue();
  }
  if (byteCount !== entry.originalSize) throw new ImportError({ code: 'damagedZip' });
  return content;
}

/** Returns the content of the only table in the zip file, or of the entry named `entryName`. */
export async function extractTable(
  zipBytes: Uint8Array,
  entryName: string | undefined,
  scheduler: Scheduler,
): Promise<Uint8Array> {
  const entry = selectTableEntry(listZipEntries(zipBytes), entryName);
  if (entry.originalSize > MAX_FILE_BYTES) throw new ImportError({ code: 'tooLarge' });
  return inflateEntry(zipBytes, entry, scheduler);
}
