import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components/ui';
import { deleteReadings, saveReadings } from '@/db/odometer/readingWrites';
import type { Stored } from '@/db/syncedRows';
import type { OdometerReading, Vehicle } from '@/domain/model';
import { useReadingForm, useReadingSave } from '@/hooks/odometer/useReadingForm';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';

import { ReadingFields } from './ReadingFields';

interface ReadingEditorProps {
  vehicle: Vehicle;
  reading: Stored<OdometerReading>;
  onDone: () => void;
}

export function ReadingEditor({ vehicle, reading, onDone }: ReadingEditorProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const showSaveFailure = useSaveFailureToast();
  const form = useReadingForm(vehicle, reading);
  const formSave = useReadingSave(vehicle, reading, onDone);
  const deletion = useDatabaseMutation(deleteReadings);
  const restoration = useDatabaseMutation(saveReadings);

  function restoreReading(): void {
    // Without a revision, the save is based on the tombstone.
    restoration.mutateAsync([{ ...reading, revision: undefined }]).catch(showSaveFailure);
  }

  function finishDeletion(): void {
    onDone();
    showToast({
      message: t('odometer.readingDeleted'),
      action: { label: t('common.undo'), onPress: restoreReading },
    });
  }

  return (
    <>
      <ReadingFields form={form} formSave={formSave} unit={vehicle.unit} />
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('odometer.deleteReading')}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutateAsync([reading.id]).then(finishDeletion, showSaveFailure)}
      />
    </>
  );
}
