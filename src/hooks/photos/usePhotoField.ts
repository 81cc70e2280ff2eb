import { difference, noop, without } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import type { PhotoChanges } from '@/db/photos/photoWrites';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { PhotoSource, PickedPhoto } from '@/services/photos/photoPicker';

import type { RecordSectionProps } from '../records/useRecordForm';
import { useRecoverablePicker } from './usePickerRecovery';

export type PhotoProblem =
  `${PhotoSource}Denied` | 'pickerFailed' | 'unreadable' | 'storage' | 'limit';

export interface PhotoField {
  photoIds: string[];
  /** The number of picked photos that are still being converted. */
  addingCount: number;
  problem: PhotoProblem | null;
  addPhotos: (source: PhotoSource) => Promise<void>;
  removePhoto: (photoId: string) => void;
  dismissProblem: () => void;
}

export function usePhotoField({ form, session }: RecordSectionProps): PhotoField {
  const { photos, services } = useAccount();
  const pickPhotos = useRecoverablePicker(session);
  const [addingCount, setAddingCount] = useState(0);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const isMounted = useRef(true);

  const listPhotoIds = ({ addedPhotoIds, removedPhotoIds }: PhotoChanges): string[] => [
    ...difference(session.photoIds, removedPhotoIds),
    ...addedPhotoIds,
  ];
  const countFreeSlots = (): number =>
    Math.max(0, MAX_PHOTO_COUNT - listPhotoIds(form.getValues()).length);
  const photoIds = useWatch({ control: form.control, compute: listPhotoIds });

  function discardFile(photoId: string): void {
    // A file that remains is deleted at the next start.
    photos.discardStagedFiles([photoId]).catch(noop);
  }

  async function stagePhoto(pickedPhoto: PickedPhoto): Promise<void> {
    const bytes = await pickedPhoto.readJpeg().catch(() => setProblem('unreadable'));
    if (!bytes) return;
    const photoId = services.createUuid();
    try {
      await photos.stageFile(photoId, bytes);
    } catch {
      return setProblem('storage');
    }
    if (!isMounted.current) return discardFile(photoId);
    form.setValue('addedPhotoIds', [...form.getValues('addedPhotoIds'), photoId]);
  }

  /** One at a time, because each conversion holds a full-size bitmap. */
  async function stagePhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
    const acceptedPhotos = pickedPhotos.slice(0, countFreeSlots());
    if (acceptedPhotos.length < pickedPhotos.length) setProblem('limit');
    setAddingCount((count) => count + acceptedPhotos.length);
    for (const pickedPhoto of acceptedPhotos) {
      await stagePhoto(pickedPhoto);
      setAddingCount((count) => count - 1);
    }
  }

  const stagePendingPhotos = useEffectEvent(() =>
    services.photoPicker.takePendingPhotos().then(stagePhotos, () => setProblem('unreadable')),
  );
  useEffect(() => {
    isMounted.current = true;
    void stagePendingPhotos();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    photoIds,
    addingCount,
    problem,
    async addPhotos(source) {
      setProblem(null);
      const result = await pickPhotos(source, countFreeSlots()).catch(() => null);
      if (result === null) setProblem('pickerFailed');
      else if (result === 'permissionDenied') setProblem(`${source}Denied`);
      else await stagePhotos(result);
    },
    removePhoto(photoId) {
      const { addedPhotoIds, removedPhotoIds } = form.getValues();
      if (addedPhotoIds.includes(photoId)) {
        form.setValue('addedPhotoIds', without(addedPhotoIds, photoId));
        discardFile(photoId);
      } else {
        form.setValue('removedPhotoIds', [...removedPhotoIds, photoId]);
      }
    },
    dismissProblem: () => setProblem(null),
  };
}
