import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, noop } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiscardConfirmation, useToast } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useCurrentDate } from '@/contexts/CurrentDateContext';

import { useFieldSchemas } from '../form/useFieldSchemas';
import { createRecordFormSchema, type RecordFormOutput } from './recordFormSchema';
import type { RecordFormValues } from './recordFormValues';
import { useRecordDraft } from './useRecordDraft';
import type { RecordFormSession, StartSession } from './useRecordFormSession';
import { useRecordSubmission, type RecordSubmission } from './useRecordSubmission';

export type RecordForm = UseFormReturn<RecordFormValues, unknown, RecordFormOutput>;

/** The props of a section of the record form. */
export interface RecordSectionProps {
  form: RecordForm;
  session: RecordFormSession;
}

interface RecordFormState {
  form: RecordForm;
  submission: RecordSubmission;
  /** False in an untouched form after "Save and add another", which would save an empty record. */
  hasContent: boolean;
  discardSheet: ReactElement;
  save: (options: { addsAnother: boolean }) => Promise<void>;
  /** Replaces a restored draft with a pristine form. */
  startOver: () => Promise<void>;
}

export function useRecordForm(
  session: RecordFormSession,
  startSession: StartSession,
): RecordFormState {
  const { t } = useTranslation();
  const showToast = useToast();
  const { photos } = useAccount();
  const schemas = useFieldSchemas();
  const currentDate = useCurrentDate();
  const resolver = useMemo(
    () => zodResolver(createRecordFormSchema(schemas, t, currentDate)),
    [schemas, t, currentDate],
  );
  const form = useForm({
    mode: 'onTouched',
    resolver,
    defaultValues: session.draftValues ?? session.pristineValues,
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (values) => !isEqual(values, session.pristineValues),
  });

  const closeDraft = useRecordDraft(session, form.subscribe);
  const { discardSheet, leaveForm } = useDiscardConfirmation(hasChanges, discardDraft);

  function discardDraft(): Promise<void> {
    // A file that remains is deleted at the next start.
    photos.discardStagedFiles(form.getValues('addedPhotoIds')).catch(noop);
    return closeDraft();
  }

  const submission = useRecordSubmission(session, ({ output, addsAnother }) => {
    const { date, vendor, payer } = output;
    void closeDraft();
    showToast({ message: t(addsAnother ? 'record.form.savedAndReady' : 'record.form.saved') });
    if (addsAnother) startSession({ date, vendor, payer });
    else leaveForm();
  });

  return {
    form,
    submission,
    hasContent: hasChanges || !session.isFollowUp,
    discardSheet,
    save: ({ addsAnother }) =>
      form.handleSubmit((output) => {
        Keyboard.dismiss();
        return submission.submit({ output, addsAnother });
      })(),
    async startOver() {
      await discardDraft();
      startSession();
    },
  };
}
