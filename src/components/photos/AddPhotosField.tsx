import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, Icon, MenuSheet, Text, Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { PhotoField } from '@/hooks/photos/usePhotoField';
import { CONTROL_HEIGHT, radius, spacing } from '@/theme';

export function AddPhotosField({ field }: { field: PhotoField }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Field label={t('photos.title')}>
      <Touchable
        aria-label={t('photos.form.add')}
        disabled={field.addingCount > 0 || field.photoIds.length >= MAX_PHOTO_COUNT}
        onPress={() => {
          Keyboard.dismiss();
          setIsChoosing(true);
        }}
        style={[
          styles.button,
          { backgroundColor: colors.surface, borderColor: colors.outlineStrong },
        ]}
      >
        <Icon name="camera-outline" tone="primary" />
        <Text weight="medium" tone="primary">
          {t('common.add')}
        </Text>
      </Touchable>
      <MenuSheet
        isVisible={isChoosing}
        title={t('photos.form.add')}
        onClose={() => setIsChoosing(false)}
        actions={[
          {
            label: t('photos.form.camera'),
            icon: 'camera-outline',
            onPress: () => field.addPhotos('camera'),
          },
          {
            label: t('photos.form.library'),
            icon: 'images-outline',
            onPress: () => field.addPhotos('library'),
          },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
});
