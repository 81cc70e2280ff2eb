import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Field, ListGroup, ListRow, SegmentedControl, Text } from '@/components/ui';
import { useFieldSchemas } from '@/hooks/form/useFieldSchemas';
import type { Payer } from '@/hooks/records/recordFormValues';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';
import { isPayerRelevant } from '@/hooks/records/useRecordSubmission';

/** Shows a payer that was chosen earlier. `PayerSheet` asks for the first choice, on save. */
export const PayerSection = memo(function PayerSection({
  form,
  session,
}: RecordSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const schemas = useFieldSchemas();
  const [payer, dateText, odometerText] = useWatch({
    control: form.control,
    name: ['payer', 'date', 'odometer'],
  });
  const date = schemas.date.safeParse(dateText).data;
  const odometer = schemas.odometer.safeParse(odometerText).data ?? null;
  if (payer === null || (date && !isPayerRelevant({ date, odometer }, session))) return null;

  return (
    <Field
      label={t('record.payer.question')}
      hint={payer === 'previousOwner' ? t('record.payer.previousOwnerHint') : undefined}
    >
      <SegmentedControl<Payer>
        label={t('record.payer.question')}
        value={payer}
        onChange={(value) => form.setValue('payer', value)}
        options={[
          { value: 'owner', label: t('record.payer.owner') },
          { value: 'previousOwner', label: t('record.previousOwner') },
        ]}
      />
    </Field>
  );
});

interface PayerSheetProps {
  isVisible: boolean;
  onSelect: (payer: Payer) => void;
  onClose: () => void;
}

export function PayerSheet({ onSelect, ...sheetProps }: PayerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('record.payer.question')} {...sheetProps}>
      <Text tone="subtle">{t('record.payer.reason')}</Text>
      <ListGroup>
        <ListRow
          hasChevron
          icon="person-outline"
          title={t('record.payer.owner')}
          subtitle={t('record.payer.ownerHint')}
          onPress={() => onSelect('owner')}
        />
        <ListRow
          hasChevron
          icon="time-outline"
          title={t('record.previousOwner')}
          subtitle={t('record.payer.previousOwnerHint')}
          onPress={() => onSelect('previousOwner')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
