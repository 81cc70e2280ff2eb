import { normalizeLabel } from '../text/normalizeLabel';
import { findDistanceUnit } from '../values/units';
import type { FormatAdapter, SourceEntry, SourceTable } from './sourceFormat';
import { defineSingleTableAdapter, defineSourceTable, hasColumns, type Table } from './tables';

/** The website writes its built-in types as slugs: `air_filter,mot` becomes `Air filter, Mot`. */
function convertSlugs(slugList: string): string {
  return slugList
    .split(',')
    .map((slug) => slug.trim().replaceAll('_', ' '))
    .map((name) => name.charAt(0).toUpperCase() + name.slice(1))
    .join(', ');
}

function defineWebFuelTable(table: Table): SourceTable {
  // The trip column is named after the unit.
  const unit = findDistanceUnit(table.header.find((name) => /^(miles|km)$/i.test(name)));
  const columns = { vehicle: 'car name', date: 'fuelup date', odometer: 'odometer' };
  return defineSourceTable(table, columns, (fields) => ({ kind: 'fuel', unit, ...fields }));
}

function defineWebServiceTable(table: Table): SourceTable {
  const columns = {
    vehicle: 'car name',
    date: 'service date',
    odometer: 'odometer',
    total: 'price',
    notes: 'notes',
    type: 'service type',
    slugList: 'sub service types',
  };
  return defineSourceTable(table, columns, ({ type, slugList, ...fields }) => {
    const description = convertSlugs(slugList);
    const entry: SourceEntry = { kind: 'cost', description, ...fields };
    switch (normalizeLabel(type)) {
      case 'service':
        return entry;
      case 'bought':
        return { ...entry, kind: 'purchase' };
      case 'sold':
      case 'note':
        return { ...entry, kind: 'other' };
      default:
        return { ...entry, costType: { name: description, isService: false } };
    }
  });
}

function isWebFuelHeader(header: string[]): boolean {
  return hasColumns(header, ['car name', 'fuelup date']);
}

export const fuellyWebAdapter: FormatAdapter = defineSingleTableAdapter(
  (header) =>
    isWebFuelHeader(header) ||
    hasColumns(header, ['car name', 'service date', 'service type', 'price']),
  (table) => ({
    tables: [
      isWebFuelHeader(table.header) ? defineWebFuelTable(table) : defineWebServiceTable(table),
    ],
    decimalMark: '.',
  }),
);

const APP_COLUMNS = {
  type: 'type',
  vehicle: 'vehicle',
  date: 'date',
  odometer: 'odometer',
  total: 'total cost',
  description: 'services',
  vendor: 'location',
  notes: 'notes',
};

export const fuellyAppAdapter: FormatAdapter = defineSingleTableAdapter(
  (header) => hasColumns(header, ['type', 'filled up', 'services', 'total cost']),
  (table) => {
    const unit = hasColumns(table.header, ['mpg']) ? 'mi' : undefined;
    const sourceTable = defineSourceTable(table, APP_COLUMNS, ({ type, ...fields }) => {
      const entry: SourceEntry = { kind: 'cost', unit, ...fields };
      switch (normalizeLabel(type)) {
        case 'service':
          return entry;
        case 'gas':
        case 'fuel':
          return { ...entry, kind: 'fuel' };
        default:
          return { ...entry, costType: { name: type, isService: false } };
      }
    });
    return { tables: [sourceTable] };
  },
);
