import { normalizeLabel } from '../text/normalizeLabel';
import type { FormatAdapter, SourceEntry } from './sourceFormat';
import { defineSingleTableAdapter, defineSourceTable, hasColumns } from './tables';

const COLUMNS = {
  date: 'date',
  odometer: 'odometer',
  total: 'cost',
  description: 'description',
  notes: 'notes',
};

const COST_TABLE_COLUMN = /^(date|odometer|description|cost|notes|tags|files|extrafield .*|)$/;

type EntryType = Pick<SourceEntry, 'kind' | 'costType'>;

/** A file holds one record type, which only its columns reveal. */
function findEntryType(header: string[]): EntryType | null {
  if (!hasColumns(header, ['date'])) return null;
  if (hasColumns(header, ['fuelconsumed'])) return { kind: 'fuel' };
  if (hasColumns(header, ['initialodometer'])) return { kind: 'reading' };
  if (hasColumns(header, ['partsupplier', 'partquantity'])) return { kind: 'other' };

  // With any other column it is someone's own sheet, whose vehicle or vendor must not be dropped.
  const isCostTable =
    hasColumns(header, ['description', 'cost', 'notes']) &&
    header.every((name) => COST_TABLE_COLUMN.test(normalizeLabel(name)));
  if (!isCostTable) return null;
  if (hasColumns(header, ['odometer'])) return { kind: 'cost' };

  const isTaxTable = hasColumns(header, ['tags']);
  return isTaxTable ? { kind: 'cost', costType: { name: '', isService: false } } : null;
}

export const lubeLoggerAdapter: FormatAdapter = defineSingleTableAdapter(
  (header) => findEntryType(header) !== null,
  (table) => {
    const entryType = findEntryType(table.header) ?? { kind: 'other' };
    return {
      tables: [defineSourceTable(table, COLUMNS, (fields) => ({ ...entryType, ...fields }))],
    };
  },
);
