import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { useAccount } from '@/contexts/AccountContext';
import type { Database } from '@/db/database';
import { deleteDraft, findDraft, saveDraft } from '@/db/drafts';
import type { RecordFormSource } from '@/db/records/recordFormSource';
import type { PhotoPicker } from '@/services/photos/photoPicker';

/** Holds the path of the form whose picker is open. Android may stop the app during that time. */
const OPEN_PICKER_KEY = 'openPhotoPicker';

function getFormPath({ original, vehicle, preset }: RecordFormSource): string {
  if (original) return `/records/${original.id}/edit`;
  return `/records/new?vehicleId=${vehicle.id}${preset ? `&itemKey=${preset.itemKey}` : ''}`;
}

function clearOpenPicker(database: Database): Promise<void> {
  return database.write((transaction) => deleteDraft(transaction, OPEN_PICKER_KEY));
}

/** Opens the picker so that `usePickerRecovery` can return to the form of `source`. */
export function useRecoverablePicker(source: RecordFormSource): PhotoPicker['pickPhotos'] {
  const { database, services } = useAccount();
  return async (...pickArguments) => {
    const content = { formPath: getFormPath(source) };
    // Without the marker the picker still works, so a failed write is ignored.
    await database
      .write((transaction) => saveDraft(transaction, OPEN_PICKER_KEY, content))
      .catch(noop);
    return services.photoPicker
      .pickPhotos(...pickArguments)
      .finally(() => clearOpenPicker(database).catch(noop));
  };
}

async function reopenInterruptedForm(database: Database): Promise<void> {
  const content = await database.read((executor) => findDraft(executor, OPEN_PICKER_KEY));
  // Returning first keeps zod from being evaluated on every start.
  if (!content) return;
  const openPicker = z.object({ formPath: z.string() }).safeParse(content).data;
  if (openPicker === undefined) return;
  await clearOpenPicker(database);
  router.push(openPicker.formPath);
}

/** Reopens the form whose picker was open when the app was stopped. The form takes the result. */
export function usePickerRecovery(): void {
  const { database } = useAccount();
  useEffect(() => {
    reopenInterruptedForm(database).catch(noop);
  }, [database]);
}
