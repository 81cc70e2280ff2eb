import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/form/AmountField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormTextField } from '@/components/form/FormTextField';
import { IntegerField } from '@/components/form/IntegerField';
import { Button, ListItem } from '@/components/ui';
import type { PartSchema } from '@/hooks/records/recordFormSchema';
import { BLANK_PART, formatPartValues } from '@/hooks/records/recordFormValues';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { PartRow } from '../PartRow';
import { SuggestionChips } from './SuggestionChips';

interface PartEditorProps extends RecordSectionProps {
  schema: PartSchema;
  index: number;
  isActive: boolean;
  onActivate: () => void;
  onDeactivate: () => void;
  onRemove: () => void;
}

/** One part line: its fields while it is active or incomplete, and otherwise a summary row. */
export function PartEditor(props: PartEditorProps): ReactElement {
  const { form, session, schema, index, isActive, onActivate, onDeactivate, onRemove } = props;
  const { control, setValue, setFocus, trigger } = form;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const path = `parts.${index}` as const;
  const values = useWatch({ control, name: path, defaultValue: BLANK_PART });
  const part = schema.safeParse(values).data;
  if (part && !isActive) return <PartRow part={part} onPress={onActivate} />;

  /** Takes the cost and quantity of the last use too, unless a cost is already typed. */
  function applySuggestion(name: string): void {
    const usedPart = session.suggestions.parts.find((suggestion) => suggestion.name === name);
    const nextValues =
      usedPart && values.cost === '' ? formatPartValues(usedPart, formatter) : { ...values, name };
    for (const key of ['name', 'quantity', 'cost'] as const) {
      setValue(`${path}.${key}`, nextValues[key], { shouldValidate: true });
    }
    setFocus(`${path}.cost`);
  }

  async function finishEditing(): Promise<void> {
    if (part === null) onRemove();
    else if (await trigger(path, { shouldFocus: true })) onDeactivate();
  }

  return (
    <ListItem style={styles.editor}>
      <View>
        <FormTextField
          control={control}
          name={`${path}.name`}
          label={t('record.part.name')}
          placeholder={t('record.part.namePlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(`${path}.cost`)}
          onFocus={onActivate}
        />
        <SuggestionChips
          names={session.suggestions.parts.map((suggestion) => suggestion.name)}
          text={values.name}
          onSelect={applySuggestion}
        />
      </View>
      <FieldRow>
        <IntegerField
          control={control}
          name={`${path}.quantity`}
          label={t('record.part.quantity')}
          onFocus={onActivate}
        />
        <AmountField
          selectTextOnFocus
          control={control}
          name={`${path}.cost`}
          label={t('record.part.cost')}
          onFocus={onActivate}
        />
      </FieldRow>
      <View style={styles.buttons}>
        <Button
          variant="dangerText"
          size="small"
          icon="trash-outline"
          label={t('record.part.remove')}
          onPress={onRemove}
        />
        <Button variant="tinted" size="small" label={t('common.done')} onPress={finishEditing} />
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'column', alignItems: 'stretch', paddingTop: spacing.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginLeft: -spacing.md,
  },
});
