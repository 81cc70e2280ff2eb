import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { deleteDraft } from '@/db/drafts';
import { findOdometerContext } from '@/db/odometer/odometerEntries';
import { saveRecords } from '@/db/records/recordWrites';
import type { ServiceRecord } from '@/domain/model';
import { findOdometerWarning, type OdometerWarning } from '@/domain/odometer';
import { isBeforePurchase, isPayerAmbiguous } from '@/domain/recordValidation';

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
  submit: (request: SaveRequest) => void;
  isSaving: boolean;
  hasFailed: boolean;
  odometerWarning: OdometerWarning | null;
  confirmOdometer: () => void;
  isAskingPayer: boolean;
  choosePayer: (payer: Payer) => void;
  dismissQuestion: () => void;
}

/** Whether a chosen payer counts. An import may have marked a record from after the purchase. */
export function isPayerRelevant(
  record: Pick<ServiceRecord, 'date' | 'odometer'>,
  { vehicle, original }: RecordFormSession,
): boolean {
  return isBeforePurchase(record, vehicle) || original?.isPaidByPreviousOwner === true;
}

/** Saves a valid form, after asking about an implausible odometer and then about the payer. */
export function useRecordSubmission(
  session: RecordFormSession,
  onSaved: (request: SaveRequest) => void,
): RecordSubmission {
  const { vehicle, original, recordId, revision, draftKey } = session;
  const { database } = useAccount();
  const [question, setQuestion] = useState<SaveQuestion | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isLocked = useRef(false);

  async function findWarning({
    date,
    odometer,
  }: RecordFormOutput): Promise<OdometerWarning | null> {
    if (odometer === null || (date === original?.date && odometer === original.odometer)) {
      return null;
    }
    const context = await database.read((executor) =>
      findOdometerContext(executor, { vehicleId: vehicle.id, date, excludedId: recordId }),
    );
    return findOdometerWarning({ date, value: odometer }, context, vehicle.unit);
  }

  async function saveOrAsk(request: SaveRequest): Promise<SaveQuestion | null> {
    const { payer, ...fields } = request.output;
    const warning = request.isOdometerConfirmed ? null : await findWarning(request.output);
    if (warning) return { kind: 'odometer', warning, request };
    if (payer === null && isPayerAmbiguous(fields, vehicle)) return { kind: 'payer', request };

    const isPaidByPreviousOwner = payer === 'previousOwner' && isPayerRelevant(fields, session);
    const record = { ...fields, id: recordId, vehicleId: vehicle.id, isPaidByPreviousOwner };
    await database.write(async (transaction) => {
      await saveRecords(transaction, [{ ...record, revision }]);
      await deleteDraft(transaction, draftKey);
    });
    return null;
  }

  const save = useMutation({
    mutationFn: saveOrAsk,
    onSuccess(nextQuestion, request) {
      // After a save the lock stays, since the form remains tappable while it closes.
      isLocked.current = nextQuestion === null;
      setQuestion(nextQuestion);
      if (nextQuestion === null) onSaved(request);
    },
    onError() {
      isLocked.current = false;
    },
  });

  function submit(request: SaveRequest): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setQuestion(null);
    save.mutate(request);
  }

  return {
    submit,
    isSaving: save.isPending,
    hasFailed: save.isError,
    odometerWarning: question?.kind === 'odometer' ? question.warning : null,
    confirmOdometer() {
      if (question) submit({ ...question.request, isOdometerConfirmed: true });
    },
    isAskingPayer: question?.kind === 'payer',
    choosePayer(payer) {
      if (question) submit({ ...question.request, output: { ...question.request.output, payer } });
    },
    dismissQuestion: () => setQuestion(null),
  };
}
