import { normalizeLabel } from '../text/normalizeLabel';
import { isDateCell } from '../values/dates';
import { findDistanceUnit } from '../values/units';
import type { FormatAdapter, SourceEntry, SourceTable } from './sourceFormat';
import { defineSkippedTable, readTableRows, type Section, splitSections } from './tables';

const SECTION_MARKER = /^##?\s*\p{L}[\p{L} ]*$/u;

// The web export translates its markers. Titles and headers are matched after `normalizeLabel`.
const FUEL_TITLE = /^(refuell?ing|(re)?abastecimi?ento|tanken|betankung|rifornimento|заправка)s?$/;
const SERVICE_TITLE = /^(service|servico|servicio|servizio|wartung|entretien|сервис)s?$/;
const EXPENSE_TITLE = /^(expense|despesa|gasto|ausgaben?|depense|spesa|расход)s?$/;
const VEHICLE_TITLE = /^(vehicle|veiculo|vehiculo|fahrzeug|vehicule|veicolo)s?$/;
const UNUSED_TITLE =
  /^(income|receita|ingreso|einnahmen?|route|percurso|ruta|recorrido|reminder|lembrete)s?$/;

/** Only the fuel table is this wide. */
const MIN_FUEL_COLUMN_COUNT = 18;

/** The web export is Latin-1, and writes other characters as `%uXXXX`. */
function decodeEscapes(text = ''): string {
  return text.replace(/%u([0-9a-f]{4})/gi, (_, codeUnit: string) =>
    String.fromCharCode(parseInt(codeUnit, 16)),
  );
}

/**
 * The odometer is the first column, or the second after the web export's vehicle name. Its header
 * ends with the unit in every known language, and the date follows it.
 */
function findOdometerIndex({ header, rows }: Section): number {
  return [0, 1].findIndex(
    (index) => /\(.+\)$/.test(header[index] ?? '') || isDateCell(rows[0]?.cells[index + 1] ?? ''),
  );
}

/** Counted from the odometer. Later versions put a driver and a payment method before the notes. */
function getNotesOffset(columnCount: number, isService: boolean): number {
  const earlyOffset = isService ? 5 : 6;
  return columnCount > earlyOffset + 2 ? earlyOffset + 2 : earlyOffset;
}

/** Headers are translated, so the columns are read by position. */
function defineSectionTable(section: Section): SourceTable {
  const { header, rows } = section;
  const odometerIndex = findOdometerIndex(section);
  const unit = findDistanceUnit(header[odometerIndex]);
  const columnCount = header.filter((name) => name !== '').length - odometerIndex;
  const isFuel = hasTitle(section, FUEL_TITLE) || columnCount >= MIN_FUEL_COLUMN_COUNT;
  const isService = hasTitle(section, SERVICE_TITLE);
  const notesOffset = getNotesOffset(columnCount, isService);
  // A section in an unknown language is offered under its own title, unselected.
  const unknownTitle = hasTitle(section, EXPENSE_TITLE) ? null : section.title;

  function readEntry(cells: string[]): SourceEntry {
    const readCell = (offset: number): string => decodeEscapes(cells[odometerIndex + offset]);
    const position = { vehicle: readCell(-1), odometer: readCell(0), date: readCell(1), unit };
    if (isFuel) return { kind: 'fuel', ...position };

    const description = readCell(3);
    return {
      kind: 'cost',
      ...position,
      total: readCell(2),
      description,
      vendor: readCell(4),
      notes: readCell(notesOffset),
      isLineItem: isService,
      costType: isService ? undefined : { name: unknownTitle ?? description, isService: false },
    };
  }
  return { header, rows, readEntry };
}

function hasTitle(section: Section, ...patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(normalizeLabel(section.title)));
}

function isVehicleSection(section: Section): boolean {
  return hasTitle(section, VEHICLE_TITLE);
}

function isEntrySection(section: Section): boolean {
  return findOdometerIndex(section) >= 0 && !hasTitle(section, VEHICLE_TITLE, UNUSED_TITLE);
}

function hasKnownShape(section: Section): boolean {
  return (
    hasTitle(section, FUEL_TITLE, SERVICE_TITLE, EXPENSE_TITLE) ||
    section.header.length >= MIN_FUEL_COLUMN_COUNT
  );
}

export const drivvoAdapter: FormatAdapter = {
  // A comment line above someone's own sheet looks like a marker, so the layout must fit too.
  matchesRows: (rows) =>
    splitSections(rows, SECTION_MARKER).some(
      (section) => isVehicleSection(section) || (isEntrySection(section) && hasKnownShape(section)),
    ),

  readLayout(rows) {
    const sections = splitSections(rows, SECTION_MARKER);
    const vehicles = readTableRows(sections.find(isVehicleSection), {
      name: /./,
      make: /^(manufacturer|fabricante|marca|hersteller)$/,
      model: /^(model|modelo|modell)$/,
      plate: /^(license plate|placa|matricula|kennzeichen)$/,
      year: /^(year|ano|jahr)$/,
    });
    return {
      tables: sections
        .filter((section) => !isVehicleSection(section))
        .map((section) =>
          (isEntrySection(section) ? defineSectionTable : defineSkippedTable)(section),
        ),
      vehicles: vehicles.map((vehicle) => {
        const name = decodeEscapes(vehicle.name);
        return { ...vehicle, name, key: name };
      }),
      decimalMark: '.',
    };
  },
};
