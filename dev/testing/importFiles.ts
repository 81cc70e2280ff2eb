import type { Database } from '@/db/database';
import type { ImportBatch } from '@/db/import/importBatches';
import type {
  ImportChoices,
  ImportContext,
  ImportPlan,
  RecordDraft,
} from '@/services/import/plan/planTypes';
import { planImport } from '@/services/import/planImport';
import { readImportFile } from '@/services/import/readImportFile';
import { writeImport } from '@/services/import/writeImport';

import { buildPickedFile } from '../fakes/fakeFilePicker';
import { TEST_DATE } from './builders';
import { openTestDatabase } from './testDatabase';

export const TEST_IMPORT_CONTEXT: ImportContext = {
  currentDate: TEST_DATE,
  currency: 'USD',
  unit: 'mi',
  dateOrder: 'monthFirst',
  defaultVehicleName: 'Imported vehicle',
};

/** Plans the import of `content`, into an empty account unless `database` is given. */
export async function planContent(
  content: string | Uint8Array,
  choices: ImportChoices = {},
  database?: Database,
): Promise<ImportPlan> {
  const source = await readImportFile(buildPickedFile(content), { separator: choices.separator });
  return planImport(source, {
    database: database ?? (await openTestDatabase()),
    context: TEST_IMPORT_CONTEXT,
    choices,
  });
}

export async function importContent(
  database: Database,
  content: string | Uint8Array,
  choices: ImportChoices = {},
): Promise<ImportBatch> {
  const plan = await planContent(content, choices, database);
  return database.write((transaction) => writeImport(transaction, plan));
}

/** The planned records of all vehicles, in the order of the file. */
export function listPlannedRecords(plan: ImportPlan): RecordDraft[] {
  return plan.vehicles
    .flatMap(({ records }) => records)
    .sort((first, second) => first.rowNumber - second.rowNumber);
}

export function listSkipReasons(plan: ImportPlan): [rowNumber: number, reason: string][] {
  return plan.skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason]);
}
