import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, Field, FormScreen } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { buildBlankCustomItem, listItemPresets } from '@/domain/customItems';
import { isItemNameUsed } from '@/hooks/health/itemFormSchema';
import { useItemForm } from '@/hooks/health/useItemForm';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { ItemFormFields } from './ItemFormFields';
import { ItemFormFooter } from './ItemFormFooter';

/** The screen that adds a custom item. The Item Guide edits it afterwards. */
export function CustomItemForm({ summary }: { summary: VehicleHealthSummary }): ReactElement {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { vehicle, health } = summary;
  const [blankItem] = useState(() => buildBlankCustomItem(createUuid(), vehicle.id));
  const itemForm = useItemForm(blankItem, health.items);
  const enteredName = useWatch({ control: itemForm.control, name: 'name' });
  const presets = listItemPresets(vehicle.powertrain)
    .map((preset) => ({ ...preset, name: t(`health.presets.${preset.key}`) }))
    .filter(({ name }) => !isItemNameUsed(name, health.items, t));

  return (
    <FormScreen
      title={t('health.custom.newTitle')}
      subtitle={vehicle.name}
      footer={<ItemFormFooter itemForm={itemForm} />}
    >
      {presets.length > 0 && (
        <Field
          label={t('health.custom.presets')}
          hint={t('health.custom.presetsHint')}
          style={styles.presets}
        >
          <ChipGroup label={t('health.custom.presets')} role="radiogroup">
            {presets.map(({ key, name, distance, days }) => (
              <Chip
                key={key}
                role="radio"
                label={name}
                isSelected={name === enteredName}
                onPress={() => {
                  const intervalDistance = distance?.[vehicle.unit] ?? null;
                  const intervalDays = days ?? null;
                  itemForm.fillSchedule(
                    { intervalDistance, intervalDays, source: 'general' },
                    name,
                  );
                }}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <ItemFormFields control={itemForm.control} unit={vehicle.unit} hasName hasInitialDueDate />
      {itemForm.discardSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  presets: { gap: spacing.sm },
});
