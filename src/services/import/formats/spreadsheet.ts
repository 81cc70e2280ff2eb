import { mapValues, memoize } from 'es-toolkit';

import { findLabelMeaning } from '../text/classification';
import { isCurrencyText } from '../values/currencies';
import { isBlankCell } from '../values/numbers';
import { findDistanceUnit } from '../values/units';
import type { ColumnMapping } from './columnMapping';
import type { SourceEntry, SourceLayout } from './sourceFormat';
import type { Table } from './tables';

type EntryType = Pick<SourceEntry, 'kind' | 'costType'>;

function findEntryType(label: string): EntryType | null {
  switch (findLabelMeaning(label)) {
    case 'fuel':
      return { kind: 'fuel' };
    case 'purchase':
      return { kind: 'purchase' };
    case 'reading':
      return { kind: 'reading' };
    case 'sale':
      return { kind: 'other' };
    case 'nonServiceCost':
      return { kind: 'cost', costType: { name: label, isService: false } };
    case null:
      return null;
  }
}

/** Reads a sheet of any layout through `mapping`. */
export function readSheetLayout({ header, rows }: Table, mapping: ColumnMapping): SourceLayout {
  const getHeader = (columnIndex = -1): string => header[columnIndex] ?? '';
  const unit = findDistanceUnit(getHeader(mapping.odometer));
  const headerCurrency = getHeader(mapping.total)
    .split(/[\s()[\]]+/)
    .find((word) => /^([A-Z]{3}|[^\w])$/.test(word) && isCurrencyText(word));
  const hasAmountColumn = [mapping.total, mapping.partsCost, mapping.labor].some(
    (columnIndex) => columnIndex !== undefined,
  );
  const findCachedEntryType = memoize(findEntryType);

  function readEntry(cells: string[]): SourceEntry {
    const {
      date = '',
      category = '',
      fuelVolume = '',
      ...fields
    } = mapValues(mapping, (columnIndex = -1) => {
      const cell = cells[columnIndex] ?? '';
      return isBlankCell(cell) ? '' : cell;
    });
    const entry: SourceEntry = {
      ...fields,
      kind: 'cost',
      date,
      unit,
      currency: fields.currency || headerCurrency,
      categoryName: category,
    };
    const statedType =
      findCachedEntryType(category) ?? findCachedEntryType(fields.description ?? '');
    if (statedType) return { ...entry, ...statedType };

    const describesWork = Boolean(fields.description || fields.partNames);
    if (!describesWork && /[1-9]/.test(fuelVolume)) return { ...entry, kind: 'fuel' };
    if (
      !describesWork &&
      category === '' &&
      !hasAmountColumn &&
      mapping.description === undefined
    ) {
      return { ...entry, kind: 'reading' };
    }
    // A category code says nothing about the cost, which may be insurance or the purchase price.
    const isService = /\p{L}/u.test(category);
    return category === '' ? entry : { ...entry, costType: { name: category, isService } };
  }
  return { tables: [{ header, rows, readEntry }] };
}
