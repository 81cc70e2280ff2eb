import { normalizeLabel } from '../text/normalizeLabel';
import { HOME_CURRENCY } from '../values/currencies';
import { findDistanceUnit } from '../values/units';
import type { FormatAdapter, SourceEntry, SourceTable } from './sourceFormat';
import {
  defineSkippedTable,
  filterSections,
  findColumnIndex,
  type Section,
  splitSections,
} from './tables';

const SIGNATURE = /^road trip csv/i;
const SECTION_MARKER =
  /^((fuel|maintenance) records|road trips|vehicle|tire log|valuations|kraftstoff|wartung|touren|automobil|reifen.*|bewertung.*)$/i;
const EXPENSE_TYPE = /^(expense|ausgaben?|kosten)$/;
const PURCHASE_TYPE = /^(purchase|kauf)$/;

// Headers are translated and keep their order, so the leading columns are read by position.

function defineFuelTable({ header, rows }: Section): SourceTable {
  const unit = findDistanceUnit(header[0]);
  return {
    header,
    rows,
    readEntry: ([odometer, , date = '']) => ({ kind: 'fuel', date, odometer, unit }),
  };
}

function defineMaintenanceTable({ header, rows }: Section): SourceTable {
  const unit = findDistanceUnit(header[2]);
  const currencyIndex = findColumnIndex(header, /^(currency code|wahrungscode)$/);

  function readEntry(cells: string[]): SourceEntry {
    const [description, date = '', odometer, total, notes, vendor, type = '', subtype = ''] = cells;
    const isExpense = EXPENSE_TYPE.test(normalizeLabel(type));
    const foreignCurrency = cells[currencyIndex];
    return {
      kind: 'cost',
      costType: isExpense ? { name: subtype, isService: false } : undefined,
      categoryName: subtype,
      currency: foreignCurrency || HOME_CURRENCY,
      description,
      date,
      odometer,
      unit,
      total,
      notes,
      vendor,
    };
  }
  return { header, rows, readEntry };
}

function defineValuationTable({ header, rows }: Section): SourceTable {
  return {
    header,
    rows,
    readEntry: ([type = '', date = '', odometer]) => ({
      kind: PURCHASE_TYPE.test(normalizeLabel(type)) ? 'purchase' : 'other',
      description: type,
      date,
      odometer,
    }),
  };
}

export const roadTripAdapter: FormatAdapter = {
  matchesRows: (rows) => rows.some(({ cells }) => SIGNATURE.test(cells[0] ?? '')),

  readLayout(rows) {
    const sections = splitSections(rows, SECTION_MARKER);
    const vehicleCells = filterSections(sections, /^(vehicle|automobil)$/)[0]?.rows[0]?.cells;
    const [name = '', unitName] = vehicleCells ?? [];
    return {
      tables: [
        ...filterSections(sections, /^(fuel records|kraftstoff)$/).map(defineFuelTable),
        ...filterSections(sections, /^(maintenance records|wartung)$/).map(defineMaintenanceTable),
        ...filterSections(sections, /^(valuations|bewertung)/).map(defineValuationTable),
        ...filterSections(sections, /^(road trips|touren|tire log|reifen)/).map(defineSkippedTable),
      ],
      vehicles: [{ key: '', name, unit: findDistanceUnit(unitName) }],
    };
  },
};
