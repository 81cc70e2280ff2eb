import type { Row } from '../file/parseRows';
import { acarAdapter } from './acar';
import { drivvoAdapter } from './drivvo';
import { fuelioAdapter } from './fuelio';
import { fuellyAppAdapter, fuellyWebAdapter } from './fuelly';
import { lubeLoggerAdapter } from './lubeLogger';
import { odoledgerAdapter } from './odoledger';
import { roadTripAdapter } from './roadTrip';
import type { AppFormat, FormatAdapter, ImportFormat } from './sourceFormat';
import { LEADING_ROW_COUNT } from './tables';

/** In the order of detection: Drivvo's marker pattern also matches Fuelio's markers. */
export const FORMAT_ADAPTERS: Record<AppFormat, FormatAdapter> = {
  odoledger: odoledgerAdapter,
  roadTrip: roadTripAdapter,
  fuelio: fuelioAdapter,
  drivvo: drivvoAdapter,
  acar: acarAdapter,
  fuellyWeb: fuellyWebAdapter,
  fuellyApp: fuellyAppAdapter,
  lubeLogger: lubeLoggerAdapter,
};

export function detectFormat(rows: Row[]): ImportFormat {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const formats = Object.keys(FORMAT_ADAPTERS) as AppFormat[];
  return (
    formats.find((format) => FORMAT_ADAPTERS[format].matchesRows(leadingRows)) ?? 'spreadsheet'
  );
}
