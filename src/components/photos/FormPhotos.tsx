import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, Icon, Notice, Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { PhotoField } from '@/hooks/photos/usePhotoField';
import { usePhotoFile } from '@/hooks/photos/usePhotoFile';
import { useServices } from '@/hooks/useServices';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import { openGallery } from './galleryNavigation';
import { PhotoCell, PhotoGrid } from './PhotoGrid';
import { Thumbnail } from './Thumbnail';

/** The photos of the record form, below the reason why one could not be added. */
export function FormPhotos({ field }: { field: PhotoField }): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { photoIds, addingCount, problem } = field;
  const settingsAction = { label: t('common.openSettings'), onPress: photoPicker.openSettings };
  const isDenied = problem === 'cameraDenied' || problem === 'libraryDenied';

  return (
    <>
      {problem && (
        <Notice
          tone={isDenied || problem === 'limit' ? 'warning' : 'danger'}
          message={t(`photos.problem.${problem}`, { maximum: MAX_PHOTO_COUNT })}
          action={isDenied ? settingsAction : undefined}
          onDismiss={field.dismissProblem}
        />
      )}
      {photoIds.length + addingCount > 0 && (
        <Field hint={t('photos.form.count', { value: photoIds.length, maximum: MAX_PHOTO_COUNT })}>
          <PhotoGrid>
            {photoIds.map((photoId) => (
              <RemovablePhoto key={photoId} photoId={photoId} field={field} />
            ))}
            {range(addingCount).map((index) => (
              <PhotoCell key={index}>
                <View accessible role="progressbar" aria-label={t('photos.form.adding')}>
                  <Thumbnail file={{ status: 'loading' }} />
                </View>
              </PhotoCell>
            ))}
          </PhotoGrid>
        </Field>
      )}
    </>
  );
}

function RemovablePhoto({ photoId, field }: { photoId: string; field: PhotoField }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const file = usePhotoFile(photoId);
  const { photoIds } = field;
  const number = photoIds.indexOf(photoId) + 1;

  return (
    <PhotoCell>
      <Touchable
        aria-label={t('photos.position', { number, total: photoIds.length })}
        onPress={() => openGallery(photoIds, photoId)}
      >
        <Thumbnail file={file} />
      </Touchable>
      <Touchable
        aria-label={t('photos.form.remove', { number })}
        onPress={() => field.removePhoto(photoId)}
        style={styles.removeTarget}
      >
        <View style={[styles.removeMark, { backgroundColor: colors.surface }]}>
          <Icon name="close" size={16} tone="default" />
        </View>
      </Touchable>
    </PhotoCell>
  );
}

const styles = StyleSheet.create({
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: { padding: spacing.xs, borderRadius: radius.pill },
});
