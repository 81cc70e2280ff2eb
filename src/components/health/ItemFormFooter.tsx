import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { Button } from '@/components/ui';
import type { ItemForm } from '@/hooks/health/useItemForm';
import { spacing } from '@/theme';

interface ItemFormFooterProps {
  itemForm: ItemForm;
  hasCancelButton?: boolean;
}

export function ItemFormFooter({ itemForm, hasCancelButton }: ItemFormFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {itemForm.hasSaveFailed && <SaveFailureNotice />}
      <View style={styles.buttons}>
        {hasCancelButton && (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            style={styles.button}
            onPress={itemForm.revertChanges}
          />
        )}
        <Button
          label={t('common.save')}
          isLoading={itemForm.isSaving}
          style={styles.button}
          onPress={itemForm.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
