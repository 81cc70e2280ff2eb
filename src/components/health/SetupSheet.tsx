import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IntegerField } from '@/components/form/IntegerField';
import { OdometerWarningSheet } from '@/components/form/OdometerWarningSheet';
import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { BottomSheet, Button, Field, Text } from '@/components/ui';
import type { SetupKind } from '@/domain/healthSetup';
import type { HealthItem, Vehicle } from '@/domain/model';
import { useSetupForm } from '@/hooks/health/useSetupForm';
import { useFormatter } from '@/hooks/useFormatter';
import { getItemName } from '@/i18n/healthPhrases';

import { MonthGrid } from './MonthGrid';

interface SetupSheetProps {
  vehicle: Vehicle;
  kind: SetupKind;
  items: HealthItem[];
  isVisible: boolean;
  onClose: () => void;
}

/** Saves a first service entry for `items`. Needs a new `key` for each use. */
export function SetupSheet({
  vehicle,
  kind,
  items,
  isVisible,
  onClose,
}: SetupSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const itemKeys = items.map((item) => item.key);
  const { form, formSave, estimatedOdometer } = useSetupForm(vehicle, { kind, itemKeys }, onClose);
  const { field: monthField, fieldState } = useController({ control: form.control, name: 'month' });
  const names = items.map((item) => getItemName(item, t)).join(', ');
  const question = t(`health.setup.question.${kind}`);
  const asksForOdometer =
    kind === 'last_done' && items.some((item) => item.intervalDistance !== null);

  return (
    <>
      <BottomSheet
        isVisible={isVisible && formSave.warning === null}
        title={kind === 'bought_new' ? t('health.setup.boughtNew') : names}
        onClose={onClose}
      >
        <Text tone="subtle">{question}</Text>
        <Field error={fieldState.error?.message}>
          <MonthGrid label={question} value={monthField.value} onChange={monthField.onChange} />
        </Field>
        {asksForOdometer && (
          <IntegerField
            control={form.control}
            name="odometer"
            label={t('health.setup.odometer')}
            hint={t('health.setup.odometerHint')}
            suffix={vehicle.unit}
          />
        )}
        {asksForOdometer && estimatedOdometer !== null && (
          <Button
            variant="outline"
            size="small"
            icon="calculator-outline"
            label={t('health.setup.useEstimate', {
              distance: formatter.formatDistance(estimatedOdometer, vehicle.unit),
            })}
            onPress={() =>
              form.setValue('odometer', formatter.formatInteger(estimatedOdometer), {
                shouldValidate: true,
              })
            }
          />
        )}
        {kind !== 'last_done' && (
          <Text variant="secondary" tone="subtle">
            {t('health.setup.originalEffect', {
              names,
              distance: formatter.formatDistance(0, vehicle.unit),
            })}
          </Text>
        )}
        {formSave.error !== null && <SaveFailureNotice />}
        <Button
          label={t('common.save')}
          isLoading={formSave.isSaving}
          onPress={() => form.handleSubmit(formSave.save)()}
        />
      </BottomSheet>
      <OdometerWarningSheet
        warning={formSave.warning}
        unit={vehicle.unit}
        onConfirm={formSave.confirmWarning}
        onClose={formSave.dismissWarning}
      />
    </>
  );
}
