import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { buildPickedFile } from '../../../dev/fakes/fakeFilePicker';
import { planContent } from '../../../dev/testing/importFiles';
import { FUELIO_CSV } from '../../../dev/testing/importFixtures';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './importError';
import { readImportFile, type ReadOptions } from './readImportFile';

async function readCells(content: string | Uint8Array, options?: ReadOptions): Promise<string[][]> {
  const { rows } = await readImportFile(buildPickedFile(content), options);
  return rows.map(({ cells }) => cells);
}

function zipFiles(contents: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(contents).map(([name, text]) => [name, strToU8(text)])),
  );
}

/** Overwrites the uncompressed size in the central directory of a zip file with one entry. */
function declareSize(zipBytes: Uint8Array, byteCount: number): Uint8Array {
  const buffer = Buffer.from(zipBytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

describe('encodings', () => {
  const text = 'Work,Cost\nOil change at the Café in the station,£12';

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${text}`)],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['Windows-1252', Buffer.from(text, 'latin1')],
  ])('decodes %s', async (_, bytes) => {
    expect((await readCells(bytes))[1]).toEqual(['Oil change at the Café in the station', '£12']);
  });

  it('finds the first accent far down a Windows-1252 file', async () => {
    const bytes = Buffer.from(`${'a,b\n'.repeat(20_000)}Öl,1`, 'latin1');

    expect((await readCells(bytes)).at(-1)).toEqual(['Öl', '1']);
  });

  it('decodes Windows-1251', async () => {
    const text = 'Дата;Описание\n15.01.2026;Замена масла и фильтра в двигателе';
    const bytes = Uint8Array.from(
      text,
      (letter) => letter.charCodeAt(0) - (letter >= 'А' ? 0x350 : 0),
    );

    expect((await readCells(bytes))[0]).toEqual(['Дата', 'Описание']);
  });

  it('removes control characters, which the server would reject', async () => {
    expect(await readCells('a\0,b\x1b')).toEqual([['a', 'b']]);
  });
});

describe('separators', () => {
  it.each([
    [
      'semicolons with decimal commas',
      'Title, 2026\nDate;Cost\n1.2.2026;1,50',
      ['1.2.2026', '1,50'],
    ],
    ['tabs', 'Date\tWork\n2026-02-01\tOil, filter; plug', ['2026-02-01', 'Oil, filter; plug']],
    ['spaces before quotes', 'a,b\n"x, ""y""",  "1,5"', ['x, "y"', '1,5']],
    ['lines wrapped in quotes', '"Date;Cost"\n"1.2.2026;""1,50"""', ['1.2.2026', '1,50']],
  ])('splits %s', async (_, content, lastRow) => {
    expect((await readCells(content)).at(-1)).toEqual(lastRow);
  });

  it('asks when two separators fit equally, and follows the answer', async () => {
    const content = 'a,b;c\nd,e;f';

    expect((await planContent(content)).ambiguities).toEqual([
      { kind: 'separator', options: [',', ';'] },
    ]);
    expect((await readCells(content, { separator: ';' }))[0]).toEqual(['a,b', 'c']);
  });

  it('keeps rows and their numbers across parsing batches', async () => {
    const { rows } = await readImportFile(buildPickedFile('a,"b\nc"\n\n'.repeat(2500)));

    expect(rows).toHaveLength(2500);
    expect(rows.at(-1)).toMatchObject({ rowNumber: 4999, cells: ['a', 'b\nc'] });
  });
});

describe('zip files', () => {
  it('reads the only table, ignoring pictures and macOS metadata', async () => {
    const zipBytes = zipFiles({
      'v/sync.CSV': FUELIO_CSV,
      '__MACOSX/v/._sync.CSV': '',
      'a.jpg': '',
    });

    expect(await planContent(zipBytes)).toMatchObject({ format: 'fuelio', totalMinor: 56_949 });
  });

  it('lists several tables, and reads the chosen one', async () => {
    const zipBytes = zipFiles({ 'a.csv': 'a,1', 'b.csv': 'b,2' });

    await expect(readCells(zipBytes)).rejects.toMatchObject({
      refusal: { code: 'severalTables', entryNames: ['a.csv', 'b.csv'] },
    });
    expect(await readCells(zipBytes, { entryName: 'b.csv' })).toEqual([['b', '2']]);
  });
});

describe('refusals', () => {
  const tableZip = zipFiles({ 'log.csv': 'a,b\n'.repeat(5000) });

  it.each([
    ['an empty file', '', 'empty'],
    ['a file of empty cells', ',,\n \n', 'empty'],
    ['an .xlsx workbook', zipFiles({ 'xl/workbook.xml': '' }), 'workbook'],
    ['an .xls workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'workbook'],
    ['a PDF', '%PDF-1.7', 'notText'],
    ['a picture', Uint8Array.from({ length: 1024 }, (_, index) => index), 'notText'],
    ['too many columns', 'a,'.repeat(201), 'tooManyColumns'],
    ['a zip file without a table', zipFiles({ 'vehicles.xml': '' }), 'noTableInZip'],
    ['a truncated zip file', tableZip.slice(0, 60), 'damagedZip'],
    [
      'an oversized table in a small zip file',
      zipSync({ 'log.csv': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 }),
      'tooLarge',
    ],
    ['a zipped table that exceeds its declared size', declareSize(tableZip, 100), 'damagedZip'],
    [
      'a zipped table that falls short of its declared size',
      declareSize(tableZip, 30_000),
      'damagedZip',
    ],
    ['far too many rows', 'a,b\n'.repeat(2 * MAX_ROW_COUNT), 'tooManyRows'],
    ['one row too many', `Date,Cost\n${'2026-01-15,1\n'.repeat(MAX_ROW_COUNT + 1)}`, 'tooManyRows'],
    [
      'too many vehicles',
      `Date,Vehicle\n${Array.from({ length: 501 }, (_, index) => `2026-01-15,Van ${index}`).join('\n')}`,
      'tooManyVehicles',
    ],
  ])('refuses %s', async (_, content, code) => {
    await expect(planContent(content)).rejects.toMatchObject({ refusal: { code } });
  });

  it('refuses an oversized file without reading it', async () => {
    const readBytes = vi.fn();

    await expect(
      readImportFile({ name: 'log.csv', byteCount: MAX_FILE_BYTES + 1, readBytes }),
    ).rejects.toMatchObject({
      refusal: { code: 'tooLarge' },
    });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('names the row whose open quote would span later rows', async () => {
    await expect(
      readCells('Date,Work\n2026-01-15,"Rims\n2026-01-16,"Oil"\n'),
    ).rejects.toMatchObject({
      refusal: { code: 'unclosedQuote', rowNumber: 2 },
    });
  });
});
