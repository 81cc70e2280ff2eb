import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Stored } from '@/db/syncedRows';
import { saveVehicles } from '@/db/vehicles/vehicleWrites';
import type { Vehicle } from '@/domain/model';

import { useFieldSchemas } from '../form/useFieldSchemas';
import { useFormSave } from '../form/useFormSave';
import { useFormatter } from '../useFormatter';

export interface ReplacementCostForm {
  control: Control<{ monthlyCost: string }, unknown, { monthlyCost: number }>;
  submit: () => void;
  remove: () => void;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

export function useReplacementCostForm(
  vehicle: Stored<Vehicle>,
  onSaved: () => void,
): ReplacementCostForm {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const schema = z.object({
    monthlyCost: useFieldSchemas().amount.refine(
      (amountMinor) => amountMinor > 0,
      t('analytics.replacementCost.zero'),
    ),
  });
  const storedMinor = vehicle.replacementMonthlyCostMinor;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { monthlyCost: storedMinor === null ? '' : formatAmountInput(storedMinor) },
  });
  const { save, isSaving, error } = useFormSave<number | null>({
    write: (transaction, replacementMonthlyCostMinor) =>
      saveVehicles(transaction, [{ ...vehicle, replacementMonthlyCostMinor }]),
    onSaved,
  });

  return {
    control,
    submit: () => void handleSubmit(({ monthlyCost }) => save(monthlyCost))(),
    remove: () => void save(null),
    isSaving,
    hasSaveFailed: error !== null,
  };
}
