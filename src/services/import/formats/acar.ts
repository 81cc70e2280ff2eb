import { normalizeLabel } from '../text/normalizeLabel';
import { findDateOrder } from '../values/dates';
import { findDistanceUnit } from '../values/units';
import type { FormatAdapter, SourceEntry, SourceTable } from './sourceFormat';
import {
  defineSkippedTable,
  defineSourceTable,
  filterSections,
  findColumnIndex,
  hasColumns,
  readTableRows,
  type Section,
  splitSections,
} from './tables';

const SECTION_MARKER = /^(metadata|vehicles|[a-z -]+ records)$/i;

const POSITION_COLUMNS = {
  vehicle: 'vehicle',
  date: 'date',
  odometer: 'odometer reading',
  unitName: 'distance unit',
};

const COST_COLUMNS = {
  ...POSITION_COLUMNS,
  type: 'type',
  total: 'total cost',
  description: /^(sub types|services|expenses)$/,
  vendor: /^(place|service center|expense center) name$/,
};

function defineFuelTable(section: Section): SourceTable {
  return defineSourceTable(section, POSITION_COLUMNS, ({ unitName, ...fields }) => ({
    kind: 'fuel',
    unit: findDistanceUnit(unitName),
    ...fields,
  }));
}

/** Version 5 has one table with a `Type` column. Earlier versions have one table for each type. */
function defineCostTable(section: Section): SourceTable {
  const tableType = normalizeLabel(section.title).replace(/ records$/, '');
  const notesIndex = findColumnIndex(section.header, 'notes');

  return defineSourceTable(section, COST_COLUMNS, ({ unitName, type, ...fields }, cells) => {
    // Event rows can be one cell shorter than their header, and the notes are their last cell.
    const notes = cells[Math.min(notesIndex, cells.length - 1)];
    const entry: SourceEntry = { kind: 'cost', unit: findDistanceUnit(unitName), notes, ...fields };
    switch (normalizeLabel(type) || tableType) {
      case 'service':
        return entry;
      case 'expense':
        return { ...entry, costType: { name: fields.description, isService: false } };
      case 'purchased':
        return { ...entry, kind: 'purchase' };
      default:
        return { ...entry, kind: 'other' };
    }
  });
}

export const acarAdapter: FormatAdapter = {
  matchesRows: (rows) =>
    splitSections(rows, SECTION_MARKER).some(
      ({ header }) =>
        hasColumns(header, ['acar version']) || hasColumns(header, ['vehicle', 'odometer reading']),
    ),

  readLayout(rows) {
    const sections = splitSections(rows, SECTION_MARKER);
    const [metadata] = readTableRows(filterSections(sections, /^metadata$/)[0], {
      datePattern: 'date format',
    });
    const vehicles = readTableRows(filterSections(sections, /^vehicles$/)[0], {
      name: 'name',
      make: 'make',
      model: 'model',
      year: 'year',
      plate: 'license plate',
      unitName: 'distance unit',
    });
    return {
      tables: [
        ...filterSections(sections, /^fill up records$/).map(defineFuelTable),
        ...filterSections(sections, /^(event|service|expense) records$/).map(defineCostTable),
        ...filterSections(sections, /^trip records$/).map(defineSkippedTable),
      ],
      vehicles: vehicles.map(({ unitName, ...vehicle }) => ({
        ...vehicle,
        key: vehicle.name,
        unit: findDistanceUnit(unitName),
      })),
      dateOrder: findDateOrder(metadata?.datePattern),
    };
  },
};
