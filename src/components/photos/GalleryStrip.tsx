import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { usePhotoFile } from '@/hooks/photos/usePhotoFile';
import { radius, spacing } from '@/theme';

import type { GalleryProps } from './GalleryPager';
import { Thumbnail } from './Thumbnail';

const ITEM_SIZE = 60;
/** How many thumbnails stay visible before the selected one. */
const LEADING_ITEM_COUNT = 2;

/** A row of thumbnails, which also turns the pages for those who cannot swipe. */
export function GalleryStrip({ photoIds, index, onIndexChange }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, index - LEADING_ITEM_COUNT) * ITEM_SIZE });
  }, [index]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {photoIds.map((photoId, itemIndex) => (
        <Touchable
          key={photoId}
          role="tab"
          aria-selected={itemIndex === index}
          aria-label={t('photos.position', { number: itemIndex + 1, total: photoIds.length })}
          onPress={() => onIndexChange(itemIndex)}
          style={[styles.item, itemIndex === index && { borderColor: colors.primaryText }]}
        >
          <StripThumbnail photoId={photoId} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

function StripThumbnail({ photoId }: { photoId: string }): ReactElement {
  return <Thumbnail file={usePhotoFile(photoId)} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  item: {
    width: ITEM_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
});
