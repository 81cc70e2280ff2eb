import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';

export type PhotoFile =
  | { status: 'loading' }
  | { status: 'ready'; uri: string; onDecodeError: () => void }
  | { status: 'missing' | 'downloadFailed'; retry: () => void };

/** Finds a photo's file, downloading it on first view, and again after `isOnOtherPhone` changes. */
export function usePhotoFile(photoId: string, isOnOtherPhone = false): PhotoFile {
  const { photos, services } = useAccount();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['photoUri', photoId, isOnOtherPhone],
    queryFn: () => photos.resolveUri(photoId),
  });

  useEffect(() => {
    if (isError) return services.network.subscribe((isOnline) => isOnline && void refetch());
  }, [isError, services.network, refetch]);

  function retry(): void {
    setIsUndecodable(false);
    void refetch();
  }

  if (data && !isUndecodable) {
    return { status: 'ready', uri: data, onDecodeError: () => setIsUndecodable(true) };
  }
  if (isFetching) return { status: 'loading' };
  return { status: isError ? 'downloadFailed' : 'missing', retry };
}
