import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { GalleryPhoto } from './GalleryPhoto';
import { useGalleryGestures } from './useGalleryGestures';
import { fitIntoViewport, type Size } from './zoomGeometry';

export interface GalleryProps {
  photoIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Shows one photo at a time. Only it and its neighbors are decoded. */
export function GalleryPager({ photoIds, index, onIndexChange }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const { gesture, pagePosition, zoom } = useGalleryGestures({
    index,
    pageCount: photoIds.length,
    viewport,
    image: fitIntoViewport(aspectRatios[index] ?? 1, viewport),
    onIndexChange,
  });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * viewport.width }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="gallery"
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.row, { width: viewport.width * photoIds.length }, rowStyle]}>
          {photoIds.map((photoId, pageIndex) => (
            <View key={photoId} aria-hidden={pageIndex !== index} style={styles.viewport}>
              {Math.abs(pageIndex - index) <= 1 && (
                <GalleryPhoto
                  photoId={photoId}
                  label={t('photos.position', { number: pageIndex + 1, total: photoIds.length })}
                  isCurrent={pageIndex === index}
                  zoom={zoom}
                  onLoad={({ width, height }) =>
                    setAspectRatios((ratios) => ({ ...ratios, [pageIndex]: width / height }))
                  }
                />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row' },
});
