import type { Executor } from '@/db/database';
import { deleteDraft } from '@/db/drafts';
import { checkOdometerEntry } from '@/db/odometer/odometerWarnings';
import { savePhotoChanges } from '@/db/photos/photoWrites';
import { saveRecordInUnit } from '@/db/records/recordWrites';
import type { ServiceRecord } from '@/domain/model';
import type { OdometerWarning } from '@/domain/odometer';
import { isBeforePurchase, isPayerAmbiguous } from '@/domain/recordValidation';

import { useFormSave } from '../form/useFormSave';
import type { RecordFormOutput } from './recordFormSchema';
import type { Payer } from './recordFormValues';
import type { RecordFormSession } from './useRecordFormSession';

export interface SaveRequest {
  output: RecordFormOutput;
  addsAnother: boolean;
  isOdometerConfirmed?: boolean;
}

/** What the user must answer before `request` is saved. */
type SaveQuestion = { request: SaveRequest } & (
  { kind: 'odometer'; warning: OdometerWarning } | { kind: 'payer' }
);

export interface RecordSubmission {
  submit: (request: SaveRequest) => Promise<void>;
  isSaving: boolean;
  hasSaveFailed: boolean;
  odometerWarning: OdometerWarning | null;
  confirmOdometer: () => Promise<void>;
  isAskingPayer: boolean;
  choosePayer: (payer: Payer) => Promise<void>;
  dismissQuestion: () => void;
}

/** Whether a chosen payer counts. An import may have marked a record from after the purchase. */
export function isPayerRelevant(
  record: Pick<ServiceRecord, 'date' | 'odometer'>,
  { vehicle, original }: RecordFormSession,
): boolean {
  return isBeforePurchase(record, vehicle) || original?.isPaidByPreviousOwner === true;
}

/** An edit that changes neither the date nor the odometer is not questioned again. */
async function findRecordWarning(
  executor: Executor,
  { date, odometer }: RecordFormOutput,
  { vehicle, original, recordId }: RecordFormSession,
): Promise<OdometerWarning | null> {
  if (odometer === null || (date === original?.date && odometer === original.odometer)) return null;

  return checkOdometerEntry(executor, vehicle, { id: recordId, date, value: odometer });
}

/** Saves a valid form, after asking about an implausible odometer and then about the payer. */
export function useRecordSubmission(
  session: RecordFormSession,
  onSaved: (request: SaveRequest) => void,
): RecordSubmission {
  const { vehicle, recordId, revision, draftKey } = session;

  const formSave = useFormSave<SaveRequest, SaveQuestion>({
    async findWarning(executor, request) {
      const { output, isOdometerConfirmed } = request;
      const warning = isOdometerConfirmed
        ? null
        : await findRecordWarning(executor, output, session);
      if (warning) return { kind: 'odometer', warning, request };
      const needsPayer = output.payer === null && isPayerAmbiguous(output, vehicle);
      return needsPayer ? { kind: 'payer', request } : null;
    },
    async write(transaction, { output: { payer, addedPhotoIds, removedPhotoIds, ...fields } }) {
      const isPaidByPreviousOwner = payer === 'previousOwner' && isPayerRelevant(fields, session);
      await saveRecordInUnit(
        transaction,
        { ...fields, id: recordId, revision, vehicleId: vehicle.id, isPaidByPreviousOwner },
        vehicle.unit,
      );
      await savePhotoChanges(transaction, recordId, { addedPhotoIds, removedPhotoIds });
      await deleteDraft(transaction, draftKey);
    },
    onSaved,
  });
  const { save, warning: question } = formSave;

  return {
    submit: save,
    isSaving: formSave.isSaving,
    hasSaveFailed: formSave.error !== null,
    odometerWarning: question?.kind === 'odometer' ? question.warning : null,
    async confirmOdometer() {
      if (question) await save({ ...question.request, isOdometerConfirmed: true });
    },
    isAskingPayer: question?.kind === 'payer',
    async choosePayer(payer) {
      if (!question) return;
      const { request } = question;
      await save({ ...request, output: { ...request.output, payer } });
    },
    dismissQuestion: formSave.dismissWarning,
  };
}
