import { uniq } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GalleryPager } from '@/components/photos/GalleryPager';
import { GalleryStrip } from '@/components/photos/GalleryStrip';
import { Screen, Text } from '@/components/ui';
import { isPhotoId } from '@/services/photos/photoFiles';
import { spacing } from '@/theme';

import { NotFoundPage } from './NotFoundPage';

/** Serves `/photos?photoIds=a,b&photoId=b`. It takes ids because a form's photos have no rows yet. */
export function GalleryPage(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const params = useLocalSearchParams<{ photoIds?: string; photoId?: string }>();
  const photoIds = uniq(String(params.photoIds).split(',').filter(isPhotoId));
  const [index, setIndex] = useState(Math.max(0, photoIds.indexOf(params.photoId ?? '')));
  if (photoIds.length === 0) return <NotFoundPage />;

  const galleryProps = { photoIds, index, onIndexChange: setIndex };
  return (
    <Screen
      title={t('photos.position', { number: index + 1, total: photoIds.length })}
      leading="close"
      isScrollable={false}
    >
      <GalleryPager {...galleryProps} />
      <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {photoIds.length > 1 && <GalleryStrip {...galleryProps} />}
        <Text variant="caption" tone="subtle" align="center">
          {t('photos.gallery.zoomHint')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
