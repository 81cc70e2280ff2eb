import { normalizeLabel } from '../text/normalizeLabel';
import { findDistanceUnit } from '../values/units';
import type { FormatAdapter, SourceEntry, SourceTable } from './sourceFormat';
import { filterSections, readTableRows, type Section, splitSections } from './tables';

const SECTION_MARKER = /^##?\s*\p{L}[\p{L} ]*$/u;

// The web export translates its markers. Titles and headers are matched after `normalizeLabel`.
const FUEL_TITLE = /^(refuell?ing|(re)?abastecimi?ento|tanken|betankung|rifornimento|заправка)s?$/;
const SERVICE_TITLE = /^(service|servico|servicio|servizio|wartung|entretien|сервис)s?$/;
const EXPENSE_TITLE = /^(expense|despesa|gasto|ausgaben?|depense|spesa|расход)s?$/;
const VEHICLE_TITLE = /^(vehicle|veiculo|vehiculo|fahrzeug|vehicule|veicolo)s?$/;
const UNUSED_TITLE =
  /^(income|receita|ingreso|einnahmen?|route|percurso|ruta|recorrido|reminder|lembrete)s?$/;

/** The odometer's header ends with its unit in every language. */
const ODOMETER_HEADER = /\((km|mi|км|миль?)\)$/i;

/** Only the fuel table is this wide. */
const MIN_FUEL_COLUMN_COUNT = 18;

/** The web export is Latin-1, and writes other characters as `%uXXXX`. */
function decodeEscapes(text = ''): string {
  return text.replace(/%u([0-9a-f]{4})/gi, (_, codeUnit: string) =>
    String.fromCharCode(parseInt(codeUnit, 16)),
  );
}

/** The odometer is the first column, or the second after the web export's vehicle name. */
function findOdometerIndex({ header }: Section): number {
  return header.slice(0, 2).findIndex((name) => ODOMETER_HEADER.test(name));
}

/** Counted from the odometer. Later versions put a driver and a payment method before the notes. */
function getNotesOffset(columnCount: number, isService: boolean): number {
  const earlyOffset = isService ? 5 : 6;
  return columnCount > earlyOffset + 2 ? earlyOffset + 2 : earlyOffset;
}

/** Headers are translated, so the columns are read by position. */
function defineSectionTable(section: Section): SourceTable {
  const { header, rows } = section;
  const title = normalizeLabel(section.title);
  const odometerIndex = findOdometerIndex(section);
  const unit = findDistanceUnit(header[odometerIndex]);
  const columnCount = header.filter((name) => name !== '').length - odometerIndex;
  const isFuel = FUEL_TITLE.test(title) || columnCount >= MIN_FUEL_COLUMN_COUNT;
  const isService = SERVICE_TITLE.test(title);
  const notesOffset = getNotesOffset(columnCount, isService);
  // A section in an unknown language is offered under its own title, unselected.
  const unknownTitle = EXPENSE_TITLE.test(title) ? null : section.title.replace(/^#+\s*/, '');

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

function isEntrySection(section: Section): boolean {
  const title = normalizeLabel(section.title);
  return findOdometerIndex(section) >= 0 && !VEHICLE_TITLE.test(title) && !UNUSED_TITLE.test(title);
}

export const drivvoAdapter: FormatAdapter = {
  matchesRows(rows) {
    const sections = splitSections(rows, SECTION_MARKER);
    return sections.some(isEntrySection) || filterSections(sections, VEHICLE_TITLE).length > 0;
  },

  readLayout(rows) {
    const sections = splitSections(rows, SECTION_MARKER);
    const vehicles = readTableRows(filterSections(sections, VEHICLE_TITLE)[0], {
      name: /./,
      make: /^(manufacturer|fabricante|marca|hersteller)$/,
      model: /^(model|modelo|modell)$/,
      plate: /^(license plate|placa|matricula|kennzeichen)$/,
      year: /^(year|ano|jahr)$/,
    });
    return {
      tables: sections.filter(isEntrySection).map(defineSectionTable),
      vehicles: vehicles.map((vehicle) => {
        const name = decodeEscapes(vehicle.name);
        return { ...vehicle, name, key: name };
      }),
      decimalMark: '.',
    };
  },
};
