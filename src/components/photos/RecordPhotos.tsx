import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ErrorState, type IconName, Section, Text, Touchable } from '@/components/ui';
import type { Photo, UploadState } from '@/db/photos/photoQueries';
import { usePhotoFile } from '@/hooks/photos/usePhotoFile';
import { useAreUploadsPaused, useRecordPhotos } from '@/hooks/photos/usePhotos';
import { spacing, type Tone } from '@/theme';

import { openGallery } from './galleryNavigation';
import { PhotoCell, PhotoGrid } from './PhotoGrid';
import { Thumbnail } from './Thumbnail';
import { UploadFailureNotice } from './UploadNotices';

const APPEARANCE_BY_STATE: Record<UploadState | 'missing', { icon: IconName; tone: Tone }> = {
  pending: { icon: 'cloud-upload-outline', tone: 'primary' },
  uploaded: { icon: 'cloud-done-outline', tone: 'subtle' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  onOtherPhone: { icon: 'time-outline', tone: 'subtle' },
  missing: { icon: 'warning', tone: 'warning' },
};

/** Renders nothing for a record without photos. */
export function RecordPhotos({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: photos = [], isError, refetch } = useRecordPhotos(recordId);
  const pendingHint = useAreUploadsPaused() ? 'paused' : 'pending';
  if (isError) return <ErrorState onRetry={() => refetch()} />;
  if (photos.length === 0) return null;

  const photoIds = photos.map(({ id }) => id);
  const failures = photos.flatMap(({ failure }) => failure ?? []);
  const states = new Set(photos.map(({ uploadState }) => uploadState));
  const hints = [
    ...(states.has('pending') ? [t(`photos.hint.${pendingHint}`)] : []),
    ...(states.has('onOtherPhone') ? [t('photos.hint.onOtherPhone')] : []),
  ];

  return (
    <Section title={t('photos.title')}>
      <PhotoGrid>
        {photos.map((photo) => (
          <PhotoWithState key={photo.id} photo={photo} photoIds={photoIds} />
        ))}
      </PhotoGrid>
      {failures[0] && (
        <UploadFailureNotice failure={failures[0]} count={failures.length} recordId={recordId} />
      )}
      {hints.length > 0 && (
        <Text variant="caption" tone="subtle">
          {hints.join(' ')}
        </Text>
      )}
    </Section>
  );
}

function PhotoWithState({ photo, photoIds }: { photo: Photo; photoIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { id, uploadState } = photo;
  const file = usePhotoFile(id, uploadState === 'onOtherPhone');
  const state = file.status === 'missing' && uploadState === 'uploaded' ? 'missing' : uploadState;
  const stateLabel = t(`photos.state.${state}`);
  const position = t('photos.position', {
    number: photoIds.indexOf(id) + 1,
    total: photoIds.length,
  });

  return (
    <PhotoCell>
      <Touchable
        aria-label={`${position}, ${stateLabel}`}
        onPress={() => openGallery(photoIds, id)}
        style={styles.photo}
      >
        <Thumbnail file={file} />
        <Badge variant="plain" label={stateLabel} {...APPEARANCE_BY_STATE[state]} />
      </Touchable>
    </PhotoCell>
  );
}

const styles = StyleSheet.create({
  photo: { gap: spacing.xs },
});
