import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/form/AmountField';
import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { BottomSheet, Button, Text } from '@/components/ui';
import type { Stored } from '@/db/syncedRows';
import type { Vehicle } from '@/domain/model';
import { useReplacementCostForm } from '@/hooks/analytics/useReplacementCostForm';

interface ReplacementCostFormProps {
  vehicle: Stored<Vehicle>;
  onClose: () => void;
}

export function ReplacementCostSheet({
  isVisible,
  ...formProps
}: ReplacementCostFormProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('analytics.replacementCost.title')}
      onClose={formProps.onClose}
    >
      <ReplacementCostForm {...formProps} />
    </BottomSheet>
  );
}

function ReplacementCostForm({ vehicle, onClose }: ReplacementCostFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useReplacementCostForm(vehicle, onClose);
  return (
    <>
      <Text variant="secondary" tone="subtle">
        {t('analytics.replacementCost.explanation')}
      </Text>
      <AmountField
        autoFocus
        control={form.control}
        name="monthlyCost"
        label={t('analytics.replacementCost.label')}
        onSubmitEditing={form.submit}
      />
      {form.hasSaveFailed && <SaveFailureNotice />}
      <Button label={t('common.save')} isLoading={form.isSaving} onPress={form.submit} />
      {vehicle.replacementMonthlyCostMinor !== null && (
        <Button variant="text" label={t('common.remove')} onPress={form.remove} />
      )}
    </>
  );
}
