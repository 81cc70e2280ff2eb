import { router } from 'expo-router';

export function openGallery(photoIds: string[], photoId: string): void {
  router.push({ pathname: '/photos', params: { photoIds: photoIds.join(','), photoId } });
}
