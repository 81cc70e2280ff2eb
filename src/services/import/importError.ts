export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_VEHICLE_COUNT = 500;

/** Why a whole file is refused. A defect of one row is a `SkipReason`. */
export type ImportRefusal =
  | {
      code:
        | 'empty'
        | 'tooLarge'
        | 'tooManyRows'
        | 'tooManyColumns'
        | 'tooManyVehicles'
        | 'workbook'
        | 'notText'
        | 'damagedZip'
        | 'noTableInZip'
        | 'damagedArchive'
        | 'newerArchive'
        | 'archiveTooLarge';
    }
  | { code: 'severalTables'; entryNames: string[] }
  | { code: 'unclosedQuote'; rowNumber: number };

export class ImportError extends Error {
  constructor(
    readonly refusal: ImportRefusal,
    options?: ErrorOptions,
  ) {
    super(`The import file was refused: ${JSON.stringify(refusal)}`, options);
    this.name = 'ImportError';
  }
}
