import { memoize } from 'es-toolkit';

import { findLabelMeaning } from '../text/classification';
import { isCurrencyText } from '../values/currencies';
import { isBlankCell } from '../values/numbers';
import { findDistanceUnit } from '../values/units';
import type { ColumnField, ColumnMapping } from './columnMapping';
import type { SourceEntry, SourceLayout } from './sourceFormat';
import { hasColumns, type Table } from './tables';

type EntryType = Pick<SourceEntry, 'kind' | 'costType'>;

const FUEL_LOG_HEADER =
  /\b(mpg|l 100 ?km|km l|consumption|verbrauch|(price|cost|preis) (per |pro )?(gal|gallon|l|lit(er|re)))\b/;

/** A sheet with none of these is a list of odometer readings. */
const COST_FIELDS: ColumnField[] = ['description', 'total', 'partNames', 'partsCost', 'labor'];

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
  const hasCostColumns = COST_FIELDS.some((field) => field in mapping);
  const isFuelLog = hasColumns(header, [FUEL_LOG_HEADER]);
  const findCachedEntryType = memoize(findEntryType);

  function inferEntryType(entry: SourceEntry, fuelVolume: string): EntryType {
    const { categoryName = '', description = '', partNames } = entry;
    const statedType = findCachedEntryType(categoryName) ?? findCachedEntryType(description);
    if (statedType) return statedType;
    // Outside a fuel log, a quantity beside a description may be that of oil or parts.
    const mayBeFuel = isFuelLog || (!description && !partNames);
    if (mayBeFuel && /[1-9]/.test(fuelVolume)) return { kind: 'fuel' };
    if (categoryName === '') return { kind: hasCostColumns ? 'cost' : 'reading' };

    // A category code says nothing about the cost, which may be insurance or the purchase price.
    return {
      kind: 'cost',
      costType: { name: categoryName, isService: /\p{L}/u.test(categoryName) },
    };
  }

  function readEntry(cells: string[]): SourceEntry {
    function readCell(field: ColumnField): string {
      const columnIndex = mapping[field];
      const cell = columnIndex === undefined ? undefined : cells[columnIndex];
      return cell === undefined || isBlankCell(cell) ? '' : cell;
    }
    const entry: SourceEntry = {
      kind: 'cost',
      vehicle: readCell('vehicle'),
      date: readCell('date'),
      odometer: readCell('odometer'),
      unit,
      total: readCell('total'),
      labor: readCell('labor'),
      partsCost: readCell('partsCost'),
      currency: readCell('currency') || headerCurrency,
      categoryName: readCell('category'),
      description: readCell('description'),
      partNames: readCell('partNames'),
      notes: readCell('notes'),
      vendor: readCell('vendor'),
    };
    return Object.assign(entry, inferEntryType(entry, readCell('fuelVolume')));
  }

  return { tables: [{ header, rows, readEntry }] };
}
