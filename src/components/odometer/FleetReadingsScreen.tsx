import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IntegerField } from '@/components/form/IntegerField';
import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import {
  Button,
  ConfirmSheet,
  FormScreen,
  ListGroup,
  ListItem,
  Text,
  useDiscardConfirmation,
  useInitialRowLimit,
  useIsTextLarge,
  useToast,
} from '@/components/ui';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import {
  type FleetReadingsForm,
  useFleetReadingsForm,
  useFleetReadingsSave,
  type VehicleWarning,
} from '@/hooks/odometer/useFleetReadings';
import { useFormatter } from '@/hooks/useFormatter';

/** Keeps the vehicles that it was opened with, so that no field appears or moves while typing. */
export function FleetReadingsScreen(props: { summaries: VehicleSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const showToast = useToast();
  const isTextLarge = useIsTextLarge();
  const rowLimit = useInitialRowLimit();
  const [summaries] = useState(props.summaries);
  const vehicles = summaries.map((summary) => summary.vehicle);
  const { control, formState, handleSubmit } = useFleetReadingsForm(vehicles);
  const { discardSheet, leaveForm } = useDiscardConfirmation(formState.isDirty);
  const formSave = useFleetReadingsSave(vehicles, (count) => {
    showToast({ tone: 'success', message: t('odometer.all.saved', { count }) });
    leaveForm();
  });

  function describeWarning({ vehicle, value, reference }: VehicleWarning): string {
    return t('odometer.all.warningLine', {
      name: vehicle.name,
      value: formatDistance(value, vehicle.unit),
      reference: formatDistance(reference.value, vehicle.unit),
      date: formatDate(reference.date),
    });
  }

  return (
    <FormScreen
      title={t('odometer.all.title')}
      footer={
        <>
          {formSave.error !== null && <SaveFailureNotice />}
          <SaveButton
            control={control}
            isLoading={formSave.isSaving}
            onPress={() => handleSubmit(formSave.save)()}
          />
        </>
      }
    >
      <Text variant="secondary" tone="subtle">
        {t('odometer.all.hint')}
      </Text>
      <ListGroup>
        {summaries.slice(0, rowLimit).map(({ vehicle, currentOdometer }) => (
          <ListItem key={vehicle.id} style={styles.row}>
            <View style={styles.labels}>
              <Text weight="medium">{vehicle.name}</Text>
              <Text variant="secondary" tone="subtle">
                {t('odometer.currentHint', {
                  value: formatDistance(currentOdometer, vehicle.unit),
                })}
              </Text>
            </View>
            <IntegerField
              isLabelHidden
              control={control}
              name={vehicle.id}
              label={vehicle.name}
              suffix={vehicle.unit}
              style={isTextLarge ? styles.fullWidthField : styles.field}
            />
          </ListItem>
        ))}
      </ListGroup>
      <ConfirmSheet
        isVisible={formSave.warning !== null}
        title={t('odometer.all.warningTitle')}
        message={formSave.warning?.map(describeWarning).join('\n') ?? ''}
        confirmLabel={t('validation.odometerWarning.confirm')}
        cancelLabel={t('validation.odometerWarning.cancel')}
        onConfirm={formSave.confirmWarning}
        onClose={formSave.dismissWarning}
      />
      {discardSheet}
    </FormScreen>
  );
}

interface SaveButtonProps extends Pick<FleetReadingsForm, 'control'> {
  isLoading: boolean;
  onPress: () => void;
}

/** Watches the values itself, so that a keystroke does not render every field again. */
function SaveButton({ control, ...buttonProps }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const count = Object.values(useWatch({ control })).filter((text) => text?.trim()).length;
  return (
    <Button {...buttonProps} label={t('odometer.all.save', { count })} disabled={count === 0} />
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignItems: 'flex-start' },
  labels: { flexGrow: 1, flexBasis: '40%' },
  field: { width: '46%' },
  fullWidthField: { width: '100%' },
});
