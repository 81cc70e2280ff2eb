import type { DistanceUnit } from '@/domain/model';

import { findDateOrder } from '../values/dates';
import { findDistanceUnit } from '../values/units';
import {
  type FormatAdapter,
  SERVICE_COST_TYPE,
  type SourceEntry,
  type SourceTable,
} from './sourceFormat';
import {
  defineSourceTable,
  filterSections,
  findColumnIndex,
  findTable,
  hasColumns,
  readTableRows,
  splitSections,
  type Table,
} from './tables';

const SECTION_MARKER = /^##\s*\w/;
const ODOMETER_COLUMN = /^odo\b/;

/** Category ids are fixed and their names are translated: 1 is Service and 2 is Maintenance. */
const SERVICE_CATEGORY_IDS = [1, 2];
const UNITS_BY_CODE: Record<string, DistanceUnit> = { 0: 'km', 1: 'mi' };

/** The reminder date that stands for no reminder. */
const NO_REMINDER_DATE = /^$|2011/;

function isLogHeader(header: string[]): boolean {
  return hasColumns(header, ['data', ODOMETER_COLUMN]);
}

function isCostHeader(header: string[]): boolean {
  return hasColumns(header, ['costtitle', 'costtypeid']);
}

function isZero(text: string): boolean {
  return !/[1-9]/.test(text);
}

function defineLogTable(table: Table): SourceTable {
  const unit = findDistanceUnit(table.header[findColumnIndex(table.header, ODOMETER_COLUMN)]);
  const columns = { date: 'data', odometer: ODOMETER_COLUMN };
  return defineSourceTable(table, columns, (fields) => ({ kind: 'fuel', unit, ...fields }));
}

function defineCostTable(table: Table, categoryNames: Map<number, string>): SourceTable {
  const columns = {
    description: 'costtitle',
    date: 'date',
    odometer: 'odo',
    notes: 'notes',
    total: 'cost',
    categoryId: 'costtypeid',
    reminderDate: 'reminddate',
    isTemplate: 'istemplate',
    isIncome: 'isincome',
  };
  return defineSourceTable(table, columns, (cells): SourceEntry => {
    const { categoryId, reminderDate, isTemplate, isIncome, ...fields } = cells;
    const isReminder =
      isZero(fields.total) && isZero(fields.odometer) && !NO_REMINDER_DATE.test(reminderDate);
    if (isReminder || !isZero(isTemplate) || !isZero(isIncome)) return { kind: 'other', ...fields };

    const costType = SERVICE_CATEGORY_IDS.includes(Number(categoryId))
      ? SERVICE_COST_TYPE
      : { name: categoryNames.get(Number(categoryId)) ?? '', isService: false };
    return { kind: 'cost', costType, ...fields };
  });
}

export const fuelioAdapter: FormatAdapter = {
  matchesRows: (rows) =>
    rows.some(
      ({ cells }) =>
        isLogHeader(cells) || isCostHeader(cells) || hasColumns(cells, ['name', 'distunit']),
    ),

  readLayout(rows) {
    const sections = splitSections(rows, SECTION_MARKER);
    // Early versions wrote the fuel log alone, without markers.
    const tables: Table[] =
      sections.length > 0
        ? sections
        : [findTable(rows, (cells) => isLogHeader(cells) || isCostHeader(cells)) ?? []].flat();

    const vehicles = readTableRows(filterSections(sections, /^vehicle$/)[0], {
      name: 'name',
      make: 'make',
      model: 'model',
      year: 'year',
      plate: 'plate',
      unitCode: 'distunit',
      datePattern: 'importcsvdateformat',
    }).slice(0, 1);
    const categories = readTableRows(filterSections(sections, /^costcategories$/)[0], {
      id: 'costtypeid',
      name: 'name',
    });
    const categoryNames = new Map(categories.map(({ id, name }) => [Number(id), name]));

    return {
      tables: tables.flatMap((table) => {
        if (isLogHeader(table.header)) return defineLogTable(table);
        return isCostHeader(table.header) ? defineCostTable(table, categoryNames) : [];
      }),
      vehicles: vehicles.map(({ unitCode, datePattern, ...vehicle }) => ({
        ...vehicle,
        key: '',
        unit: UNITS_BY_CODE[unitCode],
      })),
      dateOrder: findDateOrder(vehicles[0]?.datePattern),
      decimalMark: '.',
    };
  },
};
