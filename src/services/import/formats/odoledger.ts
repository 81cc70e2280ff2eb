import { mapValues } from 'es-toolkit';

import { isCalendarDate } from '@/domain/calendarDate';
import { HYBRID_FUELS, POWERTRAINS, RECORD_CATEGORIES } from '@/domain/model';

import {
  CSV_COLUMNS,
  CSV_KEYWORDS,
  type CsvField,
  parseItemsCell,
  parsePartsCell,
  unescapeFormulas,
} from '../../export/csvFormat';
import { normalizeLabel } from '../text/normalizeLabel';
import { findDistanceUnit } from '../values/units';
import type { FormatAdapter, SourceEntry, SourceVehicle } from './sourceFormat';
import {
  defineSingleTableAdapter,
  defineSourceTable,
  findColumnIndex,
  hasColumns,
  readTableRows,
} from './tables';

type Fields = Record<CsvField, string>;

const COLUMNS = mapValues(CSV_COLUMNS, normalizeLabel);

function findKeyword<Keyword extends string>(
  keywords: readonly Keyword[],
  text: string,
): Keyword | undefined {
  return keywords.find((keyword) => keyword === text.toLowerCase());
}

/** Two vehicles may share a name. A row that was added by hand may lack the id. */
function getVehicleKey(fields: Fields): string {
  return fields.vehicleId || unescapeFormulas(fields.vehicle);
}

function readVehicle(fields: Fields): SourceVehicle {
  return {
    key: getVehicleKey(fields),
    id: fields.vehicleId || undefined,
    name: unescapeFormulas(fields.vehicle),
    make: unescapeFormulas(fields.make),
    model: unescapeFormulas(fields.model),
    plate: unescapeFormulas(fields.plate),
    year: fields.year,
    unit: findDistanceUnit(fields.unit),
    powertrain: findKeyword(POWERTRAINS, fields.powertrain),
    hybridFuel: findKeyword(HYBRID_FUELS, fields.hybridFuel),
    soldDate: isCalendarDate(fields.soldDate) ? fields.soldDate : null,
  };
}

function readEntry(fields: Fields): SourceEntry {
  const { date, odometer, total, labor, currency } = fields;
  const position = {
    vehicle: getVehicleKey(fields),
    vehicleName: unescapeFormulas(fields.vehicle),
    date,
    odometer,
    unit: findDistanceUnit(fields.unit),
  };
  const type = fields.type.toLowerCase();
  if (type === CSV_KEYWORDS.vehicleRow) return { kind: 'vehicle', ...position };
  if (type === CSV_KEYWORDS.readingRow) return { kind: 'reading', ...position };

  return {
    kind: 'cost',
    ...position,
    total,
    labor,
    currency,
    vendor: unescapeFormulas(fields.vendor),
    notes: unescapeFormulas(fields.notes),
    details: {
      ...parseItemsCell(unescapeFormulas(fields.items)),
      parts: parsePartsCell(unescapeFormulas(fields.parts)),
      category: findKeyword(RECORD_CATEGORIES, fields.category) ?? 'other',
      isTotalOverridden: fields.totalSource.toLowerCase() !== CSV_KEYWORDS.calculatedTotal,
      isPaidByPreviousOwner: fields.payer.toLowerCase() === CSV_KEYWORDS.previousOwner,
    },
  };
}

export const odoledgerAdapter: FormatAdapter = defineSingleTableAdapter(
  (header) => hasColumns(header, [COLUMNS.type, COLUMNS.items, COLUMNS.total, COLUMNS.payer]),
  (table) => {
    const typeIndex = findColumnIndex(table.header, COLUMNS.type);
    const vehicleRows = table.rows.filter(
      ({ cells }) => cells[typeIndex]?.toLowerCase() === CSV_KEYWORDS.vehicleRow,
    );
    return {
      tables: [defineSourceTable(table, COLUMNS, readEntry)],
      vehicles: readTableRows({ ...table, rows: vehicleRows }, COLUMNS).map(readVehicle),
      hasConfirmedOdometers: true,
    };
  },
);
