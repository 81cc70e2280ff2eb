import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { EmptyState, LoadingState } from '@/components/ui';
import { usePhotoFile } from '@/hooks/photos/usePhotoFile';

import { UNAVAILABLE_ICONS } from './Thumbnail';
import { NO_ZOOM, type Size, type Zoom } from './zoomGeometry';

interface GalleryPhotoProps {
  photoId: string;
  label: string;
  isCurrent: boolean;
  /** Applies while `isCurrent`. */
  zoom: SharedValue<Zoom>;
  onLoad: (size: Size) => void;
}

export function GalleryPhoto(props: GalleryPhotoProps): ReactElement {
  const { photoId, label, isCurrent, zoom, onLoad } = props;
  const { t } = useTranslation();
  const file = usePhotoFile(photoId);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (file.status === 'loading') return <LoadingState />;
  if (file.status !== 'ready') {
    return (
      <EmptyState
        icon={UNAVAILABLE_ICONS[file.status]}
        title={t(`photos.gallery.${file.status}.title`)}
        message={t(`photos.gallery.${file.status}.message`)}
        action={isCurrent ? { label: t('common.retry'), onPress: file.retry } : undefined}
      />
    );
  }
  return (
    <Animated.View accessible role="img" aria-label={label} style={[styles.fill, zoomStyle]}>
      <Image
        aria-hidden
        source={file.uri}
        contentFit="contain"
        // Full resolution for zooming, which is too large to keep in the memory cache.
        allowDownscaling={false}
        cachePolicy="none"
        onLoad={({ source }) => onLoad(source)}
        onError={file.onDecodeError}
        style={styles.fill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Without pointer events, so that the gesture belongs to the pager and not to the image.
  fill: { flex: 1, pointerEvents: 'none' },
});
