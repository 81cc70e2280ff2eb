import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiscardConfirmation, useToast } from '@/components/ui';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import type { Edit } from '@/db/syncedRows';
import type { HealthItem } from '@/domain/model';
import type { ItemSchedule } from '@/domain/scheduleCopy';

import { useFieldSchemas } from '../form/useFieldSchemas';
import { useFormSave } from '../form/useFormSave';
import { useFormatter } from '../useFormatter';
import {
  createItemFormSchema,
  getItemFormValues,
  getScheduleFormValues,
  type ItemFormValues,
} from './itemFormSchema';

export interface ItemForm {
  control: UseFormReturn<ItemFormValues, unknown, HealthItem>['control'];
  hasChanges: boolean;
  discardSheet: ReactElement;
  isSaving: boolean;
  hasSaveFailed: boolean;
  submit: () => void;
  /** Fills the fields and saves nothing. */
  fillSchedule: (schedule: ItemSchedule, name?: string) => void;
  revertChanges: () => void;
}

/** Saving a new item, which has no revision, closes the screen. For a stored item it stays open. */
export function useItemForm(item: Edit<HealthItem>, vehicleItems: HealthItem[]): ItemForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const schemas = useFieldSchemas();
  // The version that the edit is based on. A sync must not replace it under unsaved input.
  const [baseItem, setBaseItem] = useState(item);
  const form = useForm<ItemFormValues, unknown, HealthItem>({
    values: getItemFormValues(baseItem, formatter),
    resolver: zodResolver(createItemFormSchema(baseItem, vehicleItems, { t, schemas })),
  });
  const hasChanges = form.formState.isDirty;
  if (!hasChanges && baseItem !== item) setBaseItem(item);
  const { discardSheet, leaveForm } = useDiscardConfirmation(hasChanges);

  const formSave = useFormSave<HealthItem>({
    write: (transaction, editedItem) =>
      saveHealthItems(transaction, [{ ...editedItem, revision: baseItem.revision }]),
    onSaved(editedItem) {
      if (baseItem.revision === undefined) {
        leaveForm();
        return;
      }
      form.reset(getItemFormValues(editedItem, formatter));
      formSave.reset();
      Keyboard.dismiss();
      showToast({ message: t('health.form.saved') });
    },
  });

  return {
    control: form.control,
    hasChanges,
    discardSheet,
    isSaving: formSave.isSaving,
    hasSaveFailed: formSave.error !== null,
    submit: () => void form.handleSubmit(formSave.save)(),
    fillSchedule(schedule, name = form.getValues('name')) {
      const values = { ...form.getValues(), ...getScheduleFormValues(schedule, formatter), name };
      form.reset(values, { keepDefaultValues: true });
    },
    revertChanges: () => form.reset(),
  };
}
