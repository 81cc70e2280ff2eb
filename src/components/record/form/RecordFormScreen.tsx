import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { OdometerWarningSheet } from '@/components/form/OdometerWarningSheet';
import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { AddPhotosField } from '@/components/photos/AddPhotosField';
import { FormPhotos } from '@/components/photos/FormPhotos';
import { Button, closeScreen, FormScreen, Notice } from '@/components/ui';
import { usePhotoField } from '@/hooks/photos/usePhotoField';
import { useRecordForm } from '@/hooks/records/useRecordForm';
import type { RecordFormSession, StartSession } from '@/hooks/records/useRecordFormSession';

import { CategorySection } from './CategorySection';
import { CostsSection } from './CostsSection';
import { DateOdometerSection } from './DateOdometerSection';
import { ItemsSection } from './ItemsSection';
import { PayerSection, PayerSheet } from './PayerSection';
import { TotalFooter } from './TotalFooter';
import { VendorSection } from './VendorSection';

interface RecordFormScreenProps {
  title: string;
  session: RecordFormSession;
  startSession: StartSession;
}

export function RecordFormScreen({
  title,
  session,
  startSession,
}: RecordFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { form, submission, hasContent, discardSheet, save, startOver } = useRecordForm(
    session,
    startSession,
  );
  const photoField = usePhotoField({ form, session });
  // A save during the conversion would leave the picked photos out.
  const isAddingPhotos = photoField.addingCount > 0;

  const footer = (
    <>
      {submission.hasSaveFailed && <SaveFailureNotice />}
      <TotalFooter form={form}>
        {hasContent ? (
          <Button
            label={t('record.form.save')}
            isLoading={submission.isSaving || isAddingPhotos}
            onPress={() => save({ addsAnother: false })}
          />
        ) : (
          <Button variant="secondary" label={t('common.done')} onPress={closeScreen} />
        )}
      </TotalFooter>
    </>
  );

  return (
    <FormScreen title={title} subtitle={session.vehicle.name} footer={footer}>
      {session.draftValues && (
        <Notice
          icon="document-text-outline"
          message={t('record.form.draftRestored')}
          action={{ label: t('record.form.startOver'), onPress: startOver }}
        />
      )}
      <DateOdometerSection form={form} session={session} />
      <PayerSection form={form} session={session} />
      <CategorySection form={form} />
      <ItemsSection form={form} session={session} />
      <CostsSection form={form} session={session} />
      <VendorSection
        form={form}
        session={session}
        trailing={<AddPhotosField field={photoField} />}
      />
      <FormPhotos field={photoField} />
      <FormTextField
        multiline
        control={form.control}
        name="notes"
        label={t('record.field.notes')}
        placeholder={t('common.optional')}
      />
      {session.original === null && (
        <Button
          variant="secondary"
          icon="duplicate-outline"
          label={t('record.form.saveAndAddAnother')}
          disabled={!hasContent || isAddingPhotos}
          onPress={() => save({ addsAnother: true })}
        />
      )}
      <OdometerWarningSheet
        warning={submission.odometerWarning}
        unit={session.vehicle.unit}
        onConfirm={submission.confirmOdometer}
        onClose={() => {
          submission.dismissQuestion();
          form.setFocus('odometer');
        }}
      />
      <PayerSheet
        isVisible={submission.isAskingPayer}
        onSelect={submission.choosePayer}
        onClose={submission.dismissQuestion}
      />
      {discardSheet}
    </FormScreen>
  );
}
