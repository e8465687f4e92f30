import { skipToken, useQuery } from '@tanstack/react-query';
import { OFFLINE_KEY, offlinePhotos } from './offlineLists.service';

/** The address of the phone's own copy of a monument's photo, where an offline list keeps one. */
export function useOfflinePhoto(photoId: string | undefined): string | undefined {
  const { data } = useQuery({
    queryKey: [...OFFLINE_KEY, 'photo', photoId],
    queryFn: photoId ? async () => (await offlinePhotos.uriOf(photoId)) ?? null : skipToken,
    // The address holds only as long as the file does.
    gcTime: 0,
  });
  return data ?? undefined;
}
